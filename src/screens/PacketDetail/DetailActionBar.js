import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import { usePlanSheet } from '../../context/PlanSheetProvider';
import { usePacketActions } from '../../hooks/usePacketActions';
import { isInStock } from '../../utils/packets';

const DetailActionBar = ({ packet, isEditingNotes, onRestock }) => {
  const { t } = useTranslation();
  const { openNewPlan } = usePlanSheet();
  const { markUsedUp } = usePacketActions();

  // The keyboard of a multiline input has no key that closes it.
  if (isEditingNotes) {
    return (
      <ActionBar style={styles.editingBar}>
        <Button
          key="done"
          label={t('detail.notes.done')}
          isCompact
          onPress={Keyboard.dismiss}
        />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      <Button
        label={
          isInStock(packet)
            ? t('detail.markUsedUp')
            : t('detail.restock.action')
        }
        variant="secondary"
        onPress={isInStock(packet) ? () => markUsedUp(packet) : onRestock}
        style={styles.secondary}
      />
      <Button
        label={t('detail.addToPlan')}
        onPress={() => openNewPlan({ packetId: packet.id })}
        style={styles.primary}
      />
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  editingBar: { justifyContent: 'flex-end' },
  secondary: { flexShrink: 1 },
  primary: { flexGrow: 1, flexShrink: 1 },
});

export default DetailActionBar;
