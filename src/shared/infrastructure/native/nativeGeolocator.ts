import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS, request, requestMultiple } from 'react-native-permissions';

import type { Geolocator, PositionResult } from '../../application/ports/Geolocator';

const POSITION_TIMEOUT_MS = 30_000;
const MAX_POSITION_AGE_MS = 15_000;
/** With Precise Location off, iOS computes four positions an hour, accurate to kilometers. */
const MAX_APPROXIMATE_POSITION_AGE_MS = 20 * 60_000;
const APPROXIMATE_ACCURACY_METERS = 1_000;

type LocationAccess = 'precise' | 'approximate' | 'denied' | 'unavailable';

async function requestLocationAccess(): Promise<LocationAccess> {
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    if (status === 'unavailable') return 'unavailable';
    return status === 'granted' ? 'precise' : 'denied';
  }
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') return 'precise';
  return statuses[ACCESS_COARSE_LOCATION] === 'granted' ? 'approximate' : 'denied';
}

/** iOS reports its cached position first. Android reports only new ones, stamped with GPS time. */
function isStalePosition({ coords, timestamp }: GeolocationResponse): boolean {
  const isApproximate = coords.accuracy >= APPROXIMATE_ACCURACY_METERS;
  const maxAgeMs = isApproximate ? MAX_APPROXIMATE_POSITION_AGE_MS : MAX_POSITION_AGE_MS;
  return Platform.OS === 'ios' && Date.now() - timestamp > maxAgeMs;
}

/** iOS, and Android up to version 9, report an error while the receiver is still searching. */
function isTransientError(error: GeolocationError): boolean {
  return error.code === (Platform.OS === 'ios' ? error.POSITION_UNAVAILABLE : error.TIMEOUT);
}

/** Watches the position, because `getCurrentPosition` stops at a cached one. */
function waitForNewPosition(enableHighAccuracy: boolean): Promise<GeolocationResponse> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Android's own LocationManager also works on phones without Google Play services.
    locationProvider: 'android',
  });
  let timer: ReturnType<typeof setTimeout>;
  let watchId: number;
  return new Promise<GeolocationResponse>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`no position after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    watchId = Geolocation.watchPosition(
      position => {
        if (!isStalePosition(position)) resolve(position);
      },
      error => {
        if (!isTransientError(error)) reject(new Error(error.message));
      },
      { enableHighAccuracy, distanceFilter: 0 },
    );
  }).finally(() => {
    clearTimeout(timer);
    Geolocation.clearWatch(watchId);
  });
}

async function findPosition(): Promise<PositionResult> {
  const access = await requestLocationAccess();
  if (access === 'denied' || access === 'unavailable') return { status: access };

  // With approximate access, Android fails a high-accuracy request and has no fallback.
  const { coords } = await waitForNewPosition(access === 'precise');
  return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
}

export const nativeGeolocator: Geolocator = {
  getCurrentPosition: () => findPosition().catch(() => ({ status: 'unavailable' })),
};
