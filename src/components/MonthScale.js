import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../context/FormattersProvider';
import { useToday } from '../context/TodayProvider';
import { createStylesHook } from '../theme';
import {
  createYearAxis,
  getAxisMonths,
  getAxisPosition,
} from '../utils/monthAxis';
import AppText from './AppText';

/** The month initials above MonthBars of the same width and `axis`. */
const MonthScale = ({ axis, style }) => {
  const styles = useStyles();
  const today = useToday();
  const { formatMonth } = useFormatters();
  const scaleAxis = axis ?? createYearAxis(today);
  const todayIndex = Math.floor(getAxisPosition(scaleAxis, today) ?? -1);
  return (
    <View aria-hidden style={[styles.scale, style]}>
      {getAxisMonths(scaleAxis).map((month, index) => (
        <View
          key={index}
          style={[styles.month, index === todayIndex && styles.currentMonth]}
        >
          <AppText
            variant="badge"
            color={index === todayIndex ? 'surface' : 'textSecondary'}
            maxFontSizeMultiplier={1}
            style={styles.initial}
          >
            {formatMonth(month, 'initial')}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    scale: { flexDirection: 'row' },
    month: { flex: 1, alignItems: 'center', paddingVertical: 2 },
    currentMonth: { borderRadius: 6, backgroundColor: colors.text },
    initial: { fontWeight: '500' },
  }),
);

export default MonthScale;
