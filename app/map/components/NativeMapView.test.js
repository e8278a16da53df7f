import { QueryClientProvider } from '@tanstack/react-query';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Dimensions, Image, Platform } from 'react-native';
import { createStore } from 'zustand';

import { createI18n } from '../../common/i18n/createI18n.js';
import { createQueryClient } from '../../common/services/createQueryClient.js';
import useViewport from '../hooks/useViewport.js';
import { extractTiles } from '../services/extractTiles.js';
import { PIN_IMAGE } from '../utils/markerImages.js';
import { getCoordinatesAtOffset } from '../utils/projection.js';
import { CAMERA_BOUNDS, MIN_ZOOM } from '../utils/tileSet.js';
import NativeMapView from './NativeMapView.js';

const mockMap = { animateToRegion: jest.fn(), animateCamera: jest.fn(), setCamera: jest.fn() };

jest.mock('../services/extractTiles.js', () => ({ extractTiles: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Circle: 'Circle',
    Marker: 'Marker',
    UrlTile: 'UrlTile',
  };
});

const VIC = { lat: 41.93, lng: 2.25 };
const GOOGLE_CAMERA = {
  center: { latitude: VIC.lat, longitude: VIC.lng },
  zoom: 9,
  pitch: 0,
  heading: 0,
};
const PIN = { id: 'pin', coordinates: VIC, image: PIN_IMAGE, label: 'Chosen point' };
const queryClient = createQueryClient();
const i18n = createI18n(createStore(() => ({ selectedLanguage: 'en' })));

function ControlledMap(props) {
  const { viewport, onCameraChange } = useViewport({ ...VIC, zoom: 9 });
  return (
    <NativeMapView viewport={viewport} markers={[PIN]} onCameraChange={onCameraChange} {...props} />
  );
}

function renderInProviders(children) {
  return renderAsync(
    <QueryClientProvider client={queryClient}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </QueryClientProvider>,
  );
}

async function renderReadyMap(props) {
  await renderInProviders(<ControlledMap {...props} />);
  const map = await screen.findByTestId('native-map');
  await fireEventAsync(map, 'mapReady');
  Object.values(mockMap).forEach((command) => command.mockClear());
  return map;
}

/** Reports the region of `camera`. Android's latitude is the mean of the region's edges. */
async function reportCamera(map, camera) {
  const { width, height } = Dimensions.get('window');
  const northEast = getCoordinatesAtOffset(camera, { x: width / 2, y: -height / 2 });
  const southWest = getCoordinatesAtOffset(camera, { x: -width / 2, y: height / 2 });
  await fireEventAsync(map, 'regionChangeComplete', {
    latitude: Platform.OS === 'android' ? (northEast.lat + southWest.lat) / 2 : camera.lat,
    longitude: camera.lng,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  });
}

function getAnimatedLatitudes() {
  return [
    ...mockMap.animateToRegion.mock.calls.map(([region]) => region.latitude),
    ...mockMap.animateCamera.mock.calls.map(([{ center }]) => center.latitude),
  ];
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  extractTiles.mockReset().mockResolvedValue('file:///cache/tiles/');
});

afterEach(() => queryClient.clear());

test('two maps share one extraction, and mount no native map during it', async () => {
  extractTiles.mockImplementation((onProgress) => new Promise(() => onProgress(0.4)));

  await renderInProviders([<ControlledMap key="first" />, <ControlledMap key="second" />]);

  expect(await screen.findAllByText('Preparing the offline map… 40%')).toHaveLength(2);
  expect(screen.queryByTestId('native-map')).toBeNull();
  expect(extractTiles).toHaveBeenCalledTimes(1);
});

test('Retry repeats a failed extraction', async () => {
  extractTiles.mockRejectedValueOnce(new Error('ENOSPC'));
  await renderInProviders(<ControlledMap />);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('native-map')).toBeOnTheScreen();
});

test('a double press on Retry starts one extraction', async () => {
  extractTiles.mockImplementationOnce(async (onProgress) => {
    onProgress(0.4);
    throw new Error('ENOSPC');
  });
  await renderInProviders(<ControlledMap />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  extractTiles.mockClear().mockReturnValue(new Promise(() => {}));

  await fireEventAsync.press(retryButton);
  await fireEventAsync.press(retryButton);

  expect(extractTiles).toHaveBeenCalledTimes(1);
});

test('replaces the map content with the extracted tiles', async () => {
  const map = await renderReadyMap();

  expect(map.findByType('UrlTile').props).toMatchObject({
    urlTemplate: 'file:///cache/tiles/{z}-{x}-{y}.png',
    tileSize: 512,
    maximumNativeZ: 12,
    shouldReplaceMapContent: true,
  });
});

test('on Android, disables the hosted map and uses bitmap markers', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const map = await renderReadyMap();

  expect(map.props).toMatchObject({ mapType: 'none', minZoomLevel: 7, maxZoomLevel: 12 });
  expect(map.findByType('Marker').props.image).toBe(PIN_IMAGE);
});

test('on iOS, limits the camera distance and draws markers as child images', async () => {
  const map = await renderReadyMap();

  const { minCenterCoordinateDistance, maxCenterCoordinateDistance } = map.props.cameraZoomRange;
  expect(Math.log2(maxCenterCoordinateDistance / minCenterCoordinateDistance)).toBeCloseTo(6);
  expect(map.props.minZoomLevel).toBeUndefined();
  expect(map.findByType('Marker').findByType(Image).props.source).toBe(PIN_IMAGE);
});

test('on Android, starts from a camera, since a region needs the size of the map', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const map = await renderReadyMap();

  expect(map.props.initialRegion).toBeUndefined();
  expect(map.props.initialCamera).toEqual(GOOGLE_CAMERA);
});

test('on Android, restores the viewport when the map is ready again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const map = await renderReadyMap();

  await fireEventAsync(map, 'mapReady');

  expect(mockMap.setCamera.mock.calls).toEqual([[GOOGLE_CAMERA]]);
});

test('on iOS, the initial region has the camera of the viewport', async () => {
  const onCameraChange = jest.fn();
  const map = await renderReadyMap({ onCameraChange });

  await fireEventAsync(map, 'regionChangeComplete', map.props.initialRegion);

  expect(onCameraChange).toHaveBeenCalledWith({ ...VIC, zoom: expect.closeTo(9) });
});

describe.each(['ios', 'android'])('a gesture on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('that ends within the bounds is not animated', async () => {
    const map = await renderReadyMap();

    await reportCamera(map, { lat: 41.5, lng: 2, zoom: 10.3 });

    expect(getAnimatedLatitudes()).toEqual([]);
  });

  test.each([
    ['north', 48],
    ['south', 36],
  ])('that ends past the %s bound is animated back once', async (side, lat) => {
    const map = await renderReadyMap();

    await reportCamera(map, { lat, lng: 2, zoom: MIN_ZOOM });
    await reportCamera(map, { lat: CAMERA_BOUNDS[side], lng: 2, zoom: MIN_ZOOM });

    expect(getAnimatedLatitudes()).toEqual([CAMERA_BOUNDS[side]]);
  });
});

test('reports the coordinates of a press and of a dragged marker', async () => {
  const onPress = jest.fn();
  const onDragEnd = jest.fn();
  const map = await renderReadyMap({ onPress, markers: [{ ...PIN, onDragEnd }] });
  const event = { nativeEvent: { coordinate: { latitude: 42, longitude: 2 } } };

  await fireEventAsync(map, 'press', event);
  await fireEventAsync(map.findByProps({ draggable: true }), 'dragEnd', event);

  expect(onPress).toHaveBeenCalledWith({ lat: 42, lng: 2 });
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 42, lng: 2 });
});

test('draws the circle in metres', async () => {
  const map = await renderReadyMap({ circle: { ...VIC, radiusKm: 25 } });

  expect(map.findByType('Circle').props.radius).toBe(25_000);
});

test.each([
  [true, 'Chosen point'],
  [false, undefined],
])(
  'with isScreenReaderEnabled %s, the title of a marker is %s',
  async (isEnabled, expectedTitle) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);

    const map = await renderReadyMap();

    expect(map.findByType('Marker').props.title).toBe(expectedTitle);
  },
);
