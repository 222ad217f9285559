import { randomUUID } from 'node:crypto';

const SERIES_ID = '5f0c1c0e-6d0b-4c53-9f55-0d6f0f5b7a11';
const LONG_NAME =
  'Climbing French bean from the allotment neighbour with the purple speckled pods';

const listMonths = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const buildPacket = (name, variety, type, indoor, outdoor, harvest) => ({
  name,
  variety,
  type,
  sowIndoorMonths: indoor ? listMonths(...indoor) : [],
  sowOutdoorMonths: outdoor ? listMonths(...outdoor) : [],
  harvestMonths: harvest ? listMonths(...harvest) : [],
});

const packets = [
  buildPacket(
    'Tomato',
    'Gardener’s Delight',
    'vegetable',
    [2, 4],
    null,
    [7, 10],
  ),
  buildPacket('Pea', 'Kelvedon Wonder', 'vegetable', [2, 3], [3, 6], [6, 9]),
  buildPacket('Lettuce', 'Little Gem', 'vegetable', [2, 3], [3, 8], [5, 10]),
  buildPacket('Basil', 'Genovese', 'herb', [3, 5], [6, 6], [6, 9]),
  buildPacket('Carrot', 'Nantes 2', 'vegetable', null, [3, 6], [6, 10]),
  buildPacket('Sunflower', 'Velvet Queen', 'flower', [4, 4], [4, 5], [7, 9]),
  buildPacket('Pumpkin', 'Uchiki Kuri', 'vegetable', [4, 5], [5, 6], [9, 10]),
  {
    ...buildPacket('Leek', 'Musselburgh', 'vegetable', [1, 2], [3, 4]),
    status: 'usedUp',
  },
  { name: 'Saved poppies', type: 'flower' },
];

const plans = [
  { packetIndex: 4, date: '2027-03-15', quantity: '2 rows' },
  {
    packetIndex: 3,
    date: '2027-03-15',
    method: 'indoor',
    quantity: '6 pots',
    status: 'done',
  },
  { packetIndex: 0, date: '2027-03-06', method: 'indoor', status: 'done' },
  { packetIndex: 1, date: '2027-03-16' },
  { packetIndex: 7, date: '2027-03-27' },
  ...['03-20', '04-10', '05-01', '05-22', '06-12', '07-03'].map(monthDay => ({
    packetIndex: 2,
    date: `2027-${monthDay}`,
    quantity: '1 row',
    note: 'Bed 2, by the shed',
    seriesId: SERIES_ID,
  })),
].map(plan => ({ method: 'outdoor', ...plan }));

const account = { packets, plans };

const longNameAccount = {
  packets: [{ ...packets[1], name: LONG_NAME, variety: LONG_NAME }],
  plans: [{ date: '2027-03-15', quantity: LONG_NAME }],
};

const largeAccount = {
  packets: Array.from({ length: 1000 }, (_, index) => ({
    ...packets[index % 7],
    variety: `No. ${index}`,
  })),
  plans,
};

// A step receives the context of `setUp`.
const press = (role, getName) => context =>
  context.page
    .getByRole(role, { name: getName(context.t) })
    .first()
    .click();
const pressButton = key => press('button', t => t(key));
const pressNamed = pattern => press('button', () => pattern);
const fill =
  (key, text) =>
  ({ page, t }) =>
    page.getByLabel(t(key), { exact: true }).fill(text);
const scrollBy =
  distance =>
  async ({ page }) => {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, distance);
  };

const openCalendar = press('tab', t => t('common.tab.Calendar'));
const openSeason = press('radio', t => t('calendar.view.season'));
const openPlanSeason = [openSeason, pressButton('calendar.season.title')];
const pressDate = pressNamed(/ 24\.? /);
const openPicker = [pressDate, pressButton('calendar.form.choosePacket')];
const pickPacket = name => [
  ...openPicker,
  fill('calendar.picker.search', name),
  ({ page }) =>
    page.getByRole('dialog').getByRole('button', { name }).first().click(),
];
const openSeries = [scrollBy(600), pressNamed(/^Lettuce Little Gem,/)];

const defineState = (name, stateAccount, steps = [], deviceOptions = {}) => ({
  name,
  account: stateAccount,
  deviceOptions,
  setUp: async context => {
    for (const step of [openCalendar, ...steps]) {
      await step(context);
    }
  },
});

export const states = [
  defineState('month', account),
  defineState('month-plans', account, [scrollBy(480)]),
  defineState('month-windows', account, [scrollBy(1050)]),
  defineState('month-overdue', account, [scrollBy(250)], {
    date: '2027-03-19',
  }),
  defineState('month-marked-done', account, [
    press('checkbox', () => /Carrot/),
  ]),

  defineState('month-no-packets', {}),
  defineState('month-no-plans', { packets }, [
    pressButton('calendar.next.month'),
  ]),
  defineState('month-reminders-off', account, [], {
    permissions: { notifications: 'blocked' },
  }),
  defineState('month-long-name', longNameAccount, [scrollBy(600)]),
  defineState('month-offline', account, [({ device }) => device.goOffline()]),
  {
    name: 'month-loading',
    account: null,
    setUp: async context => {
      const { page, server } = context;
      const email = `${randomUUID()}@example.com`;
      await page.route('**/sync*', () => {});
      await page.getByRole('textbox').fill(email);
      await page.keyboard.press('Enter');
      const codeInput = page.locator('[autocomplete="one-time-code"]');
      await codeInput.waitFor();
      await codeInput.fill(await server.readCode(email));
      await openCalendar(context);
    },
  },

  defineState('season', account, [openSeason]),
  defineState('season-next-year', account, [
    openSeason,
    pressButton('calendar.next.year'),
  ]),
  defineState('season-no-packets', {}, [openSeason]),
  defineState('season-1000-packets', largeAccount, [
    openSeason,
    scrollBy(20000),
  ]),
  defineState('season-long-name', longNameAccount, [openSeason]),

  defineState('sheet-packet-required', account, [
    pressDate,
    pressButton('calendar.form.save'),
  ]),
  defineState('sheet-picker', account, openPicker),
  defineState('sheet-picker-no-results', account, [
    ...openPicker,
    fill('calendar.picker.search', 'okra'),
    ({ device }) => device.openKeyboard(),
  ]),
  defineState('sheet-repeat', account, [
    ...pickPacket('Lettuce'),
    pressButton('calendar.repeat.label'),
  ]),
  defineState('sheet-succession', account, [
    ...pickPacket('Lettuce'),
    pressButton('calendar.repeat.label'),
    press('radio', t => t('calendar.repeat.interval', { count: 3 })),
    fill('calendar.form.quantity', '1 row'),
    fill('calendar.form.note', 'Bed 2, by the shed'),
  ]),

  defineState('sheet-outside-window', account, pickPacket('Pumpkin')),
  defineState('sheet-keyboard', account, [
    ...pickPacket('Lettuce'),
    ({ device }) => device.openKeyboard(),
    fill('calendar.form.note', 'Bed 2'),
  ]),
  defineState('plan', account, openSeries),
  defineState('plan-move-scope', account, [
    ...openSeries,
    pressButton('calendar.plan.edit'),
    pressButton('calendar.form.date'),
    fill('calendar.form.date', '2027-03-22'),
    pressButton('calendar.form.save'),
  ]),
  defineState('plan-delete-scope', account, [
    ...openSeries,
    pressButton('common.delete'),
  ]),

  defineState(
    'plan-season',
    { packets, plans: plans.slice(0, 2) },
    openPlanSeason,
  ),
  defineState('plan-season-adjust', { packets }, [
    ...openPlanSeason,
    pressNamed(/Basil.*·/),
  ]),
  defineState('plan-season-all-planned', longNameAccount, openPlanSeason),
  defineState(
    'reminder',
    account,
    [
      async ({ page }) => {
        await page.clock.fastForward('02:00:00');
        await page.getByRole('log').waitFor();
      },
    ],
    { date: '2027-03-15T07:00:00Z' },
  ),
];
