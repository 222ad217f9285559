import {
  createPacket,
  createPackets,
  deletePackets,
  selectAllPlans,
  selectPacketById,
  selectPacketCount,
  selectSyncStatus,
  updatePacket,
} from '../../src/store';
import { openSeededStore } from './openStore';

const BASIL = { id: 'basil', name: 'Basil' };
const INDOOR_WINDOW = {
  method: 'indoor',
  frostDateType: 'lastFrost',
  startWeekOffset: -8,
  endWeekOffset: -6,
};
const OUTDOOR_WINDOW = { ...INDOOR_WINDOW, method: 'outdoor' };
const TOMATO = {
  id: 'tomato',
  name: 'Tomato',
  sowIndoorMonths: [2, 3],
  frostWindows: [INDOOR_WINDOW, OUTDOOR_WINDOW],
};

const getPacket = (store, id) => selectPacketById(store.getState(), id);

test('a new packet has empty values for absent fields', async () => {
  const { store } = await openSeededStore();

  const id = await store.dispatch(createPacket({ name: 'Leek' }));

  expect(getPacket(store, id)).toMatchObject({
    name: 'Leek',
    variety: null,
    harvestMonths: [],
    status: 'inStock',
    createdAt: '2027-03-15T12:00:00.000Z',
  });
});

test('a new packet ignores keys that are not fields', async () => {
  const { store } = await openSeededStore();

  const id = await store.dispatch(createPacket({ name: 'Leek', score: 3 }));

  expect(getPacket(store, id)).not.toHaveProperty('score');
});

test('an edit without photos applies synchronously', async () => {
  const { store } = await openSeededStore({ packets: [BASIL] });

  store.dispatch(updatePacket('basil', { notes: 'Pinch out' }));

  expect(getPacket(store, 'basil').notes).toBe('Pinch out');
});

test('an edit keeps the identity of the other rows', async () => {
  const { store } = await openSeededStore({ packets: [BASIL, TOMATO] });
  const tomato = getPacket(store, 'tomato');

  await store.dispatch(updatePacket('basil', { notes: 'Pinch out' }));

  expect(getPacket(store, 'tomato')).toBe(tomato);
});

test('saving unchanged values queues nothing', async () => {
  const { store } = await openSeededStore({ packets: [TOMATO] });

  await store.dispatch(
    updatePacket('tomato', { name: 'Tomato', sowIndoorMonths: [2, 3] }),
  );

  expect(selectSyncStatus(store.getState()).pendingChangeCount).toBe(0);
});

test('an edit on a slow clock is stamped after the row it saw', async () => {
  const { store, services } = await openSeededStore({ packets: [BASIL] });
  services.clock.setNow('2027-03-14T12:00:00.000Z');

  await store.dispatch(updatePacket('basil', { notes: 'Pinch out' }));

  expect(getPacket(store, 'basil').updatedAt).toBe('2027-03-15T12:00:00.001Z');
});

test('edited months drop the frost windows of that method only', async () => {
  const { store } = await openSeededStore({ packets: [TOMATO] });

  await store.dispatch(updatePacket('tomato', { sowIndoorMonths: [4] }));

  expect(getPacket(store, 'tomato').frostWindows).toEqual([OUTDOOR_WINDOW]);
});

test('editing a deleted packet does not bring it back', async () => {
  const { store } = await openSeededStore({ packets: [BASIL] });
  store.dispatch(deletePackets(['basil']));

  await store.dispatch(updatePacket('basil', { notes: 'Pinch out' }));

  expect(selectPacketCount(store.getState())).toBe(0);
});

test('deleting a packet removes its plans only', async () => {
  const { store } = await openSeededStore({
    packets: [BASIL, TOMATO],
    plans: [
      { id: 'first', packetId: 'basil', date: '2027-04-01' },
      { id: 'second', packetId: 'tomato', date: '2027-04-02' },
    ],
  });

  store.dispatch(deletePackets(['basil']));

  expect(selectAllPlans(store.getState()).map(plan => plan.id)).toEqual([
    'second',
  ]);
});

test('20,000 packets are created in one store update', async () => {
  const { store } = await openSeededStore();
  const packetCounts = [];
  store.subscribe(() => packetCounts.push(selectPacketCount(store.getState())));

  store.dispatch(createPackets(Array(20000).fill({ name: 'Radish' })));

  expect(packetCounts).toEqual([20000]);
});
