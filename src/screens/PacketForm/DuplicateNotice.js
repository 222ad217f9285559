import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../components/Banner';
import RestockSheet from '../../components/RestockSheet';
import { selectPacketById } from '../../store';
import { selectPacketsByDuplicateKey } from '../../store/duplicateSelectors';
import { getDuplicateKey, getPacketTitle } from '../../utils/packets';
import { usePacketFormContext } from './PacketFormContext';

/** Offers to open or restock a packet that has the name and variety in the form. */
const DuplicateNotice = ({ onRestocked }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, scan } = usePacketFormContext();
  const packetsByKey = useSelector(selectPacketsByDuplicateKey);
  const [dismissedId, setDismissedId] = useState(null);
  const [isRestocking, setIsRestocking] = useState(false);
  const duplicateId = useWatch({
    control,
    name: ['name', 'variety'],
    compute: ([name, variety]) =>
      packetsByKey.get(getDuplicateKey({ name, variety }))?.id ?? null,
  });
  const duplicate = useSelector(state => selectPacketById(state, duplicateId));

  if (!duplicate || duplicate.id === dismissedId) {
    return null;
  }

  const packetId = duplicate.id;
  const actions = [
    {
      label: t('form.duplicate.open'),
      onPress: () => navigation.navigate('PacketDetail', { packetId }),
    },
    {
      label: t('form.duplicate.restock'),
      onPress: () => setIsRestocking(true),
    },
    {
      label: t('form.duplicate.keep'),
      onPress: () => setDismissedId(packetId),
    },
  ];

  return (
    <>
      <Banner
        icon="copy-outline"
        title={t('form.duplicate.title')}
        message={t(`form.duplicate.message.${duplicate.status}`, {
          title: getPacketTitle(duplicate),
        })}
        actions={actions}
      />
      <RestockSheet
        packetId={packetId}
        initialBestBefore={scan?.fields.bestBefore}
        isVisible={isRestocking}
        onClose={() => setIsRestocking(false)}
        onRestocked={() => onRestocked(duplicate)}
      />
    </>
  );
};

export default DuplicateNotice;
