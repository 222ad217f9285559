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
  setUp: async context => {
    await openPacket(context, account.packets[0].name);
    await context.page
      .getByRole('button', { name: context.t('detail.more') })
      .waitFor();
    await setUpDetail?.(context);
  },
});

const pea = {
  packets: [PEA],
  plans: PLANS.filter(({ packetIndex }) => packetIndex === 0),
};

const chooseAction = async (context, labelKey) => {
  await pressButton(context, 'detail.more');
  await pressButton(context, labelKey);
};

const enterSproutedCount = async (context, text) => {
  await pressButton(context, 'library.checkViability');
  await context.page
    .getByLabel(context.t('detail.viability.field.sproutedCount'))
    .fill(text);
};

const scrollToButton = ({ page, t }, labelKey) =>
  page.getByRole('button', { name: t(labelKey) }).scrollIntoViewIfNeeded();

export const states = [
  createState('full', pea),
  createState('scrolled', pea, context =>
    scrollToButton(context, 'detail.addPhotos'),
  ),
  createState('photo', { packets: [SWEET_PEA] }),
  createState('photos', { packets: [SWEET_PEA] }, context =>
    scrollToButton(context, 'form.photos.rawText'),
  ),
  createState('notes', pea, async ({ page, t, device }) => {
    await page.getByRole('textbox', { name: t('common.field.notes') }).click();
    await device.openKeyboard();
  }),
  createState('imperial', {
    packets: [{ ...PEA, depthMm: 6 }],
    settings: { units: 'imperial' },
  }),
  createState('frost-window', { packets: [FROST_PACKET] }),
  createState('long-name', { packets: [LONG_PACKET] }),
  createState('actions', pea, context => pressButton(context, 'detail.more')),
  createState('delete', pea, async context => {
    await chooseAction(context, 'detail.delete.action');
    await context.page
      .getByRole('button', { name: context.t('common.cancel') })
      .waitFor();
  }),
  createState('restock', { packets: [{ ...PEA, status: 'usedUp' }] }, context =>
    pressButton(context, 'detail.restock.action'),
  ),
  createState('viability', { packets: [CARROT] }, context =>
    enterSproutedCount(context, '6'),
  ),
  createState('viability-error', { packets: [CARROT] }, async context => {
    await enterSproutedCount(context, '12');
    await context.device.openKeyboard();
    await pressButton(context, 'detail.viability.save');
  }),
  createState('used-up', pea, context =>
    pressButton(context, 'detail.markUsedUp'),
  ),
  createState('sync-problems', pea, async context => {
    await failPhotoUpload(context);
    await rejectChange(context);
  }),
  createState('deleted', pea, async ({ page, t, device, account }) => {
    const [{ id }] = account.packets;
    await account.request(`/packets/${id}`, { method: 'DELETE' });
    await device.returnToForeground();
    await page.getByText(t('detail.missing.title')).waitFor();
  }),
];
