const account = {
  settings: { lastFrostDate: '04-15', firstFrostDate: '10-15' },
};

const openSettings = ({ page, t }) =>
  page.getByRole('tab', { name: t('common.tab.Settings') }).click();

const pressRow = async ({ page, t }, labelKey) => {
  await page
    .getByRole('button', { name: new RegExp(`^${t(labelKey)}`) })
    .click();
  await page.getByRole('dialog').waitFor();
};

const createRowState = (name, labelKey) => ({
  name,
  account,
  setUp: async context => {
    await openSettings(context);
    await pressRow(context, labelKey);
  },
});

const changeUnitsOffline = async context => {
  const { page, t, device } = context;
  await openSettings(context);
  await device.goOffline();
  await page.getByRole('radio', { name: t('settings.imperial') }).click();
};

export const states = [
  { name: 'overview', account, setUp: openSettings },
  {
    name: 'notifications-off',
    deviceOptions: { permissions: { notifications: 'blocked' } },
    setUp: openSettings,
  },
  createRowState('reminder-time', 'settings.reminderTime'),
  createRowState('frost-dates', 'settings.frostDates'),
  createRowState('language', 'settings.language'),
  {
    name: 'discard-question',
    account,
    setUp: async context => {
      const { page, t } = context;
      const label = t('common.frost.lastFrostDate');
      await openSettings(context);
      await pressRow(context, 'settings.frostDates');
      await page.getByLabel(t('common.clearField', { label })).click();
      await page.getByRole('button', { name: t('common.close') }).click();
    },
  },
  {
    name: 'sync-offline',
    account,
    setUp: async context => {
      await changeUnitsOffline(context);
      await pressRow(context, 'settings.sync');
    },
  },
  {
    name: 'sync-failed',
    account,
    deviceOptions: { expectedErrors: [/503/] },
    setUp: async context => {
      const { page, t, device } = context;
      await openSettings(context);
      await page.route('**/sync*', route => route.fulfill({ status: 503 }));
      await device.returnToForeground();
      await page.getByText(t('account.notice.syncFailed')).waitFor();
    },
  },
  {
    name: 'sign-out-unsynced',
    account,
    setUp: async context => {
      await changeUnitsOffline(context);
      await pressRow(context, 'settings.signOut');
    },
  },
  createRowState('delete-account', 'settings.deleteAccount'),
];
