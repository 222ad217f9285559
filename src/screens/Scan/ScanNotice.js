import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import { SPACING } from '../../theme';

const getMessage = (t, { side, activity, hasCamera, hasPhoto }) => {
  if (activity === 'reading') {
    return t('scan.reading');
  }
  if (activity === 'captureFailed') {
    return t('scan.captureFailed');
  }
  if (hasPhoto) {
    return t('scan.checkPhoto');
  }
  return hasCamera ? t(`scan.hint.${side}`) : t('scan.chooseBackHint');
};

/** Says what to do next, and names the packet that was just saved. */
const ScanNotice = ({ savedTitle, ...scanState }) => {
  const { t } = useTranslation();
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      {savedTitle && (
        <View style={styles.saved}>
          <Badge
            tone="vegetable"
            icon="checkmark-circle"
            label={t('scan.saved', { title: savedTitle })}
          />
        </View>
      )}
      <AppText
        color="onHeader"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {getMessage(t, scanState)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: 64,
    paddingBottom: SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  saved: { maxWidth: '100%' },
  message: { textAlign: 'center' },
});

export default ScanNotice;
