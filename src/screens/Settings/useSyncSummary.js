import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../context/FormattersProvider';
import { useToday } from '../../context/TodayProvider';
import {
  selectIsOnline,
  selectRejectedChanges,
  selectSyncStatus,
} from '../../store';
import { toCalendarDate, toClockTime } from '../../utils/dates';

const ICON_BY_STATE = {
  syncing: 'sync-outline',
  offline: 'cloud-offline-outline',
  rejected: 'warning-outline',
  failed: 'warning-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
};

const getSyncState = (status, isOnline, rejectedCount) => {
  if (!isOnline) {
    return 'offline';
  }
  if (status.isSyncing) {
    return 'syncing';
  }
  if (rejectedCount > 0) {
    return 'rejected';
  }
  if (status.hasFailed) {
    return 'failed';
  }
  return status.pendingChangeCount > 0 ? 'pending' : 'synced';
};

/** Returns the sync state with its icon, label and lines of detail. */
export const useSyncSummary = () => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const status = useSelector(selectSyncStatus);
  const isOnline = useSelector(selectIsOnline);
  const rejectedChanges = useSelector(selectRejectedChanges);
  const state = getSyncState(status, isOnline, rejectedChanges.length);

  const describeLastSync = instant => {
    const date = toCalendarDate(instant);
    const time = formatTime(toClockTime(instant));
    return date === today
      ? t('settings.lastSyncedToday', { time })
      : t('settings.lastSynced', { date: formatDate(date), time });
  };

  return {
    state,
    icon: ICON_BY_STATE[state],
    label: t(`settings.syncState.${state}`),
    details: [
      status.pendingChangeCount > 0 &&
        t('settings.pendingChanges', { count: status.pendingChangeCount }),
      status.lastSyncedAt !== null && describeLastSync(status.lastSyncedAt),
    ].filter(Boolean),
  };
};
