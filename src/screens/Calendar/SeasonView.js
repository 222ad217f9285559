import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../components/Card';
import MonthScale from '../../components/MonthScale';
import NoStockState from '../../components/plans/NoStockState';
import { buildSeasonRows } from '../../planning/calendarRows';
import { selectAllPlans } from '../../store';
import { selectPacketsByName } from '../../store/planningSelectors';
import { SPACING } from '../../theme';
import { buildDate, getYear } from '../../utils/dates';
import { createYearAxis } from '../../utils/monthAxis';
import PeriodStepper from './PeriodStepper';
import PlanSeasonButton from './PlanSeasonButton';
import WindowLegend from './WindowLegend';
import WindowRow from './WindowRow';
import { useWindowLayout } from './useWindowLayout';

const SeasonView = ({ year, dateRange, onChange }) => {
  const layout = useWindowLayout();
  const plans = useSelector(selectAllPlans);
  const packets = useSelector(selectPacketsByName);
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
      <Card style={styles.card}>
        <View style={[layout.row, styles.header]}>
          <View style={layout.name}>
            <PeriodStepper
              unit="year"
              title={year}
              isFirst={year <= getYear(dateRange.firstDate)}
              isLast={year >= getYear(dateRange.lastDate)}
              onStep={step => onChange(year + step)}
              style={styles.stepper}
            />
          </View>
          <MonthScale axis={axis} style={[layout.bar, styles.scale]} />
        </View>
        <FlashList
          data={rows}
          keyExtractor={row => row.packet.id}
          renderItem={({ item }) => <WindowRow {...item} axis={axis} />}
        />
      </Card>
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
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  header: { rowGap: 0, paddingHorizontal: SPACING.gap },
  stepper: { marginLeft: -SPACING.gap },
  scale: { paddingVertical: SPACING.tiny },
});

export default SeasonView;
