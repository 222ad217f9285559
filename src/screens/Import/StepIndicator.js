import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import {
  CHROME_MAX_FONT_SCALE,
  createStylesHook,
  RADIUS,
  SPACING,
} from '../../theme';

const STEPS = ['pick', 'columns', 'preview'];

const StepIndicator = ({ step }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.indexOf(step === 'summary' ? 'preview' : step);

  return (
    <View
      accessible
      role="img"
      aria-label={t('spreadsheet.stepLabel', {
        number: currentIndex + 1,
        total: STEPS.length,
        name: t(`spreadsheet.step.${STEPS[currentIndex]}`),
      })}
      style={styles.row}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <AppText
            variant={index === currentIndex ? 'label' : 'caption'}
            color={index === currentIndex ? 'onHeader' : 'onHeaderSecondary'}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {t(`spreadsheet.step.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.small },
    step: { flex: 1, alignItems: 'center', gap: SPACING.tiny },
    bar: {
      height: 4,
      alignSelf: 'stretch',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.headerControl,
    },
    reached: { backgroundColor: colors.onHeader },
  }),
);

export default StepIndicator;
