import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../helpers/userActions';
import { getFirstPacket, renderDetail } from './helpers';

const CARROT = { id: '00000000-0000-4000-8000-00000000000a', name: 'Carrot' };
const IMPERIAL = { settings: { units: 'imperial' } };

const buildPlan = (date, status = 'planned') => ({
  packetId: CARROT.id,
  method: 'outdoor',
  date,
  status,
});

const getPlanCheckboxes = () => screen.getAllByRole('checkbox');

test.each([
  [{ depthMm: 5 }, 'Depth, 0.5 cm'],
  [{ depthMm: 0 }, 'Depth, 0 cm'],
  [{ daysToGerminate: 14 }, 'To sprout, 14 days'],
  [{ bestBefore: '2028-12-31' }, 'Best before, Dec 2028'],
  [{ depthMm: 5 }, 'Best before, Not set'],
  [{ germinationRatePercent: 0 }, 'Germination test, 0% sprouted'],
])('shows %j as "%s"', async (fields, label) => {
  await renderDetail({ ...CARROT, ...fields });

  expect(screen.getByLabelText(label)).toBeVisible();
});

test('shows a depth below an inch with its nearest fraction', async () => {
  await renderDetail({ ...CARROT, depthMm: 6 }, IMPERIAL);

  expect(screen.getByLabelText('Depth, 0.2 in (1/4)')).toBeVisible();
});

test('a depth of 1/4 in is still 6 mm after only the note is edited', async () => {
  await renderDetail(CARROT, IMPERIAL);
  await pressButton('Edit');
  await fillField('Depth', '1/4');
  await pressButton('Save packet');

  await pressButton('Edit');
  await screen.findByRole('heading', { name: 'Edit packet' });
  await fillField('Notes', 'Sow thinly');
  await pressButton('Save packet');

  await waitFor(() =>
    expect(getFirstPacket()).toMatchObject({ depthMm: 6, notes: 'Sow thinly' }),
  );
});

test('describes a frost window and leads to the frost dates it lacks', async () => {
  const frostWindow = {
    method: 'indoor',
    frostDateType: 'lastFrost',
    startWeekOffset: -8,
    endWeekOffset: -6,
  };
  await renderDetail({ ...CARROT, frostWindows: [frostWindow] });
  screen.getByText('Indoors: 6–8 weeks before the last frost');

  await pressButton('Set your frost dates');

  expect(
    await screen.findByRole('button', { name: 'Frost dates, Not set' }),
  ).toBeVisible();
});

test('lists a done plan under past sowings', async () => {
  await renderDetail(CARROT, { plans: [buildPlan('2027-03-20', 'done')] });

  expect(screen.getByRole('heading', { name: 'Past sowings' })).toBeVisible();
  expect(screen.getByText('Saturday 20 March')).toBeVisible();
  expect(screen.getByText(/^Nothing planned yet/)).toBeVisible();
});

test('shows a long series in full on request', async () => {
  const plans = ['01', '08', '15', '22', '29'].map(day =>
    buildPlan(`2027-05-${day}`),
  );
  await renderDetail(CARROT, { plans });
  expect(getPlanCheckboxes()).toHaveLength(3);

  await pressButton('Show all 5');

  expect(getPlanCheckboxes()).toHaveLength(5);
});

test('adds a plan in the packet’s window', async () => {
  await renderDetail({ ...CARROT, sowOutdoorMonths: [5, 6] });

  await pressButton('Add to plan');
  await pressButton('Save plan');

  expect(
    await screen.findByRole('checkbox', { name: /Saturday 1 May/ }),
  ).toBeVisible();
});

test('flags the plans of a packet that is marked used up', async () => {
  await renderDetail(CARROT, { plans: [buildPlan('2027-05-01')] });

  await pressButton('Mark used up');

  expect(screen.getByText('Not in stock')).toBeVisible();
});

test('keeps the packet when its deletion is cancelled', async () => {
  await renderDetail(CARROT);
  await pressButton('More actions');
  await pressButton('Delete packet');

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Delete Carrot?')).toBeNull());
  expect(getFirstPacket().name).toBe('Carrot');
});
