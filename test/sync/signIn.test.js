import {
  requestSignInCode,
  selectEmail,
  selectSessionStatus,
  verifySignInCode,
} from '../../src/store';
import { createPhoneServices } from './support/app';
import { dropRequest, passThrough, respondWith } from './support/faultProxy';
import { createEmail } from './support/server';
import { setUpApps } from './support/setUpApps';

const { server, openApp, openSyncedApp, restartApp } = setUpApps();

test('a session survives a restart', async () => {
  const app = await restartApp(await openSyncedApp());

  await app.sync();

  expect(app.select(selectSessionStatus)).toBe('signedIn');
  expect(app.proxy.labels).toEqual(['GET /sync']);
});

test('the address is kept without its case and spaces', async () => {
  const app = await openApp();
  await app.dispatch(requestSignInCode(' Grower@Example.com ', 'en'));
  const code = await server.readCode('grower@example.com');

  await app.dispatch(verifySignInCode(' Grower@Example.com ', code));

  expect(app.select(selectEmail)).toBe('grower@example.com');
});

test.each([
  ['invalidEmail', 'not an address', passThrough],
  ['unreachable', createEmail(), dropRequest],
  ['rateLimited', createEmail(), respondWith(429)],
  [
    'mailUnavailable',
    createEmail(),
    respondWith(503, '{"code":"mail_unavailable"}'),
  ],
  ['unexpected', createEmail(), respondWith(503)],
])('a code request fails with %s', async (reason, email, interceptor) => {
  const app = await openApp();
  app.proxy.interceptor = interceptor;

  const request = app.dispatch(requestSignInCode(email, 'en'));

  await expect(request).rejects.toMatchObject({ reason });
});

test('offline, a code request fails without a request', async () => {
  const app = await openApp();
  app.setOnline(false);

  const request = app.dispatch(requestSignInCode(createEmail(), 'en'));

  await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
  expect(app.proxy.labels).toEqual([]);
});

test('a code that was never sent fails with wrongCode', async () => {
  const app = await openApp();

  const verifying = app.dispatch(verifySignInCode(createEmail(), '123456'));

  await expect(verifying).rejects.toMatchObject({ reason: 'wrongCode' });
});

test('keychain items that outlive a reinstall are erased', async () => {
  const { tokenStorage } = (await openSyncedApp()).services;

  const app = await openApp({ ...createPhoneServices(), tokenStorage });

  expect(app.select(selectSessionStatus)).toBe('signedOut');
  expect(await tokenStorage.load()).toBeNull();
});
