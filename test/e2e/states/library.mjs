import {
  LONG_PACKET,
  PACKETS,
  createManyPackets,
  pressButton,
} from '../libraryData.mjs';

const account = { packets: PACKETS };

const searchFor = ({ page, t }, query) =>
  page.getByRole('searchbox', { name: t('library.search') }).fill(query);

export const states = [
  { name: 'empty' },
  { name: 'list', account },
  {
    name: 'search',
    account,
    setUp: async context => {
      await searchFor(context, 'binder 2');
      await context.device.openKeyboard();
    },
  },
  {
    name: 'no-results',
    account,
    setUp: context => searchFor(context, 'okra'),
  },
  {
    name: 'sort',
    account,
    setUp: context => pressButton(context, 'library.sort'),
  },
  {
    name: 'oldest-first',
    account,
    setUp: async context => {
      const { page, t } = context;
      await pressButton(context, 'library.sort');
      await page
        .getByRole('radio', { name: t('library.sortOrder.oldestSeed') })
        .click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'swipe',
    account,
    setUp: async ({ page }) => {
      const row = page.getByRole('button', { name: /^Basil/ });
      const { x, y, width } = await row.boundingBox();
      await page.mouse.move(x + width - 20, y + 20);
      await page.mouse.down();
      await page.mouse.move(x + width - 170, y + 20, { steps: 8 });
    },
  },
  { name: 'offline', account, setUp: ({ device }) => device.goOffline() },
  { name: 'long-name', account: { packets: [LONG_PACKET, PACKETS[1]] } },
  { name: 'large-library', account: { packets: createManyPackets(1000) } },
];
