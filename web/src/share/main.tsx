import { Brand } from '../components/Brand';
import { renderApp } from '../renderApp';

renderApp(<Brand />);
