import { CENTRE_ORIGIN } from '../utils/origin.js';
import { createOriginTracker, POSITION_TIMEOUT_MS } from './createOriginTracker.js';

const GIRONA = { lat: 41.98, lng: 2.82 };
const TREMP = { lat: 42.17, lng: 0.89 };
const LONDON = { lat: 51.5, lng: -0.12 };

let location;
let tracker;
let resolvePosition;

beforeEach(() => {
  jest.useFakeTimers();
  location = {
    getPermissionStatus: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => true),
    getCurrentCoordinates: jest.fn(() => new Promise((resolve) => (resolvePosition = resolve))),
    getLastKnownCoordinates: jest.fn(async () => null),
  };
  const storage = { getItem: async () => null, setItem: async () => {} };
  tracker = createOriginTracker({ storage, location });
});

afterEach(() => jest.useRealTimers());

function startRefresh({ elapsedMs = 0, mayRequestPermission = true } = {}) {
  tracker.refreshOrigin({ mayRequestPermission });
  return jest.advanceTimersByTimeAsync(elapsedMs);
}

function deliverPosition(coordinates) {
  resolvePosition(coordinates);
  return jest.advanceTimersByTimeAsync(0);
}

async function locateAt(coordinates) {
  await startRefresh();
  await deliverPosition(coordinates);
}

function expectState(origin, locationStatus) {
  expect(tracker.store.getState()).toMatchObject({ origin, locationStatus });
}

test('a position becomes the origin', async () => {
  await locateAt(GIRONA);

  expectState({ source: 'device', ...GIRONA }, 'located');
});

test('a position over 200 km from the centre yields the centre', async () => {
  await locateAt(GIRONA);
  await locateAt(LONDON);

  expectState(CENTRE_ORIGIN, 'outsideRegion');
});

test('a position 100 m from the origin leaves it unchanged', async () => {
  await locateAt(GIRONA);
  await locateAt({ ...GIRONA, lat: GIRONA.lat + 0.001 });

  expectState(GIRONA, 'located');
});

test('the last known position applies after 5 s, and not before', async () => {
  location.getLastKnownCoordinates.mockResolvedValue(TREMP);

  await startRefresh({ elapsedMs: 4999 });
  expectState(CENTRE_ORIGIN, 'pending');

  await jest.advanceTimersByTimeAsync(1);
  expectState(TREMP, 'located');
});

test('without a last known position, the last origin stays', async () => {
  await locateAt(GIRONA);
  await startRefresh({ elapsedMs: POSITION_TIMEOUT_MS });

  expectState(GIRONA, 'unavailable');
});

test('without a last origin, the centre stays', async () => {
  await startRefresh({ elapsedMs: POSITION_TIMEOUT_MS });

  expectState(CENTRE_ORIGIN, 'unavailable');
});

test('with location services off, the fallback applies at once', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  location.getCurrentCoordinates.mockRejectedValue(new Error('Location services are disabled'));
  location.getLastKnownCoordinates.mockResolvedValue(TREMP);

  await startRefresh();

  expectState(TREMP, 'located');
  expect(warn).toHaveBeenCalledTimes(1);
});

test('a late position replaces the fallback', async () => {
  location.getLastKnownCoordinates.mockResolvedValue(TREMP);
  await startRefresh({ elapsedMs: POSITION_TIMEOUT_MS });

  await deliverPosition(GIRONA);

  expectState(GIRONA, 'located');
});

test('a slow fallback does not replace the position', async () => {
  location.getLastKnownCoordinates.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 100, TREMP)),
  );
  await startRefresh({ elapsedMs: POSITION_TIMEOUT_MS });

  await deliverPosition(GIRONA);
  await jest.runAllTimersAsync();

  expectState(GIRONA, 'located');
});

test('a late position does not replace a picked origin', async () => {
  await startRefresh();
  tracker.pickOrigin({ ...TREMP, label: 'Tremp' });

  await deliverPosition(GIRONA);

  expect(tracker.store.getState().origin).toEqual({ source: 'picked', ...TREMP, label: 'Tremp' });
});

test('picking the device location makes the origin follow the phone again', async () => {
  tracker.pickOrigin({ ...TREMP, label: 'Tremp' });
  tracker.pickOrigin({ ...TREMP, isDeviceLocation: true });

  await locateAt(GIRONA);

  expectState(GIRONA, 'located');
});

test('a revoked permission yields the centre', async () => {
  await locateAt(GIRONA);
  location.getPermissionStatus.mockResolvedValue('denied');

  await startRefresh();

  expectState(CENTRE_ORIGIN, 'denied');
});

test.each([
  { status: 'undetermined', mayRequestPermission: true, requestCount: 1 },
  { status: 'undetermined', mayRequestPermission: false, requestCount: 0 },
  { status: 'denied', mayRequestPermission: true, requestCount: 0 },
])(
  'a permission that is $status is requested $requestCount times if mayRequestPermission is $mayRequestPermission',
  async ({ status, mayRequestPermission, requestCount }) => {
    location.getPermissionStatus.mockResolvedValue(status);

    await startRefresh({ mayRequestPermission });

    expect(location.requestPermission).toHaveBeenCalledTimes(requestCount);
  },
);
