import { screen } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import { press, pressButton } from '../helpers/userActions';
import { FROST_DATES } from '../planning/builders';
import { CARROT, chooseDate, createServices } from './helpers';

const BEAN = {
  name: 'Bean',
  sowIndoorMonths: [4],
  sowOutdoorMonths: [5, 6],
};

const findTitle = name => screen.findByRole('heading', { name });

const addToPlan = async packet => {
  await renderApp({
    services: createServices(),
    packets: [packet],
    settings: FROST_DATES,
  });
  await pressButton(new RegExp(`^${packet.name}`));
  await pressButton('Add to plan');
};

test('"Plan it" opens the sheet in the month that is shown', async () => {
  await renderApp({ services: createServices(), packets: [CARROT] });
  await press('tab', 'This Month');
  await pressButton('Next month');

  await pressButton(/^Plan it/);

  expect(await findTitle('Sow on Saturday 1 May')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Outdoors' })).toBeChecked();
});

test('"Add to plan" opens the sheet on the first day of a frost window', async () => {
  await addToPlan({
    name: 'Squash',
    sowOutdoorMonths: [5, 6],
    frostWindows: [
      {
        method: 'outdoor',
        frostDateType: 'lastFrost',
        startWeekOffset: 1,
        endWeekOffset: 3,
      },
    ],
  });

  expect(await findTitle('Sow on Wednesday 19 May')).toBeOnTheScreen();
  expect(
    screen.getByText('In its outdoor window, 19 May – 2 Jun'),
  ).toBeOnTheScreen();
});

test('a suggested date follows the method', async () => {
  await addToPlan(BEAN);

  await press('radio', 'Outdoors');

  expect(await findTitle('Sow on Saturday 1 May')).toBeOnTheScreen();
});

test('a chosen date stays when the method changes', async () => {
  await addToPlan(BEAN);
  await chooseDate('2027-04-20');

  await press('radio', 'Outdoors');

  expect(await findTitle('Sow on Tuesday 20 April')).toBeOnTheScreen();
});
