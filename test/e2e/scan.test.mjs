import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpHarness, waitUntil } from './harness/index.mjs';
import { getButton, getField, openScan, scanSample } from './scanSteps.mjs';

const harness = setUpHarness();

const openScanOnNewDevice = async accountRows => {
  const account = await harness.createAccount(accountRows);
  const device = await harness.openDevice({ account });
  await openScan(device);
  return { account, device };
};

const fetchFirstPacket = async account => {
  await waitUntil(async () => (await account.fetchRows()).packets.length > 0);
  return (await account.fetchRows()).packets[0];
};

test('a scanned packet and its photo reach a second device', async () => {
  const { account, device } = await openScanOnNewDevice();
  await scanSample(device, 'en-GB-02');

  await getButton(device, 'form.save').click();
  const { frontPhotoKey } = await fetchFirstPacket(account);
  await device.waitForIdle();

  const { page } = await harness.openDevice({ account });
  const row = page.getByRole('button', { name: /Sweet pea.*Cupani/i });
  const thumbnail = row.locator('img');
  await waitUntil(() => thumbnail.evaluate(image => image.naturalWidth > 0));
  assert.match(frontPhotoKey, /\.jpg$/);
});

test('the live camera photographs a packet', async () => {
  const { device } = await openScanOnNewDevice();

  await getButton(device, 'scan.takePhoto').click();
  await getButton(device, 'scan.skipBack').click();

  const name = await getField(device, 'name').inputValue({ timeout: 120_000 });
  assert.equal(name, 'Sweet pea');
});

test('frost dates given in Review fill the months of a US packet', async () => {
  const { account, device } = await openScanOnNewDevice();
  await scanSample(device, 'en-US-06');

  await device.page.getByRole('button', { name: /^Last spring frost/ }).click();
  await device.page.locator('input[type=date]').fill('2027-05-15');
  await device.page
    .getByRole('button', { name: /^First autumn frost/ })
    .click();
  await getButton(device, 'form.save').click();

  const packet = await fetchFirstPacket(account);
  assert.deepEqual(packet.sowIndoorMonths, [3]);
});

test('Save and scan next returns to the camera', async () => {
  const { device } = await openScanOnNewDevice();
  await scanSample(device, 'en-GB-06');

  await getButton(device, 'form.saveAndScanNext').click();

  const notice = await device.page.getByText(/^Saved: /).textContent();
  assert.equal(notice, 'Saved: Lettuce May Queen');
});

test('scanning a used-up packet again restocks it without a second copy', async () => {
  const { account, device } = await openScanOnNewDevice({
    packets: [{ name: 'Sweet pea', variety: 'Cupani', status: 'usedUp' }],
  });
  await scanSample(device, 'en-GB-02');

  await getButton(device, 'form.duplicate.restock').click();
  await getButton(device, 'detail.restock.save').click();

  await waitUntil(
    async () => (await fetchFirstPacket(account)).status === 'inStock',
  );
  assert.equal((await account.fetchRows()).packets.length, 1);
});

test('an accepted suggestion is saved as the sowing months', async () => {
  const { account, device } = await openScanOnNewDevice();
  await getButton(device, 'scan.addManually').click();
  await getField(device, 'name').fill('Tomato');

  await getButton(device, 'form.suggestion.accept').click();
  await getButton(device, 'form.save').click();

  const packet = await fetchFirstPacket(account);
  assert.deepEqual(packet.sowIndoorMonths, [2, 3, 4]);
});
