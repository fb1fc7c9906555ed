import '@expo/metro-runtime';
import { App } from '@swardline/mobile/App';
import { registerRootComponent } from 'expo';
import { SimulatorPage } from './panel/SimulatorPage';
import { previewPorts } from './ports';
import { startSimulator } from './simulator/startSimulator';
import { suppressEmulatedClicks } from './suppressEmulatedClicks';

const MIN_PANEL_WINDOW_WIDTH_PX = 900;

function PreviewApp() {
  return <App ports={previewPorts} />;
}

// SimulatorPage loads this page again in a phone-sized iframe, which takes the second branch.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH_PX) {
  registerRootComponent(SimulatorPage);
} else {
  startSimulator();
  suppressEmulatedClicks();
  registerRootComponent(PreviewApp);
}
