import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS, request, requestMultiple } from 'react-native-permissions';

import type { Geolocator, PositionResult } from '../../application/ports/Geolocator';

const POSITION_TIMEOUT_MS = 30_000;
const MAX_POSITION_AGE_MS = 120_000;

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

function requestPosition(enableHighAccuracy: boolean): Promise<GeolocationResponse> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Android's own LocationManager also works on phones without Google Play services.
    locationProvider: 'android',
  });
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<GeolocationResponse>((resolve, reject) => {
    // The native timeout stops the receiver. This one settles the call if no callback arrives.
    timer = setTimeout(
      () => reject(new Error(`no position after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy,
      maximumAge: 0,
      timeout: POSITION_TIMEOUT_MS,
    });
  }).finally(() => clearTimeout(timer));
}

async function findPosition(): Promise<PositionResult> {
  const access = await requestLocationAccess();
  if (access === 'denied' || access === 'unavailable') return { status: access };

  // With approximate access, Android fails a high-accuracy request and has no fallback.
  const { coords, timestamp } = await requestPosition(access === 'precise');
  if (Math.abs(Date.now() - timestamp) > MAX_POSITION_AGE_MS) return { status: 'unavailable' };
  return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
}

export const nativeGeolocator: Geolocator = {
  getCurrentPosition: () => findPosition().catch(() => ({ status: 'unavailable' })),
};
