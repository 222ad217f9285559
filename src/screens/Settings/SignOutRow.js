import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import MenuRow from '../../components/MenuRow';
import { useConfirm } from '../../context/DialogProvider';
import { signOut, syncBeforeSignOut } from '../../store';

const SignOutRow = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [isSyncing, setIsSyncing] = useState(false);

  const getPromptProps = unsyncedCount =>
    unsyncedCount > 0
      ? {
          message: t('settings.signOutLoss', { count: unsyncedCount }),
          confirmLabel: t('settings.signOutAnyway'),
          isDestructive: true,
        }
      : {
          message: t('settings.signOutMessage'),
          confirmLabel: t('settings.signOut'),
        };

  const handlePress = async () => {
    setIsSyncing(true);
    const unsyncedCount = await dispatch(syncBeforeSignOut());
    setIsSyncing(false);
    const title = t('settings.signOutTitle');
    if (await confirm({ title, ...getPromptProps(unsyncedCount) })) {
      await dispatch(signOut());
    }
  };

  return (
    <MenuRow
      icon="log-out-outline"
      label={t('settings.signOut')}
      isLoading={isSyncing}
      onPress={handlePress}
    />
  );
};

export default SignOutRow;
