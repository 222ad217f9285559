import {
  LONG_PACKET,
  PACKETS,
  PLANS,
  createManyPackets,
  pressButton,
} from '../libraryData.mjs';

const account = { packets: PACKETS, plans: PLANS };

const openTab = ({ page, t }) =>
  page.getByRole('tab', { name: t('common.tab.ThisMonth') }).click();

export const states = [
  { name: 'list', account, setUp: openTab },
  {
    name: 'other-month',
    account,
    deviceOptions: { date: '2027-10-15' },
    setUp: async ({ device }) => {
      await openTab(device);
      await pressButton(device, 'calendar.next.month');
    },
  },
  {
    name: 'nothing-to-sow',
    account: { packets: PACKETS.slice(0, 3) },
    deviceOptions: { date: '2027-09-15' },
    setUp: openTab,
  },
  { name: 'no-stock', setUp: openTab },
  { name: 'long-name', account: { packets: [LONG_PACKET] }, setUp: openTab },
  {
    name: 'large-library',
    account: { packets: createManyPackets(1000) },
    setUp: openTab,
  },
];
