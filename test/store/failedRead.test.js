import {
  createPackets,
  retryLoad,
  selectPacketCount,
  selectSessionStatus,
  setPreferences,
} from '../../src/store';
import { createFakeServices } from '../fakes';
import { SEEDED_USER_ID, seedAccount } from '../helpers/seedAccount';
import { openStore } from './openStore';

const PACKET_KEY = `${SEEDED_USER_ID}:packet:pea`;

const seedServices = async () => {
  const services = createFakeServices();
  await services.photoFiles.savePhoto('file:///pea.jpg', 'pea.jpg');
  await seedAccount(services, {
    packets: [{ id: 'pea', name: 'Pea', frontPhotoKey: 'pea.jpg' }],
  });
  return services;
};

describe.each([
  ['a rejected read', storage => storage.setReadError(new Error('I/O error'))],
  ['a corrupt row', storage => storage.setItem(PACKET_KEY, '{"row":')],
  ['a newer format', storage => storage.setItem('device', '{"version":2}')],
])('after %s', (_name, damageStorage) => {
  test('the status is loadFailed', async () => {
    const services = await seedServices();
    await damageStorage(services.keyValueStorage);

    const store = await openStore(services);

    expect(selectSessionStatus(store.getState())).toBe('loadFailed');
  });

  test('nothing is written', async () => {
    const services = await seedServices();
    await damageStorage(services.keyValueStorage);
    const entries = new Map(services.keyValueStorage.entries);
    const store = await openStore(services);

    store.dispatch(setPreferences({ language: 'de' }));
    store.dispatch(createPackets([{ name: 'Kale' }]));
    await store.flush();

    expect(services.keyValueStorage.entries).toEqual(entries);
  });

  test('the photos and the tokens are kept', async () => {
    const services = await seedServices();
    await damageStorage(services.keyValueStorage);

    await openStore(services);

    expect(await services.photoFiles.listPhotos()).toEqual(['pea.jpg']);
    expect(await services.tokenStorage.load()).not.toBeNull();
  });
});

test('a retry after the storage recovers loads the library', async () => {
  const services = await seedServices();
  services.keyValueStorage.setReadError(new Error('I/O error'));
  const store = await openStore(services);
  services.keyValueStorage.setReadError(null);

  await store.dispatch(retryLoad());

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
  expect(selectPacketCount(store.getState())).toBe(1);
});

test('edits after a successful retry are stored', async () => {
  const services = await seedServices();
  services.keyValueStorage.setReadError(new Error('I/O error'));
  const store = await openStore(services);
  services.keyValueStorage.setReadError(null);
  await store.dispatch(retryLoad());

  store.dispatch(createPackets([{ name: 'Kale' }]));
  await store.flush();

  expect(selectPacketCount((await openStore(services)).getState())).toBe(2);
});

test('an unreadable keychain leaves the library usable offline', async () => {
  const services = await seedServices();
  services.tokenStorage.setReadError(new Error('Keystore unavailable'));

  const store = await openStore(services);

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});
