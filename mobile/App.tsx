import { UiProvider } from './src/components/UiProvider';
import type { Ports } from './src/device/ports';
import { PortsContext } from './src/device/PortsContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StoreProvider } from './src/store';

export function App({ ports }: { ports: Ports }) {
  return (
    <PortsContext value={ports}>
      <UiProvider>
        <StoreProvider>
          <RootNavigator />
        </StoreProvider>
      </UiProvider>
    </PortsContext>
  );
}
