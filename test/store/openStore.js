import { createAppStore } from '../../src/store';
import { createFakeServices } from '../fakes';
import { seedAccount } from '../helpers/seedAccount';

/** Starts the app's store on whatever `services` has stored. */
export const openStore = async services => {
  const store = createAppStore(services);
  await store.loaded;
  return store;
};

/** Returns a loaded store with a synced account, at 2027-03-15T12:00:00Z. */
export const openSeededStore = async account => {
  const services = createFakeServices();
  services.clock.setNow('2027-03-15T12:00:00.000Z');
  await seedAccount(services, account);
  return { services, store: await openStore(services) };
};

export const restartStore = async (store, services) => {
  await store.flush();
  return openStore(services);
};
