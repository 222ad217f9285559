import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MonthScale from '../../components/MonthScale';
import SectionHeader from '../../components/SectionHeader';
import PlanRow from '../../components/plans/PlanRow';
import { usePlanDateFormat } from '../../components/plans/usePlanDateFormat';
import { RADIUS, SPACING, createStylesHook } from '../../theme';
import EmptyMonthCard from './EmptyMonthCard';
import WindowLegend from './WindowLegend';
import WindowRow from './WindowRow';
import { useWindowLayout } from './useWindowLayout';

/** Renders one row of `buildMonthRows`. */
const MonthListRow = ({ row, axis, monthName }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useWindowLayout();
  const { formatDayHeading } = usePlanDateFormat();

  switch (row.type) {
    case 'overdueHeading':
      return (
        <SectionHeader
          title={t('calendar.section.overdue')}
          detail={t('calendar.sowingCount', { count: row.count })}
          style={styles.heading}
        />
      );
    case 'dateHeading':
      return (
        <SectionHeader
          title={formatDayHeading(row.key)}
          style={styles.heading}
        />
      );
    case 'plan':
      return (
        <View style={styles.plan}>
          <PlanRow planId={row.plan.id} showsPacket />
        </View>
      );
    case 'windowHeading':
      return (
        <View style={styles.windowHeading}>
          <SectionHeader
            title={t(`calendar.section.${row.key}`, { month: monthName })}
            detail={t('common.packetCount', { count: row.count })}
            style={styles.heading}
          />
          <WindowLegend />
          <View style={[styles.cardSides, styles.cardTop, layout.row]}>
            <View style={layout.name} />
            <MonthScale axis={axis} style={layout.bar} />
          </View>
        </View>
      );
    case 'window':
      return (
        <View style={[styles.cardSides, row.isLast && styles.cardBottom]}>
          <WindowRow packet={row.packet} axis={axis} />
        </View>
      );
    default:
      return (
        <View style={styles.heading}>
          <EmptyMonthCard monthName={monthName} />
        </View>
      );
  }
};

// The window rows are virtualized one by one, so each draws its part of a card.
const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    heading: { paddingTop: SPACING.card },
    plan: { paddingTop: 10 },
    windowHeading: { gap: SPACING.small, paddingTop: SPACING.small },
    cardSides: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    cardTop: {
      paddingHorizontal: SPACING.gap,
      paddingVertical: SPACING.small,
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    cardBottom: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  }),
);

export default MonthListRow;
