import DateTimeInput from './DateTimeInput';

export const dateTimePicker = { Picker: DateTimeInput };
