import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { ASSET_TYPES, getDistanceM } from '@swardline/core';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import * as Svg from 'react-native-svg';
import { PlainMap } from '../components/map/PlainMap';
import { createScreenProjection } from '../components/map/projection';
import { SYMBOL_KINDS } from './mapPort';
import { GoogleMap } from './native/GoogleMap';
import { convertToCoordinate } from './native/GoogleMapFeatures';

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'MaterialCommunityIcons');
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockComponent extends Component {
    getCamera = jest.fn();
    setCamera = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: class extends MockComponent {},
    Marker: class extends MockComponent {},
    Polygon: class extends MockComponent {},
    Polyline: class extends MockComponent {},
    Circle: class extends MockComponent {},
  };
});

const VIEWPORT = { center: { lat: 33.68, lng: -117.82 }, zoom: 18, width: 360, height: 400 };
const { project, unproject } = createScreenProjection(VIEWPORT);
const POSITION = unproject({ x: 100, y: 150 });
const VERTICES = [POSITION, VIEWPORT.center, unproject({ x: 0, y: 400 })];
const COLOR = '#2F7BD9';
const TREE = {
  kind: 'asset',
  key: 'tree',
  position: POSITION,
  label: 'Tree T-0001',
  assetType: 'tree',
  size: 'large',
  isUnsynced: false,
};

function fireGesture(handlerName, ...activeEvents) {
  const events = [
    { state: State.BEGAN },
    ...activeEvents.map((event) => ({ ...event, state: State.ACTIVE })),
    { state: State.END },
  ];
  const gestures = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  act(() =>
    fireGestureHandler(
      gestures.find((gesture) => gesture.handlerName === handlerName),
      events,
    ),
  );
}

const plainMapDriver = {
  MapComponent: PlainMap,
  getMarkerLabels: () =>
    screen.getAllByRole('img').map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
  countShapes: () =>
    [Svg.Path, Svg.Circle]
      .flatMap((type) => screen.UNSAFE_queryAllByType(type))
      .filter(({ props }) => props.stroke === COLOR).length,
  tapPosition: (position) => fireGesture('TapGestureHandler', project(position)),
  activateMarker: (marker) => fireEvent(screen.getByLabelText(marker.label), 'accessibilityAction'),
  async panTo(position) {
    const { x, y } = project(position);
    const translation = {
      translationX: VIEWPORT.width / 2 - x,
      translationY: VIEWPORT.height / 2 - y,
    };
    fireGesture('PanGestureHandler', { translationX: 0, translationY: 0 }, translation);
  },
  async zoomIn() {
    const pinch = { scale: 2, focalX: VIEWPORT.width / 2, focalY: VIEWPORT.height / 2 };
    fireGesture('PinchGestureHandler', { scale: 1 }, pinch);
  },
};

function getNativeMap() {
  return screen.UNSAFE_getByType(MapView);
}

function fireNativePress(eventName, position) {
  fireEvent(getNativeMap(), eventName, {
    nativeEvent: { coordinate: convertToCoordinate(position) },
  });
}

async function moveNativeCamera(center, zoom) {
  getNativeMap().instance.getCamera.mockResolvedValue({
    center: convertToCoordinate(center),
    zoom,
  });
  await act(() => getNativeMap().props.onRegionChangeComplete());
}

const googleMapDriver = {
  MapComponent: GoogleMap,
  getMarkerLabels: () => screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.title),
  countShapes: () =>
    [Polygon, Polyline, Circle].flatMap((type) => screen.UNSAFE_queryAllByType(type)).length,
  tapPosition: (position) => fireNativePress('press', position),
  activateMarker: (marker) => fireNativePress('markerPress', marker.position),
  panTo: (position) => moveNativeCamera(position, VIEWPORT.zoom),
  zoomIn: () => moveNativeCamera(VIEWPORT.center, VIEWPORT.zoom + 1),
};

async function renderMap(MapComponent, features = {}) {
  const props = {
    viewport: VIEWPORT,
    features: { polygons: [], circles: [], polylines: [], labels: [], markers: [], ...features },
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
  };
  await renderAsync(<MapComponent {...props} />);
  return props;
}

function expectOnePressAt(onPress, position) {
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(getDistanceM(onPress.mock.lastCall[0], position)).toBeCloseTo(0);
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each([
  ['PlainMap', plainMapDriver],
  ['GoogleMap', googleMapDriver],
])('%s', (_, driver) => {
  const { MapComponent } = driver;

  test('labels pins and clusters for a screen reader', async () => {
    const cluster = { ...TREE, kind: 'cluster', key: 'cluster', label: 'Group', count: 1234 };
    await renderMap(MapComponent, { markers: [TREE, cluster] });
    expect(driver.getMarkerLabels()).toEqual(['Tree T-0001', 'Group']);
  });

  test("abbreviates a large cluster's count", async () => {
    await renderMap(MapComponent, { markers: [{ ...TREE, kind: 'cluster', count: 1234 }] });
    expect(screen.getByText('1.2k')).toBeOnTheScreen();
  });

  test('draws labels', async () => {
    await renderMap(MapComponent, {
      labels: [{ key: 'lawn', kind: 'area', position: POSITION, text: 'Lawn' }],
    });
    expect(screen.getByText('Lawn', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each(['polygons', 'polylines', 'circles'])('draws %s', async (featureKind) => {
    const shape = { key: 'shape', color: COLOR, vertices: VERTICES, center: POSITION, radiusM: 5 };
    await renderMap(MapComponent, { [featureKind]: [shape] });
    expect(driver.countShapes()).toBe(1);
  });

  test('omits a polygon without vertices', async () => {
    await renderMap(MapComponent, { polygons: [{ key: 'empty', color: COLOR, vertices: [] }] });
    expect(driver.countShapes()).toBe(0);
  });

  test('reports a tap as a position', async () => {
    const { onPress } = await renderMap(MapComponent);
    driver.tapPosition(POSITION);
    expectOnePressAt(onPress, POSITION);
  });

  test("reports a screen reader's activation as a tap on the marker", async () => {
    const { onPress } = await renderMap(MapComponent, { markers: [TREE] });
    driver.activateMarker(TREE);
    expectOnePressAt(onPress, TREE.position);
  });

  test('reports the centre after a pan', async () => {
    const { onCameraChange } = await renderMap(MapComponent);
    await driver.panTo(POSITION);
    expect(getDistanceM(onCameraChange.mock.lastCall[0].center, POSITION)).toBeCloseTo(0);
  });

  test('reports the zoom after a pinch', async () => {
    const { onCameraChange } = await renderMap(MapComponent);
    await driver.zoomIn();
    expect(onCameraChange.mock.lastCall[0].zoom).toBe(VIEWPORT.zoom + 1);
  });
});

describe('GoogleMap adapter', () => {
  test.each([
    ['ios', 'icon'],
    ['android', 'image'],
  ])('on %s every pin has a bundled %s and is untracked', async (platform, imageProp) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const markers = [
      ...SYMBOL_KINDS.map((kind) => ({ ...TREE, key: kind, kind })),
      ...ASSET_TYPES.map((assetType) => ({ ...TREE, key: assetType, assetType, isUnsynced: true })),
    ];
    await renderMap(GoogleMap, { markers });
    expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props)).toMatchObject(
      markers.map(() => ({ [imageProp]: expect.anything(), tracksViewChanges: false })),
    );
  });

  test('a polygon passes taps to the map', async () => {
    await renderMap(GoogleMap, { polygons: [{ key: 'lawn', color: COLOR, vertices: VERTICES }] });
    expect(screen.UNSAFE_getByType(Polygon).props.tappable).toBe(false);
  });

  test('a tap that a marker captures is reported where the finger was', async () => {
    const { onPress } = await renderMap(GoogleMap, { markers: [TREE] });
    fireEvent(getNativeMap(), 'touchStart', { nativeEvent: { locationX: 115, locationY: 160 } });
    fireNativePress('markerPress', TREE.position);
    expectOnePressAt(onPress, unproject({ x: 115, y: 160 }));
  });

  test('applies a viewport that changed before the map was ready', async () => {
    const props = await renderMap(GoogleMap);
    await screen.rerenderAsync(<GoogleMap {...props} viewport={{ ...VIEWPORT, zoom: 20 }} />);
    fireEvent(getNativeMap(), 'mapReady');
    expect(getNativeMap().instance.setCamera.mock.calls).toMatchObject([[{ zoom: 20 }]]);
  });

  test('does not send back a camera that the map reported', async () => {
    const props = await renderMap(GoogleMap);
    fireEvent(getNativeMap(), 'mapReady');
    await googleMapDriver.panTo(POSITION);
    await screen.rerenderAsync(
      <GoogleMap {...props} viewport={{ ...VIEWPORT, center: POSITION }} />,
    );
    expect(getNativeMap().instance.setCamera).not.toHaveBeenCalled();
  });
});
