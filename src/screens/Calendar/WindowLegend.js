import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { CHROME_MAX_FONT_SCALE, SPACING, useColors } from '../../theme';
import { MONTH_FIELD_BY_WINDOW } from '../../utils/packets';

const WindowLegend = ({ hasPlanMarker = false }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const entries = Object.keys(MONTH_FIELD_BY_WINDOW).map(windowName => ({
    label: t(`common.window.${windowName}`),
    backgroundColor: colors[windowName],
  }));
  if (hasPlanMarker) {
    entries.push({
      label: t('calendar.plannedLegend'),
      backgroundColor: colors.text,
    });
  }

  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, backgroundColor }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor }]} />
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});

export default WindowLegend;
