import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useFormatters } from '../../context/FormattersProvider';
import { useServices } from '../../context/ServicesProvider';
import { useToday } from '../../context/TodayProvider';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { buildDayMarkings } from '../../planning/calendarRows';
import { getFirstWeekday } from '../../planning/weekStart';
import { selectPlansByDate } from '../../store/planningSelectors';
import { SPACING } from '../../theme';
import { addMonthsToYearMonth, getYearMonth } from '../../utils/dates';
import DayCell from './DayCell';
import PeriodStepper from './PeriodStepper';
import WeekdayRow from './WeekdayRow';

// The library reads its theme only once, so the card supplies the colour.
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const MonthGrid = ({ yearMonth, dateRange, onChange }) => {
  const { t } = useTranslation();
  const { device } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();
  const plansByDate = useSelectorWhileFocused(selectPlansByDate);

  return (
    <Card style={styles.card}>
      <PeriodStepper
        unit="month"
        title={formatDate(yearMonth, 'monthYear')}
        isFirst={yearMonth <= getYearMonth(dateRange.firstDate)}
        isLast={yearMonth >= getYearMonth(dateRange.lastDate)}
        onStep={step => onChange(addMonthsToYearMonth(yearMonth, step))}
      />
      {/* Without the key, the library announces each new month in English. */}
      <Calendar
        key={yearMonth}
        current={`${yearMonth}-01`}
        firstDay={getFirstWeekday(device.getCountry())}
        markedDates={buildDayMarkings(plansByDate, yearMonth)}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        theme={THEME}
      />
      {yearMonth !== getYearMonth(today) && (
        <Button
          variant="text"
          isCompact
          label={t('calendar.goToToday')}
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.tiny, paddingBottom: SPACING.small },
});

export default MonthGrid;
