import {
  deletePackets,
  selectNotice,
  selectPacketById,
  selectSyncStatus,
  updatePacket,
} from '../../src/store';
import { openSeededStore, openStore } from './openStore';

const openFailingStore = async () => {
  const { store, services } = await openSeededStore({
    packets: [{ id: 'pea', name: 'Pea', frontPhotoKey: 'pea.jpg' }],
  });
  await services.photoFiles.savePhoto('file:///pea.jpg', 'pea.jpg');
  services.keyValueStorage.setWriteError(new Error('Disk full'));
  return { store, services };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a failed write is reported once, however often it is retried', async () => {
  const { store } = await openFailingStore();

  await store.dispatch(updatePacket('pea', { notes: 'Soak first' }));
  await jest.advanceTimersByTimeAsync(30000);

  expect(selectNotice(store.getState())).toEqual({
    id: 1,
    code: 'storageWriteFailed',
  });
});

test('a queued change is stored once the storage recovers', async () => {
  const { store, services } = await openFailingStore();
  await store.dispatch(updatePacket('pea', { notes: 'Soak first' }));

  services.keyValueStorage.setWriteError(null);
  await jest.advanceTimersByTimeAsync(5000);

  const state = (await openStore(services)).getState();
  expect(selectPacketById(state, 'pea').notes).toBe('Soak first');
  expect(selectSyncStatus(state).pendingChangeCount).toBe(1);
});

test('a photo is kept while the delete of its packet is not stored', async () => {
  const { store, services } = await openFailingStore();

  store.dispatch(deletePackets(['pea']));
  await store.flush();

  expect(await services.photoFiles.listPhotos()).toEqual(['pea.jpg']);
});
