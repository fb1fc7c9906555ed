import { beforeEach, expect, jest, test } from '@jest/globals';
import { useIsFocused } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { PortsContext } from '../../device/PortsContext';
import { useFixGetter } from '../location/useLiveFix';
import { PlainMap } from './PlainMap';
import { ProjectMapView } from './ProjectMapView';

const mockRecords = [];
const mockCamera = { topCenter: { lat: 33.68, lng: -117.82 }, zoom: 18 };
const mockSettingsStore = configureStore({
  reducer: (settings, { changes }) => ({ ...settings, ...changes }),
});
const mockUpdateSettings = (changes) => mockSettingsStore.dispatch({ type: 'update', changes });

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'MaterialCommunityIcons');
jest.mock('@react-navigation/native', () => ({
  useIsFocused: jest.fn(),
  useNavigation: jest.fn(),
}));
jest.mock('../../store', () => ({
  useLocalValue: () => mockCamera,
  useLocalValueActions: () => ({}),
  useProject: () => ({ id: 'project-1' }),
  useRecordChunks: () => mockRecords,
  useRecords: () => mockRecords,
  useSettings: () =>
    jest
      .requireActual('react')
      .useSyncExternalStore(mockSettingsStore.subscribe, mockSettingsStore.getState),
  useUpdateSettings: () => mockUpdateSettings,
}));

const ImageryMap = jest.fn(() => null);
const watchFixes = jest.fn(() => () => {});

async function renderMap() {
  const ports = {
    appState: { watchForeground: () => () => {} },
    clock: { getTimeMs: () => 0 },
    location: { getAccess: async () => 'granted', watchFixes },
    map: { ImageryMap },
  };
  await renderAsync(
    <PortsContext value={ports}>
      <GpsSubscriber />
      <ProjectMapView />
    </PortsContext>,
  );
  const layout = { width: 360, height: 400 };
  await fireEventAsync(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout } });
}

/** Keeps the GPS on, as the placement tools do. */
function GpsSubscriber() {
  useFixGetter();
  return null;
}

beforeEach(() => {
  mockUpdateSettings({ unitSystem: 'metric', isImageryEnabled: true });
  useIsFocused.mockReturnValue(true);
});

test('hiding imagery shows the same viewport on the plain map', async () => {
  await renderMap();
  const { viewport } = screen.UNSAFE_getByType(ImageryMap).props;

  await fireEventAsync.press(screen.getByLabelText('Hide satellite imagery'));

  expect(screen.UNSAFE_getByType(PlainMap).props.viewport).toEqual(viewport);
  expect(screen.UNSAFE_queryByType(ImageryMap)).toBeNull();
});

test('hidden imagery can be shown again', async () => {
  mockUpdateSettings({ isImageryEnabled: false });
  await renderMap();

  await fireEventAsync.press(screen.getByLabelText('Show satellite imagery'));

  expect(screen.UNSAFE_queryByType(ImageryMap)).not.toBeNull();
});

test.each([
  { isFocused: true, renderCount: 1 },
  { isFocused: false, renderCount: 0 },
])(
  'a fix causes $renderCount renders when isFocused is $isFocused',
  async ({ isFocused, renderCount }) => {
    useIsFocused.mockReturnValue(isFocused);
    await renderMap();
    const [emitFix] = watchFixes.mock.lastCall;
    ImageryMap.mockClear();

    act(() => emitFix({ ...mockCamera.topCenter, accuracyM: 4, timestampMs: 0 }));

    expect(ImageryMap).toHaveBeenCalledTimes(renderCount);
  },
);
