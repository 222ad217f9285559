import { screen } from '@testing-library/react-native';

import {
  CARROT,
  CARROT_PLAN,
  chooseDate,
  expectReminderDates,
  renderCalendar,
  submitSheet,
} from './helpers';
import { press, pressButton } from '../helpers/userActions';

const PACKETS = [
  CARROT,
  { name: 'Bean', sowOutdoorMonths: [5, 6] },
  { name: 'Kale', sowOutdoorMonths: [6] },
  { name: 'Leek', sowOutdoorMonths: [5], status: 'usedUp' },
];

const openPlanSeason = async plans => {
  const services = await renderCalendar({ packets: PACKETS, plans });
  await press('radio', 'Season');
  await pressButton('Plan my season');
  return services;
};

test('saves one suggested date for each in-stock packet', async () => {
  const services = await openPlanSeason([]);

  await pressButton('Save 3 sowings');

  await expectReminderDates(services, [
    '2027-04-10',
    '2027-05-01',
    '2027-06-05',
  ]);
});

test('starts a packet that has a plan unticked', async () => {
  await openPlanSeason([CARROT_PLAN]);

  const getCheckbox = name => screen.getByRole('checkbox', { name });
  expect(getCheckbox('Carrot Nantes')).not.toBeChecked();
  expect(getCheckbox('Bean')).toBeChecked();
});

test('saves only the ticked packets, on their adjusted dates', async () => {
  const services = await openPlanSeason([]);

  await pressButton('Untick all');
  await pressButton(/^Change date for Bean/);
  await chooseDate('2027-05-20');
  await submitSheet('Done');
  await pressButton('Save 1 sowing');

  await expectReminderDates(services, ['2027-05-20']);
});

test('removes the whole season on Undo', async () => {
  const services = await openPlanSeason([CARROT_PLAN]);
  await pressButton('Save 2 sowings');

  await pressButton('Undo');

  await expectReminderDates(services, ['2027-04-17']);
});
