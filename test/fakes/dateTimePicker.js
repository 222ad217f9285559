import { createElement, useEffect, useEffectEvent } from 'react';

const VALUE_PATTERNS = {
  date: /^\d{4}-\d{2}-\d{2}$/,
  time: /^\d{2}:\d{2}$/,
};

const assertValue = (mode, value) => {
  if (!VALUE_PATTERNS[mode].test(value)) {
    throw new Error(`value must match ${VALUE_PATTERNS[mode]}: ${value}`);
  }
};

const Picker = ({ mode, value, minimumDate, maximumDate, label, onChange }) => {
  assertValue(mode, value);

  // Like the iOS picker, it reports the value that it opens on.
  const reportValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    reportValue();
  }, []);

  const selectValue = nextValue => {
    assertValue(mode, nextValue);
    // The system picker disables the dates outside the range.
    if (!(nextValue < minimumDate || nextValue > maximumDate)) {
      onChange(nextValue);
    }
  };

  // A host element keeps the fakes importable without React Native.
  return createElement('TextInput', {
    accessibilityLabel: label,
    testID: 'date-time-picker',
    value,
    onChangeText: selectValue,
  });
};

/** Inline, as on iOS. Select a value with `fireEvent.changeText`. */
export const createFakeDateTimePicker = () => ({ Picker });
