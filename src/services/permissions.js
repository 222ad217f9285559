import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

const getCameraPermission = () =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

/** On Android only a request can return 'blocked'; a check returns 'denied'. */
export const permissions = {
  getCameraStatus: () => check(getCameraPermission()),
  requestCamera: () => request(getCameraPermission()),
  getNotificationStatus: async () => (await checkNotifications()).status,
  requestNotifications: async () =>
    (await requestNotifications(['alert', 'sound'])).status,
  openSettings,
};
