import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import { useServices } from '../../context/ServicesProvider';
import { useNotificationStatus } from '../../reminders/useNotificationStatus';

const NotificationsRow = () => {
  const { t } = useTranslation();
  const { permissions, crashReporter } = useServices();
  const { isEnabled, enableNotifications } = useNotificationStatus();

  const openSystemSettings = () =>
    permissions.openSettings('notifications').catch(crashReporter.recordError);

  return (
    <MenuRow
      icon={isEnabled ? 'notifications-outline' : 'notifications-off-outline'}
      label={t('settings.notifications')}
      value={isEnabled ? t('settings.on') : t('settings.off')}
      onPress={isEnabled ? openSystemSettings : enableNotifications}
    />
  );
};

export default NotificationsRow;
