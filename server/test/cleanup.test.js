import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteExpiredData } from '../src/cleanup.js';
import { createJpeg, createPacket } from './helpers/fixtures.js';
import { createEmail, DAY_MS, startTestServer } from './helpers/testServer.js';

const server = await startTestServer();
const jpeg = await createJpeg();

const runCleanupAfter = durationMs => {
  server.clock.advance(durationMs);
  return deleteExpiredData(server.dependencies);
};

const signInWithPhoto = async () => {
  const user = await server.signIn();
  await user.put('/media/a.jpg', jpeg).expect(204);
  return user;
};

test('keeps a photo without a packet for 30 days', async () => {
  const user = await signInWithPhoto();

  await runCleanupAfter(30 * DAY_MS);
  assert.equal(user.listFiles().length, 2);
  await runCleanupAfter(1);
  assert.equal(user.listFiles().length, 0);
});

test("keeps a packet's photo", async () => {
  const user = await signInWithPhoto();
  await createPacket(user, { backPhotoKey: 'a.jpg' });

  await runCleanupAfter(400 * DAY_MS);

  assert.equal(user.listFiles().length, 2);
});

test('removes files whose earlier removal failed', async context => {
  const user = await signInWithPhoto();
  const removeFiles = context.mock.method(
    server.dependencies.fileStore,
    'removeFiles',
  );
  removeFiles.mock.mockImplementationOnce(() =>
    Promise.reject(new Error('EIO')),
  );
  await user.delete('/account').expect(204);
  assert.equal(user.listFiles().length, 2);

  await runCleanupAfter(0);

  assert.deepEqual(user.listFiles(), []);
});

test('deletes expired codes', async () => {
  await server.anonymous
    .post('/auth/request', { email: createEmail() })
    .expect(204);

  await runCleanupAfter(DAY_MS);

  assert.deepEqual(await server.database('codes'), []);
});

test('deletes expired sessions and keeps the others', async () => {
  await server.signIn();
  server.clock.advance(364 * DAY_MS);
  const { userId } = await server.signIn();

  await runCleanupAfter(DAY_MS);

  assert.deepEqual(await server.database('sessions').pluck('user_id'), [
    userId,
  ]);
});
