import '@fontsource/inter/latin-400.css';
import '@fontsource/inter/latin-600.css';
import '@fontsource/inter/latin-700.css';
import '@fontsource/inter/latin-ext-400.css';
import '@fontsource/inter/latin-ext-600.css';
import '@fontsource/inter/latin-ext-700.css';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { applyTheme } from './styles/applyTheme';
import './styles/global.css';

export function renderApp(app: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with id "root"');
  applyTheme();
  createRoot(container).render(<StrictMode>{app}</StrictMode>);
}
