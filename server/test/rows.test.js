import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildPacket,
  buildPlan,
  buildSettings,
  createPacket,
  createPlan,
  getEditTime,
} from './helpers/fixtures.js';
import { startTestServer } from './helpers/testServer.js';

// West of UTC, a date that passed through a local Date would shift by a day.
process.env.TZ = 'Pacific/Honolulu';

const server = await startTestServer();

const FULL_PACKET = {
  name: 'Möhre 🥕',
  variety: `Robert'); DROP TABLE packets; -- ? $1 \\ "`,
  type: 'vegetable',
  brand: 'Gartenglück',
  sowIndoorMonths: [11, 12, 1],
  sowOutdoorMonths: [4, 5],
  harvestMonths: [7],
  frostWindows: [
    {
      method: 'outdoor',
      frostDateType: 'lastFrost',
      startWeekOffset: -2,
      endWeekOffset: 4,
    },
  ],
  depthMm: 0,
  plantSpacingMm: 50,
  rowSpacingMm: 5000,
  germTempMinC: -1.5,
  germTempMaxC: 21.11111111111111,
  daysToGerminate: 14,
  bestBefore: '2028-02-29',
  packedYear: 2026,
  germinationRatePercent: 66.7,
  germinationTestDate: '2027-01-01',
  quantityNote: '½ packet',
  storageLocation: 'Binder 2',
  status: 'usedUp',
  notes: 'Line one\nLine two',
  frontPhotoKey: 'front.jpg',
  backPhotoKey: 'back.jpg',
  rawScanText: 'x'.repeat(10000),
  createdAt: '2026-12-31T23:59:59.999Z',
  updatedAt: '2027-03-01T10:00:00.001Z',
};

test('returns and stores every field of a packet unchanged', async () => {
  const user = await server.signIn();

  const packet = await createPacket(user, FULL_PACKET);

  assert.deepEqual(packet, {
    ...FULL_PACKET,
    id: packet.id,
    userId: user.userId,
  });
  assert.deepEqual((await user.pull()).packets, [packet]);
});

test('gives absent packet fields null or an empty list', async () => {
  const packet = await createPacket(await server.signIn());

  assert.deepEqual(
    Object.keys(packet).sort(),
    [...Object.keys(FULL_PACKET), 'id', 'userId'].sort(),
  );
  assert.equal(packet.variety, null);
  assert.deepEqual(packet.harvestMonths, []);
});

test('never changes createdAt', async () => {
  const user = await server.signIn();
  const { id } = await createPacket(user, { createdAt: getEditTime(0) });

  const { body } = await user.put(
    `/packets/${id}`,
    buildPacket({ createdAt: getEditTime(5), updatedAt: getEditTime(5) }),
  );

  assert.equal(body.createdAt, '2027-03-01T10:00:00.000Z');
});

test('treats an upper-case id as the same id', async () => {
  const user = await server.signIn();
  const { id } = await createPacket(user, { notes: 'Stored' });

  const { body } = await user.put(
    `/packets/${id.toUpperCase()}`,
    buildPacket(),
  );

  assert.deepEqual([body.id, body.notes], [id, 'Stored']);
});

test('replaces a lone surrogate', async () => {
  const packet = await createPacket(await server.signIn(), {
    notes: 'Cut \ud83e',
  });

  assert.equal(packet.notes, 'Cut \ufffd');
});

test("stores a plan without the device's localNotificationId", async () => {
  const user = await server.signIn();
  const packet = await createPacket(user);

  const { id } = await createPlan(user, packet.id, {
    localNotificationId: 'reminder-1',
  });

  assert.deepEqual((await user.pull()).plans, [
    {
      id,
      userId: user.userId,
      packetId: packet.id,
      date: '2027-04-01',
      method: 'outdoor',
      quantity: null,
      note: null,
      status: 'planned',
      seriesId: null,
      updatedAt: '2027-03-01T10:00:00.000Z',
    },
  ]);
});

test('accepts a plan dated in the past', async () => {
  const user = await server.signIn();
  const packet = await createPacket(user);

  const plan = await createPlan(user, packet.id, { date: '2020-01-01' });

  assert.equal(plan.date, '2020-01-01');
});

test('rejects a plan for an unknown packet', async () => {
  const user = await server.signIn();

  const { body } = await user
    .put(`/plans/${randomUUID()}`, buildPlan(randomUUID()))
    .expect(422);

  assert.deepEqual([body.code, body.fields], ['unknown_packet', ['packetId']]);
});

test("tombstones a deleted packet's plans, and no others", async () => {
  const user = await server.signIn();
  const packet = await createPacket(user);
  const plan = await createPlan(user, packet.id);
  const otherPlan = await createPlan(user, (await createPacket(user)).id);

  await user.delete(`/packets/${packet.id}`).expect(204);

  const { plans, tombstones } = await user.pull();
  assert.deepEqual(plans, [otherPlan]);
  assert.deepEqual(tombstones, [
    { type: 'packet', id: packet.id },
    { type: 'plan', id: plan.id },
  ]);
});

test('answers 410 to a later edit of a deleted packet', async () => {
  const user = await server.signIn();
  const { id } = await createPacket(user);
  await user.delete(`/packets/${id}`).expect(204);

  await user
    .put(`/packets/${id}`, buildPacket({ updatedAt: '2099-01-01T00:00:00Z' }))
    .expect(410);
});

test('answers 410 to an edit of a deleted plan', async () => {
  const user = await server.signIn();
  const plan = await createPlan(user, (await createPacket(user)).id);
  await user.delete(`/plans/${plan.id}`).expect(204);

  await user.put(`/plans/${plan.id}`, plan).expect(410);
});

test('answers 410 to a put that arrives after its delete', async () => {
  const user = await server.signIn();
  const id = randomUUID();
  await user.delete(`/packets/${id}`).expect(204);

  await user.put(`/packets/${id}`, buildPacket()).expect(410);
});

test('deletes a plan that is moved to a deleted packet', async () => {
  const user = await server.signIn();
  const plan = await createPlan(user, (await createPacket(user)).id);
  const packetId = randomUUID();
  await user.delete(`/packets/${packetId}`);

  await user
    .put(
      `/plans/${plan.id}`,
      buildPlan(packetId, { updatedAt: getEditTime(1) }),
    )
    .expect(410);

  assert.deepEqual((await user.pull()).plans, []);
});

test('publishes no change for a repeated delete', async () => {
  const user = await server.signIn();
  const { id } = await createPacket(user);
  await user.delete(`/packets/${id}`).expect(204);
  const { cursor } = await user.pull();

  await user.delete(`/packets/${id}`).expect(204);

  assert.equal((await user.pull()).cursor, cursor);
});

test('applies settings without updatedAt as the latest edit', async () => {
  const user = await server.signIn();
  await user.put(
    '/settings',
    buildSettings({ updatedAt: '2099-01-01T00:00:00Z' }),
  );

  const { body } = await user
    .put('/settings', buildSettings({ units: 'metric' }))
    .expect(200);

  assert.deepEqual(
    [body.units, body.updatedAt],
    ['metric', '2099-01-01T00:00:00.001Z'],
  );
});

test('returns deleted settings to their defaults', async () => {
  const user = await server.signIn();
  await user.put('/settings', buildSettings({ lastFrostDate: '04-15' }));

  await user.delete('/settings').expect(204);

  const { userId, updatedAt, ...fields } = (await user.pull()).settings;
  assert.deepEqual(fields, {
    units: 'metric',
    reminderTime: '08:00',
    timezone: 'UTC',
    lastFrostDate: null,
    firstFrostDate: null,
  });
});

test('accepts settings again after they were deleted', async () => {
  const user = await server.signIn();
  await user.put('/settings', buildSettings());
  await user.delete('/settings');

  const { body } = await user.put('/settings', buildSettings()).expect(200);

  assert.equal(body.units, 'imperial');
});
