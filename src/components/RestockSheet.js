import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatters } from '../context/FormattersProvider';
import { usePacketActions } from '../hooks/usePacketActions';
import { readDate } from '../parser/readers';
import { selectPacketById } from '../store';
import { isInStock } from '../utils/packets';
import { EMPTY_SEED_BATCH_FIELDS } from '../utils/viability';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';
import SheetScrollView from './SheetScrollView';
import SwitchRow from './SwitchRow';
import TextField from './TextField';

const INITIAL_DRAFT = { isFreshSeed: true, dateText: null, hasError: false };

const hasSeedBatchData = packet =>
  Object.keys(EMPTY_SEED_BATCH_FIELDS).some(name => packet[name] !== null);

/**
 * Puts a packet in stock. Fresh seed replaces the dates and the germination
 * test of the old seed. `onRestocked` runs after the sheet has hidden.
 */
const RestockSheet = ({
  packetId,
  initialBestBefore = null,
  isVisible,
  onClose,
  onRestocked,
}) => {
  const { t } = useTranslation();
  const { formatBestBefore } = useFormatters();
  const { restock } = usePacketActions();
  const packet = useSelector(state => selectPacketById(state, packetId));
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  // The sheet keeps showing the packet as it was while it slides away.
  const packetBeforeRestock = useRef(null);

  if (!packet) {
    return null;
  }

  const shownPacket = packetBeforeRestock.current ?? packet;
  const initialText = initialBestBefore
    ? formatBestBefore(initialBestBefore)
    : '';
  const dateText = draft.dateText ?? initialText;

  // Returns undefined for unreadable text.
  const parseBestBefore = () => {
    if (dateText === initialText) {
      return initialBestBefore;
    }
    return dateText.trim() === '' ? null : readDate(dateText.trim())?.date;
  };

  const handleSave = () => {
    if (packetBeforeRestock.current) {
      return;
    }
    const bestBefore = parseBestBefore();
    if (draft.isFreshSeed && bestBefore === undefined) {
      setDraft({ ...draft, hasError: true });
      return;
    }
    packetBeforeRestock.current = packet;
    restock(
      packet,
      draft.isFreshSeed ? { ...EMPTY_SEED_BATCH_FIELDS, bestBefore } : {},
    );
    onClose();
  };

  const handleHidden = () => {
    const isRestocked = packetBeforeRestock.current !== null;
    packetBeforeRestock.current = null;
    setDraft(INITIAL_DRAFT);
    if (isRestocked) {
      onRestocked?.();
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('detail.restock.action')}
      isDirty={dateText !== initialText}
      footer={<Button label={t('detail.restock.save')} onPress={handleSave} />}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <SheetScrollView>
        {hasSeedBatchData(shownPacket) && !isInStock(shownPacket) && (
          <SwitchRow
            label={t('detail.restock.isFreshSeed')}
            value={draft.isFreshSeed}
            onValueChange={isFreshSeed => setDraft({ ...draft, isFreshSeed })}
          />
        )}
        {draft.isFreshSeed && (
          <TextField
            label={t('detail.restock.bestBefore')}
            placeholder={t('form.dateExample')}
            hint={t('detail.restock.optional')}
            error={draft.hasError ? t('form.unreadable.date') : undefined}
            value={dateText}
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={text =>
              setDraft({ ...draft, dateText: text, hasError: false })
            }
            onSubmitEditing={handleSave}
          />
        )}
        {hasSeedBatchData(shownPacket) && (
          <AppText color="textSecondary">
            {draft.isFreshSeed
              ? t('detail.restock.replacesDates')
              : t('detail.restock.keepsDates')}
          </AppText>
        )}
      </SheetScrollView>
    </Sheet>
  );
};

export default RestockSheet;
