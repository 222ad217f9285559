import {
  createPackets,
  createPlans,
  selectIsChangeRejected,
  selectNotice,
  selectPacketById,
  selectRejectedChanges,
  updatePacket,
} from '../../src/store';
import { syncNow } from '../../src/sync/thunks';
import { setUpApps } from './support/setUpApps';

const { server, openSyncedApp, openAppWithPacket, restartApp } = setUpApps();

const openAppWithRejectedEdit = async () => {
  const { app, packetId } = await openAppWithPacket();
  await app.dispatch(updatePacket(packetId, { depthMm: 9000 }));
  await app.sync();
  app.proxy.labels.length = 0;
  return { app, packetId };
};

test('a rejected change is kept and flagged, also after a restart', async () => {
  const { app, packetId } = await openAppWithRejectedEdit();

  const restarted = await restartApp(app);

  expect(restarted.select(selectPacketById, packetId).depthMm).toBe(9000);
  expect(restarted.select(selectRejectedChanges)).toEqual([
    {
      type: 'packet',
      id: packetId,
      code: 'validation_failed',
      fields: ['depthMm'],
    },
  ]);
});

test('a rejected change does not block the others', async () => {
  const app = await openSyncedApp();
  app.dispatch(createPackets([{ name: '' }, { name: 'Kale' }]));

  await app.sync();

  const { packets } = await server.readRows(app.email);
  expect(packets.map(packet => packet.name)).toEqual(['Kale']);
});

test('an automatic sync does not resend a rejected change', async () => {
  const { app } = await openAppWithRejectedEdit();

  await app.sync();

  expect(app.proxy.labels).toEqual(['GET /sync']);
});

test('a manual sync resends a rejected change without a new notice', async () => {
  const { app } = await openAppWithRejectedEdit();

  await app.dispatch(syncNow());

  expect(app.proxy.labels).toEqual(['PUT /packets', 'GET /sync']);
  expect(app.select(selectNotice)).toEqual({ id: 1, code: 'changeRejected' });
});

test('an edit clears the flag', async () => {
  const { app, packetId } = await openAppWithRejectedEdit();

  await app.dispatch(updatePacket(packetId, { depthMm: 90 }));

  expect(app.select(selectIsChangeRejected, 'packet', packetId)).toBe(false);
});

test('the plans of a rejected packet follow its correction', async () => {
  const app = await openSyncedApp();
  const [packetId] = app.dispatch(createPackets([{ name: '' }]));
  app.dispatch(createPlans([{ packetId, date: '2027-04-01' }]));
  await app.sync();

  await app.dispatch(updatePacket(packetId, { name: 'Kale' }));
  await app.sync();
  await app.sync();

  expect((await server.readRows(app.email)).plans).toHaveLength(1);
  expect(app.select(selectRejectedChanges)).toEqual([]);
});
