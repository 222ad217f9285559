import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildPacketPuts,
  buildSettings,
  createJpeg,
  createPacket,
  createPlan,
} from './helpers/fixtures.js';
import { startTestServer } from './helpers/testServer.js';

const server = await startTestServer();
const jpeg = await createJpeg();

const createFilledAccount = async () => {
  const user = await server.signIn();
  await user.put('/media/a.jpg', jpeg).expect(204);
  await createPlan(
    user,
    (await createPacket(user, { frontPhotoKey: 'a.jpg' })).id,
  );
  await user.put('/settings', buildSettings()).expect(200);
  await user.delete(`/plans/${randomUUID()}`).expect(204);
  await server.anonymous
    .post('/auth/request', { email: user.email })
    .expect(204);
  return user;
};

const listTablesContaining = async text => {
  const tableNames = await server
    .database('pg_tables')
    .where({ schemaname: 'public' })
    .pluck('tablename');
  const matches = await Promise.all(
    tableNames.map(name =>
      server
        .database(name)
        .whereRaw('strpos(??::text, ?) > 0', [name, text])
        .first(),
    ),
  );
  return tableNames.filter((_, index) => matches[index]);
};

test('leaves no row with the id or address of a deleted account', async () => {
  const user = await createFilledAccount();
  assert.equal((await listTablesContaining(user.userId)).length, 7);

  await user.delete('/account').expect(204);

  assert.deepEqual(await listTablesContaining(user.userId), []);
  assert.deepEqual(await listTablesContaining(user.email), []);
});

test('removes the photos of a deleted account', async () => {
  const user = await createFilledAccount();

  await user.delete('/account').expect(204);

  assert.deepEqual(user.listFiles(), []);
});

test("rejects the tokens of all of a deleted account's devices at once", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  await phone.delete('/account').expect(204);

  await tablet.get('/sync').expect(401);
  await server.anonymous
    .post('/auth/refresh', { refreshToken: tablet.refreshToken })
    .expect(401);
});

test('gives the same address a new, empty account', async () => {
  const user = await createFilledAccount();
  await user.delete('/account').expect(204);

  const newUser = await server.signIn(user.email);

  assert.notEqual(newUser.userId, user.userId);
  assert.deepEqual((await newUser.pull()).packets, []);
});

test('keeps nothing of writes that race with the deletion', async () => {
  const user = await server.signIn();

  const responses = await Promise.all([
    user.put('/media/a.jpg', jpeg),
    user.post('/sync', { changes: buildPacketPuts(50) }),
    user.delete('/account'),
  ]);

  assert.deepEqual(
    responses.filter(({ status }) => status >= 500),
    [],
  );
  assert.deepEqual(await listTablesContaining(user.userId), []);
  assert.deepEqual(user.listFiles(), []);
});
