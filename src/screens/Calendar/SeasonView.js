import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import RecyclingList from '../../components/RecyclingList';
import NoStockState from '../../components/plans/NoStockState';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { buildSeasonRows } from '../../planning/calendarRows';
import { selectAllPlans } from '../../store';
import { selectPacketsByName } from '../../store/librarySelectors';
import { RADIUS, SPACING } from '../../theme';
import { buildDate, getYear } from '../../utils/dates';
import { createYearAxis } from '../../utils/monthAxis';
import PeriodStepper from './PeriodStepper';
import PlanSeasonButton from './PlanSeasonButton';
import WindowHeader from './WindowHeader';
import WindowLegend from './WindowLegend';
import WindowRow from './WindowRow';
import { useWindowLayout } from './useWindowLayout';

const SeasonView = ({ year, dateRange, onChange }) => {
  const layout = useWindowLayout();
  const plans = useSelectorWhileFocused(selectAllPlans);
  const packets = useSelectorWhileFocused(selectPacketsByName);
  const rows = useMemo(
    () => buildSeasonRows({ plans, packets, year }),
    [packets, plans, year],
  );
  const axis = useMemo(() => createYearAxis(buildDate(year, 1, 1)), [year]);

  if (rows.length === 0 && plans.length === 0) {
    return <NoStockState />;
  }
  return (
    <View style={styles.view}>
      <WindowLegend hasPlanMarker />
      <View style={styles.table}>
        <WindowHeader axis={axis}>
          <PeriodStepper
            unit="year"
            title={year}
            isFirst={year <= getYear(dateRange.firstDate)}
            isLast={year >= getYear(dateRange.lastDate)}
            onStep={step => onChange(year + step)}
            style={layout.stepper}
          />
        </WindowHeader>
        <RecyclingList
          data={rows}
          keyExtractor={row => row.packet.id}
          renderItem={({ item, index }) => (
            <WindowRow
              {...item}
              axis={axis}
              isLast={index === rows.length - 1}
            />
          )}
        />
      </View>
      <PlanSeasonButton />
    </View>
  );
};

const styles = StyleSheet.create({
  view: {
    flex: 1,
    gap: 10,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  table: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});

export default SeasonView;
