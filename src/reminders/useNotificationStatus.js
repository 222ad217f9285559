import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesProvider';
import { selectPreferences } from '../store';
import { requestNotifications } from './notificationThunks';

/**
 * `isEnabled` follows the notification permission. `enableNotifications` shows
 * the system prompt, and opens the system settings if that does not grant it.
 */
export const useNotificationStatus = () => {
  const dispatch = useDispatch();
  const { crashReporter, permissions } = useServices();
  const isEnabled = useSelector(
    state => !selectPreferences(state).areNotificationsOff,
  );

  const enableNotifications = useCallback(async () => {
    if (!(await dispatch(requestNotifications()))) {
      await permissions
        .openSettings('notifications')
        .catch(crashReporter.recordError);
    }
  }, [crashReporter, dispatch, permissions]);

  return { isEnabled, enableNotifications };
};
