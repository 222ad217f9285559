import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlanSheet } from '../../context/PlanSheetProvider';
import { useToday } from '../../context/TodayProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { getPacketTitle } from '../../utils/packets';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import Touchable from '../Touchable';
import CheckCircle from './CheckCircle';
import PacketSummary from './PacketSummary';
import PlanDetails from './PlanDetails';
import { usePlanActions } from './usePlanActions';
import { usePlanBadges } from './usePlanBadges';
import { usePlanDateFormat } from './usePlanDateFormat';

const PlanCard = ({ plan, packet, showsPacket }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { openPlan } = usePlanSheet();
  const { setPlanStatus } = usePlanActions();
  const { formatPlanDate, formatRelativeDate } = usePlanDateFormat();
  const badges = usePlanBadges(plan, packet);
  const isDone = plan.status === 'done';
  const title = getPacketTitle(packet);
  const date = formatRelativeDate(plan.date, 'weekday');
  const details = joinDetails([
    t(`common.window.${plan.method}`),
    plan.quantity,
  ]);
  const label = [showsPacket && title, date, details]
    .concat(badges.map(badge => badge.label))
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={label}
        onPress={() => openPlan(plan.id)}
        style={styles.body}
      >
        {showsPacket ? (
          <PacketSummary packet={packet}>
            <PlanDetails
              text={joinDetails([
                plan.date < today && formatPlanDate(plan.date),
                details,
              ])}
              badges={badges}
            />
          </PacketSummary>
        ) : (
          <View style={styles.texts}>
            <AppText variant="rowTitle">{date}</AppText>
            <PlanDetails text={details} badges={badges} />
          </View>
        )}
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t('calendar.plan.checkbox', { packet: title, date })}
        onPress={() => setPlanStatus(plan, isDone ? 'planned' : 'done')}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={isDone} />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    paddingLeft: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  texts: { flex: 1, gap: 2, paddingLeft: SPACING.tiny },
  checkbox: {
    width: MIN_TOUCH_SIZE + SPACING.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default PlanCard;
