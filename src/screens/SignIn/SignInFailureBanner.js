import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import { selectIsOnline } from '../../store';

/** Explains a failed request by its `reason`, or that the device is offline. */
const SignInFailureBanner = ({ reason }) => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline || reason === 'unreachable') {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('account.offlineTitle')}
        message={t('account.offlineMessage')}
      />
    );
  }
  return (
    reason && <Banner tone="error" message={t(`account.failure.${reason}`)} />
  );
};

export default SignInFailureBanner;
