import {
  createPacket,
  createPackets,
  deleteAccount,
  selectPacketCount,
  selectPreferences,
  selectSessionStatus,
  setPreferences,
  signOut,
  syncBeforeSignOut,
} from '../../src/store';
import { dropRequest, respondWith } from './support/faultProxy';
import { setUpApps } from './support/setUpApps';
import { waitUntil } from './support/timers';

const { server, signIn, openSyncedApp, restartApp } = setUpApps();

const openAppWithPhoto = async () => {
  const app = await openSyncedApp();
  await app.dispatch(
    createPacket({ name: 'Pea' }, { front: 'file:///pea.jpg' }),
  );
  return app;
};

test('the sync before sign-out sends rows and photos', async () => {
  const app = await openAppWithPhoto();

  expect(await app.dispatch(syncBeforeSignOut())).toBe(0);
  expect(app.proxy.labels).toEqual(['PUT /packets', 'GET /sync', 'PUT /media']);
});

test('offline, it counts the changes that would be lost', async () => {
  const app = await openAppWithPhoto();
  app.dispatch(createPackets([{ name: 'Kale' }]));
  app.setOnline(false);

  expect(await app.dispatch(syncBeforeSignOut())).toBe(2);
});

test('it counts a photo that could not be uploaded', async () => {
  const app = await openAppWithPhoto();
  app.proxy.interceptor = (forward, label) =>
    label === 'PUT /media' ? respondWith(500)() : forward();

  expect(await app.dispatch(syncBeforeSignOut())).toBe(1);
});

test.each([
  ['signing out', signOut],
  ['deleting the account', deleteAccount],
])('%s leaves nothing of it on the device', async (_name, leaveAccount) => {
  const app = await openAppWithPhoto();
  const { keyValueStorage, photoFiles, tokenStorage } = app.services;
  const { userId } = await tokenStorage.load();

  await app.dispatch(leaveAccount());

  const storedText = [...keyValueStorage.entries].join();
  expect(storedText).not.toContain(userId);
  expect(storedText).not.toContain(app.email);
  expect(await photoFiles.listPhotos()).toEqual([]);
  expect(await tokenStorage.load()).toBeNull();
  expect(app.select(selectPacketCount)).toBe(0);
});

test('signing out revokes the session on the server', async () => {
  const app = await openSyncedApp();
  const { accessToken } = await app.services.tokenStorage.load();
  const headers = { Authorization: `Bearer ${accessToken}` };
  const getStatus = async () =>
    (await fetch(`${server.apiUrl}/sync`, { headers })).status;

  await app.dispatch(signOut());
  await waitUntil(async () => (await getStatus()) !== 200);

  expect(await getStatus()).toBe(401);
});

test('signing out works without a server', async () => {
  const app = await openSyncedApp();
  app.proxy.interceptor = dropRequest;

  await app.dispatch(signOut());

  expect(app.select(selectSessionStatus)).toBe('signedOut');
});

test('signing out keeps the preferences of the device', async () => {
  const app = await openSyncedApp();
  app.dispatch(setPreferences({ language: 'fr' }));

  await app.dispatch(signOut());

  const restarted = await restartApp(app);
  expect(restarted.select(selectPreferences)).toEqual({ language: 'fr' });
});

test('signing in again pulls the whole library', async () => {
  const app = await openAppWithPhoto();
  await app.sync();
  await app.dispatch(signOut());

  await signIn(app, app.email);
  await app.sync();

  expect((await restartApp(app)).select(selectPacketCount)).toBe(1);
});

test('deleting the account removes its rows from the server', async () => {
  const app = await openAppWithPhoto();
  await app.sync();

  await app.dispatch(deleteAccount());

  expect((await server.readRows(app.email)).packets).toEqual([]);
});

test('a delete that does not reach the server removes nothing', async () => {
  const app = await openAppWithPhoto();
  app.proxy.interceptor = dropRequest;

  const deleting = app.dispatch(deleteAccount());

  await expect(deleting).rejects.toMatchObject({ reason: 'unreachable' });
  expect(app.select(selectPacketCount)).toBe(1);
});
