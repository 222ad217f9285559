import { fireEvent, render, screen } from '@testing-library/react-native';
import Touchable from '../../src/components/Touchable';

const tapAt = (name, pageY) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX: 100, pageY },
  });

const renderTwoControls = () => {
  const pressedNames = [];
  render(
    <>
      <Touchable
        aria-label="Preview"
        onPress={() => pressedNames.push('Preview')}
      />
      <Touchable
        aria-label="Import"
        onPress={() => pressedNames.push('Import')}
      />
    </>,
  );
  return pressedNames;
};

beforeEach(() => jest.useFakeTimers());

test('ignores a double tap that lands on another control', () => {
  const pressedNames = renderTwoControls();

  tapAt('Preview', 100);
  tapAt('Import', 105);

  expect(pressedNames).toEqual(['Preview']);
});

test('accepts a quick second tap on the same control', () => {
  const pressedNames = renderTwoControls();

  tapAt('Preview', 200);
  tapAt('Preview', 200);

  expect(pressedNames).toEqual(['Preview', 'Preview']);
});

test('accepts a quick tap at another position', () => {
  const pressedNames = renderTwoControls();

  tapAt('Preview', 300);
  tapAt('Import', 350);

  expect(pressedNames).toEqual(['Preview', 'Import']);
});

test('accepts a tap at the same position after 400 ms', () => {
  const pressedNames = renderTwoControls();

  tapAt('Preview', 400);
  jest.advanceTimersByTime(400);
  tapAt('Import', 400);

  expect(pressedNames).toEqual(['Preview', 'Import']);
});
