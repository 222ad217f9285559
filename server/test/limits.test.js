import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildDelete,
  buildPacket,
  buildPacketPuts,
  buildPlan,
  buildPut,
  createJpeg,
  createPacket,
  getEditTime,
} from './helpers/fixtures.js';
import { startTestServer } from './helpers/testServer.js';

const jpeg = await createJpeg();
const server = await startTestServer();
const smallServer = await startTestServer({
  limits: {
    accountPacketCount: 2,
    accountPlanCount: 1,
    accountMediaByteCount: jpeg.length,
  },
});

const getOutcomes = results =>
  results.map(({ status, code }) => code ?? status);

test('refuses a batch of 501 changes', async () => {
  const user = await server.signIn();

  const { body } = await user
    .post('/sync', { changes: buildPacketPuts(501) })
    .expect(422);

  assert.deepEqual(body.fields, ['changes']);
});

test('accepts a batch of 500 packets with the longest texts', async () => {
  const user = await server.signIn();
  const row = buildPacket({
    notes: 'é'.repeat(2000),
    rawScanText: '€'.repeat(10000),
  });

  const results = await user.push(
    Array.from({ length: 500 }, () => buildPut('packet', row)),
  );

  assert.deepEqual(getOutcomes(results), Array(500).fill(200));
});

test('refuses a row body over 128 KiB, naming the limit', async () => {
  const user = await server.signIn();

  const { body } = await user
    .put(`/packets/${randomUUID()}`, buildPacket({ notes: 'x'.repeat(131072) }))
    .expect(413);

  assert.equal(body.detail, 'The limit is 131072 bytes.');
});

test('refuses a photo over 10 MiB', async () => {
  const user = await server.signIn();

  const { body } = await user
    .put('/media/a.jpg', Buffer.concat([jpeg], 10 * 1024 * 1024 + 1))
    .expect(413);

  assert.equal(body.code, 'body_too_large');
});

test('accepts a photo of 40 megapixels', async () => {
  const user = await server.signIn();

  await user
    .put('/media/a.jpg', await createJpeg({ width: 8000, height: 5000 }))
    .expect(204);
});

test('refuses a photo over 40 megapixels', async () => {
  const user = await server.signIn();

  const { body } = await user
    .put('/media/a.jpg', await createJpeg({ width: 8000, height: 5001 }))
    .expect(422);

  assert.equal(body.code, 'photo_pixel_limit_exceeded');
});

test("refuses only the packets beyond the account's limit", async () => {
  const user = await smallServer.signIn();
  await createPacket(user);

  assert.deepEqual(getOutcomes(await user.push(buildPacketPuts(2))), [
    200,
    'packet_limit_reached',
  ]);
});

test('accepts an edit at the packet limit', async () => {
  const user = await smallServer.signIn();
  await createPacket(user);
  const { id } = await createPacket(user);

  await user
    .put(`/packets/${id}`, buildPacket({ updatedAt: getEditTime(1) }))
    .expect(200);
});

test('accepts a packet after a delete in the same batch', async () => {
  const user = await smallServer.signIn();
  await createPacket(user);
  const { id } = await createPacket(user);

  const results = await user.push([
    buildDelete('packet', id),
    ...buildPacketPuts(2),
  ]);

  assert.deepEqual(getOutcomes(results), [204, 200, 'packet_limit_reached']);
});

test("refuses the plans beyond the account's limit", async () => {
  const user = await smallServer.signIn();
  const plan = buildPlan((await createPacket(user)).id);

  const results = await user.push([
    buildPut('plan', plan),
    buildPut('plan', plan),
  ]);

  assert.deepEqual(getOutcomes(results), [200, 'plan_limit_reached']);
});

test("refuses a photo beyond the account's storage and keeps no file of it", async () => {
  const user = await smallServer.signIn();
  await user.put('/media/a.jpg', jpeg).expect(204);
  const fileNames = user.listFiles();

  const { body } = await user.put('/media/b.jpg', jpeg).expect(422);

  assert.equal(body.code, 'media_limit_reached');
  assert.deepEqual(user.listFiles(), fileNames);
});

test('counts a repeated upload once', async () => {
  const user = await smallServer.signIn();
  await user.put('/media/a.jpg', jpeg).expect(204);

  await user.put('/media/a.jpg', jpeg).expect(204);
});
