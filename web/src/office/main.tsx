import { RouterProvider } from 'react-router/dom';
import { ToastProvider } from '../components/ToastProvider';
import { renderApp } from '../renderApp';
import { router } from './router';

renderApp(
  <ToastProvider>
    <RouterProvider router={router} />
  </ToastProvider>,
);
