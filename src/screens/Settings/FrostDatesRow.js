import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FrostDateFields from '../../components/FrostDateFields';
import { useFormatters } from '../../context/FormattersProvider';
import { selectSettings, updateSettings } from '../../store';
import SettingSheetRow from './SettingSheetRow';

// Any leap year can format every `MM-DD` date.
const LEAP_YEAR = 2000;

const FrostDatesRow = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDate } = useFormatters();
  const { lastFrostDate, firstFrostDate } = useSelector(selectSettings);
  const valueText = [lastFrostDate, firstFrostDate]
    .filter(Boolean)
    .map(monthDay => formatDate(`${LEAP_YEAR}-${monthDay}`, 'shortDayMonth'))
    .join(' – ');
  return (
    <SettingSheetRow
      icon="snow-outline"
      label={t('settings.frostDates')}
      valueText={valueText || t('common.notSet')}
      explanation={t('settings.frostDatesExplanation')}
      value={{ lastFrostDate, firstFrostDate }}
      renderFields={(frostDates, setFrostDates) => (
        <FrostDateFields frostDates={frostDates} onChange={setFrostDates} />
      )}
      onSave={frostDates => dispatch(updateSettings(frostDates))}
    />
  );
};

export default FrostDatesRow;
