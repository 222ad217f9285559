import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { isPlanned } from '../../planning/planDates';
import { formatPlanList } from '../../planning/planText';
import { selectPacketEntities } from '../../store';
import { selectPlansByDate } from '../../store/planningSelectors';
import { SPACING } from '../../theme';
import AppText from '../AppText';
import FormTextField from '../FormTextField';
import SheetScrollView from '../SheetScrollView';
import PacketField from './PacketField';
import SowingFields from './SowingFields';
import { NOTE_MAX_LENGTH, QUANTITY_MAX_LENGTH } from './usePlanForm';

const MIN_COLUMN_WIDTH = 150;

/** The fields of a plan. `onChange(values)` receives a new method or date. */
const PlanForm = ({
  control,
  planId,
  repeatField,
  repeatSummary,
  onChange,
  onPacketPress,
}) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { errors } = useFormState({ control });
  const [packetId, method, date] = useWatch({
    control,
    name: ['packetId', 'method', 'date'],
  });
  const packetsById = useSelector(selectPacketEntities);
  const sameDayPlans = (useSelector(selectPlansByDate).get(date) ?? []).filter(
    plan => isPlanned(plan) && plan.id !== planId,
  );
  const sameDayPackets = formatPlanList(
    sameDayPlans,
    plan => packetsById[plan.packetId].name,
    t,
  );
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * fontScale },
  ];

  return (
    <SheetScrollView>
      <PacketField
        packet={packetsById[packetId]}
        method={method}
        date={date}
        error={errors.packetId?.message}
        onPress={onPacketPress}
      />
      <SowingFields
        method={method}
        date={date}
        dateError={errors.date?.message}
        dateHint={
          sameDayPackets &&
          t('calendar.form.sameDayPlans', { packets: sameDayPackets })
        }
        onMethodChange={value => onChange({ method: value })}
        onDateChange={value => onChange({ date: value })}
      />
      <View style={styles.columns}>
        <FormTextField
          control={control}
          name="quantity"
          label={t('calendar.form.quantity')}
          placeholder={t('calendar.form.quantityPlaceholder')}
          maxLength={QUANTITY_MAX_LENGTH}
          style={columnStyle}
        />
        {repeatField && <View style={columnStyle}>{repeatField}</View>}
      </View>
      {Boolean(repeatSummary) && (
        <AppText variant="caption" color="textSecondary">
          {repeatSummary}
        </AppText>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('calendar.form.note')}
        placeholder={t('calendar.form.notePlaceholder')}
        maxLength={NOTE_MAX_LENGTH}
      />
    </SheetScrollView>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default PlanForm;
