import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toClockTime, toLocalInstant } from '../utils/dates';
import { device } from './device';

const getPickerOptions = ({ mode, value, minimumDate, maximumDate }) => ({
  mode,
  value:
    mode === 'date'
      ? toLocalInstant(value)
      : toLocalInstant(toCalendarDate(Date.now()), value),
  minimumDate: minimumDate ? toLocalInstant(minimumDate, '00:00') : undefined,
  maximumDate: maximumDate ? toLocalInstant(maximumDate, '23:59') : undefined,
});

const formatValue = (mode, instant) =>
  mode === 'date' ? toCalendarDate(instant) : toClockTime(instant);

// The library's Android component resets the open dialog whenever a callback's
// identity changes, so the dialog is opened once, on mount.
const DialogPicker = ({ onChange, onClose, ...props }) => {
  const closePicker = useEffectEvent(() => onClose());
  const confirmInstant = useEffectEvent(instant => {
    onChange(formatValue(props.mode, instant));
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: device.uses24HourClock(),
      onValueChange: (event, instant) => confirmInstant(instant),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(props.mode);
    };
  }, [props.mode]);

  return null;
};

const InlinePicker = ({ label, language, onChange, ...props }) => {
  // The wheel reports only changes, so its start value could not be chosen.
  const reportValue = useEffectEvent(() => onChange(props.value));
  useEffect(() => {
    reportValue();
  }, []);

  // An explicit locale would override the device's region and clock format.
  const isDeviceLanguage = device.getLanguageTags()[0].startsWith(language);

  return (
    <SystemPicker
      {...getPickerOptions(props)}
      display="spinner"
      locale={isDeviceLanguage ? undefined : language}
      accessibilityLabel={label}
      onValueChange={(event, instant) =>
        onChange(formatValue(props.mode, instant))
      }
    />
  );
};

const Picker = props =>
  Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );

export const dateTimePicker = { Picker };
