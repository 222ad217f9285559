import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildDelete,
  buildPacket,
  buildPacketPuts,
  buildPlan,
  buildPut,
  buildSettings,
  createPacket,
  createPlan,
  getEditTime,
} from './helpers/fixtures.js';
import { DAY_MS, startTestServer } from './helpers/testServer.js';

const server = await startTestServer({ limits: { pageRowCount: 3 } });

const getStatuses = results => results.map(({ status }) => status);
const getIds = rows => rows.map(({ id }) => id);

const countStatements = async sendRequest => {
  let statementCount = 0;
  const countStatement = () => {
    statementCount += 1;
  };
  server.database.on('query', countStatement);
  await sendRequest();
  server.database.off('query', countStatement);
  return statementCount;
};

test('returns only the changes after the cursor', async () => {
  const user = await server.signIn();
  await createPacket(user);
  await user.put('/settings', buildSettings());
  const { cursor } = await user.pull();
  const packet = await createPacket(user);

  const page = await user.pull(cursor);

  assert.deepEqual([page.packets, page.settings], [[packet], null]);
});

test('returns an empty page with the same cursor when nothing changed', async () => {
  const user = await server.signIn();
  await createPacket(user);
  const { cursor } = await user.pull();

  assert.deepEqual(await user.pull(cursor), {
    packets: [],
    plans: [],
    settings: null,
    tombstones: [],
    cursor,
    hasMore: false,
  });
});

test('compares since with the time of the write, not with updatedAt', async () => {
  const user = await server.signIn();
  const since = new Date(server.clock.now() - 1000).toISOString();

  const packet = await createPacket(user, {
    updatedAt: '2001-01-01T00:00:00Z',
  });

  assert.deepEqual((await user.pull(since)).packets, [packet]);
});

test("returns a write made after the server's clock went back", async () => {
  const user = await server.signIn();
  await createPacket(user);
  const { cursor } = await user.pull();
  server.clock.advance(-DAY_MS);

  const packet = await createPacket(user);

  assert.deepEqual((await user.pull(cursor)).packets, [packet]);
});

test('pages through rows of every type, each once', async () => {
  const user = await server.signIn();
  const packetPuts = buildPacketPuts(4);
  await user.push([
    ...packetPuts,
    buildPut('plan', buildPlan(packetPuts[0].id)),
    buildDelete('plan', randomUUID()),
    buildPut('settings', buildSettings()),
  ]);

  const first = await user.pull();
  const second = await user.pull(first.cursor);
  const third = await user.pull(second.cursor);

  assert.deepEqual(
    [first, second, third].map(page => [
      page.packets.length,
      page.plans.length,
      page.tombstones.length,
      page.settings !== null,
      page.hasMore,
    ]),
    [
      [3, 0, 0, false, true],
      [1, 1, 1, false, true],
      [0, 0, 0, true, false],
    ],
  );
});

test('ends on a page that is exactly full', async () => {
  const user = await server.signIn();
  await user.push(buildPacketPuts(3));

  assert.equal((await user.pull()).hasMore, false);
});

test('compresses a large page', async () => {
  const user = await server.signIn();
  await createPacket(user, { notes: 'x'.repeat(2000) });

  await user
    .get('/sync')
    .set('Accept-Encoding', 'gzip')
    .expect('Content-Encoding', 'gzip');
});

test('returns a result for each change, in request order', async () => {
  const user = await server.signIn();
  const [packetPut] = buildPacketPuts(1);

  const results = await user.push([
    packetPut,
    buildPut('plan', buildPlan(packetPut.id)),
    { type: 'settings', operation: 'put', row: buildSettings() },
    buildDelete('packet', packetPut.id),
    packetPut,
  ]);

  assert.deepEqual(getStatuses(results), [200, 200, 200, 204, 410]);
});

test('applies the valid changes around an invalid one', async () => {
  const user = await server.signIn();
  const [first, last] = buildPacketPuts(2);

  const results = await user.push([
    first,
    buildPut('packet', buildPacket({ name: '', depthMm: -1 })),
    last,
  ]);

  assert.deepEqual(results[1], {
    status: 422,
    code: 'validation_failed',
    fields: ['name', 'depthMm'],
  });
  assert.deepEqual(getIds((await user.pull()).packets), [first.id, last.id]);
});

for (const [title, change, expectedFields] of [
  ['null', null, ['type', 'operation']],
  ['a string', 'packet', ['type', 'operation']],
  ['an unknown type', buildPut('user', {}), ['type']],
  ['a put without id', { type: 'packet', operation: 'put', row: {} }, ['id']],
  ['a put without row', buildPut('packet', undefined), ['row']],
  ['a put whose row is a list', buildPut('plan', []), ['row']],
  [
    'a delete with a URN id',
    buildDelete('plan', `urn:uuid:${randomUUID()}`),
    ['id'],
  ],
]) {
  test(`gives its own 422 to a change that is ${title}`, async () => {
    const user = await server.signIn();

    assert.deepEqual(await user.push([change]), [
      { status: 422, code: 'validation_failed', fields: expectedFields },
    ]);
  });
}

test('merges two writes of one row within a batch', async () => {
  const user = await server.signIn();
  const id = randomUUID();
  const edit = { notes: 'Later', fieldUpdatedAt: { notes: getEditTime(1) } };

  await user.push([
    buildPut('packet', buildPacket({ variety: 'Nantes' }), id),
    buildPut('packet', buildPacket(edit), id),
  ]);

  const [packet] = (await user.pull()).packets;
  assert.deepEqual([packet.variety, packet.notes], ['Nantes', 'Later']);
});

test('deletes a plan created earlier in the batch with its packet', async () => {
  const user = await server.signIn();
  const packet = await createPacket(user);
  const planPut = buildPut('plan', buildPlan(packet.id));

  await user.push([planPut, buildDelete('packet', packet.id)]);

  assert.deepEqual(getIds((await user.pull()).tombstones), [
    packet.id,
    planPut.id,
  ]);
});

test('keeps a plan moved off a packet that the same batch deletes', async () => {
  const user = await server.signIn();
  const packet = await createPacket(user);
  const plan = await createPlan(user, packet.id);
  const [packetPut] = buildPacketPuts(1);

  await user.push([
    packetPut,
    buildPut(
      'plan',
      buildPlan(packetPut.id, { updatedAt: getEditTime(1) }),
      plan.id,
    ),
    buildDelete('packet', packet.id),
  ]);

  assert.deepEqual(getIds((await user.pull()).plans), [plan.id]);
});

test('answers a replayed batch with the same results', async () => {
  const user = await server.signIn();
  const changes = [...buildPacketPuts(2), buildDelete('plan', randomUUID())];

  const results = await user.push(changes);

  assert.deepEqual(await user.push(changes), results);
});

test('accepts an empty batch', async () => {
  assert.deepEqual(await (await server.signIn()).push([]), []);
});

test('uses as many statements for 500 changes as for one', async () => {
  const user = await server.signIn();

  const singleCount = await countStatements(() =>
    user.push(buildPacketPuts(1)),
  );
  const batchCount = await countStatements(() =>
    user.push(buildPacketPuts(500)),
  );

  assert.ok(singleCount > 0);
  assert.equal(batchCount, singleCount);
});

test('sends a content security policy that allows nothing', async () => {
  const user = await server.signIn();

  await user
    .get('/sync')
    .expect(
      'Content-Security-Policy',
      "default-src 'none';frame-ancestors 'none'",
    );
});
