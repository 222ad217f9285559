import { screen, waitFor } from '@testing-library/react-native';
import { selectAllPackets, selectAllPlans } from '../../src/store';
import { fillField, press, pressButton } from '../helpers/userActions';
import {
  getLibraryTitles,
  getSowingTitles,
  getStore,
  openPacket,
  renderDetail,
  renderLibrary,
  renderThisMonth,
} from '../library/helpers';

test('acceptance check 1: New account is empty', async () => {
  await renderLibrary();

  expect(screen.getByText('No packets yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Scan a packet' })).toBeVisible();
});

test('acceptance check 4: Search ignores case', async () => {
  await renderLibrary({
    packets: [{ name: 'Basil', variety: 'Genovese' }, { name: 'Tomato' }],
  });

  await fillField('Search name or variety', 'geno');

  expect(getLibraryTitles()).toEqual(['Basil Genovese']);
});

test('acceptance check 5: Type filter', async () => {
  await renderLibrary({
    packets: [
      { name: 'Basil', type: 'herb' },
      { name: 'Cosmos', type: 'flower' },
    ],
  });

  await press('radio', 'Herb');

  expect(getLibraryTitles()).toEqual(['Basil']);
});

test('acceptance check 6: This Month matches stock', async () => {
  await renderThisMonth({
    now: '2027-04-10T10:00:00Z',
    packets: [
      { name: 'Carrot', sowOutdoorMonths: [3, 4, 5, 6] },
      { name: 'Leek', sowOutdoorMonths: [3, 4], status: 'usedUp' },
    ],
  });

  expect(getSowingTitles()).toEqual(['Carrot, Outdoors']);
  expect(screen.getByRole('heading', { name: 'Sow outdoors' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Sow indoors' })).toBeNull();
});

test('acceptance check 7: Imperial units', async () => {
  await renderLibrary({
    packets: [
      { name: 'Carrot', rowSpacingMm: 300, germTempMinC: 10, germTempMaxC: 20 },
    ],
  });

  await press('tab', 'Settings');
  await press('radio', 'Imperial (in, °F)');
  await press('tab', 'Library');
  await openPacket('Carrot');

  expect(await screen.findByLabelText('Row spacing, 11.8 in')).toBeVisible();
  expect(screen.getByLabelText('Germination, 50–68 °F')).toBeVisible();
});

test('acceptance check 10: Delete cascades', async () => {
  const packetId = '00000000-0000-4000-8000-00000000000a';
  const { reminders } = await renderDetail(
    { id: packetId, name: 'Carrot' },
    {
      plans: [
        { packetId, date: '2027-04-17', method: 'outdoor' },
        { packetId, date: '2027-05-01', method: 'outdoor' },
      ],
    },
  );
  await waitFor(() => expect(reminders.getPending()).toHaveLength(2));

  await pressButton('More actions');
  await pressButton('Delete packet');
  await screen.findByText(/^2 plans will be deleted/);
  await pressButton('Delete');

  expect(await screen.findByText('No packets yet')).toBeVisible();
  expect(selectAllPackets(getStore().getState())).toEqual([]);
  expect(selectAllPlans(getStore().getState())).toEqual([]);
  await waitFor(() => expect(reminders.getPending()).toEqual([]));
});
