import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getClientNetwork, RATE_LIMITS } from '../src/auth/rateLimiter.js';
import { createEmail, startTestServer } from './helpers/testServer.js';

const rateLimits = {
  ...RATE_LIMITS,
  requestsPerIp: { points: 3, duration: 3600 },
  requestsPerEmail: { points: 2, duration: 3600 },
  failuresPerIp: { points: 3, duration: 3600 },
};
const server = await startTestServer({
  rateLimits,
  config: { trustedProxyCount: 1 },
});
const directServer = await startTestServer({ rateLimits });

const postFrom = (ip, path, body, { anonymous } = server) =>
  anonymous.post(path, body).set('X-Forwarded-For', ip);
const requestCode = (ip, email = createEmail()) =>
  postFrom(ip, '/auth/request', { email });
const guessCode = (ip, email = createEmail()) =>
  postFrom(ip, '/auth/verify', { email, code: '000000' });
const getStatuses = async (count, sendRequest) => {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.map(({ status }) => status).sort();
};
const expireHourlyCounters = () =>
  server
    .database('rate_limits')
    .whereNot('key', 'like', 'daily%')
    .update({ expire: 1 });

beforeEach(() => server.database('rate_limits').delete());

test('limits code requests for one address across IPs', async () => {
  const email = createEmail();

  const statuses = await getStatuses(3, index =>
    requestCode(`192.0.2.${index}`, email),
  );

  assert.deepEqual(statuses, [204, 204, 429]);
});

test('limits code requests from one IP across addresses', async () => {
  assert.deepEqual(
    await getStatuses(4, () => requestCode('192.0.2.1')),
    [204, 204, 204, 429],
  );
});

test('limits failures from one IP across addresses', async () => {
  assert.deepEqual(
    await getStatuses(4, () => guessCode('192.0.2.1')),
    [401, 401, 401, 429],
  );
});

test('limits concurrent failures for one address to 10', async () => {
  const email = createEmail();

  const statuses = await getStatuses(15, index =>
    guessCode(`192.0.2.${index}`, email),
  );

  assert.equal(statuses.filter(status => status === 401).length, 10);
});

test('limits failures for one address to 30 a day', async () => {
  const email = createEmail();
  for (let hour = 0; hour < 3; hour += 1) {
    await getStatuses(10, index => guessCode(`192.0.2.${index}`, email));
    await expireHourlyCounters();
  }

  await guessCode('192.0.2.1', email).expect(429);
});

test('does not count a successful sign-in as a failure', async () => {
  const email = createEmail();
  await requestCode('192.0.2.1', email);
  const code = server.readCode(email);
  await postFrom('192.0.2.1', '/auth/verify', { email, code }).expect(200);

  assert.deepEqual(
    await getStatuses(3, () => guessCode('192.0.2.1')),
    [401, 401, 401],
  );
});

test('says when to retry', async () => {
  await getStatuses(3, () => guessCode('192.0.2.1'));

  await guessCode('192.0.2.1')
    .expect(429)
    .expect('Retry-After', /^[1-9]\d*$/);
});

test('allows requests again when the window has ended', async () => {
  await getStatuses(4, () => requestCode('192.0.2.1'));
  await expireHourlyCounters();

  await requestCode('192.0.2.1').expect(204);
});

test('ignores X-Forwarded-For without a trusted proxy', async () => {
  const statuses = await getStatuses(4, index =>
    postFrom(
      `192.0.2.${index}`,
      '/auth/request',
      { email: createEmail() },
      directServer,
    ),
  );

  assert.deepEqual(statuses, [204, 204, 204, 429]);
});

test('reads only the X-Forwarded-For entry of the trusted proxy', async () => {
  const statuses = await getStatuses(4, index =>
    guessCode(`192.0.2.${index}, 198.51.100.1`),
  );

  assert.deepEqual(statuses, [401, 401, 401, 429]);
});

test('counts an IPv6 /64 as one client', () => {
  assert.equal(
    getClientNetwork('2001:db8:0:1::1'),
    getClientNetwork('2001:db8:0:1:ffff::2'),
  );
});

test('counts an IPv4-mapped address as its IPv4 address', () => {
  assert.equal(getClientNetwork('::ffff:192.0.2.1'), '192.0.2.1');
});
