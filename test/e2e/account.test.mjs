import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpHarness } from './harness/index.mjs';

const harness = setUpHarness();

const requestCode = async (page, email) => {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await codeInput.waitFor();
  return codeInput;
};

const confirmSetting = async (page, rowName, confirmName) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: rowName }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: confirmName })
    .click();
  await page.getByRole('textbox', { name: 'E-mail address' }).waitFor();
};

test('a code pasted with spaces signs in', async () => {
  const { page } = await harness.openDevice();
  const codeInput = await requestCode(page, ' Paste@Example.com ');
  const code = await harness.server.readCode('paste@example.com');

  await codeInput.fill(` ${code.slice(0, 3)} ${code.slice(3)}`);

  const tab = page.getByRole('tab', { selected: true });
  assert.match(await tab.textContent(), /Library/);
});

test('resending a code is offered after the countdown', async () => {
  const { page } = await harness.openDevice({ date: '2027-03-15' });
  await requestCode(page, 'resend@example.com');
  await page.getByText(/^Send again in/).waitFor();

  await page
    .getByRole('button', { name: 'Send again' })
    .click({ timeout: 60_000 });

  const toast = page.getByRole('status').filter({ hasText: 'code' });
  assert.equal(await toast.textContent(), 'A new code is on its way');
});

test('a session survives a restart', async () => {
  const account = await harness.createAccount({ packets: [{ name: 'Basil' }] });
  const { page } = await harness.openDevice({ account });

  await page.reload();

  const row = page.getByRole('button', { name: /Basil/ }).first();
  assert.match(await row.textContent(), /Basil/);
});

test('signing out first syncs the last change', async () => {
  const account = await harness.createAccount();
  const { page } = await harness.openDevice({ account });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: /Imperial/ }).click();

  await confirmSetting(page, 'Sign out', 'Sign out');

  assert.equal((await account.fetchRows()).settings.units, 'imperial');
});

test('a deleted account starts empty when its address signs in again', async () => {
  const account = await harness.createAccount({ packets: [{ name: 'Basil' }] });
  const device = await harness.openDevice({ account });

  await confirmSetting(device.page, 'Delete account', 'Delete everything');
  await device.signIn(account.email);

  const heading = device.page.getByRole('heading', { name: /^No packets/ });
  assert.equal(await heading.textContent(), 'No packets yet');
});
