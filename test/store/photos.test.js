import {
  createPacket,
  deletePackets,
  selectPacketById,
  selectPacketCount,
  updatePacket,
} from '../../src/store';
import { openSeededStore, openStore } from './openStore';

const openStoreWithPhoto = async () => {
  const { store, services } = await openSeededStore();
  const id = await store.dispatch(
    createPacket({ name: 'Pea' }, { front: 'file:///cache/first.jpg' }),
  );
  const photoKey = selectPacketById(store.getState(), id).frontPhotoKey;
  return { store, services, id, photoKey };
};

const getUploadKeys = (store, id) =>
  store.getState().account.packet.uploads[id]?.map(upload => upload.targetKey);

test('a pending upload stores a file name, not a path', async () => {
  const { store, id, photoKey } = await openStoreWithPhoto();

  expect(store.getState().account.packet.uploads[id]).toEqual([
    { localUri: photoKey, targetKey: photoKey, packetId: id, attempts: 0 },
  ]);
});

test('replacing a photo removes the old file and its upload', async () => {
  const { store, services, id } = await openStoreWithPhoto();

  await store.dispatch(
    updatePacket(id, {}, { front: 'file:///cache/second.jpg' }),
  );

  const { frontPhotoKey } = selectPacketById(store.getState(), id);
  expect([...services.photoFiles.files]).toEqual([
    [frontPhotoKey, 'file:///cache/second.jpg'],
  ]);
  expect(getUploadKeys(store, id)).toEqual([frontPhotoKey]);
});

test('null removes a photo', async () => {
  const { store, services, id } = await openStoreWithPhoto();

  await store.dispatch(updatePacket(id, {}, { front: null }));

  expect(selectPacketById(store.getState(), id).frontPhotoKey).toBeNull();
  expect(await services.photoFiles.listPhotos()).toEqual([]);
});

test('deleting a packet removes its photo, thumbnail and upload', async () => {
  const { store, services, id, photoKey } = await openStoreWithPhoto();
  await services.photoFiles.savePhoto('file:///t.jpg', `thumbnail-${photoKey}`);

  store.dispatch(deletePackets([id]));
  await store.flush();

  expect(await services.photoFiles.listPhotos()).toEqual([]);
  expect(getUploadKeys(store, id)).toBeUndefined();
});

test('a photo that cannot be stored saves nothing', async () => {
  const { store, services } = await openSeededStore();
  const photoUris = { front: 'file:///cache/front.jpg', back: 'not a uri' };

  const saving = store.dispatch(createPacket({ name: 'Pea' }, photoUris));

  await expect(saving).rejects.toThrow('sourceUri must be a local uri');
  expect(selectPacketCount(store.getState())).toBe(0);
  expect(await services.photoFiles.listPhotos()).toEqual([]);
});

test('a photo stored while its packet is deleted is removed', async () => {
  const { store, services, id } = await openStoreWithPhoto();

  const saving = store.dispatch(
    updatePacket(id, {}, { back: 'file:///cache/back.jpg' }),
  );
  store.dispatch(deletePackets([id]));
  await saving;
  await store.flush();

  expect(await services.photoFiles.listPhotos()).toEqual([]);
});

test('a file without a row is removed at the next start', async () => {
  const { services, photoKey } = await openStoreWithPhoto();
  await services.photoFiles.savePhoto('file:///cache/a.jpg', 'orphan.jpg');

  await openStore(services);

  expect(await services.photoFiles.listPhotos()).toEqual([photoKey]);
});
