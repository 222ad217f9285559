import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpHarness, waitUntil } from './harness/index.mjs';
import {
  PACKETS,
  PEA,
  createManyPackets,
  openPacket,
  pressButton,
  searchFor,
  swipeRow,
} from './libraryData.mjs';

const harness = setUpHarness();

const openLibrary = async rows => {
  const account = await harness.createAccount(rows);
  const device = await harness.openDevice({ account, date: '2027-04-10' });
  return { ...device, account };
};

const waitForPacket = (account, isExpected) =>
  waitUntil(async () => (await account.fetchRows()).packets.some(isExpected));

const getRows = ({ page }) =>
  page.getByRole('button', { name: /, (Vegetable|Herb|Flower|Other),/ });

// Recycled cells are in no particular order in the DOM.
const getTopRowLabel = device =>
  getRows(device).evaluateAll(rows => {
    const getTop = row => row.getBoundingClientRect().top;
    rows.sort((first, second) => getTop(first) - getTop(second));
    return rows[0].ariaLabel;
  });

test('search and the type filter narrow the list together', async () => {
  const device = await openLibrary({ packets: PACKETS });

  await searchFor(device, 'binder 2');
  await device.page.getByText('2 of 6 packets').waitFor();
  await device.page.getByRole('radio', { name: 'Herb' }).click();
  await device.page.getByText('1 of 6 packets').waitFor();

  assert.match(await getTopRowLabel(device), /^Basil Genovese/);
});

test('the sort order survives a restart', async () => {
  const device = await openLibrary({ packets: PACKETS });
  await pressButton(device, 'library.sort');
  await device.page.getByRole('radio', { name: 'Oldest seed first' }).click();
  await device.waitForIdle();

  await device.page.reload();
  await device.page.getByText('Best before Dec 2025').waitFor();
  await device.waitForIdle();

  assert.match(await getTopRowLabel(device), /^Carrot Nantes 2/);
});

test('a library of 1,000 packets mounts only the rows near the screen', async () => {
  const device = await openLibrary({ packets: createManyPackets(1000) });

  await device.page.getByText(/^1000 packets/).waitFor();

  assert.ok((await getRows(device).count()) < 30);
});

test('the list stays small and keeps its position behind Packet Detail', async () => {
  const device = await openLibrary({ packets: createManyPackets(1000) });
  await getRows(device).first().hover();
  await device.page.mouse.wheel(0, 3000);
  await device.waitForIdle();
  const topRowLabel = await getTopRowLabel(device);

  await device.page.mouse.click(200, 420);
  await pressButton(device, 'common.back');

  assert.ok((await getRows(device).count()) < 30);
  assert.equal(await getTopRowLabel(device), topRowLabel);
});

test('a swipe marks a packet used up on the server, and Undo restores it', async () => {
  const device = await openLibrary({ packets: [PEA] });

  await swipeRow(device, 'Pea');
  await device.page.mouse.up();
  await device.page.getByRole('button', { name: /^Pea.*Used up/ }).waitFor();
  await waitForPacket(device.account, ({ status }) => status === 'usedUp');
  await pressButton(device, 'common.undo');

  await waitForPacket(device.account, ({ status }) => status === 'inStock');
});

test('notes typed just before going back reach the server', async () => {
  const device = await openLibrary({ packets: [PEA] });
  await openPacket(device, 'Pea');

  await device.page.getByRole('textbox', { name: 'Notes' }).fill('Sow thinly');
  await pressButton(device, 'common.back');

  await waitForPacket(device.account, ({ notes }) => notes === 'Sow thinly');
});

test('Packet Detail opens the back photo full screen', async () => {
  const device = await openLibrary({ packets: [PACKETS[4]] });
  await openPacket(device, 'Sweet pea');

  await pressButton(device, 'scan.viewPhoto.back');

  await device.page
    .getByRole('img', { name: device.t('scan.photo.back') })
    .waitFor();
});

test('restocking replaces the old seed’s dates on the server', async () => {
  const device = await openLibrary({ packets: [{ ...PEA, status: 'usedUp' }] });
  await openPacket(device, 'Pea');

  await pressButton(device, 'detail.restock.action');
  await device.page.getByLabel('New best-before date').fill('June 2031');
  await pressButton(device, 'detail.restock.save');

  await waitForPacket(
    device.account,
    ({ status, bestBefore, packedYear }) =>
      status === 'inStock' && bestBefore === '2031-06-30' && !packedYear,
  );
});

test('deleting a packet removes it and its plans from the server', async () => {
  const plans = [{ date: '2027-04-17' }, { date: '2027-05-01' }];
  const device = await openLibrary({ packets: [PEA], plans });
  await openPacket(device, 'Pea');

  await pressButton(device, 'detail.more');
  await pressButton(device, 'detail.delete.action');
  await device.page.getByText(/^2 plans will be deleted/).waitFor();
  await pressButton(device, 'common.delete');

  await device.page.getByText('No packets yet').waitFor();
  await waitUntil(async () => {
    const rows = await device.account.fetchRows();
    return rows.packets.length + rows.plans.length === 0;
  });
});

test('This Month plans a sowing and says so on the row', async () => {
  const device = await openLibrary({ packets: PACKETS });
  const { page } = device;
  await page.getByRole('tab', { name: 'This Month' }).click();

  await page.getByRole('button', { name: /^Plan it: Tomato/ }).click();
  await pressButton(device, 'calendar.form.save');

  await page
    .getByRole('button', { name: /^Tomato.*Planned for 10 April$/ })
    .waitFor();
});

test('switching units in Settings changes Packet Detail', async () => {
  const device = await openLibrary({
    packets: [{ ...PEA, rowSpacingMm: 300 }],
  });
  const { page } = device;

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: /^Imperial/ }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await openPacket(device, 'Pea');

  await page.getByLabel('Row spacing, 11.8 in').waitFor();
  await page.getByLabel('Germination, 46–64 °F').waitFor();
});
