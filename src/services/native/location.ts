import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  requestMultiple,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { Location, PositionResult } from '../device/Location';
import { convertCheckResult, convertRequestResult } from './permissionStatus';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

// Wi-Fi and cell positions arrive indoors too, where GPS times out.
const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 120_000 };

async function requestPermission(): Promise<LibraryStatus> {
  if (Platform.OS === 'ios') {
    return request(LOCATION_WHEN_IN_USE);
  }
  // Android offers "precise" only if both are requested; the user may grant just "approximate".
  const statuses = await requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return statuses[ACCESS_COARSE_LOCATION];
}

function convertPositionError(error: GeolocationError): PositionResult {
  return { status: error.code === error.TIMEOUT ? 'timeout' : 'unavailable' };
}

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } }),
      error => resolve(convertPositionError(error)),
      POSITION_OPTIONS,
    ),
  );
}

export function createLocation(): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    getPermission: async () =>
      convertCheckResult(
        await check(Platform.OS === 'ios' ? LOCATION_WHEN_IN_USE : ACCESS_COARSE_LOCATION),
      ),

    async requestPosition() {
      const status = convertRequestResult(await requestPermission());
      if (status === 'granted') {
        return readPosition();
      }
      return { status: status === 'blocked' ? 'blocked' : 'denied' };
    },
  };
}
