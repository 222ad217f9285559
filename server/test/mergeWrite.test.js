import assert from 'node:assert/strict';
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

const server = await startTestServer();
const user = await server.signIn();

/** Marks only `changes` as edited, at `minute`. */
const buildEdit = (changes, minute) => ({
  ...changes,
  updatedAt: getEditTime(minute),
  fieldUpdatedAt: Object.fromEntries(
    Object.keys(changes).map(field => [field, getEditTime(minute)]),
  ),
});
const putPacket = async ({ id }, overrides) =>
  (await user.put(`/packets/${id}`, buildPacket(overrides)).expect(200)).body;

test('replaces the whole row with a later write without fieldUpdatedAt', async () => {
  const packet = await createPacket(user, { notes: 'First' });

  const row = await putPacket(packet, {
    name: 'Leek',
    updatedAt: getEditTime(1),
  });

  assert.deepEqual([row.name, row.notes], ['Leek', null]);
});

test('returns the stored row for an earlier write', async () => {
  const packet = await createPacket(user, { updatedAt: getEditTime(5) });

  assert.deepEqual(
    await putPacket(packet, { name: 'Leek', updatedAt: getEditTime(4) }),
    packet,
  );
});

test('keeps the stored value for an equal edit time', async () => {
  const packet = await createPacket(user);

  assert.equal((await putPacket(packet, { name: 'Leek' })).name, 'Carrot');
});

test('compares edit times as instants, whatever their offset', async () => {
  const packet = await createPacket(user);

  const row = await putPacket(packet, {
    name: 'Leek',
    updatedAt: '2027-03-01T11:59:00+02:00',
  });

  assert.equal(row.name, 'Carrot');
});

test('keeps edits of different fields from two devices', async () => {
  const packet = await createPacket(user);
  await putPacket(packet, buildEdit({ status: 'usedUp' }, 9));

  const row = await putPacket(packet, buildEdit({ notes: 'Thin early' }, 3));

  assert.deepEqual([row.status, row.notes], ['usedUp', 'Thin early']);
});

test('sets updatedAt to the latest edit time of any field', async () => {
  const packet = await createPacket(user);
  await putPacket(packet, buildEdit({ status: 'usedUp' }, 9));

  const row = await putPacket(packet, buildEdit({ notes: 'Thin early' }, 3));

  assert.equal(row.updatedAt, '2027-03-01T10:09:00.000Z');
});

test('publishes an earlier edit of another field to a device that is up to date', async () => {
  const packet = await createPacket(user);
  await putPacket(packet, buildEdit({ status: 'usedUp' }, 9));
  const { cursor } = await user.pull();

  const row = await putPacket(packet, buildEdit({ notes: 'Thin early' }, 3));

  assert.deepEqual((await user.pull(cursor)).packets, [row]);
});

test('clears a field that is edited to null', async () => {
  const packet = await createPacket(user, { notes: 'First' });

  assert.equal(
    (await putPacket(packet, buildEdit({ notes: null }, 1))).notes,
    null,
  );
});

test('merges the two germination temperatures as one field', async () => {
  const packet = await createPacket(user, {
    germTempMinC: 10,
    germTempMaxC: 25,
  });
  await putPacket(packet, {
    germTempMaxC: 25,
    ...buildEdit({ germTempMinC: 20 }, 1),
  });

  const row = await putPacket(packet, {
    germTempMinC: 10,
    ...buildEdit({ germTempMaxC: 15 }, 2),
  });

  assert.deepEqual([row.germTempMinC, row.germTempMaxC], [10, 15]);
});

test('merges frost windows and sowing months as one field', async () => {
  const frostWindows = [
    {
      method: 'indoor',
      frostDateType: 'lastFrost',
      startWeekOffset: -8,
      endWeekOffset: -6,
    },
  ];
  const packet = await createPacket(user, {
    frostWindows,
    sowIndoorMonths: [2],
  });

  const row = await putPacket(packet, buildEdit({ sowOutdoorMonths: [5] }, 1));

  assert.deepEqual(
    [row.frostWindows, row.sowIndoorMonths, row.sowOutdoorMonths],
    [[], [], [5]],
  );
});

test('publishes no change for a replayed write', async () => {
  const packet = await createPacket(user);
  await putPacket(packet, buildEdit({ notes: 'Once' }, 1));
  const { cursor } = await user.pull();

  await putPacket(packet, buildEdit({ notes: 'Once' }, 1));

  assert.equal((await user.pull()).cursor, cursor);
});

test('keeps an edit time that lies in the future', async () => {
  const packet = await createPacket(user, {
    updatedAt: '2099-01-01T00:00:00.000Z',
  });

  assert.equal(packet.updatedAt, '2099-01-01T00:00:00.000Z');
});

test("lets an earlier edit replace a new row's unedited field", async () => {
  await user.put('/settings', buildSettings(buildEdit({ units: 'metric' }, 9)));

  const { body } = await user.put(
    '/settings',
    buildSettings(buildEdit({ reminderTime: '06:00' }, 1)),
  );

  assert.deepEqual([body.units, body.reminderTime], ['metric', '06:00']);
});

test('edits a plan whose unedited packetId names a deleted packet', async () => {
  const [first, second] = [await createPacket(user), await createPacket(user)];
  const { id } = await createPlan(user, first.id);
  await user.put(
    `/plans/${id}`,
    buildPlan(second.id, buildEdit({ packetId: second.id }, 1)),
  );
  await user.delete(`/packets/${first.id}`);

  const { body } = await user.put(
    `/plans/${id}`,
    buildPlan(first.id, buildEdit({ note: 'Bed 3' }, 2)),
  );

  assert.deepEqual([body.packetId, body.note], [second.id, 'Bed 3']);
});
