import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  buildPacket,
  createImage,
  createJpeg,
  createPacket,
  getEditTime,
} from './helpers/fixtures.js';
import { startTestServer } from './helpers/testServer.js';

const server = await startTestServer();
const jpeg = await createJpeg();
// Incompressible at the thumbnail's own size, which is the worst case.
const noiseJpeg = await sharp(
  randomBytes(320 * 320 * 3).map(byte => (byte < 128 ? 0 : 255)),
  {
    raw: { width: 320, height: 320, channels: 3 },
  },
)
  .jpeg({ quality: 100 })
  .toBuffer();

const createThumbnail = async bytes => {
  const user = await server.signIn();
  await user.put('/media/a.jpg', bytes).expect(204);
  return (await user.get('/media/a.jpg?size=thumbnail').expect(200)).body;
};

const createPacketWithPhoto = async user => {
  await user.put('/media/a.jpg', jpeg).expect(204);
  return createPacket(user, { frontPhotoKey: 'a.jpg' });
};

test('returns the uploaded bytes', async () => {
  const user = await server.signIn();
  await user.put('/media/a.jpg', jpeg).expect(204);

  assert.deepEqual((await user.get('/media/a.jpg').expect(200)).body, jpeg);
});

test('answers 404 for a photo that is not uploaded yet', async () => {
  const user = await server.signIn();
  await createPacket(user, { frontPhotoKey: 'a.jpg' });

  await user.get('/media/a.jpg').expect(404);
});

test('makes an upright thumbnail of at most 320 px', async () => {
  const sideways = await createImage({ width: 1600, height: 1200 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { width, height } = await sharp(
    await createThumbnail(sideways),
  ).metadata();

  assert.deepEqual([width, height], [240, 320]);
});

test('keeps the thumbnail of random noise within 20 KB', async () => {
  assert.ok((await createThumbnail(noiseJpeg)).length <= 20000);
});

for (const colourspace of ['b-w', 'cmyk']) {
  test(`makes a thumbnail of a ${colourspace} JPEG`, async () => {
    const bytes = await createImage()
      .toColourspace(colourspace)
      .jpeg()
      .toBuffer();

    const { width, hasAlpha } = await sharp(
      await createThumbnail(bytes),
    ).metadata();

    assert.deepEqual([width, hasAlpha], [60, false]);
  });
}

for (const [title, bytes] of [
  ['an empty body', Buffer.alloc(0)],
  ['text', Buffer.from('/data/photos/a.jpg')],
  ['a PNG', await createImage().png().toBuffer()],
  ['a JPEG signature alone', jpeg.subarray(0, 3)],
  ['a truncated JPEG', noiseJpeg.subarray(0, 50000)],
]) {
  test(`rejects ${title} and stores nothing`, async () => {
    const user = await server.signIn();

    const { body } = await user.put('/media/a.jpg', bytes).expect(422);

    assert.equal(body.code, 'invalid_photo');
    assert.deepEqual(user.listFiles(), []);
  });
}

test('rejects another content type', async () => {
  const user = await server.signIn();

  await user.put('/media/a.jpg', jpeg).type('png').expect(415);
});

for (const key of [
  '..%2Fa.jpg',
  '..%5Ca.jpg',
  '.hidden',
  'a%00.jpg',
  'a'.repeat(129),
]) {
  test(`rejects the key ${key.slice(0, 20)}`, async () => {
    const user = await server.signIn();

    const { body } = await user.put(`/media/${key}`, jpeg).expect(422);

    assert.deepEqual(body.fields, ['key']);
  });
}

test('keeps one whole photo of concurrent uploads to a key', async () => {
  const user = await server.signIn();

  await Promise.all(
    [jpeg, noiseJpeg, jpeg].map(bytes =>
      user.put('/media/a.jpg', bytes).expect(204),
    ),
  );

  const { body } = await user.get('/media/a.jpg');
  assert.ok(body.equals(jpeg) || body.equals(noiseJpeg));
  assert.equal(user.listFiles().length, 2);
});

test("removes a deleted packet's photo", async () => {
  const user = await server.signIn();
  const { id } = await createPacketWithPhoto(user);

  await user.delete(`/packets/${id}`).expect(204);

  await user.get('/media/a.jpg').expect(404);
  assert.deepEqual(user.listFiles(), []);
});

test('removes a replaced photo', async () => {
  const user = await server.signIn();
  const { id } = await createPacketWithPhoto(user);

  await user.put(
    `/packets/${id}`,
    buildPacket({ frontPhotoKey: 'b.jpg', updatedAt: getEditTime(1) }),
  );

  assert.deepEqual(user.listFiles(), []);
});

test('keeps the photo when the write that replaces it is outdated', async () => {
  const user = await server.signIn();
  const { id } = await createPacketWithPhoto(user);

  await user.put(`/packets/${id}`, buildPacket({ frontPhotoKey: 'b.jpg' }));

  await user.get('/media/a.jpg').expect(200);
});

test('keeps a photo that another packet refers to', async () => {
  const user = await server.signIn();
  const { id } = await createPacketWithPhoto(user);
  await createPacket(user, { backPhotoKey: 'a.jpg' });

  await user.delete(`/packets/${id}`).expect(204);

  await user.get('/media/a.jpg').expect(200);
});
