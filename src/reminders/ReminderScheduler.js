import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesProvider';
import { useOnForeground } from '../hooks/useOnForeground';
import {
  selectAllPlans,
  selectIsSessionExpired,
  selectPacketEntities,
  selectSessionStatus,
  selectSettings,
  selectSyncStatus,
} from '../store';
import { createReminderReconciler } from './createReminderReconciler';
import { checkNotifications } from './notificationThunks';
import { useNotificationStatus } from './useNotificationStatus';
import { useReminderPress } from './useReminderPress';

/** Keeps the device's reminders in step with the store. Mount it once. */
const ReminderScheduler = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const services = useServices();
  const [reconcileReminders] = useState(() =>
    createReminderReconciler(services),
  );
  const { isEnabled } = useNotificationStatus();
  const sessionStatus = useSelector(selectSessionStatus);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const plans = useSelector(selectAllPlans);
  const packetsById = useSelector(selectPacketEntities);
  const reminderTime = useSelector(state => selectSettings(state).reminderTime);
  const lastSyncedAt = useSelector(
    state => selectSyncStatus(state).lastSyncedAt,
  );

  // An expired session keeps its plans on the device, and so its reminders.
  const hasAccount = sessionStatus === 'signedIn' || isSessionExpired;
  const isLoaded = ['signedIn', 'signedOut'].includes(sessionStatus);

  const reconcile = useCallback(() => {
    if (isLoaded) {
      dispatch(checkNotifications());
      reconcileReminders(
        hasAccount ? { plans, packetsById, reminderTime, t } : null,
      );
    }
  }, [
    dispatch,
    hasAccount,
    isLoaded,
    packetsById,
    plans,
    reconcileReminders,
    reminderTime,
    t,
  ]);

  useEffect(reconcile, [reconcile, isEnabled, lastSyncedAt]);
  useOnForeground(reconcile);
  useReminderPress();

  return null;
};

export default ReminderScheduler;
