// The permission is mirrored in the preferences, so that every screen and the
// scheduler see a change at once. Each thunk resolves to whether it is granted.
import { selectPreferences, setPreferences } from '../store';

const storePermission =
  readStatus =>
  async (dispatch, getState, { services }) => {
    const status = await readStatus(services.permissions).catch(
      services.crashReporter.recordError,
    );
    const areNotificationsOff = status !== 'granted';
    const stored = Boolean(selectPreferences(getState()).areNotificationsOff);
    if (areNotificationsOff !== stored) {
      dispatch(setPreferences({ areNotificationsOff }));
    }
    return !areNotificationsOff;
  };

export const checkNotifications = () =>
  storePermission(permissions => permissions.getNotificationStatus());

export const requestNotifications = () => dispatch => {
  dispatch(setPreferences({ hasRequestedNotifications: true }));
  return dispatch(
    storePermission(permissions => permissions.requestNotifications()),
  );
};

/** Android reports "never asked" as denied, so the request is remembered. */
export const requestNotificationsOnce = () => (dispatch, getState) =>
  dispatch(
    selectPreferences(getState()).hasRequestedNotifications
      ? checkNotifications()
      : requestNotifications(),
  );
