import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../components/Banner';
import { isPlanned } from '../planning/planDates';
import { selectAllPlans, selectPreferences } from '../store';
import { useNotificationStatus } from './useNotificationStatus';

/** Shows while there is a plan to remind of and notifications are off. */
const RemindersOffBanner = ({ style }) => {
  const { t } = useTranslation();
  const { isEnabled, enableNotifications } = useNotificationStatus();
  const isVisible = useSelector(
    state => !isEnabled && selectAllPlans(state).some(isPlanned),
  );
  const hasRequested = useSelector(
    state => selectPreferences(state).hasRequestedNotifications,
  );
  if (!isVisible) {
    return null;
  }
  const label = hasRequested ? t('common.openSettings') : t('reminders.turnOn');
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('reminders.offTitle')}
      message={t('reminders.offMessage')}
      actions={[{ label, onPress: enableNotifications }]}
      style={style}
    />
  );
};

export default RemindersOffBanner;
