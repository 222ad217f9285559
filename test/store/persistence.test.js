import {
  createPackets,
  deletePackets,
  selectAllPackets,
  selectPacketCount,
  selectSyncStatus,
  updatePacket,
} from '../../src/store';
import { openSeededStore, openStore, restartStore } from './openStore';

const buildPackets = count =>
  Array.from({ length: count }, (_, index) => ({
    name: `Packet ${index}`,
    rawScanText: 'Sow thinly in drills. '.repeat(25),
  }));

test('10,000 packets survive a restart under the Android value limit', async () => {
  const { store, services } = await openSeededStore();
  store.dispatch(createPackets(buildPackets(10000)));

  const restarted = await restartStore(store, services);

  expect(selectPacketCount(restarted.getState())).toBe(10000);
  expect(selectAllPackets(restarted.getState())).toEqual(
    selectAllPackets(store.getState()),
  );
});

test('an edit among 10,000 packets writes one key of under 4 KB', async () => {
  const { store, services } = await openSeededStore({
    packets: buildPackets(10000),
  });
  const [{ id }] = selectAllPackets(store.getState());
  const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet');
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

  await store.dispatch(updatePacket(id, { notes: 'Net against pigeons' }));

  const entries = [...multiSet.mock.calls.flat(2), ...setItem.mock.calls];
  expect(entries).toHaveLength(1);
  expect(Buffer.byteLength(entries[0].join(''))).toBeLessThan(4096);
});

test('starting the app changes no stored value', async () => {
  const { services } = await openSeededStore({ packets: buildPackets(3) });
  const multiSet = jest.spyOn(services.keyValueStorage, 'multiSet');
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

  await openStore(services);

  expect([...multiSet.mock.calls, ...setItem.mock.calls]).toEqual([]);
});

test('a pending edit and a pending delete survive a restart', async () => {
  const { store, services } = await openSeededStore({
    packets: [
      { id: 'pea', name: 'Pea' },
      { id: 'kale', name: 'Kale' },
    ],
  });
  await store.dispatch(updatePacket('pea', { notes: 'Soak first' }));
  store.dispatch(deletePackets(['kale']));

  const restarted = await restartStore(store, services);

  expect(selectSyncStatus(restarted.getState()).pendingChangeCount).toBe(2);
});

test('an edit is stored without an explicit flush', async () => {
  jest.useFakeTimers();
  const { store, services } = await openSeededStore();

  store.dispatch(createPackets([{ name: 'Pea' }]));
  await jest.advanceTimersByTimeAsync(20);
  jest.useRealTimers();

  expect(selectPacketCount((await openStore(services)).getState())).toBe(1);
});
