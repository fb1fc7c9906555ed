import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Gives Vite's dev server the `/s/:token` route that the API server has in production. */
const shareRoute: Plugin = {
  name: 'share-route',
  configureServer(server) {
    server.middlewares.use((request, _response, next) => {
      if (request.url?.startsWith('/s/')) request.url = '/office/share.html';
      next();
    });
  },
};

export default defineConfig({
  base: '/office/',
  plugins: [react(), shareRoute],
  build: {
    rolldownOptions: {
      input: { office: 'index.html', share: 'share.html' },
      // React changes less often than the app, so its own chunk stays cached across releases.
      output: {
        codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react(-dom)?[\\/]/ }] },
      },
    },
  },
});
