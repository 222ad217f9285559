import {
  LONG_PACKET,
  PACKETS,
  PEA,
  PLANS,
  failPhotoUpload,
  openPacket,
  pressButton,
  rejectChange,
} from '../libraryData.mjs';

const [, , CARROT, , SWEET_PEA] = PACKETS;

const FROST_PACKET = {
  name: 'Zinnia',
  type: 'flower',
  frostWindows: [
    {
      method: 'indoor',
      frostDateType: 'lastFrost',
      startWeekOffset: -6,
      endWeekOffset: -4,
    },
  ],
};

const createState = (name, account, setUpDetail) => ({
  name,
  account,
  setUp: async ({ device, account: createdAccount }) => {
    await openPacket(device, account.packets[0].name);
    await device.page
      .getByRole('button', { name: device.t('detail.more') })
      .waitFor();
    await setUpDetail?.(device, createdAccount);
  },
});

const pea = {
  packets: [PEA],
  plans: PLANS.filter(({ packetIndex }) => packetIndex === 0),
};

const chooseAction = async (device, labelKey) => {
  await pressButton(device, 'detail.more');
  await pressButton(device, labelKey);
};

const enterSproutedCount = async (device, text) => {
  await pressButton(device, 'library.checkViability');
  await device.page
    .getByLabel(device.t('detail.viability.field.sproutedCount'))
    .fill(text);
};

const scrollToButton = ({ page, t }, labelKey) =>
  page.getByRole('button', { name: t(labelKey) }).scrollIntoViewIfNeeded();

export const states = [
  createState('full', pea),
  createState('scrolled', pea, device =>
    scrollToButton(device, 'detail.addPhotos'),
  ),
  createState('photo', { packets: [SWEET_PEA] }),
  createState('photos', { packets: [SWEET_PEA] }, device =>
    scrollToButton(device, 'form.photos.rawText'),
  ),
  createState('notes', pea, async device => {
    const { page, t } = device;
    await page.getByRole('textbox', { name: t('common.field.notes') }).click();
    await device.openKeyboard();
  }),
  createState('imperial', {
    packets: [{ ...PEA, depthMm: 6 }],
    settings: { units: 'imperial' },
  }),
  createState('frost-window', { packets: [FROST_PACKET] }),
  createState('long-name', { packets: [LONG_PACKET] }),
  createState('actions', pea, device => pressButton(device, 'detail.more')),
  createState('delete', pea, async device => {
    await chooseAction(device, 'detail.delete.action');
    await device.page
      .getByRole('button', { name: device.t('common.cancel') })
      .waitFor();
  }),
  createState('restock', { packets: [{ ...PEA, status: 'usedUp' }] }, device =>
    pressButton(device, 'detail.restock.action'),
  ),
  createState('viability', { packets: [CARROT] }, device =>
    enterSproutedCount(device, '6'),
  ),
  createState('viability-error', { packets: [CARROT] }, async device => {
    await enterSproutedCount(device, '12');
    await device.openKeyboard();
    await pressButton(device, 'detail.viability.save');
  }),
  createState('used-up', pea, device =>
    pressButton(device, 'detail.markUsedUp'),
  ),
  createState('sync-problems', pea, async device => {
    await failPhotoUpload(device);
    await rejectChange(device);
  }),
  createState('deleted', pea, async (device, account) => {
    const { page, t } = device;
    const [{ id }] = account.packets;
    await account.request(`/packets/${id}`, { method: 'DELETE' });
    await device.returnToForeground();
    await page.getByText(t('detail.missing.title')).waitFor();
  }),
];
