import { useTranslation } from 'react-i18next';
import { useToday } from '../context/TodayProvider';
import { getYear } from '../utils/dates';
import DateTimeField from './DateTimeField';

const PICKER_START_BY_FIELD = {
  lastFrostDate: '04-15',
  firstFrostDate: '10-15',
};

// A frost date recurs every year, and most years have no 29 February.
const toMonthDay = date => date.slice(5).replace('02-29', '02-28');

/** Edits `{lastFrostDate, firstFrostDate}`, each `MM-DD` or null. */
const FrostDateFields = ({ frostDates, onChange }) => {
  const { t } = useTranslation();
  const year = getYear(useToday());
  return Object.entries(PICKER_START_BY_FIELD).map(([field, pickerStart]) => (
    <DateTimeField
      key={field}
      label={t(`common.frost.${field}`)}
      dateStyle="dayMonth"
      value={frostDates[field] && `${year}-${frostDates[field]}`}
      initialValue={`${year}-${pickerStart}`}
      onChange={date => onChange({ ...frostDates, [field]: toMonthDay(date) })}
      onClear={() => onChange({ ...frostDates, [field]: null })}
    />
  ));
};

export default FrostDateFields;
