import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PERMISSIONS, request, requestMultiple } from 'react-native-permissions';

import { nativeGeolocator } from '../nativeGeolocator';
import { runOnAndroid } from './runOnAndroid';

jest.mock('@react-native-community/geolocation', () => ({
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const WATCH_ID = 1000;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

const watchPosition = jest.mocked(Geolocation.watchPosition);

function createPosition(latitude: number, ageMs = 0, accuracyMeters = 5) {
  const coords = { latitude, longitude: 103.5, accuracy: accuracyMeters };
  return { coords, timestamp: Date.now() - ageMs } as GeolocationResponse;
}

function createError(name: keyof typeof ERROR_CODES): GeolocationError {
  return { ...ERROR_CODES, code: ERROR_CODES[name], message: name };
}

function mockWatchEvents(...events: (GeolocationResponse | GeolocationError)[]): void {
  watchPosition.mockImplementation((onPosition, onError) => {
    events.forEach(event => ('coords' in event ? onPosition(event) : onError?.(event)));
    return WATCH_ID;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  mockWatchEvents(createPosition(30.2));
});

it('returns a new position', async () => {
  expect(await nativeGeolocator.getCurrentPosition()).toEqual({
    status: 'found',
    position: { lat: 30.2, lng: 103.5 },
  });
});

it('stops the receiver once it has a position', async () => {
  await nativeGeolocator.getCurrentPosition();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});

it('skips the cached position that precedes a new one', async () => {
  mockWatchEvents(createPosition(29.9, HOUR_MS), createPosition(30.2));

  expect(await nativeGeolocator.getCurrentPosition()).toMatchObject({ position: { lat: 30.2 } });
});

it('accepts an approximate position that is ten minutes old', async () => {
  mockWatchEvents(createPosition(30.2, 10 * MINUTE_MS, 5_000));

  expect(await nativeGeolocator.getCurrentPosition()).toMatchObject({ status: 'found' });
});

it('keeps waiting while the position is not yet known', async () => {
  mockWatchEvents(createError('POSITION_UNAVAILABLE'), createPosition(30.2));

  expect(await nativeGeolocator.getCurrentPosition()).toMatchObject({ status: 'found' });
});

it('reports a refused permission as denied', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await nativeGeolocator.getCurrentPosition()).toEqual({ status: 'denied' });
});

it('reports unavailable when location services stop during the search', async () => {
  mockWatchEvents(createError('PERMISSION_DENIED'));

  expect(await nativeGeolocator.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

it('reports unavailable after 30 seconds without a new position', async () => {
  jest.useFakeTimers();
  mockWatchEvents(createPosition(29.9, HOUR_MS));

  const result = nativeGeolocator.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

describe('on Android', () => {
  runOnAndroid();

  function mockPermissions(fineStatus: string, coarseStatus: string): void {
    (requestMultiple as jest.Mock).mockResolvedValue({
      [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
      [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus,
    });
  }

  beforeEach(() => mockPermissions('granted', 'granted'));

  it('reports two refused permissions as denied', async () => {
    mockPermissions('denied', 'denied');

    expect(await nativeGeolocator.getCurrentPosition()).toEqual({ status: 'denied' });
  });

  it('requests low accuracy with only the approximate permission', async () => {
    mockPermissions('denied', 'granted');

    await nativeGeolocator.getCurrentPosition();

    expect(watchPosition.mock.lastCall?.[2]).toMatchObject({ enableHighAccuracy: false });
  });

  it('finds a position when the device clock is an hour ahead of GPS time', async () => {
    mockWatchEvents(createPosition(30.2, HOUR_MS));

    expect(await nativeGeolocator.getCurrentPosition()).toMatchObject({ status: 'found' });
  });

  it('reports a provider error as unavailable', async () => {
    mockWatchEvents(createError('POSITION_UNAVAILABLE'));

    expect(await nativeGeolocator.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });

  it('keeps waiting while the receiver is searching', async () => {
    mockWatchEvents(createError('TIMEOUT'), createPosition(30.2));

    expect(await nativeGeolocator.getCurrentPosition()).toMatchObject({ status: 'found' });
  });
});
