import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { PERMISSIONS, request, requestMultiple } from 'react-native-permissions';

import { nativeGeolocator } from '../nativeGeolocator';
import { runOnAndroid } from './runOnAndroid';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

function respondWithPosition(timestamp: number): void {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 30.2, longitude: 103.5 }, timestamp } as GeolocationResponse),
  );
}

beforeEach(() => {
  jest.mocked(request).mockResolvedValue('granted');
  respondWithPosition(Date.now());
});

it('returns a fresh position', async () => {
  expect(await nativeGeolocator.getCurrentPosition()).toEqual({
    status: 'found',
    position: { lat: 30.2, lng: 103.5 },
  });
});

it('reports a refused permission as denied', async () => {
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await nativeGeolocator.getCurrentPosition()).toEqual({ status: 'denied' });
});

it('reports a two-hour-old position as unavailable', async () => {
  respondWithPosition(Date.now() - 2 * 60 * 60_000);

  expect(await nativeGeolocator.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

it('reports a provider error as unavailable', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code: 2 } as GeolocationError),
  );

  expect(await nativeGeolocator.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

it('settles when the library never calls back', async () => {
  jest.useFakeTimers();
  getCurrentPosition.mockReset();

  const result = nativeGeolocator.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

describe('on Android', () => {
  runOnAndroid();

  it('requests low accuracy with only the approximate permission', async () => {
    (requestMultiple as jest.Mock).mockResolvedValue({
      [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
      [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    });

    await nativeGeolocator.getCurrentPosition();

    expect(getCurrentPosition.mock.lastCall?.[2]).toMatchObject({ enableHighAccuracy: false });
  });
});
