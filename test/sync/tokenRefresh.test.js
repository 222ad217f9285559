import {
  createPacket,
  selectPacketById,
  selectSessionStatus,
  selectSyncStatus,
} from '../../src/store';
import { loadPhoto } from '../../src/sync/download';
import {
  dropRequest,
  dropResponse,
  interceptOnce,
  respondWith,
} from './support/faultProxy';
import { TOKEN_EXPIRY_MS } from './support/server';
import { setUpApps } from './support/setUpApps';

const { server, openSyncedApp, restartApp } = setUpApps();

const openAppWithExpiredToken = async () => {
  const app = await openSyncedApp();
  await server.advanceClock(TOKEN_EXPIRY_MS);
  return app;
};

const countRefreshes = app =>
  app.proxy.labels.filter(label => label === 'POST /auth').length;

test('a token that has expired is refreshed before the call', async () => {
  const app = await openSyncedApp();
  app.services.clock.setNow(await server.advanceClock(TOKEN_EXPIRY_MS));

  await app.sync();

  expect(app.proxy.labels).toEqual(['POST /auth', 'GET /sync']);
});

test('a clock a day ahead does not refresh on every call', async () => {
  const app = await openSyncedApp();
  app.services.clock.advance(24 * 60 * 60 * 1000);

  await app.sync();
  await app.sync();

  expect(countRefreshes(app)).toBe(1);
});

test('a 401 is followed by one refresh and the same call', async () => {
  const app = await openAppWithExpiredToken();

  await app.sync();

  expect(app.proxy.labels).toEqual(['GET /sync', 'POST /auth', 'GET /sync']);
});

test('concurrent calls share one refresh', async () => {
  const first = await openSyncedApp();
  const id = await first.dispatch(
    createPacket({ name: 'Pea' }, { front: 'file:///pea.jpg' }),
  );
  await first.sync();
  const app = await openSyncedApp(first.email);
  const { frontPhotoKey } = app.select(selectPacketById, id);
  await server.advanceClock(TOKEN_EXPIRY_MS);

  await Promise.all([
    app.sync(),
    app.dispatch(loadPhoto(frontPhotoKey, 'thumbnail')),
    app.dispatch(loadPhoto(frontPhotoKey, 'full')),
  ]);

  expect(countRefreshes(app)).toBe(1);
  expect(await app.services.photoFiles.listPhotos()).toHaveLength(2);
});

test.each([
  ['a network failure', dropRequest],
  ['a 503', respondWith(503)],
])('%s during a refresh signs nobody out', async (_name, interceptor) => {
  const app = await openAppWithExpiredToken();
  app.proxy.interceptor = (forward, label) =>
    label === 'POST /auth' ? interceptor(forward) : forward();

  await app.sync();

  expect(app.select(selectSessionStatus)).toBe('signedIn');
  expect(app.select(selectSyncStatus).hasFailed).toBe(true);
});

test('a lost refresh response is repaired by the next refresh', async () => {
  const app = await openAppWithExpiredToken();
  app.proxy.interceptor = interceptOnce(/auth/, dropResponse);

  await app.sync();

  expect(countRefreshes(app)).toBe(2);
  expect(app.select(selectSyncStatus).hasFailed).toBe(false);
});

test('a token that cannot be stored is not used', async () => {
  const app = await openAppWithExpiredToken();
  app.services.tokenStorage.setWriteError(new Error('Keychain locked'));
  await app.sync();
  app.services.tokenStorage.setWriteError(null);
  const restarted = await restartApp(app);

  await restarted.sync();

  expect(app.proxy.labels).toEqual(['GET /sync', 'POST /auth']);
  expect(restarted.select(selectSessionStatus)).toBe('signedIn');
});
