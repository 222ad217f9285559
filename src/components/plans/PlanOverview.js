import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../context/FormattersProvider';
import { isPlanned } from '../../planning/planDates';
import { SPACING } from '../../theme';
import { LENGTH_FIELDS } from '../../utils/packets';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import MenuRow from '../MenuRow';
import RowGroup from '../RowGroup';
import SheetScrollView from '../SheetScrollView';
import PacketSummary from './PacketSummary';
import PlanDetails from './PlanDetails';
import { usePlanBadges } from './usePlanBadges';

/** The first page of an existing plan's sheet: what it is, and its actions. */
const PlanOverview = ({
  plan,
  packet,
  laterPlanCount,
  onOpenPacket,
  onEdit,
  onSkip,
  onDelete,
}) => {
  const { t } = useTranslation();
  const badges = usePlanBadges(plan, packet);
  const { formatLength } = useFormatters();
  const measurements = joinDetails(
    LENGTH_FIELDS.filter(name => packet[name] !== null).map(
      name => `${t(`common.field.${name}`)} ${formatLength(packet[name])}`,
    ),
  );
  return (
    <SheetScrollView>
      <Card style={styles.card}>
        <PacketSummary packet={packet}>
          <PlanDetails
            text={joinDetails([
              t(`common.window.${plan.method}`),
              plan.quantity,
            ])}
            badges={badges}
          />
          {laterPlanCount > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('calendar.plan.series', { count: laterPlanCount })}
            </AppText>
          )}
        </PacketSummary>
      </Card>
      {measurements !== '' && (
        <Banner tone="info" icon="resize-outline" message={measurements} />
      )}
      {Boolean(plan.note) && (
        <View style={styles.note}>
          <AppText variant="label" color="textSecondary">
            {t('calendar.form.note')}
          </AppText>
          <AppText selectable>{plan.note}</AppText>
        </View>
      )}
      <RowGroup>
        <MenuRow
          icon="albums-outline"
          label={t('settings.openPacket')}
          onPress={onOpenPacket}
        />
        <MenuRow
          icon="calendar-outline"
          label={t('calendar.plan.edit')}
          onPress={onEdit}
        />
        {isPlanned(plan) && (
          <MenuRow
            icon="play-skip-forward-outline"
            label={t('calendar.plan.skip')}
            onPress={onSkip}
          />
        )}
        <MenuRow
          icon="trash-outline"
          label={t('common.delete')}
          isDestructive
          onPress={onDelete}
        />
      </RowGroup>
    </SheetScrollView>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.gap },
  note: { gap: 2, paddingHorizontal: SPACING.card },
});

export default PlanOverview;
