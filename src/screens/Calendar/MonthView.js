import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import RecyclingList from '../../components/RecyclingList';
import SyncRefreshControl from '../../components/SyncRefreshControl';
import { useFormatters } from '../../context/FormattersProvider';
import { useToday } from '../../context/TodayProvider';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { buildMonthRows } from '../../planning/calendarRows';
import RemindersOffBanner from '../../reminders/RemindersOffBanner';
import { selectPacketsByName } from '../../store/librarySelectors';
import { selectPlansByDate } from '../../store/planningSelectors';
import { SPACING } from '../../theme';
import { getMonth } from '../../utils/dates';
import { createYearAxis } from '../../utils/monthAxis';
import MonthGrid from './MonthGrid';
import MonthListRow from './MonthListRow';

const MonthView = ({ yearMonth, dateRange, onChange }) => {
  const today = useToday();
  const { formatMonth } = useFormatters();
  const plansByDate = useSelectorWhileFocused(selectPlansByDate);
  const packets = useSelectorWhileFocused(selectPacketsByName);
  const rows = useMemo(
    () => buildMonthRows({ plansByDate, packets, yearMonth, today }),
    [packets, plansByDate, today, yearMonth],
  );
  const axis = useMemo(() => createYearAxis(yearMonth), [yearMonth]);
  const monthName = formatMonth(getMonth(yearMonth));

  return (
    <RecyclingList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => (
        <MonthListRow row={item} axis={axis} monthName={monthName} />
      )}
      ListHeaderComponent={
        <>
          <RemindersOffBanner style={styles.banner} />
          <MonthGrid
            yearMonth={yearMonth}
            dateRange={dateRange}
            onChange={onChange}
          />
        </>
      }
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.screen,
  },
  banner: { marginBottom: SPACING.gap },
});

export default MonthView;
