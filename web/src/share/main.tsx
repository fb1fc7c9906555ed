import { QueryProvider } from '../data/QueryProvider';
import { renderApp } from '../renderApp';
import { ShareViewer } from './ShareViewer';

const [, , token = ''] = location.pathname.split('/');

renderApp(
  <QueryProvider>
    <ShareViewer token={token} />
  </QueryProvider>,
);
