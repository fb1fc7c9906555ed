import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { PortsContext } from '../../device/PortsContext';
import { LocationPrompt } from './LocationPrompt';

function renderPrompt(access) {
  const ports = {
    appState: { watchForeground: () => () => {} },
    location: { getAccess: async () => access, requestAccess: jest.fn(async () => access) },
    opener: { openAppSettings: jest.fn(), openLocationSettings: jest.fn() },
  };
  render(
    <PortsContext value={ports}>
      <LocationPrompt />
    </PortsContext>,
  );
  return ports;
}

test.each([
  ['denied', /Location is denied/],
  ['approximate', /Turn on precise location/],
  ['disabled', /Location is switched off/],
])('explains %s access', async (access, expectedMessage) => {
  renderPrompt(access);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['denied', 'openAppSettings'],
  ['disabled', 'openLocationSettings'],
])('Open settings with %s access calls %s', async (access, expectedMethod) => {
  const { opener } = renderPrompt(access);
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(opener[expectedMethod]).toHaveBeenCalledTimes(1);
});

test('shows the system prompt once without a press', async () => {
  const { location } = renderPrompt('undetermined');
  await screen.findByRole('button', { name: 'Allow location' });
  expect(location.requestAccess).toHaveBeenCalledTimes(1);
});
