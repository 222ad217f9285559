import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { CHROME_MAX_FONT_SCALE } from '../../theme';

/** Steps through months or years (`unit`); `onStep` receives -1 or 1. */
const PeriodStepper = ({ unit, title, isFirst, isLast, onStep, style }) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t(`calendar.previous.${unit}`)}
        isDisabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="rowTitle"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t(`calendar.next.${unit}`)}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default PeriodStepper;
