const sendProblem = (route, status, code) =>
  route.fulfill({
    status,
    contentType: 'application/problem+json',
    json: { status, code, fields: [] },
  });

const corruptDeviceValue = () =>
  new Promise(resolve => {
    indexedDB.open('sowshelf-values').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('values', 'readwrite');
      transaction.objectStore('values').put('{', 'device');
      transaction.oncomplete = resolve;
    };
  });

export const states = [
  {
    name: 'load-failed',
    deviceOptions: { expectedErrors: [/JSON/] },
    setUp: async ({ page, t }) => {
      await page.evaluate(corruptDeviceValue);
      await page.reload();
      await page.getByText(t('account.loadFailedTitle')).waitFor();
    },
  },
  {
    name: 'render-error',
    account: { packets: [{ name: 'Basil' }] },
    deviceOptions: { expectedErrors: [/TypeError/] },
    setUp: async ({ page, t, device, account }) => {
      const rows = await account.fetchRows();
      const packets = [{ ...rows.packets[0], sowIndoorMonths: null }];
      await page.route('**/sync*', route =>
        route.fulfill({ json: { ...rows, packets, tombstones: [] } }),
      );
      await device.returnToForeground();
      await page.getByText(t('account.crashTitle')).waitFor();
    },
  },
  {
    name: 'session-expired',
    setUp: async ({ page, t, device }) => {
      await page.route(/\/(sync|auth\/refresh)/, route =>
        sendProblem(route, 401, 'invalid_access_token'),
      );
      await device.returnToForeground();
      await page.getByText(t('account.sessionExpired')).waitFor();
    },
  },
  {
    name: 'change-rejected',
    setUp: async ({ page, t }) => {
      await page.route('**/settings', route =>
        sendProblem(route, 422, 'validation_failed'),
      );
      await page.getByRole('tab', { name: t('common.tab.Settings') }).click();
      await page.getByRole('radio', { name: t('settings.imperial') }).click();
      await page.getByText(t('settings.syncState.rejected')).click();
    },
  },
];
