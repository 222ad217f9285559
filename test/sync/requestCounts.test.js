import {
  createPackets,
  deletePackets,
  selectPacketById,
  selectPacketCount,
  updatePacket,
} from '../../src/store';
import { setUpApps } from './support/setUpApps';

const { openSyncedApp, openAppWithPacket } = setUpApps();

test('a sync with no change makes one request', async () => {
  const { app } = await openAppWithPacket();

  await app.sync();

  expect(app.proxy.labels).toEqual(['GET /sync']);
});

test('one edit uses its PUT', async () => {
  const { app, packetId } = await openAppWithPacket();
  await app.dispatch(updatePacket(packetId, { notes: 'Soak first' }));

  await app.sync();

  expect(app.proxy.labels).toEqual(['PUT /packets', 'GET /sync']);
});

test('one delete uses its DELETE', async () => {
  const { app, packetId } = await openAppWithPacket();
  app.dispatch(deletePackets([packetId]));

  await app.sync();

  expect(app.proxy.labels).toEqual(['DELETE /packets', 'GET /sync']);
});

test('1,000 queued packets take three requests', async () => {
  const app = await openSyncedApp();
  app.dispatch(createPackets(Array(1000).fill({ name: 'Radish' })));

  await app.sync();

  expect(app.proxy.labels).toEqual(['POST /sync', 'POST /sync', 'GET /sync']);
  expect((await openSyncedApp(app.email)).select(selectPacketCount)).toBe(1000);
});

test('1,000 queued packets take three requests beside other changes', async () => {
  const { app, packetId } = await openAppWithPacket();
  await app.dispatch(updatePacket(packetId, { notes: 'Soak first' }));
  const otherApp = await openSyncedApp(app.email);
  otherApp.dispatch(createPackets(Array(1000).fill({ name: 'Radish' })));
  await app.sync();

  await otherApp.sync();

  expect(otherApp.proxy.labels).toEqual([
    'POST /sync',
    'POST /sync',
    'GET /sync',
  ]);
});

test('concurrent calls share one sync', async () => {
  const { app } = await openAppWithPacket();

  await Promise.all([app.sync(), app.sync(), app.sync()]);

  expect(app.proxy.labels).toEqual(['GET /sync']);
});

test('a confirmed edit keeps the identity of its row', async () => {
  const { app, packetId } = await openAppWithPacket();
  await app.dispatch(updatePacket(packetId, { notes: 'Soak first' }));
  const packet = app.select(selectPacketById, packetId);

  await app.sync();

  expect(app.select(selectPacketById, packetId)).toBe(packet);
});
