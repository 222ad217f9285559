import { focusManager } from '@tanstack/react-query';

import { selectSyncStatus, updatePacket } from '../../src/store';
import {
  interceptOnce,
  respondWith,
  runBeforeResponse,
} from './support/faultProxy';
import { setUpApps } from './support/setUpApps';
import { installFakeTimers, waitUntil } from './support/timers';

const { openAppWithPacket } = setUpApps();

let stopScheduler;

const waitForRequests = (app, requestCount) =>
  waitUntil(
    () =>
      app.proxy.labels.length >= requestCount &&
      !app.select(selectSyncStatus).isSyncing,
  );

const openScheduledApp = async () => {
  const { app, packetId } = await openAppWithPacket();
  installFakeTimers();
  stopScheduler = app.store.start();
  await waitForRequests(app, 1);
  app.proxy.labels.length = 0;
  const editNotes = notes => app.dispatch(updatePacket(packetId, { notes }));
  return { app, editNotes };
};

afterEach(() => {
  stopScheduler();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test('a burst of edits is sent in one request after a second', async () => {
  const { app, editNotes } = await openScheduledApp();
  await editNotes('Earlier');
  await editNotes('Later');

  jest.advanceTimersByTime(1000);
  await waitForRequests(app, 2);

  expect(app.proxy.labels).toEqual(['PUT /packets', 'GET /sync']);
});

test('a finished sync does not start another', async () => {
  const { app, editNotes } = await openScheduledApp();
  await editNotes('Soak first');
  jest.advanceTimersByTime(1000);
  await waitForRequests(app, 2);

  await jest.advanceTimersByTimeAsync(120000);

  expect(app.select(selectSyncStatus).isSyncing).toBe(false);
  expect(app.proxy.labels).toHaveLength(2);
});

test('an edit made during a sync is sent after it', async () => {
  const { app, editNotes } = await openScheduledApp();
  app.proxy.interceptor = interceptOnce(
    /GET/,
    runBeforeResponse(() => editNotes('Soak first')),
  );
  await app.sync();

  jest.advanceTimersByTime(1000);
  await waitForRequests(app, 3);

  expect(app.select(selectSyncStatus).pendingChangeCount).toBe(0);
});

test('an offline edit is sent on reconnect', async () => {
  const { app, editNotes } = await openScheduledApp();
  app.services.connectivity.setOnline(false);
  await editNotes('Soak first');
  await jest.advanceTimersByTimeAsync(120000);

  app.services.connectivity.setOnline(true);
  await waitForRequests(app, 2);

  expect(app.proxy.labels).toEqual(['PUT /packets', 'GET /sync']);
});

test('returning to the foreground pulls', async () => {
  const { app } = await openScheduledApp();
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  await waitForRequests(app, 1);

  expect(app.proxy.labels).toEqual(['GET /sync']);
});

test('leaving the foreground sends an edit at once', async () => {
  const { app, editNotes } = await openScheduledApp();
  await editNotes('Soak first');

  focusManager.setFocused(false);
  await waitForRequests(app, 2);

  expect(app.select(selectSyncStatus).pendingChangeCount).toBe(0);
});

test('a failed sync is repeated after a minute', async () => {
  const { app, editNotes } = await openScheduledApp();
  app.proxy.interceptor = interceptOnce(/PUT/, respondWith(429));
  await editNotes('Soak first');
  jest.advanceTimersByTime(1000);
  await waitForRequests(app, 1);

  jest.advanceTimersByTime(60000);
  await waitForRequests(app, 3);

  expect(app.select(selectSyncStatus).pendingChangeCount).toBe(0);
});
