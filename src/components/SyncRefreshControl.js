import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useSelector } from 'react-redux';
import { useToast } from '../context/ToastProvider';
import { useSync } from '../hooks/useSync';
import { selectIsOnline } from '../store';
import { useColors } from '../theme';

/** Pull to sync. Android's ScrollView passes its content in through the props. */
const SyncRefreshControl = props => {
  const { t } = useTranslation();
  const colors = useColors();
  const showToast = useToast();
  const { syncNow } = useSync();
  const isOnline = useSelector(selectIsOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    if (!isOnline) {
      showToast(t('library.offlineRefresh'));
    }
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
};

export default SyncRefreshControl;
