import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CONTRACT } from '../src/contract.js';
import {
  buildDelete,
  buildPacket,
  buildPlan,
  buildPut,
  buildSettings,
  createJpeg,
  createPacket,
  createPlan,
  getEditTime,
} from './helpers/fixtures.js';
import { startTestServer } from './helpers/testServer.js';

const server = await startTestServer();
const jpeg = await createJpeg();
const otherJpeg = await createJpeg({ background: 'red' });

const owner = await server.signIn();
await owner.put('/media/a.jpg', jpeg);
await owner.put('/settings', buildSettings());
const packet = await createPacket(owner, {
  notes: 'Private',
  frontPhotoKey: 'a.jpg',
});
const plan = await createPlan(owner, packet.id);
const ownerPage = await owner.pull();

const laterPacket = buildPacket({
  name: 'Leek',
  userId: owner.userId,
  updatedAt: getEditTime(9),
});

const REQUESTS_WITH_OWNER_IDS = {
  'PUT /packets': user =>
    user.put(`/packets/${packet.id}`, laterPacket).expect(200),
  'DELETE /packets': user => user.delete(`/packets/${packet.id}`).expect(204),
  'PUT /plans': async user => {
    const { id } = await createPacket(user);
    await user
      .put(`/plans/${plan.id}`, buildPlan(id, { updatedAt: getEditTime(9) }))
      .expect(200);
  },
  'DELETE /plans': user => user.delete(`/plans/${plan.id}`).expect(204),
  'PUT /settings': user =>
    user
      .put(
        '/settings',
        buildSettings({ units: 'metric', userId: owner.userId }),
      )
      .expect(200),
  'DELETE /settings': user => user.delete('/settings').expect(204),
  'POST /sync': user =>
    user.push([
      buildPut('packet', laterPacket, packet.id),
      buildPut('settings', buildSettings({ units: 'metric' }), owner.userId),
      buildDelete('plan', plan.id),
      buildDelete('packet', packet.id),
    ]),
  'PUT /media': user => user.put('/media/a.jpg', otherJpeg).expect(204),
  'deleting a packet with the same photo key': async user => {
    const { id } = await createPacket(user, { frontPhotoKey: 'a.jpg' });
    await user.delete(`/packets/${id}`).expect(204);
  },
  'DELETE /account': user => user.delete('/account').expect(204),
};

for (const [title, sendRequest] of Object.entries(REQUESTS_WITH_OWNER_IDS)) {
  test(`${title} by another user leaves the owner's data unchanged`, async () => {
    await sendRequest(await server.signIn());

    assert.deepEqual(await owner.pull(), ownerPage);
    assert.deepEqual((await owner.get('/media/a.jpg')).body, jpeg);
  });
}

test("GET /sync returns none of another user's rows", async () => {
  const user = await server.signIn();
  const ownPacket = await createPacket(user);

  const { packets, plans, settings } = await user.pull();

  assert.deepEqual([packets, plans, settings], [[ownPacket], [], null]);
});

test("an outdated PUT with another user's id does not return their row", async () => {
  const user = await server.signIn();

  const { body } = await user.put(`/packets/${packet.id}`, buildPacket());

  assert.deepEqual([body.userId, body.notes], [user.userId, null]);
});

test("a plan cannot refer to another user's packet", async () => {
  const user = await server.signIn();

  const { body } = await user
    .put(`/plans/${randomUUID()}`, buildPlan(packet.id))
    .expect(422);

  assert.equal(body.code, 'unknown_packet');
});

test("another user's tombstone does not block an id", async () => {
  const id = randomUUID();
  await (await server.signIn()).delete(`/packets/${id}`);

  await (
    await server.signIn()
  )
    .put(`/packets/${id}`, buildPacket())
    .expect(200);
});

for (const size of ['full', 'thumbnail']) {
  test(`GET /media answers 404 for another user's ${size} photo`, async () => {
    const user = await server.signIn();
    await createPacket(user, { frontPhotoKey: 'a.jpg' });

    await user.get(`/media/a.jpg?size=${size}`).expect(404);
  });
}

for (const [path, { parameters, ...operations }] of Object.entries(
  CONTRACT.paths,
)) {
  for (const method of Object.keys(operations).filter(
    name => !operations[name].security,
  )) {
    test(`${method.toUpperCase()} ${path} answers 401 without a token`, async () => {
      await server.anonymous[method](path.replace(/\{\w+\}/, packet.id)).expect(
        401,
      );
    });
  }
}
