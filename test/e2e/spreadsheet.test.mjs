import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpHarness, waitUntil } from './harness/index.mjs';
import {
  createSeedListFile,
  getButton,
  importSpreadsheet,
  openFromSettings,
} from './spreadsheetSteps.mjs';

const harness = setUpHarness();

const waitForPacketCount = (account, count) =>
  waitUntil(async () => (await account.fetchRows()).packets.length === count);

test('a 300-row list imported offline reaches a second device', async () => {
  const account = await harness.createAccount({});
  const firstDevice = await harness.openDevice({ account });
  await firstDevice.goOffline();

  await importSpreadsheet(firstDevice, createSeedListFile(300), 300);
  await firstDevice.goOnline();
  await waitForPacketCount(account, 300);

  const { page } = await harness.openDevice({ account });
  await page.getByText(/^300 packets/).waitFor();
});

test('the Library mounts only its visible rows after an import', async () => {
  const account = await harness.createAccount({});
  const device = await harness.openDevice({ account });
  await importSpreadsheet(device, createSeedListFile(300), 300);

  await getButton(device, 'spreadsheet.openLibrary').click();

  const varieties = device.page.getByText(/^Trial \d+$/);
  await varieties.first().waitFor();
  assert.ok((await varieties.count()) < 50);
});

test('Undo also removes imported packets that have synced', async () => {
  const account = await harness.createAccount({ packets: [{ name: 'Dill' }] });
  const device = await harness.openDevice({ account });
  await importSpreadsheet(device, createSeedListFile(5), 5);
  await waitForPacketCount(account, 6);

  await getButton(device, 'common.undo').click();

  await waitForPacketCount(account, 1);
  assert.equal((await account.fetchRows()).packets[0].name, 'Dill');
});

test('an export downloads as a CSV file', async () => {
  const account = await harness.createAccount({
    packets: [{ name: 'Mâche', variety: 'Vit' }],
  });
  const device = await harness.openDevice({ account, date: '2027-03-15' });
  await openFromSettings(device, 'settings.export');

  const { fileName, text } = await device.readSharedFile(
    getButton(device, 'spreadsheet.exportAction.packets'),
  );

  assert.equal(fileName, 'sowshelf-packets-2027-03-15.csv');
  assert.match(text, /\r\nMâche,Vit,/);
});
