import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { createClient } from './helpers/client.js';
import {
  createEmail,
  MINUTE_MS,
  startTestServer,
} from './helpers/testServer.js';

const server = await startTestServer();
const { anonymous } = server;

const requestCode = async (email, language) => {
  await anonymous.post('/auth/request', { email, language }).expect(204);
  return server.readCode(email);
};
const verifyCode = (email, code) =>
  anonymous.post('/auth/verify', { email, code });
const guessWrongly = async (email, code, guessCount) => {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < guessCount; index += 1) {
    await verifyCode(email, wrongCode).expect(401);
  }
};

test('signs a new address in to an empty account', async () => {
  const email = createEmail();
  const { body } = await verifyCode(email, await requestCode(email)).expect(
    200,
  );

  assert.deepEqual(await createClient(server.apiUrl, body.accessToken).pull(), {
    packets: [],
    plans: [],
    settings: null,
    tombstones: [],
    cursor: '1970-01-01T00:00:00.000Z',
    hasMore: false,
  });
});

test('ignores case and surrounding spaces in the address', async () => {
  const { userId } = await server.signIn('grower@example.test');
  const code = await requestCode('  Grower@Example.test ');

  const { body } = await verifyCode('GROWER@example.TEST\t', code).expect(200);

  assert.equal(decodeJwt(body.accessToken).sub, userId);
});

test('delivers to an address with an apostrophe and a plus sign', async () => {
  assert.match(await requestCode("o'hara+seeds@example.test"), /^\d{6}$/);
});

for (const email of [
  '',
  'grower',
  'grower@example',
  'a b@example.test',
  'a..b@example.test',
  'a@example.test, b@example.test',
  'a@example.test\r\nBcc: b@example.test',
  `${'a'.repeat(250)}@example.test`,
  42,
]) {
  test(`rejects the address ${JSON.stringify(email).slice(0, 45)}`, async () => {
    const { body } = await anonymous
      .post('/auth/request', { email })
      .expect(422);

    assert.deepEqual(body.fields, ['email']);
  });
}

test('answers a wrong code alike with and without an account', async () => {
  const { email } = await server.signIn();

  const existing = await verifyCode(email, '000000').expect(401);
  const unknown = await verifyCode(createEmail(), '000000').expect(401);

  assert.deepEqual(existing.body, unknown.body);
});

test('creates no account before the code is verified', async () => {
  const email = createEmail();
  await requestCode(email);

  assert.deepEqual(await server.database('users').where({ email }), []);
});

test('stores only a hash of the code', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const { code_hash: codeHash } = await server
    .database('codes')
    .where({ email })
    .first();

  assert.equal(codeHash.length, 32);
  assert.equal(codeHash.includes(code), false);
});

test('accepts a code just before 10 minutes', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  server.clock.advance(10 * MINUTE_MS - 1);

  await verifyCode(email, code).expect(200);
});

test('rejects a code after 10 minutes', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  server.clock.advance(10 * MINUTE_MS);

  const { body } = await verifyCode(email, code).expect(401);

  assert.equal(body.code, 'invalid_code');
});

test('accepts a code once, also from concurrent requests', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const responses = await Promise.all(
    [1, 2, 3].map(() => verifyCode(email, code)),
  );

  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [200, 401, 401],
  );
});

test("rejects another address's code", async () => {
  await verifyCode(createEmail(), await requestCode(createEmail())).expect(401);
});

test('accepts the code after 4 wrong tries', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await guessWrongly(email, code, 4);

  await verifyCode(email, code).expect(200);
});

test('rejects the code after 5 wrong tries', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await guessWrongly(email, code, 5);

  await verifyCode(email, code).expect(401);
});

test('accepts a resent code after the first one is exhausted', async () => {
  const email = createEmail();
  await guessWrongly(email, await requestCode(email), 5);

  await verifyCode(email, await requestCode(email)).expect(200);
});

test('keeps the failure count when a code is resent', async () => {
  const email = createEmail();
  await guessWrongly(email, await requestCode(email), 5);
  await guessWrongly(email, await requestCode(email), 5);

  await verifyCode(email, await requestCode(email)).expect(429);
});

for (const [language, subjectEnd] of [
  ['en', 'is your Sowshelf sign-in code'],
  ['nl', 'is je inlogcode voor Sowshelf'],
  ['de-AT', 'ist dein Anmeldecode für Sowshelf'],
  ['fr', 'est votre code de connexion Sowshelf'],
  ['es', 'is your Sowshelf sign-in code'],
  [undefined, 'is your Sowshelf sign-in code'],
]) {
  test(`writes the subject for language ${language}`, async () => {
    const email = createEmail();
    const code = await requestCode(email, language);

    assert.equal(server.readMessage(email).subject, `${code} ${subjectEnd}`);
  });
}

test('puts the code in the plain-text and the HTML part', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const { text, html } = server.readMessage(email);

  assert.match(text, new RegExp(`^${code}$`, 'm'));
  assert.match(html, new RegExp(`>\\s*${code}\\s*<`));
});
