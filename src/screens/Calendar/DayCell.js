import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { usePlanDateFormat } from '../../components/plans/usePlanDateFormat';
import { usePlanSheet } from '../../context/PlanSheetProvider';
import { useToday } from '../../context/TodayProvider';
import { isPlannableDate } from '../../planning/planDates';
import {
  CHROME_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  createStylesHook,
} from '../../theme';

/** The grid's `dayComponent`; `marking` comes from `buildDayMarkings`. */
const DayCell = ({ date: { dateString: date, day }, marking }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { openNewPlan } = usePlanSheet();
  const { formatDayHeading } = usePlanDateFormat();
  const isToday = date === today;
  const isPlannable = isPlannableDate(date, today);
  const label = [formatDayHeading(date)];
  if (marking?.sowingCount > 0) {
    label.push(t('calendar.sowingCount', { count: marking.sowingCount }));
  }

  return (
    <Touchable
      aria-label={label.join(', ')}
      disabled={!isPlannable}
      onPress={() => openNewPlan({ date })}
      style={[styles.cell, isToday && styles.today]}
    >
      <AppText
        variant={isToday ? 'rowTitle' : 'body'}
        color={isPlannable ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {day}
      </AppText>
      <View style={styles.dots}>
        {marking?.methods.map(method => (
          <View key={method} style={[styles.dot, styles[method]]} />
        ))}
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    cell: {
      alignSelf: 'stretch',
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADIUS.iconButton,
      borderWidth: 1.5,
      borderColor: colors.transparent,
    },
    today: { borderColor: colors.accent, backgroundColor: colors.tintStrong },
    dots: { height: 6, flexDirection: 'row', gap: 3 },
    dot: { width: 6, height: 6, borderRadius: 3 },
    indoor: { backgroundColor: colors.indoor },
    outdoor: { backgroundColor: colors.outdoor },
  }),
);

export default DayCell;
