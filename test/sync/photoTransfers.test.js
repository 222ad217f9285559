import {
  createPacket,
  deletePackets,
  retryUploads,
  selectHasFailedUpload,
  selectPacketById,
  selectSyncStatus,
  signOut,
} from '../../src/store';
import { loadPhoto } from '../../src/sync/download';
import { syncNow } from '../../src/sync/thunks';
import {
  interceptOnce,
  passThrough,
  respondWith,
  runBeforeResponse,
} from './support/faultProxy';
import { setUpApps } from './support/setUpApps';
import { installFakeTimers, waitUntil } from './support/timers';

const { openSyncedApp, restartApp } = setUpApps();

const openAppWithPhoto = async (fields = { name: 'Pea' }) => {
  const app = await openSyncedApp();
  const id = await app.dispatch(
    createPacket(fields, { front: 'file:///pea.jpg' }),
  );
  return { app, id, photoKey: app.select(selectPacketById, id).frontPhotoKey };
};

const interceptUploads = (app, interceptor) => {
  app.proxy.interceptor = (forward, label) =>
    label === 'PUT /media' ? interceptor(forward) : forward();
};

const getAttemptCount = (app, id) =>
  app.store.getState().account.packet.uploads[id][0].attempts;

/** Lets every attempt fail, and returns the delays between them. */
const exhaustAttempts = async (app, id) => {
  installFakeTimers();
  interceptUploads(app, respondWith(500));
  await app.dispatch(syncNow());
  const delaysMs = [];
  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await waitUntil(() => getAttemptCount(app, id) === attemptCount);
    const { transfers } = app.services.photoFiles;
    let delayMs = 0;
    while (transfers.length === attemptCount) {
      delayMs += 1000;
      await jest.advanceTimersByTimeAsync(1000);
    }
    delaysMs.push(delayMs);
  }
  await waitUntil(() => getAttemptCount(app, id) === 5);
  return delaysMs;
};

afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  test('the delay doubles between five attempts', async () => {
    const { app, id } = await openAppWithPhoto();

    expect(await exhaustAttempts(app, id)).toEqual([2000, 4000, 8000, 16000]);
  });

  test('after five attempts the upload is failed and stops', async () => {
    const { app, id } = await openAppWithPhoto();
    await exhaustAttempts(app, id);

    await app.sync();

    expect(app.select(selectHasFailedUpload, id)).toBe(true);
    expect(app.services.photoFiles.transfers).toHaveLength(5);
  });

  test('a retry uploads a failed photo', async () => {
    const { app, id } = await openAppWithPhoto();
    await exhaustAttempts(app, id);
    app.proxy.interceptor = passThrough;

    await app.dispatch(retryUploads(id));

    expect(app.select(selectSyncStatus).pendingChangeCount).toBe(0);
  });

  test('an upload cut off by going offline uses no attempt', async () => {
    const { app, id } = await openAppWithPhoto();
    interceptUploads(app, () => {
      app.setOnline(false);
      return null;
    });

    await app.sync();

    expect(getAttemptCount(app, id)).toBe(0);
  });

  test('a photo waits while its packet is rejected', async () => {
    const { app } = await openAppWithPhoto({ name: '' });

    await app.sync();

    expect(app.proxy.labels).toEqual(['PUT /packets', 'GET /sync']);
  });

  test('an upload whose file is gone is dropped', async () => {
    const { app, photoKey } = await openAppWithPhoto();
    await app.services.photoFiles.deletePhoto(photoKey);

    await app.sync();

    expect(app.select(selectSyncStatus).pendingChangeCount).toBe(0);
  });

  test('a photo survives a change of the base directory', async () => {
    const { app, photoKey } = await openAppWithPhoto();
    app.services.photoFiles.setBaseDirectory('moved');
    const restarted = await restartApp(app);

    await restarted.sync();

    const { uri } = await restarted.dispatch(loadPhoto(photoKey, 'full'));
    expect(uri).toBe(`file:///moved/${photoKey}`);
    expect(restarted.proxy.labels).toContain('PUT /media');
  });
});

describe('on a second device', () => {
  const openSecondApp = async () => {
    const { app, id, photoKey } = await openAppWithPhoto();
    await app.sync();
    const second = await openSyncedApp(app.email);
    return { first: app, second, id, photoKey };
  };

  test('a list downloads the thumbnail', async () => {
    const { second, photoKey } = await openSecondApp();

    await second.dispatch(loadPhoto(photoKey, 'thumbnail'));

    expect([...second.services.photoFiles.files.values()]).toEqual([
      `${second.proxy.url}/media/${photoKey}?size=thumbnail`,
    ]);
  });

  test('a seen photo is available offline after a restart', async () => {
    const { second, photoKey } = await openSecondApp();
    await second.dispatch(loadPhoto(photoKey, 'full'));
    const restarted = await restartApp(second);
    restarted.setOnline(false);

    const { uri } = await restarted.dispatch(loadPhoto(photoKey, 'full'));

    expect(uri).toBe(`file:///documents/${photoKey}`);
  });

  test('a photo that is not uploaded yet has no uri', async () => {
    const { app, photoKey } = await openAppWithPhoto();
    interceptUploads(app, respondWith(500));
    await app.sync();
    const second = await openSyncedApp(app.email);

    const photo = await second.dispatch(loadPhoto(photoKey, 'thumbnail'));

    expect(photo).toEqual({ uri: null, isFinal: false });
  });

  test('a packet deleted elsewhere takes its files', async () => {
    const { first, second, id, photoKey } = await openSecondApp();
    await second.dispatch(loadPhoto(photoKey, 'thumbnail'));
    first.dispatch(deletePackets([id]));
    await first.sync();

    await second.sync();
    await second.store.flush();

    expect(await second.services.photoFiles.listPhotos()).toEqual([]);
  });

  test('a download that ends after sign-out is deleted', async () => {
    const { second, photoKey } = await openSecondApp();
    second.proxy.interceptor = interceptOnce(
      /media/,
      runBeforeResponse(() => second.dispatch(signOut())),
    );

    await second.dispatch(loadPhoto(photoKey, 'full'));

    expect(await second.services.photoFiles.listPhotos()).toEqual([]);
  });
});
