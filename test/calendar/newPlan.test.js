import { screen, userEvent } from '@testing-library/react-native';

import { changeAppState } from '../helpers/changeAppState';
import {
  CARROT,
  chooseDate,
  choosePacket,
  createServices,
  expectReminderDates,
  planCarrot,
  renderCalendar,
  submitSheet,
} from './helpers';
import { press, pressButton } from '../helpers/userActions';

const BASIL = { name: 'Basil', sowIndoorMonths: [6] };

const getPickerOptions = () =>
  screen
    .getAllByRole('button', { name: /(Indoors|Outdoors) \w{3}/ })
    .map(option => option.findAllByType('Text')[0].children[0]);

test('saves a plan with its packet, method, quantity and note', async () => {
  await renderCalendar();

  await pressButton('Saturday 17 April');
  await choosePacket(/Carrot/);
  await press('radio', 'Indoors');
  await userEvent.type(screen.getByLabelText('Quantity'), '2 pots');
  await userEvent.type(screen.getByLabelText('Note'), 'Cold frame');
  await submitSheet('Save plan');
  await pressButton('Carrot Nantes, Saturday 17 April, Indoors · 2 pots');

  expect(await screen.findByText('Cold frame')).toBeOnTheScreen();
});

test('asks for a packet before saving', async () => {
  await renderCalendar();

  await pressButton('Saturday 17 April');
  await pressButton('Save plan');

  expect(
    await screen.findByText('Choose the packet to sow.'),
  ).toBeOnTheScreen();
});

test('lists packets in season first', async () => {
  await renderCalendar({ packets: [BASIL, CARROT] });

  await pressButton('Saturday 17 April');
  await pressButton('Choose a packet');

  expect(getPickerOptions()).toEqual(['Carrot', 'Basil']);
});

test('searches the packets', async () => {
  await renderCalendar({ packets: [BASIL, CARROT] });

  await pressButton('Saturday 17 April');
  await pressButton('Choose a packet');
  await userEvent.type(screen.getByLabelText('Search packets'), 'NANT');

  expect(getPickerOptions()).toEqual(['Carrot']);
});

test('hints at a date outside the window and still saves', async () => {
  const services = await renderCalendar();
  await pressButton('Saturday 17 April');
  await choosePacket(/Carrot/);

  await chooseDate('2027-08-01');
  const hint = await screen.findByText('Outside its outdoor window, Mar–Jun');
  expect(hint).toBeOnTheScreen();
  await submitSheet('Save plan');

  await expectReminderDates(services, ['2027-08-01']);
});

test('refuses a date that passed while the sheet was open', async () => {
  const services = await renderCalendar();
  await pressButton('Today, Saturday 10 April');
  await choosePacket(/Carrot/);

  services.clock.setNow('2027-04-11T07:00:00');
  await changeAppState('active');
  await pressButton('Save plan');

  expect(
    await screen.findByText('Choose a date from today to 18 months ahead.'),
  ).toBeOnTheScreen();
});

test('repeats a sowing until the window ends', async () => {
  const services = await renderCalendar();
  await pressButton('Saturday 17 April');
  await choosePacket(/Carrot/);

  await pressButton('Repeat, Never');
  await press('radio', 'Every 4 weeks');
  expect(screen.getByText('3 sowings, the last on 12 June')).toBeOnTheScreen();
  await submitSheet('Save plan');

  await expectReminderDates(services, [
    '2027-04-17',
    '2027-05-15',
    '2027-06-12',
  ]);
});

test('asks before discarding typed text', async () => {
  await renderCalendar();
  await pressButton('Saturday 17 April');
  await userEvent.type(screen.getByLabelText('Note'), 'Bed 2');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bed 2');
});

test('shows a plan made at 14:30 for today as due', async () => {
  const services = createServices({ time: '14:30' });
  await renderCalendar({ services });

  await planCarrot('Today, Saturday 10 April');

  expect(screen.getByText('Due today')).toBeOnTheScreen();
  expect(services.reminders.calls).toEqual([]);
});
