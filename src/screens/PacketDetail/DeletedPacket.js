import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';
import { createPackets } from '../../store';
import { EMPTY_PACKET_FIELDS, getPacketTitle } from '../../utils/packets';

// The photos were deleted with the packet.
const getRestoredFields = (packet, unsavedNotes) => ({
  ...Object.fromEntries(
    Object.keys(EMPTY_PACKET_FIELDS).map(name => [name, packet[name]]),
  ),
  notes: (unsavedNotes ?? packet.notes) || null,
  frontPhotoKey: null,
  backPhotoKey: null,
});

/** Offers to add `lastPacket` again, if the screen saw it before its deletion. */
const DeletedPacket = ({ lastPacket, notesDraft }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();

  const restorePacket = () => {
    const fields = getRestoredFields(lastPacket, notesDraft.getUnsavedText());
    const [packetId] = dispatch(createPackets([fields]));
    navigation.setParams({ packetId });
  };

  return (
    <>
      <StackHeader title={lastPacket?.name} />
      <ScreenScrollView hasBottomInset>
        <EmptyState
          icon="trash-outline"
          title={t('detail.missing.title')}
          message={
            lastPacket &&
            t('detail.missing.message', { title: getPacketTitle(lastPacket) })
          }
        >
          <Button
            label={t('detail.missing.leave')}
            onPress={() => navigation.goBack()}
          />
          {lastPacket && (
            <Button
              label={t('detail.missing.restore')}
              variant="secondary"
              onPress={restorePacket}
            />
          )}
        </EmptyState>
      </ScreenScrollView>
    </>
  );
};

export default DeletedPacket;
