import {
  createPackets,
  createPlans,
  deletePackets,
  selectAllPlans,
  selectPacketCount,
  selectSessionStatus,
  signOut,
} from '../../src/store';
import { createFakeServices } from '../fakes';
import { SEEDED_USER_ID, seedAccount } from '../helpers/seedAccount';
import { openStore } from './openStore';

/** Runs `action`, stops the app after `writeCount` storage calls, and restarts. */
const interruptAfterWrites = async (writeCount, action) => {
  const services = createFakeServices();
  await seedAccount(services, {
    packets: [{ id: 'pea', name: 'Pea' }],
    plans: [{ packetId: 'pea', date: '2027-04-01' }],
  });
  const keyValueStorage = { ...services.keyValueStorage };
  const store = await openStore({ ...services, keyValueStorage });
  let remainingCount = writeCount;
  await new Promise(stopApp => {
    for (const name of ['setItem', 'removeItem', 'multiSet', 'multiRemove']) {
      keyValueStorage[name] = (...args) =>
        remainingCount-- > 0
          ? services.keyValueStorage[name](...args)
          : new Promise(() => stopApp());
    }
    action(store);
    store.flush();
  });
  return { services, state: (await openStore(services)).getState() };
};

test('a new packet is stored before its plan', async () => {
  const { state } = await interruptAfterWrites(1, store => {
    const [packetId] = store.dispatch(createPackets([{ name: 'Kale' }]));
    store.dispatch(createPlans([{ packetId, date: '2027-05-01' }]));
  });

  expect(selectPacketCount(state)).toBe(2);
  expect(selectAllPlans(state)).toHaveLength(1);
});

test('an interrupted delete leaves no plan without a packet', async () => {
  const { state } = await interruptAfterWrites(1, store =>
    store.dispatch(deletePackets(['pea'])),
  );

  expect(selectAllPlans(state)).toEqual([]);
});

test('an interrupted sign-out is completed at the next start', async () => {
  const { services, state } = await interruptAfterWrites(1, store =>
    store.dispatch(signOut()),
  );

  expect(selectSessionStatus(state)).toBe('signedOut');
  expect([...services.keyValueStorage.entries].join()).not.toContain(
    SEEDED_USER_ID,
  );
});
