import { randomUUID } from 'node:crypto';
import { upsertUser } from '../src/queries/accounts.js';
import { pushChanges } from '../src/sync/push.js';
import { DEMO_FLOWERS } from './demoData/flowers.js';
import { DEMO_FRUITING_CROPS } from './demoData/fruitingCrops.js';
import { DEMO_HERBS } from './demoData/herbs.js';
import { DEMO_LEAF_AND_ROOT_CROPS } from './demoData/leafAndRootCrops.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEMO_PACKETS = [
  ...DEMO_FRUITING_CROPS,
  ...DEMO_LEAF_AND_ROOT_CROPS,
  ...DEMO_HERBS,
  ...DEMO_FLOWERS,
];
const DEMO_SETTINGS = {
  units: 'metric',
  reminderTime: '08:00',
  timezone: 'Europe/London',
  lastFrostDate: '04-25',
  firstFrostDate: '10-25',
};

// Days from today: a history, one overdue plan, and the season ahead.
const PLAN_OFFSETS = [
  ...[-75, -54, -33, -12].map(dayOffset => ({ dayOffset, status: 'done' })),
  { dayOffset: -20, status: 'skipped' },
  ...[
    -2, 0, 3, 6, 11, 17, 24, 33, 41, 50, 58, 67, 76, 88, 99, 112, 126, 145, 170,
  ].map(dayOffset => ({ dayOffset, status: 'planned' })),
];
const QUANTITIES = {
  indoor: ['12 cells', '6 pots', 'Half a tray'],
  outdoor: ['1 row', '2 short rows', 'Half a bed'],
};

const getLocalToday = () => {
  const now = new Date();
  return new Date(now - now.getTimezoneOffset() * 60_000)
    .toISOString()
    .slice(0, 10);
};

const addDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

const createPacket = (demoPacket, index, today) => {
  const { bestBeforeYearOffset, packedYearOffset, ...fields } = demoPacket;
  const year = Number(today.slice(0, 4));
  return {
    id: randomUUID(),
    status: 'inStock',
    ...fields,
    bestBefore: bestBeforeYearOffset && `${year + bestBeforeYearOffset}-12-31`,
    packedYear: packedYearOffset && year + packedYearOffset,
    germinationTestDate: fields.germinationRatePercent && addDays(today, -18),
    createdAt: `${addDays(today, -90 - ((index * 37) % 300))}T12:00:00.000Z`,
  };
};

/** Gives each date a packet whose window holds it, preferring unplanned ones. */
const createPlans = (packets, today) => {
  const sowings = packets
    .filter(packet => packet.status === 'inStock')
    .flatMap(({ id, sowIndoorMonths = [], sowOutdoorMonths = [] }) => [
      { packetId: id, method: 'indoor', months: sowIndoorMonths },
      { packetId: id, method: 'outdoor', months: sowOutdoorMonths },
    ]);
  const plannedPacketIds = new Set();
  return PLAN_OFFSETS.map(({ dayOffset, status }, index) => {
    const date = addDays(today, dayOffset);
    const month = Number(date.slice(5, 7));
    const candidates = sowings.filter(({ months }) => months.includes(month));
    const { packetId, method } =
      candidates.find(sowing => !plannedPacketIds.has(sowing.packetId)) ??
      candidates[index % candidates.length];
    plannedPacketIds.add(packetId);
    const quantity = QUANTITIES[method][index % QUANTITIES[method].length];
    const note =
      index % 4 === 2 ? 'Label with the variety and the date.' : null;
    return { id: randomUUID(), packetId, date, method, quantity, note, status };
  });
};

/**
 * Fills the account of `email` with packets, settings and a season of plans
 * around `today` (`YYYY-MM-DD`). Returns the stored `{packets, plans}`.
 */
export const seedDemoAccount = async (
  dependencies,
  email,
  today = getLocalToday(),
) => {
  const packets = DEMO_PACKETS.map((packet, index) =>
    createPacket(packet, index, today),
  );
  const updatedAt = new Date(dependencies.clock.now()).toISOString();
  const createChanges = (type, rows) =>
    rows.map(({ id, ...row }) => ({
      type,
      id,
      operation: 'put',
      row: { ...row, updatedAt },
    }));
  const changes = [
    ...createChanges('packet', packets),
    ...createChanges('plan', createPlans(packets, today)),
    ...createChanges('settings', [DEMO_SETTINGS]),
  ];

  const userId = await upsertUser(dependencies.database, email);
  const results = await pushChanges(dependencies, userId, changes);
  const refusal = results.find(({ code }) => code);
  if (refusal) {
    throw new Error(`A demo row was refused: ${JSON.stringify(refusal)}`);
  }
  const listRows = type =>
    results
      .filter((_, index) => changes[index].type === type)
      .map(({ row }) => row);
  return { packets: listRows('packet'), plans: listRows('plan') };
};
