import { screen, userEvent } from '@testing-library/react-native';

import {
  CARROT,
  CARROT_PLAN,
  chooseDate,
  expectReminderDates,
  renderCalendar,
  submitSheet,
} from './helpers';
import { press, pressButton } from '../helpers/userActions';

const PLAN_ROW = /^Carrot Nantes, Saturday 17 April/;

const moveTo = async date => {
  await pressButton('Move or edit');
  await chooseDate(date);
};

describe('a single plan', () => {
  const ACTIONS = [
    ['marking it done', () => submitSheet('Mark done'), []],
    ['skipping it', () => submitSheet('Skip this sowing'), []],
    ['deleting it', () => submitSheet('Delete'), []],
    [
      'moving it',
      () => moveTo('2027-04-24').then(() => submitSheet('Save plan')),
      ['2027-04-24'],
    ],
  ];

  test.each(ACTIONS)('comes back on Undo after %s', async (_, act, dates) => {
    const services = await renderCalendar({
      plans: [{ ...CARROT_PLAN, quantity: '2 rows' }],
    });
    await pressButton(PLAN_ROW);
    await act();
    await expectReminderDates(services, dates);

    await pressButton('Undo');

    await expectReminderDates(services, ['2027-04-17']);
    expect(
      screen.getByRole('button', {
        name: 'Carrot Nantes, Saturday 17 April, Outdoors · 2 rows',
      }),
    ).toBeOnTheScreen();
  });

  test('offers to mark the packet used up when done', async () => {
    await renderCalendar({
      plans: [CARROT_PLAN, { packetId: 'carrot', date: '2027-04-24' }],
    });

    await press('checkbox', 'Done: Carrot Nantes, Saturday 17 April');
    await pressButton('Mark packet used up');

    expect(
      screen.getByRole('button', { name: /24 April, Outdoors, Not in stock$/ }),
    ).toBeOnTheScreen();
  });

  test('loses the "not in stock" flag when its packet is restocked', async () => {
    await renderCalendar({
      packets: [{ ...CARROT, status: 'usedUp' }],
      plans: [CARROT_PLAN],
    });
    await press('radio', 'Season');
    await pressButton('Carrot Nantes. Not in stock. 1 sowing');
    expect(screen.getByText('Not in stock')).toBeOnTheScreen();

    await pressButton('Restock');
    await submitSheet('Put in stock');

    expect(screen.queryByText('Not in stock')).toBeNull();
  });
});

describe('an overdue plan', () => {
  const plans = [CARROT_PLAN, { packetId: CARROT.id, date: '2027-03-20' }];

  test('can be completed', async () => {
    await renderCalendar({ plans });

    await press('checkbox', 'Done: Carrot Nantes, Saturday 20 March');

    expect(screen.queryByRole('heading', { name: 'Overdue' })).toBeNull();
  });

  test('can be edited without moving it', async () => {
    await renderCalendar({ plans });
    await pressButton(/^Carrot Nantes, Saturday 20 March/);

    await pressButton('Move or edit');
    await userEvent.type(screen.getByLabelText('Quantity'), '1 row');
    await submitSheet('Save plan');

    expect(screen.getByText('20 March · Outdoors · 1 row')).toBeOnTheScreen();
  });
});

describe('a series', () => {
  const openSecondSowing = async (lastDate = '2027-04-22') => {
    const services = await renderCalendar({
      plans: ['2027-04-12', '2027-04-17', lastDate].map(date => ({
        packetId: CARROT.id,
        seriesId: 'series',
        date,
      })),
    });
    await pressButton(PLAN_ROW);
    return services;
  };

  test.each([
    ['This sowing', ['2027-04-12', '2027-04-19', '2027-04-22']],
    [/^This and later ones/, ['2027-04-12', '2027-04-19', '2027-04-24']],
  ])('moves %s', async (scope, dates) => {
    const services = await openSecondSowing();

    await moveTo('2027-04-19');
    await pressButton('Save plan');
    await submitSheet(scope);

    await expectReminderDates(services, dates);
  });

  test.each([
    ['This sowing', ['2027-04-12', '2027-04-22']],
    [/^This and later ones/, ['2027-04-12']],
  ])('deletes %s', async (scope, dates) => {
    const services = await openSecondSowing();

    await pressButton('Delete');
    await submitSheet(scope);

    await expectReminderDates(services, dates);
  });

  test('does not move later ones beyond 18 months', async () => {
    await openSecondSowing('2028-10-10');

    await moveTo('2027-04-18');
    await pressButton('Save plan');

    expect(await screen.findByText(/cannot move that far/)).toBeOnTheScreen();
    expect(screen.queryByText('This and later ones')).toBeNull();
  });
});

test('shows the measurements needed for sowing', async () => {
  await renderCalendar({
    packets: [{ ...CARROT, depthMm: 10, rowSpacingMm: 300 }],
    plans: [CARROT_PLAN],
  });

  await pressButton(PLAN_ROW);

  expect(
    await screen.findByText('Depth 1 cm · Row spacing 30 cm'),
  ).toBeOnTheScreen();
});

test('leads to its packet', async () => {
  await renderCalendar({ plans: [CARROT_PLAN] });
  await pressButton(PLAN_ROW);

  await submitSheet('Open packet');

  expect(screen.getByRole('button', { name: 'Add to plan' })).toBeVisible();
});
