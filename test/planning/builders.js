import { EMPTY_PACKET_FIELDS } from '../../src/utils/packets';

export const NO_FROST_DATES = { lastFrostDate: null, firstFrostDate: null };

export const FROST_DATES = { lastFrostDate: '05-12', firstFrostDate: '10-20' };

export const buildPacket = fields => ({
  ...EMPTY_PACKET_FIELDS,
  id: 'carrot',
  name: 'Carrot',
  ...fields,
});

export const buildPlan = fields => ({
  id: 'plan',
  packetId: 'carrot',
  date: '2027-04-11',
  method: 'outdoor',
  status: 'planned',
  quantity: null,
  note: null,
  seriesId: null,
  updatedAt: '2027-04-01T09:00:00.000Z',
  ...fields,
});

/** Sown indoors 6 to 8 weeks before the last frost: 17 to 31 March. */
export const FROST_PACKET = buildPacket({
  id: 'tomato',
  name: 'Tomato',
  sowIndoorMonths: [3],
  frostWindows: [
    {
      method: 'indoor',
      frostDateType: 'lastFrost',
      startWeekOffset: -8,
      endWeekOffset: -6,
    },
  ],
});
