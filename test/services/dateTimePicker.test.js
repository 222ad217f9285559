import './helpers/nativeModules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from '../../src/services/dateTimePicker';

const createPicker = props => (
  <dateTimePicker.Picker
    mode="date"
    value="2027-03-14"
    label="Sowing date"
    language="en"
    onChange={jest.fn()}
    {...props}
  />
);

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  const getPicker = () => screen.getByLabelText('Sowing date');

  test.each([
    ['date', '2027-03-14', '2027-04-02'],
    ['time', '08:00', '23:30'],
  ])('a selected %s is reported in local time', (mode, value, expected) => {
    const onChange = jest.fn();
    render(createPicker({ mode, value, onChange }));

    getPicker().props.onChange({
      nativeEvent: { timestamp: new Date(2027, 3, 2, 23, 30).getTime() },
    });

    expect(onChange).toHaveBeenLastCalledWith(expected);
  });

  test('the start value is reported once, on mount', () => {
    const onChange = jest.fn();
    render(createPicker({ onChange }));
    screen.rerender(createPicker({ onChange, value: '2027-03-15' }));

    expect(onChange.mock.calls).toEqual([['2027-03-14']]);
  });

  test('the range includes its first and last day', () => {
    render(
      createPicker({ minimumDate: '2027-03-14', maximumDate: '2027-03-20' }),
    );

    expect(getPicker().props).toMatchObject({
      minimumDate: new Date(2027, 2, 14, 0, 0).getTime(),
      maximumDate: new Date(2027, 2, 20, 23, 59).getTime(),
    });
  });

  test.each([
    ['en', undefined],
    ['de', 'de'],
  ])(
    'on an English device the language %s sets the locale %s',
    (language, expected) => {
      render(createPicker({ language }));

      expect(getPicker().props.locale).toBe(expected);
    },
  );
});

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
  });

  test('a confirmed dialog calls onChange and then onClose', () => {
    const calls = [];
    render(
      createPicker({
        onChange: value => calls.push(value),
        onClose: () => calls.push('close'),
      }),
    );

    getDialog().onValueChange({ nativeEvent: {} }, new Date(2027, 3, 2));

    expect(calls).toEqual(['2027-04-02', 'close']);
  });

  test('a re-render keeps the dialog and uses the latest callback', () => {
    const onClose = jest.fn();
    render(createPicker({ onClose: jest.fn() }));
    screen.rerender(createPicker({ onClose }));

    getDialog().onDismiss();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    render(createPicker());
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
