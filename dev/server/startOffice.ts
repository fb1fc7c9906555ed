import { createServer } from 'vite';
import { resolveFromRoot } from '../paths';

/** Starts Vite for the office and share pages, and proxies every other path to `apiUrl`. */
export async function startOffice(port: number, apiUrl: string): Promise<void> {
  const server = await createServer({
    root: resolveFromRoot('web'),
    logLevel: 'warn',
    server: { host: '127.0.0.1', port, strictPort: true, proxy: { '^/(?!office|s/|$)': apiUrl } },
  });
  await server.listen();
}
