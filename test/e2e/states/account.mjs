const submitAddress = async ({ page }, address) => {
  await page.getByRole('textbox').fill(address);
  await page.getByRole('textbox').press('Enter');
};

const openCodeStep = async context => {
  const { page, t } = context;
  await submitAddress(context, `grower.${Date.now() % 10000}@example.com`);
  const input = page.getByRole('textbox', { name: t('account.codeLabel') });
  await input.waitFor();
  return input;
};

export const states = [
  { name: 'sign-in', account: null },
  {
    name: 'invalid-address',
    account: null,
    setUp: async context => {
      await submitAddress(context, 'grower@example');
      await context.page.getByRole('alert').waitFor();
      await context.device.openKeyboard();
    },
  },
  {
    name: 'offline',
    account: null,
    setUp: ({ device }) => device.goOffline(),
  },
  {
    name: 'code',
    account: null,
    setUp: async context => (await openCodeStep(context)).fill('482'),
  },
  {
    name: 'wrong-code',
    account: null,
    deviceOptions: { expectedErrors: [/401/] },
    setUp: async context => {
      await (await openCodeStep(context)).fill('000000');
      await context.page.getByRole('alert').waitFor();
      await context.device.openKeyboard();
    },
  },
];
