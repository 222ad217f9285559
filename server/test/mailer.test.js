import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { RATE_LIMITS } from '../src/auth/rateLimiter.js';
import { createEmail, startTestServer } from './helpers/testServer.js';

const refusingServer = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(new Error(`No mailbox ${address}`)),
});
await once(refusingServer.listen(0, '127.0.0.1'), 'listening');
after(() => refusingServer.close());

const server = await startTestServer({
  config: {
    smtpUrl: `smtp://127.0.0.1:${refusingServer.server.address().port}`,
  },
  rateLimits: {
    ...RATE_LIMITS,
    requestsPerEmail: { points: 1, duration: 3600 },
  },
});
const requestCode = email => server.anonymous.post('/auth/request', { email });

test('answers 503 when the mail server refuses the message', async () => {
  const { body } = await requestCode(createEmail()).expect(503);

  assert.equal(body.code, 'mail_unavailable');
});

test("does not count a failed delivery against the address's limit", async () => {
  const email = createEmail();
  await requestCode(email).expect(503);

  await requestCode(email).expect(503);
});

test('stores no code for a failed delivery', async () => {
  await requestCode(createEmail()).expect(503);

  assert.deepEqual(await server.database('codes'), []);
});

test('logs the SMTP status without the address', async () => {
  await requestCode(createEmail()).expect(503);

  assert.match(server.logLines.at(-1), /responseCode=550/);
  assert.doesNotMatch(server.logLines.at(-1), /example\.test/);
});
