import { deviceLocation } from '@hanewa/mobile/adapters/location';
import { devicePush } from '@hanewa/mobile/adapters/push';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

const COORDINATES = { latitude: 35.66, longitude: 139.7 };

beforeEach(() => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(Location.requestForegroundPermissionsAsync).mockReset();
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: COORDINATES });
});

test('a granted location permission is not requested again', async () => {
  const result = await deviceLocation.requestPosition();

  expect(result).toEqual({ status: 'located', coordinates: COORDINATES });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a refused location prompt is reported as denied', async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: false });
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await deviceLocation.requestPosition()).toEqual({ status: 'denied' });
});

test('disabled location services are reported as unavailable', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('No provider'));

  expect(await deviceLocation.requestPosition()).toEqual({ status: 'unavailable' });
});

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('the notification permission %j is %s', async (response, expected) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await devicePush.getPermission()).toBe(expected);
});
