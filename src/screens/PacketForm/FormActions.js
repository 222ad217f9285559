import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import { SPACING } from '../../theme';

/** Without `onSaveAndScanNext`, only Discard and Save are offered. */
const FormActions = ({ isSaving, onDiscard, onSave, onSaveAndScanNext }) => {
  const { t } = useTranslation();
  return (
    <ActionBar style={styles.bar}>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('common.discard')}
          isDisabled={isSaving}
          onPress={onDiscard}
        />
        <Button
          label={t('form.save')}
          isLoading={isSaving}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
      {onSaveAndScanNext && (
        <Button
          variant="text"
          icon="scan-outline"
          label={t('form.saveAndScanNext')}
          isDisabled={isSaving}
          onPress={onSaveAndScanNext}
          style={styles.scanNextButton}
        />
      )}
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'column', gap: SPACING.tiny },
  row: { flexDirection: 'row', gap: SPACING.gap },
  saveButton: { flex: 1 },
  scanNextButton: { marginBottom: -SPACING.small },
});

export default FormActions;
