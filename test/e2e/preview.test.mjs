import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpHarness } from './harness/index.mjs';

const harness = setUpHarness();

const getFontSize = locator =>
  locator.evaluate(element => parseFloat(getComputedStyle(element).fontSize));

test('the preview gives the app a window of phone width on a desktop', async () => {
  const { page } = await harness.openDevice({ width: 1280, height: 900 });

  await page.goto(page.url().replace('/preview/app', '/preview'));

  const textbox = page.frameLocator('iframe').getByRole('textbox');
  assert.equal(await textbox.evaluate(() => window.innerWidth), 390);
});

test('a device stays signed in after a reload while offline', async () => {
  const account = await harness.createAccount();
  const device = await harness.openDevice({ account });
  await device.goOffline();

  await device.page.reload();

  await device.page.getByRole('tab', { name: 'Settings' }).click();
  await device.page.getByText(account.email).waitFor();
});

test('a font scale of 2 doubles the size of text', async () => {
  const normal = await harness.openDevice();
  const large = await harness.openDevice({ fontScale: 2 });

  const normalSize = await getFontSize(
    normal.page.getByText('E-mail address', { exact: true }),
  );
  const largeSize = await getFontSize(
    large.page.getByText('E-mail address', { exact: true }),
  );

  assert.equal(largeSize / normalSize, 2);
});

test('the harness records a console error', async () => {
  const device = await harness.openDevice();

  await device.page.evaluate(() => console.error('Example failure'));

  assert.deepEqual(await harness.closeDevices(), ['Example failure']);
});
