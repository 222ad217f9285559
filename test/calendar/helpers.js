import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../fakes';
import { createFakeClock } from '../fakes/clock';
import { createFakeDevice } from '../fakes/device';
import { createFakeReminders } from '../fakes/reminders';
import { renderApp } from '../helpers/renderApp';
import { pickDateOrTime, press, pressButton } from '../helpers/userActions';

const SHEET_ANIMATION_MS = 500;

const finishAnimations = () =>
  act(() => jest.advanceTimersByTimeAsync(SHEET_ANIMATION_MS));

export const CARROT = {
  id: 'carrot',
  name: 'Carrot',
  variety: 'Nantes',
  sowOutdoorMonths: [3, 4, 5, 6],
};

export const CARROT_PLAN = {
  id: 'plan',
  packetId: 'carrot',
  date: '2027-04-17',
};

/** A phone in the test process's time zone, on Saturday 10 April 2027. */
export const createServices = ({ time = '07:00', country } = {}) => {
  const clock = createFakeClock();
  clock.setNow(`2027-04-10T${time}:00`);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return createFakeServices({
    clock,
    device: createFakeDevice({ country, timeZone }),
    reminders: createFakeReminders(clock),
  });
};

export const renderCalendar = async ({
  services = createServices(),
  packets = [CARROT],
  ...account
} = {}) => {
  await renderApp({ services, packets, ...account });
  await press('tab', 'Calendar');
  return services;
};

/** Presses a button that closes the sheet. */
export const submitSheet = async name => {
  await pressButton(name);
  await finishAnimations();
  await finishAnimations();
  expect(screen.queryByLabelText('Close')).toBeNull();
};

export const choosePacket = async name => {
  await pressButton('Choose a packet');
  await screen.findByRole('searchbox', { name: 'Search packets' });
  // The sheet renders after the Calendar, which lists the packet too.
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
};

export const chooseDate = async date => {
  await pressButton(/^Date,/);
  pickDateOrTime(date);
};

export const planCarrot = async dayName => {
  await pressButton(dayName);
  await choosePacket(/Carrot/);
  await submitSheet('Save plan');
};

export const expectReminderDates = ({ reminders }, dates) =>
  waitFor(() =>
    expect(reminders.getPending().map(({ date }) => date)).toEqual(dates),
  );
