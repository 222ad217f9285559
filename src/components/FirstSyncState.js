import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSync } from '../hooks/useSync';
import { selectIsOnline, selectSyncStatus } from '../store';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** Replaces an empty state while the account's packets have not arrived. */
const FirstSyncState = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncNow } = useSync();
  const isOnline = useSelector(selectIsOnline);
  const { isSyncing, hasFailed } = useSelector(selectSyncStatus);

  if (isOnline && !hasFailed) {
    return <LoadingState message={t('library.firstSync.loading')} />;
  }

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={
        isOnline
          ? t('library.firstSync.failed')
          : t('library.firstSync.offline')
      }
      message={t('library.firstSync.message')}
    >
      {isOnline && (
        <Button
          label={t('common.tryAgain')}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      )}
      <Button
        label={t('library.scanPacket')}
        icon="scan"
        variant={isOnline ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('Scan')}
      />
    </EmptyState>
  );
};

export default FirstSyncState;
