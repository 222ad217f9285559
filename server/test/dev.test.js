import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import supertest from 'supertest';
import { startDatabaseProxy } from './helpers/databaseProxy.js';
import { getScriptPath } from './helpers/serverProcess.js';
import { createEmail, startTestServer } from './helpers/testServer.js';

const server = await startTestServer();

const getSowingMonths = (packet, method) =>
  method === 'indoor' ? packet.sowIndoorMonths : packet.sowOutdoorMonths;

test('the demo account has 40 packets and something in stock to sow in every month', async () => {
  const user = await server.signIn();
  await server.seedDemoAccount(user.email);

  const { packets } = await user.pull();

  const months = packets
    .filter(({ status }) => status === 'inStock')
    .flatMap(packet => [...packet.sowIndoorMonths, ...packet.sowOutdoorMonths]);
  assert.deepEqual([packets.length, new Set(months).size], [40, 12]);
});

for (const today of ['2027-01-10', '2027-06-30', '2028-11-15']) {
  test(`the demo plans around ${today} lie within their packets' windows`, async () => {
    const { packets, plans } = await server.seedDemoAccount(
      createEmail(),
      today,
    );

    const fittingPlans = plans.filter(({ packetId, method, date }) =>
      getSowingMonths(
        packets.find(({ id }) => id === packetId),
        method,
      ).includes(Number(date.slice(5, 7))),
    );

    assert.equal(fittingPlans.length, 24);
  });
}

test('the inbox page shows the code of a message', async () => {
  const email = createEmail();
  await server.anonymous.post('/auth/request', { email });

  await supertest(server.inboxUrl)
    .get('/')
    .expect(new RegExp(`class="code">${server.readCode(email)}<`));
});

test('the dev API allows only loopback origins', async () => {
  const getAllowedOrigin = async origin =>
    (await server.anonymous.get('/health').set('Origin', origin)).headers[
      'access-control-allow-origin'
    ];

  assert.equal(
    await getAllowedOrigin('http://localhost:8081'),
    'http://localhost:8081',
  );
  assert.equal(
    await getAllowedOrigin('http://localhost.example.test'),
    undefined,
  );
});

test('the dev entry stops with one line when PostgreSQL does not answer', async context => {
  const proxy = await startDatabaseProxy(context, server.databaseUrl);
  proxy.disconnect();

  const { status, stderr } = spawnSync(
    process.execPath,
    [getScriptPath('dev/index.js')],
    {
      env: { DATABASE_URL: proxy.databaseUrl },
      encoding: 'utf8',
    },
  );

  assert.equal(status, 1);
  assert.match(stderr, /^Cannot use PostgreSQL .* set DATABASE_URL .*\n$/);
});
