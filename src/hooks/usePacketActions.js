import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../context/ToastProvider';
import { updatePacket } from '../store';
import { getPacketTitle } from '../utils/packets';

/** Returns the packet edits that take one tap, each with an Undo toast. */
export const usePacketActions = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  const updateWithUndo = (packet, changes, message) => {
    const previousValues = Object.fromEntries(
      Object.keys(changes).map(name => [name, packet[name]]),
    );
    dispatch(updatePacket(packet.id, changes));
    showToast(message, [
      {
        label: t('common.undo'),
        onPress: () => dispatch(updatePacket(packet.id, previousValues)),
      },
    ]);
  };

  return {
    markUsedUp: packet =>
      updateWithUndo(
        packet,
        { status: 'usedUp' },
        t('library.markedUsedUp', { title: getPacketTitle(packet) }),
      ),
    restock: (packet, seedBatchFields) =>
      updateWithUndo(
        packet,
        { ...seedBatchFields, status: 'inStock' },
        t('detail.restock.done', { title: getPacketTitle(packet) }),
      ),
    recordGerminationTest: (packet, ratePercent, date) =>
      updateWithUndo(
        packet,
        { germinationRatePercent: ratePercent, germinationTestDate: date },
        t('detail.viability.saved'),
      ),
  };
};
