import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpHarness, waitUntil } from './harness/index.mjs';
import { getButton, getField, openScan, scanSample } from './scanSteps.mjs';

const harness = setUpHarness();

const NOTES = 'Pinch out the tips';
// The four pauses between five upload attempts add up to 30 seconds.
const UPLOAD_FAILURE_TIMEOUT_MS = 120_000;

const createBasilAccount = () =>
  harness.createAccount({ packets: [{ name: 'Basil' }] });

const openBasil = ({ page }) =>
  page.getByRole('button', { name: /Basil/ }).click();

const editNotes = async device => {
  await openBasil(device);
  await getField(device, 'notes').fill(NOTES);
  await getField(device, 'notes').blur();
  await device.waitForIdle();
};

const readNotes = device => getField(device, 'notes').inputValue();

const fetchPacket = async account => (await account.fetchRows()).packets[0];

const waitForServerNotes = account =>
  waitUntil(async () => (await fetchPacket(account)).notes === NOTES);

test('acceptance check 9: offline edit syncs', async () => {
  const account = await createBasilAccount();
  const first = await harness.openDevice({ account });
  const second = await harness.openDevice({ account });
  await openBasil(second);
  await first.goOffline();

  await editNotes(first);
  assert.equal(await readNotes(first), NOTES);
  assert.equal((await fetchPacket(account)).notes, null);

  await first.goOnline();
  await waitForServerNotes(account);
  await second.returnToForeground();
  await waitUntil(async () => (await readNotes(second)) === NOTES);
});

test('an offline edit survives a restart', async () => {
  const device = await harness.openDevice({
    account: await createBasilAccount(),
  });
  await device.goOffline();
  await editNotes(device);

  await device.page.reload();

  await openBasil(device);
  assert.equal(await readNotes(device), NOTES);
});

test('an expired session keeps an edit until the grower signs in again', async () => {
  const account = await createBasilAccount();
  const device = await harness.openDevice();
  const [verifyResponse] = await Promise.all([
    device.page.waitForResponse('**/auth/verify'),
    device.signIn(account.email),
  ]);
  const { refreshToken } = await verifyResponse.json();
  await device.goOffline();
  await editNotes(device);
  const body = JSON.stringify({ refreshToken });
  await account.request('/auth/logout', { method: 'POST', body });

  await device.goOnline();
  await device.page.getByText(device.t('account.sessionExpired')).waitFor();
  assert.equal((await fetchPacket(account)).notes, null);

  await device.signIn(account.email);
  await waitForServerNotes(account);
});

test('the retry icon of a failed upload sends the photo', async () => {
  const account = await harness.createAccount();
  const device = await harness.openDevice({ account });
  const { page, t } = device;
  const refusedUrls = [];
  await page.route('**/media/*', route => {
    refusedUrls.push(route.request().url());
    return route.abort();
  });
  await openScan(device);
  await scanSample(device, 'en-GB-02');
  await getButton(device, 'form.save').click();
  await page
    .getByText(t('detail.uploadFailed'))
    .waitFor({ timeout: UPLOAD_FAILURE_TIMEOUT_MS });
  await page.unroute('**/media/*');
  await getButton(device, 'common.back').click();
  const retryIcon = page.getByRole('button', {
    name: t('library.retryUpload', { title: 'Sweet pea Cupani' }),
  });

  await retryIcon.click();

  const mediaPath = `/media/${(await fetchPacket(account)).frontPhotoKey}`;
  await waitUntil(async () => (await account.request(mediaPath)).ok);
  assert.equal(refusedUrls.filter(url => url.endsWith(mediaPath)).length, 5);
  assert.equal(await retryIcon.count(), 0);
});
