import { act, screen } from '@testing-library/react-native';
import { selectAllPlans } from '../../src/store';
import { changeAppState } from '../helpers/changeAppState';
import { pressButton } from '../helpers/userActions';
import { getSowingTitles, getStore, renderThisMonth } from './helpers';

const CARROT = {
  id: '00000000-0000-4000-8000-00000000000a',
  name: 'Carrot',
  sowOutdoorMonths: [3, 4, 5, 6],
};
const BROAD_BEAN = {
  name: 'Broad bean',
  sowOutdoorMonths: [10, 11, 12, 1, 2, 3, 4, 5],
};

const findHeading = name => screen.findByRole('heading', { name });

test('in Honolulu at 18:00 on 30 April it is April', async () => {
  await renderThisMonth({
    now: '2027-04-30T18:00:00-10:00',
    timeZone: 'Pacific/Honolulu',
  });

  expect(await findHeading('April')).toBeVisible();
});

test('the month changes at midnight without a restart', async () => {
  const { clock } = await renderThisMonth({ now: '2027-04-30T23:00:00+01:00' });

  clock.setNow('2027-05-01T00:00:00+01:00');
  await act(() => jest.advanceTimersByTimeAsync(60 * 60 * 1000));

  expect(await findHeading('May')).toBeVisible();
});

test('a new month replaces the one that was being looked at', async () => {
  const { clock } = await renderThisMonth();
  await pressButton('Previous month');

  clock.setNow('2027-05-02T10:00:00Z');
  await changeAppState('active');

  expect(await findHeading('May')).toBeVisible();
});

test.each([
  ['November', '2027-11-10T10:00:00Z', ['Broad bean, Outdoors']],
  ['June', '2027-06-10T10:00:00Z', []],
])('an October–May window in %s (%s) lists %j', async (_month, now, titles) => {
  await renderThisMonth({ now, packets: [BROAD_BEAN] });

  expect(getSowingTitles()).toEqual(titles);
});

test('a packet in its last month comes first and says so', async () => {
  await renderThisMonth({
    packets: [CARROT, { name: 'Onion', sowOutdoorMonths: [3, 4] }],
  });

  expect(getSowingTitles()).toEqual(['Onion, Outdoors', 'Carrot, Outdoors']);
  expect(
    screen.getByRole('button', { name: 'Onion, Last month to sow' }),
  ).toBeVisible();
});

test.each([
  ['planned', 'outdoor', '2027-04-17', 'Planned for 17 April'],
  ['done', 'outdoor', '2027-04-03', 'Sown 3 April'],
  ['done', 'indoor', '2027-04-03', 'Sown indoors 3 April'],
])('a row tells of a %s %s plan', async (status, method, date, text) => {
  await renderThisMonth({
    packets: [CARROT],
    plans: [{ packetId: CARROT.id, date, method, status }],
  });

  expect(screen.getByText(text)).toBeVisible();
});

test('"Plan it" plans the row’s method in the shown month', async () => {
  await renderThisMonth({ packets: [{ ...CARROT, sowIndoorMonths: [4, 5] }] });
  await pressButton('Next month');

  await pressButton('Plan it: Carrot, Indoors');
  await pressButton('Save plan');

  await screen.findByText('Planned for 1 May');
  expect(selectAllPlans(getStore().getState())).toMatchObject([
    { packetId: CARROT.id, date: '2027-05-01', method: 'indoor' },
  ]);
});

test('returns from another month to the current one', async () => {
  await renderThisMonth();
  await pressButton('Next month');

  await pressButton('Back to this month');

  expect(await findHeading('April')).toBeVisible();
});

describe('with nothing to sow', () => {
  const options = { now: '2027-07-10T10:00:00Z', packets: [BROAD_BEAN] };

  test('says what opens next', async () => {
    await renderThisMonth(options);

    expect(
      screen.getByText('Nothing from your stock to sow this month'),
    ).toBeVisible();
    expect(screen.getByText('Next up in October: Broad bean.')).toBeVisible();
  });

  test('leads to the month that opens next', async () => {
    await renderThisMonth(options);

    await pressButton('Look at October');

    expect(getSowingTitles()).toEqual(['Broad bean, Outdoors']);
  });

  test('says when no packet has sowing months', async () => {
    await renderThisMonth({ packets: [{ name: 'Mystery mix' }] });

    expect(screen.getByText(/has sowing months yet/)).toBeVisible();
  });
});
