import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isPlanned } from '../../planning/planDates';
import { formatPlanList } from '../../planning/planText';
import { selectPacketEntities } from '../../store';
import { selectPlansByDate } from '../../store/planningSelectors';
import AppText from '../AppText';
import FieldRow from '../FieldRow';
import FormTextField from '../FormTextField';
import SheetScrollView from '../SheetScrollView';
import PacketField from './PacketField';
import SowingFields from './SowingFields';
import { NOTE_MAX_LENGTH, QUANTITY_MAX_LENGTH } from './usePlanForm';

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
  const quantityField = (
    <FormTextField
      control={control}
      name="quantity"
      label={t('calendar.form.quantity')}
      placeholder={t('calendar.form.quantityPlaceholder')}
      maxLength={QUANTITY_MAX_LENGTH}
    />
  );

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
      {repeatField ? (
        <FieldRow>
          {quantityField}
          {repeatField}
        </FieldRow>
      ) : (
        quantityField
      )}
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

export default PlanForm;
