import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from './helpers/client.js';
import { startDatabaseProxy } from './helpers/databaseProxy.js';
import {
  buildDelete,
  buildPacket,
  buildPacketPuts,
  buildPut,
  createJpeg,
  createPacket,
  getEditTime,
} from './helpers/fixtures.js';
import { stallBatches } from './helpers/locks.js';
import { startServerProcess } from './helpers/serverProcess.js';
import { startTestServer } from './helpers/testServer.js';
import { waitUntil } from './helpers/waitUntil.js';

const server = await startTestServer({
  clock: Date,
  limits: { pageRowCount: 40 },
});

const startInstance = async (context, environment) => {
  const instance = await startServerProcess(context, server, environment);
  const user = await server.signIn();
  return {
    ...instance,
    user,
    client: createClient(instance.apiUrl, user.accessToken),
  };
};

/** Sends a batch and returns once it is stalled before its commit. */
const startStalledBatch = async (context, client, changes) => {
  const { waitForBatches, release } = await stallBatches(
    context,
    server.database,
  );
  const outcome = client.post('/sync', { changes }).then(
    ({ status }) => status,
    error => error.code,
  );
  await waitForBatches(1);
  return { outcome, release };
};

const countPackets = async ({ userId }) =>
  (await server.database('packets').where({ user_id: userId }).pluck('id'))
    .length;

test('a paging reader misses no row of concurrent writers on two instances', async context => {
  const { user, client } = await startInstance(context);
  const expectedPackets = new Map();
  const pulledPackets = new Map();
  let cursor;
  const writePackets = async writer => {
    const [deleted, ...kept] = await writer.push(buildPacketPuts(51));
    await writer.push([buildDelete('packet', deleted.row.id)]);
    kept.forEach(({ row }) => expectedPackets.set(row.id, row));
  };
  const pullAllPages = async () => {
    let page;
    do {
      page = await user.pull(cursor);
      cursor = page.cursor;
      page.packets.forEach(packet => pulledPackets.set(packet.id, packet));
      page.tombstones.forEach(({ id }) => pulledPackets.delete(id));
    } while (page.hasMore);
  };

  // Each round starts with the reader up to date, where a late commit can pass it.
  for (let round = 0; round < 12; round += 1) {
    let isWriting = true;
    const writes = Promise.all(
      [user, client, user, client].map(writePackets),
    ).finally(() => {
      isWriting = false;
    });
    while (isWriting) {
      await pullAllPages();
    }
    await writes;
    await pullAllPages();
  }

  assert.equal(pulledPackets.size, 2400);
  assert.deepEqual(pulledPackets, expectedPackets);
});

test('overlapping edits of one row through two instances both survive', async context => {
  const { user, client } = await startInstance(context);
  const { id } = await createPacket(user);
  const editField = (writer, field) =>
    writer.push([
      buildPut(
        'packet',
        buildPacket({
          [field]: 'Edited',
          fieldUpdatedAt: { [field]: getEditTime(1) },
        }),
        id,
      ),
    ]);
  const { waitForBatches, release } = await stallBatches(
    context,
    server.database,
  );

  await Promise.all([
    editField(user, 'notes'),
    editField(client, 'brand'),
    waitForBatches(2).then(release),
  ]);

  const [{ notes, brand }] = (await user.pull()).packets;
  assert.deepEqual([notes, brand], ['Edited', 'Edited']);
});

test('a pull during a late commit gets its rows afterwards', async context => {
  const user = await server.signIn();
  await createPacket(user);
  const { outcome, release } = await startStalledBatch(
    context,
    user,
    buildPacketPuts(2),
  );
  const { cursor } = await user.pull();

  await release();
  await outcome;

  assert.equal((await user.pull(cursor)).packets.length, 2);
});

test('an instance serves a photo uploaded through another', async context => {
  const { user, client } = await startInstance(context);
  const jpeg = await createJpeg();

  await user.put('/media/a.jpg', jpeg).expect(204);

  assert.deepEqual((await client.get('/media/a.jpg')).body, jpeg);
});

test('a batch whose server is killed stores nothing and can be resent', async context => {
  const { user, client, child, exitCode } = await startInstance(context);
  const changes = buildPacketPuts(500);
  const { outcome, release } = await startStalledBatch(
    context,
    client,
    changes,
  );

  child.kill('SIGKILL');
  await exitCode;
  await release();

  assert.equal(await outcome, 'ECONNRESET');
  assert.equal(await countPackets(user), 0);
  await user.push(changes);
  assert.equal(await countPackets(user), 500);
});

test('SIGTERM lets a batch in flight finish, then exits with 0', async context => {
  const { client, child, exitCode, logEntries } = await startInstance(context);
  const { outcome, release } = await startStalledBatch(
    context,
    client,
    buildPacketPuts(1),
  );

  child.kill('SIGTERM');
  await waitUntil(() => logEntries.some(({ msg }) => msg === 'Shutting down'));
  await release();

  assert.equal(await outcome, 200);
  assert.equal(await exitCode, 0);
});

test('answers 503 while the database is away, and then recovers', async context => {
  const proxy = await startDatabaseProxy(context, server.databaseUrl);
  const { user, client } = await startInstance(context, {
    DATABASE_URL: proxy.databaseUrl,
  });
  await Promise.all([
    client.pull(),
    client.pull(),
    client.get('/health').expect(204),
  ]);

  proxy.disconnect();
  const responses = [
    await client.get('/health'),
    await client.get('/sync'),
    await client.post('/auth/request', { email: user.email }),
    await client.post('/auth/refresh', { refreshToken: user.refreshToken }),
  ];
  await proxy.reconnect();

  assert.deepEqual(
    responses.map(({ body }) => body.code),
    Array(4).fill('database_unavailable'),
  );
  await client.get('/sync').expect(200);
});

test('answers 503 to a batch whose connection is cut, and accepts it again', async context => {
  const proxy = await startDatabaseProxy(context, server.databaseUrl);
  const { user, client } = await startInstance(context, {
    DATABASE_URL: proxy.databaseUrl,
  });
  const changes = buildPacketPuts(3);
  const { outcome, release } = await startStalledBatch(
    context,
    client,
    changes,
  );

  proxy.disconnect();
  assert.equal(await outcome, 503);
  await release();
  await proxy.reconnect();

  await client.push(changes);
  assert.equal(await countPackets(user), 3);
});

test('recovers when PostgreSQL terminates its connections', async context => {
  const url = new URL(server.databaseUrl);
  url.searchParams.set('application_name', 'terminated');
  const { client } = await startInstance(context, { DATABASE_URL: url.href });
  const { outcome, release } = await startStalledBatch(
    context,
    client,
    buildPacketPuts(1),
  );

  await server.database.raw(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'terminated'`,
  );
  await release();

  assert.equal(await outcome, 503);
  await client.get('/sync').expect(200);
});

test('starts while the database is away', async context => {
  const proxy = await startDatabaseProxy(context, server.databaseUrl);
  proxy.disconnect();
  const { client } = await startInstance(context, {
    DATABASE_URL: proxy.databaseUrl,
  });
  await client.get('/health').expect(503);

  await proxy.reconnect();

  await client.get('/health').expect(204);
});

test('the production entry sends no CORS headers', async context => {
  const { client } = await startInstance(context);

  const { headers } = await client
    .get('/health')
    .set('Origin', 'http://localhost:8081');

  assert.equal(headers['access-control-allow-origin'], undefined);
});
