import { QueryClientProvider } from '@tanstack/react-query';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Image, Platform } from 'react-native';
import { createStore } from 'zustand';

import { createI18n } from '../../common/i18n/createI18n.js';
import { createQueryClient } from '../../common/services/createQueryClient.js';
import useViewport from '../hooks/useViewport.js';
import { extractTiles } from '../services/extractTiles.js';
import { PIN_IMAGE } from '../utils/markerImages.js';
import { CAMERA_BOUNDS } from '../utils/tileSet.js';
import NativeMapView from './NativeMapView.js';

const mockAnimateToRegion = jest.fn();

jest.mock('../services/extractTiles.js', () => ({ extractTiles: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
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
  mockAnimateToRegion.mockClear();
  return map;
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

test('leaves the camera where a gesture ends within the bounds', async () => {
  const map = await renderReadyMap();

  await fireEventAsync(map, 'regionChangeComplete', { ...map.props.initialRegion, latitude: 41.5 });

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('animates the camera back once after a gesture past the bounds', async () => {
  const map = await renderReadyMap();

  await fireEventAsync(map, 'regionChangeComplete', { ...map.props.initialRegion, latitude: 48 });
  const [region] = mockAnimateToRegion.mock.lastCall;
  await fireEventAsync(map, 'regionChangeComplete', {
    ...region,
    latitude: region.latitude + 1e-5,
  });

  expect(region.latitude).toBe(CAMERA_BOUNDS.north);
  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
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
