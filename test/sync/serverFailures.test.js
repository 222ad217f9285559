import {
  createPackets,
  selectNotice,
  selectSyncStatus,
  updatePacket,
} from '../../src/store';
import { syncNow } from '../../src/sync/thunks';
import {
  dropRequest,
  interceptOnce,
  passThrough,
  respondWith,
} from './support/faultProxy';
import { setUpApps } from './support/setUpApps';
import { installFakeTimers, waitUntil } from './support/timers';

const { server, openSyncedApp, openAppWithPacket } = setUpApps();

const openAppWithEdit = async () => {
  const { app, packetId } = await openAppWithPacket();
  await app.dispatch(updatePacket(packetId, { notes: 'Soak first' }));
  return app;
};

const syncUntilTimeout = async app => {
  installFakeTimers();
  app.proxy.interceptor = () => new Promise(() => {});
  const sync = app.sync();
  await waitUntil(() => app.proxy.labels.length > 0);
  jest.advanceTimersByTime(15000);
  await sync;
};

afterEach(() => jest.useRealTimers());

test.each([
  ['a 500', respondWith(500)],
  ['a 429', respondWith(429)],
  ['a closed connection', dropRequest],
  ['a page from a captive portal', respondWith(200, '<html></html>')],
  ['a 410 from a proxy', respondWith(410)],
])('%s keeps the queue', async (_name, interceptor) => {
  const app = await openAppWithEdit();
  app.proxy.interceptor = interceptor;

  await app.sync();

  expect(app.select(selectSyncStatus)).toMatchObject({
    hasFailed: true,
    pendingChangeCount: 1,
  });
});

test('a retry hides a single 503', async () => {
  const app = await openAppWithEdit();
  app.proxy.interceptor = interceptOnce(/PUT/, respondWith(503));

  await app.sync();

  expect(app.select(selectSyncStatus).pendingChangeCount).toBe(0);
  expect(app.select(selectNotice)).toBeNull();
});

test('repeated failures raise one notice', async () => {
  const app = await openAppWithEdit();
  app.proxy.interceptor = respondWith(500);

  await app.sync();
  await app.sync();

  expect(app.select(selectNotice)).toEqual({ id: 1, code: 'syncFailed' });
});

test('a failed manual sync always raises a notice', async () => {
  const app = await openAppWithEdit();
  app.proxy.interceptor = respondWith(500);
  await app.sync();

  await app.dispatch(syncNow());

  expect(app.select(selectNotice)).toEqual({ id: 2, code: 'syncFailed' });
});

test('going offline during a sync raises no notice', async () => {
  const app = await openAppWithEdit();
  app.proxy.interceptor = () => {
    app.setOnline(false);
    return null;
  };

  await app.sync();

  expect(app.select(selectNotice)).toBeNull();
});

test('a call times out after 15 seconds with one notice', async () => {
  const app = await openAppWithEdit();

  await syncUntilTimeout(app);

  expect(app.select(selectNotice)).toEqual({ id: 1, code: 'syncTimeout' });
});

test('after a timeout, a backlog is sent in smaller batches', async () => {
  const app = await openSyncedApp();
  app.dispatch(createPackets(Array(300).fill({ name: 'Radish' })));
  await syncUntilTimeout(app);
  app.proxy.interceptor = passThrough;
  app.proxy.labels.length = 0;

  await app.sync();

  expect(app.proxy.labels).toEqual([
    ...Array(3).fill('POST /sync'),
    'GET /sync',
  ]);
  expect((await server.readRows(app.email)).packets).toHaveLength(300);
});
