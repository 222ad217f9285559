import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScreenScrollView from './ScreenScrollView';
import TabHeader from './TabHeader';

/** Replaces the whole app after a failure, with one way forward. */
const RecoveryScreen = ({ icon, title, message, onRetry }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.appName')} subtitle={t('account.tagline')} />
      <ScreenScrollView hasBottomInset>
        <EmptyState icon={icon} title={title} message={message}>
          <Button
            label={t('common.tryAgain')}
            icon="refresh"
            onPress={onRetry}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
};

export default RecoveryScreen;
