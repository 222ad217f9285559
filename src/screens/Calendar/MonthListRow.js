import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SectionHeader from '../../components/SectionHeader';
import PlanRow from '../../components/plans/PlanRow';
import { usePlanDateFormat } from '../../components/plans/usePlanDateFormat';
import { SPACING } from '../../theme';
import EmptyMonthCard from './EmptyMonthCard';
import WindowHeader from './WindowHeader';
import WindowLegend from './WindowLegend';
import WindowRow from './WindowRow';

/** Renders one row of `buildMonthRows`. */
const MonthListRow = ({ row, axis, monthName }) => {
  const { t } = useTranslation();
  const { formatDayHeading } = usePlanDateFormat();

  switch (row.type) {
    case 'planHeading':
      return (
        <SectionHeader
          title={t(`calendar.section.${row.key}`)}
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
          <WindowHeader axis={axis} />
        </View>
      );
    case 'window':
      return <WindowRow packet={row.packet} axis={axis} isLast={row.isLast} />;
    default:
      return (
        <View style={styles.heading}>
          <EmptyMonthCard monthName={monthName} />
        </View>
      );
  }
};

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.card },
  plan: { paddingTop: 10 },
  windowHeading: { gap: SPACING.small, paddingTop: SPACING.small },
});

export default MonthListRow;
