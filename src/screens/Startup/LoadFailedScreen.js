import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import RecoveryScreen from '../../components/RecoveryScreen';
import { retryLoad } from '../../store';

const LoadFailedScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <RecoveryScreen
      icon="file-tray-full-outline"
      title={t('account.loadFailedTitle')}
      message={t('account.loadFailedMessage')}
      onRetry={() => dispatch(retryLoad())}
    />
  );
};

export default LoadFailedScreen;
