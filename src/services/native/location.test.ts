import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';
import { createLocation } from './location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => {
  Platform.OS = 'ios';
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 52.5, longitude: 13.4 } }),
  );
});

test.each([
  ['denied', 'undetermined'],
  ['granted', 'granted'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the checked status %s as %s', async (libraryStatus, expectedStatus) => {
  check.mockResolvedValueOnce(libraryStatus);

  expect(await createLocation().getPermission()).toBe(expectedStatus);
});

test.each(['denied', 'blocked'])('returns no position if the permission is %s', async status => {
  request.mockResolvedValueOnce(status);

  expect(await createLocation().requestPosition()).toEqual({ status });
});

test('accepts an approximate position on Android', async () => {
  Platform.OS = 'android';
  requestMultiple.mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
  });

  expect(await createLocation().requestPosition()).toEqual({
    status: 'found',
    position: { lat: 52.5, lng: 13.4 },
  });
});

test.each([
  [2, 'unavailable'],
  [3, 'timeout'],
])('reports error code %i as %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError({ code, TIMEOUT: 3 }));

  expect(await createLocation().requestPosition()).toEqual({ status });
});
