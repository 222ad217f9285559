import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import MenuRow from '../../components/MenuRow';
import { useConfirm } from '../../context/DialogProvider';
import { useToast } from '../../context/ToastProvider';
import { deleteAccount, selectEmail } from '../../store';

const DeleteAccountRow = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const email = useSelector(selectEmail);
  const [isDeleting, setIsDeleting] = useState(false);

  const handlePress = async () => {
    const isConfirmed = await confirm({
      title: t('settings.deleteTitle'),
      message: t('settings.deleteMessage', { email }),
      confirmLabel: t('settings.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
      showToast(t('settings.deleted'));
    } catch ({ reason }) {
      setIsDeleting(false);
      showToast(
        reason === 'unreachable'
          ? t('settings.deleteOffline')
          : t('account.failure.unexpected'),
      );
    }
  };

  return (
    <MenuRow
      icon="trash-outline"
      label={t('settings.deleteAccount')}
      isDestructive
      isLoading={isDeleting}
      onPress={handlePress}
    />
  );
};

export default DeleteAccountRow;
