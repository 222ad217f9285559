import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createClient } from './helpers/client.js';
import { buildPacket } from './helpers/fixtures.js';
import { createEmail, startTestServer } from './helpers/testServer.js';

const server = await startTestServer();
const { anonymous, logLines } = server;

test('logs the method, path and status of a request', async () => {
  await anonymous.get('/sync?since=2027-01-01T00:00:00Z');

  const { req, res } = JSON.parse(logLines.at(-1));

  assert.deepEqual(
    [req, res],
    [{ method: 'GET', path: '/sync' }, { status: 401 }],
  );
});

test('logs no address, code or token of a session', async () => {
  const email = createEmail();
  await anonymous.post('/auth/request', { email });
  const code = server.readCode(email);
  await anonymous.post('/auth/verify', `{"code": x${code}}`).expect(400);
  const { body } = await anonymous.post('/auth/verify', { email, code });
  await createClient(server.apiUrl, body.accessToken).pull();
  await anonymous.post('/auth/refresh', body).expect(200);

  const log = logLines
    .map(line => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0 }))
    .join();

  assert.deepEqual(
    [email, code, body.accessToken, body.refreshToken].filter(secret =>
      log.includes(secret),
    ),
    [],
  );
});

test('reports a failed statement without row values or SQL in the response', async () => {
  const user = await server.signIn();
  await server.database.raw(
    "ALTER TABLE packets ADD CONSTRAINT forced_failure CHECK (name <> 'Refused')",
  );

  const { body } = await user
    .put(
      `/packets/${randomUUID()}`,
      buildPacket({ name: 'Refused', notes: 'Private note' }),
    )
    .expect(500);

  assert.deepEqual(body, {
    status: 500,
    code: 'internal_error',
    title: 'The server failed to handle the request.',
  });
  assert.match(logLines.at(-1), /forced_failure/);
  assert.doesNotMatch(logLines.at(-1), /Private note/);
});
