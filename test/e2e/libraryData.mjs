// Rows and steps that the Library, Packet Detail and This Month tests share.
import { waitUntil } from './harness/index.mjs';
import { getButton } from './scanSteps.mjs';

const BACKOFF_STEP_MS = 4000;

const LONG_NAME =
  'Purple sprouting broccoli from the allotment society’s seed swap of last October';

export const PEA = {
  name: 'Pea',
  variety: 'Kelvedon Wonder',
  type: 'vegetable',
  brand: 'Hedgerow Seeds',
  sowIndoorMonths: [2, 3],
  sowOutdoorMonths: [3, 4, 5, 6],
  harvestMonths: [6, 7, 8, 9],
  depthMm: 50,
  plantSpacingMm: 80,
  rowSpacingMm: 450,
  germTempMinC: 8,
  germTempMaxC: 18,
  daysToGerminate: 14,
  bestBefore: '2028-12-31',
  packedYear: 2026,
  quantityNote: 'About 200 seeds',
  storageLocation: 'Binder 2',
  notes: 'Soak overnight. Net against pigeons as soon as they show.',
};

export const PACKETS = [
  PEA,
  {
    name: 'Basil',
    variety: 'Genovese',
    type: 'herb',
    sowIndoorMonths: [3, 4, 5],
    sowOutdoorMonths: [6],
    harvestMonths: [6, 7, 8, 9],
    storageLocation: 'Binder 2',
  },
  {
    name: 'Carrot',
    variety: 'Nantes 2',
    type: 'vegetable',
    sowOutdoorMonths: [3, 4, 5, 6],
    harvestMonths: [7, 8, 9, 10],
    bestBefore: '2025-12-31',
    storageLocation: 'Binder 1',
  },
  {
    name: 'Lettuce',
    variety: 'Little Gem',
    type: 'vegetable',
    sowIndoorMonths: [2, 3],
    sowOutdoorMonths: [4, 5, 6, 7, 8],
    status: 'usedUp',
    packedYear: 2025,
  },
  {
    name: 'Sweet pea',
    variety: 'Cupani',
    type: 'flower',
    sowIndoorMonths: [10, 11, 12, 1, 2, 3],
    harvestMonths: [6, 7, 8],
    frontPhoto: 'en-GB-02-front.jpg',
    backPhoto: 'en-GB-02-back.jpg',
    rawScanText: 'Sweet Pea\nCupani\nSow indoors October to March',
  },
  {
    name: 'Tomato',
    variety: 'Gardener’s Delight',
    type: 'vegetable',
    sowIndoorMonths: [2, 3, 4],
    harvestMonths: [7, 8, 9, 10],
  },
];

export const PLANS = [
  { packetIndex: 0, date: '2027-03-20', method: 'outdoor', quantity: '1 row' },
  { packetIndex: 0, date: '2027-02-14', method: 'indoor', status: 'done' },
  { packetIndex: 5, date: '2027-03-02', method: 'indoor', status: 'done' },
];

export const LONG_PACKET = {
  ...PEA,
  name: LONG_NAME,
  variety: LONG_NAME,
  brand: LONG_NAME,
  bestBefore: '2026-06-15',
};

export const createManyPackets = count =>
  Array.from({ length: count }, (_, index) => ({
    ...PEA,
    ...PACKETS[index % 4],
    variety: `Selection ${index + 1}`,
  }));

// A sheet that is still sliding in would move away from the next click.
export const pressButton = async (device, labelKey) => {
  await getButton(device, labelKey).click();
  await device.waitForIdle();
};

export const openPacket = ({ page }, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

export const searchFor = ({ page, t }, query) =>
  page.getByRole('searchbox', { name: t('library.search') }).fill(query);

/** Drags the row of `name` to the left and leaves the pointer down. */
export const swipeRow = async ({ page }, name) => {
  const row = page.getByRole('button', { name: new RegExp(`^${name}`) });
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 170, y + 20, { steps: 8 });
};

/** On Packet Detail, adds a photo whose upload fails at every attempt. */
export const failPhotoUpload = async device => {
  const { page, t } = device;
  await page.route('**/media/*', route => route.abort());
  await pressButton(device, 'detail.edit');
  await page.getByText(t('form.photos.subtitle')).click();
  await pressButton(device, 'form.photos.add.front');
  await device.choosePhoto(
    getButton(device, 'scan.choosePhoto'),
    'en-GB-06-front.jpg',
  );
  await getButton(device, 'scan.viewPhoto.front').waitFor();
  await Promise.all([
    page.waitForRequest('**/media/*'),
    pressButton(device, 'form.save'),
  ]);
  await waitUntil(async () => {
    await page.clock.fastForward(BACKOFF_STEP_MS);
    return page.getByText(t('detail.uploadFailed')).isVisible();
  });
};

/** On Packet Detail, makes a change that the server refuses. */
export const rejectChange = async device => {
  const { page, t } = device;
  await page.route('**/packets/*', route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), name: '' },
    }),
  );
  await pressButton(device, 'detail.markUsedUp');
  await page.getByText(t('settings.rejected.packet')).waitFor();
};
