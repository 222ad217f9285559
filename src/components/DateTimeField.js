import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormatters } from '../context/FormattersProvider';
import { useServices } from '../context/ServicesProvider';
import { useToday } from '../context/TodayProvider';
import { SPACING } from '../theme';
import SelectField from './SelectField';

/**
 * A field for a `YYYY-MM-DD` date or, in 'time' mode, an `HH:mm` time. The
 * picker opens below it on iOS, so give the field the full width. While `value`
 * is null the picker starts at `initialValue`, by default today.
 */
const DateTimeField = ({
  label,
  mode = 'date',
  dateStyle = 'full',
  value,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
  style,
  ...selectFieldProps
}) => {
  const { i18n } = useTranslation();
  const { Picker } = useServices().dateTimePicker;
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isTime = mode === 'time';

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  return (
    <View style={[styles.field, style]}>
      <SelectField
        label={label}
        valueText={
          value && (isTime ? formatTime(value) : formatDate(value, dateStyle))
        }
        icon={isTime ? 'time-outline' : 'calendar-outline'}
        isFocused={isOpen}
        onPress={togglePicker}
        {...selectFieldProps}
      />
      {isOpen && (
        <Picker
          mode={mode}
          label={label}
          language={i18n.language}
          value={value ?? initialValue ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={picked => picked !== value && onChange(picked)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.small },
});

export default DateTimeField;
