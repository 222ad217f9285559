import { randomUUID } from 'node:crypto';
import {
  LONG_PACKET,
  PACKETS,
  PEA,
  createManyPackets,
  failPhotoUpload,
  openPacket,
  rejectChange,
  pressButton,
  searchFor,
  swipeRow,
} from '../libraryData.mjs';

const account = { packets: PACKETS };

// `device.signIn` would wait for the sync that `handleSync` withholds.
const createFirstSyncState = (name, handleSync, continueSetUp) => ({
  name,
  account: null,
  setUp: async context => {
    const { page, server } = context;
    const email = `${randomUUID()}@example.com`;
    await page.route('**/sync*', handleSync);
    await page.getByRole('textbox').fill(email);
    await page.getByRole('textbox').press('Enter');
    const codeInput = page.locator('[autocomplete="one-time-code"]');
    await codeInput.waitFor();
    await codeInput.fill(await server.readCode(email));
    await page.getByRole('tablist').waitFor();
    await continueSetUp?.(context);
  },
});

export const states = [
  { name: 'empty' },
  { name: 'list', account },
  {
    name: 'search',
    account,
    setUp: async ({ device }) => {
      await searchFor(device, 'binder 2');
      await device.openKeyboard();
    },
  },
  {
    name: 'no-results',
    account,
    setUp: ({ device }) => searchFor(device, 'okra'),
  },
  {
    name: 'sort',
    account,
    setUp: ({ device }) => pressButton(device, 'library.sort'),
  },
  {
    name: 'oldest-first',
    account,
    setUp: async ({ device }) => {
      const { page, t } = device;
      await pressButton(device, 'library.sort');
      await page
        .getByRole('radio', { name: t('library.sortOrder.oldestSeed') })
        .click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'swipe',
    account,
    setUp: ({ device }) => swipeRow(device, 'Basil'),
  },
  { name: 'offline', account, setUp: ({ device }) => device.goOffline() },
  { name: 'long-name', account: { packets: [LONG_PACKET, PACKETS[1]] } },
  { name: 'large-library', account: { packets: createManyPackets(1000) } },
  createFirstSyncState('first-sync', () => {}),
  createFirstSyncState(
    'first-sync-failed',
    route => route.abort(),
    ({ page, t }) => page.getByText(t('library.firstSync.failed')).waitFor(),
  ),
  createFirstSyncState(
    'first-sync-offline',
    () => {},
    ({ device }) => device.goOffline(),
  ),
  {
    name: 'sync-problems',
    account: { packets: [PEA, PACKETS[1]] },
    setUp: async ({ device }) => {
      await openPacket(device, 'Pea');
      await failPhotoUpload(device);
      await rejectChange(device);
      await pressButton(device, 'common.back');
    },
  },
];
