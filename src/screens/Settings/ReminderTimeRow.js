import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import DateTimeField from '../../components/DateTimeField';
import { useFormatters } from '../../context/FormattersProvider';
import { selectSettings, updateSettings } from '../../store';
import SettingSheetRow from './SettingSheetRow';

const ReminderTimeRow = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatTime } = useFormatters();
  const { reminderTime } = useSelector(selectSettings);
  return (
    <SettingSheetRow
      icon="alarm-outline"
      label={t('settings.reminderTime')}
      valueText={formatTime(reminderTime)}
      explanation={t('settings.reminderTimeExplanation')}
      value={reminderTime}
      renderFields={(time, setTime) => (
        <DateTimeField
          mode="time"
          label={t('settings.remindAt')}
          value={time}
          onChange={setTime}
        />
      )}
      onSave={time => dispatch(updateSettings({ reminderTime: time }))}
    />
  );
};

export default ReminderTimeRow;
