import {
  createPacket,
  createPackets,
  deleteAccount,
  selectEmail,
  selectIsSessionExpired,
  selectNotice,
  selectPacketCount,
  selectSessionStatus,
  signOut,
  verifySignInCode,
} from '../../src/store';
import {
  interceptOnce,
  passThrough,
  respondWith,
  runBeforeResponse,
} from './support/faultProxy';
import { createEmail } from './support/server';
import { setUpApps } from './support/setUpApps';

const { server, signIn, openSyncedApp, restartApp } = setUpApps();

const createPacketWithPhoto = app =>
  app.dispatch(createPacket({ name: 'Pea' }, { front: 'file:///pea.jpg' }));

/** An app whose session expired while a packet and its photo were unsynced. */
const openExpiredApp = async () => {
  const app = await openSyncedApp();
  await createPacketWithPhoto(app);
  app.proxy.interceptor = respondWith(401);
  await app.sync();
  app.proxy.interceptor = passThrough;
  return app;
};

test('a rejected refresh asks to sign in again, also after a restart', async () => {
  const app = await restartApp(await openExpiredApp());

  expect(app.select(selectSessionStatus)).toBe('signedOut');
  expect(app.select(selectIsSessionExpired)).toBe(true);
  expect(app.select(selectEmail)).toBe(app.email);
});

test('an expired session raises no sync failure', async () => {
  const app = await openExpiredApp();

  expect(app.select(selectNotice)).toBeNull();
});

test('a 401 that survives a successful refresh ends the session', async () => {
  const app = await openSyncedApp();
  app.proxy.interceptor = (forward, label) =>
    label === 'POST /auth' ? forward() : respondWith(401)();

  await app.sync();

  expect(app.proxy.labels).toEqual(['GET /sync', 'POST /auth', 'GET /sync']);
  expect(app.select(selectSessionStatus)).toBe('signedOut');
});

test('a lost keychain item asks to sign in and keeps the rows', async () => {
  const app = await openSyncedApp();
  app.dispatch(createPackets([{ name: 'Pea' }]));
  await app.services.tokenStorage.clear();
  const restarted = await restartApp(app);

  await restarted.sync();

  expect(restarted.select(selectIsSessionExpired)).toBe(true);
  expect(restarted.select(selectPacketCount)).toBe(1);
});

test('unsynced changes sync when the same account returns', async () => {
  const app = await restartApp(await openExpiredApp());

  await signIn(app, app.email);
  await app.sync();

  expect((await server.readRows(app.email)).packets).toHaveLength(1);
  expect(app.proxy.labels).toContain('PUT /media');
});

test('another account neither sees nor uploads them', async () => {
  const app = await openExpiredApp();
  const otherEmail = createEmail();

  await signIn(app, otherEmail);
  await app.sync();

  expect(app.select(selectPacketCount)).toBe(0);
  expect((await server.readRows(otherEmail)).packets).toEqual([]);
  expect(app.proxy.labels).not.toContain('PUT /media');
});

test('they outlast the sign-in and sign-out of another account', async () => {
  const expired = await openExpiredApp();
  await signIn(expired, createEmail());
  await expired.dispatch(signOut());
  const app = await restartApp(expired);

  await signIn(app, app.email);
  await app.sync();

  expect((await server.readRows(app.email)).packets).toHaveLength(1);
  expect(app.proxy.labels).toContain('PUT /media');
});

test('another account cannot sign in while they are not stored', async () => {
  const app = await openSyncedApp();
  const otherEmail = createEmail();
  const tokenPair = await server.createSession(otherEmail);
  app.services.keyValueStorage.setWriteError(new Error('Disk full'));
  app.dispatch(createPackets([{ name: 'Pea' }]));
  app.proxy.interceptor = respondWith(401);
  await app.sync();
  app.proxy.interceptor = respondWith(200, JSON.stringify(tokenPair));

  const signingIn = app.dispatch(verifySignInCode(otherEmail, '123456'));

  await expect(signingIn).rejects.toMatchObject({ reason: 'unexpected' });
  expect(app.select(selectPacketCount)).toBe(1);
  app.services.keyValueStorage.setWriteError(null);
});

test('a response for the previous account is discarded', async () => {
  const app = await openSyncedApp();
  const other = await openSyncedApp(app.email);
  other.dispatch(createPackets([{ name: 'Pea' }]));
  await other.sync();
  const switchAccount = async () => {
    await app.dispatch(signOut());
    await signIn(app, createEmail());
  };
  const switched = new Promise(resolve => {
    app.proxy.interceptor = interceptOnce(
      /GET/,
      runBeforeResponse(() => switchAccount().then(resolve)),
    );
  });

  await Promise.all([app.sync(), switched]);
  await app.sync();

  expect(app.select(selectPacketCount)).toBe(0);
});

test('an account deleted elsewhere leaves when its address returns', async () => {
  const app = await openSyncedApp();
  await createPacketWithPhoto(app);
  const other = await openSyncedApp(app.email);
  await other.dispatch(deleteAccount());
  await app.sync();

  await signIn(app, app.email);

  expect(app.select(selectPacketCount)).toBe(0);
  expect([...app.services.keyValueStorage.entries.keys()]).toEqual(['device']);
  expect(await app.services.photoFiles.listPhotos()).toEqual([]);
});
