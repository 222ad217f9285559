import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import MenuRow from '../../components/MenuRow';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';
import { useSync } from '../../hooks/useSync';
import RejectedChanges from './RejectedChanges';
import { useSyncSummary } from './useSyncSummary';

const SyncRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncNow } = useSync();
  const { state, icon, label, details } = useSyncSummary();
  const [isOpen, setIsOpen] = useState(false);

  const openPacket = packetId => {
    setIsOpen(false);
    navigation.navigate('PacketDetail', { packetId });
  };

  return (
    <>
      <MenuRow
        icon={icon}
        label={t('settings.sync')}
        value={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('settings.sync')}
        footer={
          <Button
            label={t('settings.syncNow')}
            isLoading={state === 'syncing'}
            isDisabled={state === 'offline'}
            onPress={syncNow}
          />
        }
        onClose={() => setIsOpen(false)}
      >
        <SheetScrollView>
          <AppText color="textSecondary">
            {t('settings.syncExplanation')}
          </AppText>
          <Banner
            tone={state === 'failed' ? 'warning' : 'info'}
            icon={icon}
            title={label}
            message={details.join('\n')}
          />
          <RejectedChanges onOpenPacket={openPacket} />
        </SheetScrollView>
      </Sheet>
    </>
  );
};

export default SyncRow;
