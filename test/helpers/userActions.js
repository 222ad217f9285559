import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, then presses it. */
export const press = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));

export const pressButton = name => press('button', name);

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Selects `value` in the open date or time picker. */
export const pickDateOrTime = value =>
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
