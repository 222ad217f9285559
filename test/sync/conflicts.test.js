import {
  createPackets,
  createPlans,
  deletePackets,
  selectAllPlans,
  selectPacketById,
  selectPacketCount,
  selectSyncStatus,
  updatePacket,
} from '../../src/store';
import {
  dropResponse,
  interceptOnce,
  passThrough,
  runBeforeResponse,
} from './support/faultProxy';
import { setUpApps } from './support/setUpApps';

const { server, openSyncedApp, openAppWithPacket, openTwoAppsWithPacket } =
  setUpApps();

const DAY_MS = 24 * 60 * 60 * 1000;

const syncInTurn = async (...apps) => {
  for (const app of apps) {
    await app.sync();
  }
};

test('edits of different fields on two devices both survive', async () => {
  const { first, second, packetId } = await openTwoAppsWithPacket();
  await first.dispatch(updatePacket(packetId, { notes: 'Soak first' }));
  await second.dispatch(updatePacket(packetId, { status: 'usedUp' }));

  await syncInTurn(first, second, first);

  expect(first.select(selectPacketById, packetId)).toMatchObject({
    notes: 'Soak first',
    status: 'usedUp',
  });
});

test('the two temperatures merge as one field', async () => {
  const { first, second, packetId } = await openTwoAppsWithPacket();
  second.services.clock.advance(60000);
  await first.dispatch(updatePacket(packetId, { germTempMinC: 25 }));
  await second.dispatch(updatePacket(packetId, { germTempMaxC: 15 }));

  await syncInTurn(first, second, first);

  expect(first.select(selectPacketById, packetId)).toMatchObject({
    germTempMinC: null,
    germTempMaxC: 15,
  });
});

test('an edit wins over one it has seen from a clock a day ahead', async () => {
  const { first, second, packetId } = await openTwoAppsWithPacket();
  first.services.clock.advance(DAY_MS);
  await first.dispatch(updatePacket(packetId, { notes: 'Earlier' }));
  await syncInTurn(first, second);

  await second.dispatch(updatePacket(packetId, { notes: 'Later' }));
  await syncInTurn(second, first);

  expect(first.select(selectPacketById, packetId).notes).toBe('Later');
});

test('an edit made during its push stays pending', async () => {
  const { app, packetId } = await openAppWithPacket();
  await app.dispatch(updatePacket(packetId, { notes: 'Earlier' }));
  app.proxy.interceptor = interceptOnce(
    /PUT/,
    runBeforeResponse(() =>
      app.dispatch(updatePacket(packetId, { notes: 'Later' })),
    ),
  );

  await app.sync();

  expect(app.select(selectPacketById, packetId).notes).toBe('Later');
  expect(app.select(selectSyncStatus).pendingChangeCount).toBe(1);
});

test('an edit that loses is replaced by the row that its write returns', async () => {
  const { first, second, packetId } = await openTwoAppsWithPacket();
  first.services.clock.advance(DAY_MS);
  await first.dispatch(updatePacket(packetId, { notes: 'Later' }));
  await first.sync();
  // The pull passes the winning edit while the losing one is pending.
  second.proxy.interceptor = interceptOnce(
    /GET/,
    runBeforeResponse(() =>
      second.dispatch(updatePacket(packetId, { notes: 'Earlier' })),
    ),
  );

  await syncInTurn(second, second);

  expect(second.select(selectPacketById, packetId).notes).toBe('Later');
});

test('a packet deleted during its push does not return', async () => {
  const { app, packetId } = await openAppWithPacket();
  await app.dispatch(updatePacket(packetId, { notes: 'Soak first' }));
  app.proxy.interceptor = interceptOnce(
    /PUT/,
    runBeforeResponse(() => app.dispatch(deletePackets([packetId]))),
  );

  await app.sync();

  expect(app.select(selectPacketCount)).toBe(0);
});

test('a delete wins over a later edit on another device', async () => {
  const { first, second, packetId } = await openTwoAppsWithPacket();
  first.dispatch(deletePackets([packetId]));
  await second.dispatch(updatePacket(packetId, { notes: 'Soak first' }));

  await syncInTurn(first, second);

  expect(second.select(selectPacketCount)).toBe(0);
  expect(second.select(selectSyncStatus).pendingChangeCount).toBe(0);
});

test('a new plan for a packet deleted elsewhere is removed', async () => {
  const { first, second, packetId } = await openTwoAppsWithPacket();
  first.dispatch(deletePackets([packetId]));
  second.dispatch(createPlans([{ packetId, date: '2027-04-01' }]));

  await syncInTurn(first, second);

  expect(second.select(selectAllPlans)).toEqual([]);
  expect(second.select(selectSyncStatus).pendingChangeCount).toBe(0);
});

test('an unconfirmed new packet is deleted on the server too', async () => {
  const app = await openSyncedApp();
  const packetIds = app.dispatch(createPackets([{ name: 'Kale' }]));
  app.proxy.interceptor = dropResponse;
  await app.sync();
  app.proxy.interceptor = passThrough;

  app.dispatch(deletePackets(packetIds));
  await app.sync();

  expect((await server.readRows(app.email)).packets).toEqual([]);
});
