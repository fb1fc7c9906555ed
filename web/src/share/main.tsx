import { BrandMark } from '../components/BrandMark';
import { renderApp } from '../renderApp';

renderApp(<BrandMark size={64} />);
