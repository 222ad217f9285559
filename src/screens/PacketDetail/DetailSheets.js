import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ActionsSheet from '../../components/ActionsSheet';
import RestockSheet from '../../components/RestockSheet';
import { useConfirm } from '../../context/DialogProvider';
import { useToast } from '../../context/ToastProvider';
import { deletePackets } from '../../store';
import { getPacketTitle } from '../../utils/packets';
import ViabilitySheet from './ViabilitySheet';

/** `openSheet` is 'actions', 'restock', 'viability' or null. */
const DetailSheets = ({ packet, planCount, openSheet, onOpenSheetChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const closeSheet = () => onOpenSheetChange(null);

  const deletePacket = async () => {
    const title = getPacketTitle(packet);
    const isConfirmed = await confirm({
      title: t('detail.delete.title', { title }),
      message:
        planCount > 0
          ? t('detail.delete.messageWithPlans', { count: planCount })
          : t('detail.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      dispatch(deletePackets([packet.id]));
      showToast(t('detail.delete.done', { title }));
    }
  };

  const actions = [
    {
      icon: 'bag-add-outline',
      label: t('detail.restock.action'),
      onPress: () => onOpenSheetChange('restock'),
    },
    {
      icon: 'flask-outline',
      label: t('detail.viability.record'),
      onPress: () => onOpenSheetChange('viability'),
    },
    {
      icon: 'trash-outline',
      label: t('detail.delete.action'),
      isDestructive: true,
      onPress: deletePacket,
    },
  ];

  return (
    <>
      <ActionsSheet
        title={t('detail.more')}
        actions={actions}
        isVisible={openSheet === 'actions'}
        onClose={closeSheet}
      />
      <RestockSheet
        packetId={packet.id}
        isVisible={openSheet === 'restock'}
        onClose={closeSheet}
      />
      <ViabilitySheet
        packet={packet}
        isVisible={openSheet === 'viability'}
        onClose={closeSheet}
      />
    </>
  );
};

export default DetailSheets;
