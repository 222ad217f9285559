import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/TodayProvider';
import { getLastPlanDate } from '../../planning/planDates';
import { SOWING_METHODS } from '../../utils/packets';
import DateTimeField from '../DateTimeField';
import SegmentedControl from '../SegmentedControl';

/** The method and date of a sowing. */
const SowingFields = ({
  method,
  date,
  dateError,
  dateHint,
  onMethodChange,
  onDateChange,
}) => {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SegmentedControl
        label={t('calendar.form.method')}
        options={SOWING_METHODS.map(value => ({
          value,
          label: t(`common.window.${value}`),
        }))}
        value={method}
        onChange={onMethodChange}
      />
      <DateTimeField
        label={t('calendar.form.date')}
        value={date}
        minimumDate={today}
        maximumDate={getLastPlanDate(today)}
        error={dateError}
        hint={dateHint}
        onChange={onDateChange}
      />
    </>
  );
};

export default SowingFields;
