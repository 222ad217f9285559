import { nativeModules } from './helpers/nativeModules';
import { permissions } from '../../src/services/permissions';

const { RNPermissions } = nativeModules;

test('getCameraStatus checks the camera permission', async () => {
  RNPermissions.check.mockResolvedValueOnce('denied');

  expect(await permissions.getCameraStatus()).toBe('denied');
  expect(RNPermissions.check).toHaveBeenCalledWith('ios.permission.CAMERA');
});

test('getNotificationStatus returns the status without the settings', async () => {
  expect(await permissions.getNotificationStatus()).toBe('granted');
});

test('requestNotifications asks for alerts and sound', async () => {
  RNPermissions.requestNotifications.mockResolvedValueOnce({
    status: 'blocked',
    settings: {},
  });

  expect(await permissions.requestNotifications()).toBe('blocked');
  expect(RNPermissions.requestNotifications).toHaveBeenCalledWith([
    'alert',
    'sound',
  ]);
});

test('openSettings opens the requested page', async () => {
  await permissions.openSettings('notifications');

  expect(RNPermissions.openSettings).toHaveBeenCalledWith('notifications');
});
