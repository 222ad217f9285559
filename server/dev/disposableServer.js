import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { normalizeEmail } from '../src/auth/codes.js';
import { createSession } from '../src/auth/sessions.js';
import { createDisposableDatabase } from './databases.js';
import { seedDemoAccount } from './demoAccount.js';
import { startDevApi } from './devApi.js';
import { createDevLogger } from './devLogger.js';
import { startInbox } from './inbox.js';

/**
 * Starts the real API with its own database, media directory and inbox, on
 * free loopback ports. `stop()` removes all of them.
 *
 * @param {object} [options]
 * @param {object} [options.config] Replaces entries of the server's config.
 * @param {{now: () => number}} [options.clock] Decides when tokens and codes expire.
 * @param {object} [options.limits] Replaces the contract's `x-limits`.
 * @param {object} [options.rateLimits] Replaces the relaxed dev rate limits.
 * @param {object} [options.logger] By default only server errors are printed.
 */
export const startDisposableServer = async ({ config, ...options } = {}) => {
  const { databaseUrl, drop } = await createDisposableDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sowshelf-media-'));
  const inbox = await startInbox(0);
  const api = await startDevApi(
    {
      databaseUrl,
      mediaDirectory,
      smtpUrl: inbox.smtpUrl,
      jwtSecret: randomBytes(32).toString('hex'),
      host: '127.0.0.1',
      port: 0,
      ...config,
    },
    { logger: createDevLogger(), ...options },
  );
  const { dependencies } = api;

  const readMessage = email => {
    const message = inbox.findMessage(email);
    if (!message) {
      throw new Error(`The inbox holds no message for ${email}.`);
    }
    return message;
  };

  return {
    apiUrl: `http://127.0.0.1:${api.port}`,
    inboxUrl: inbox.inboxUrl,
    databaseUrl,
    mediaDirectory,
    dependencies,
    // A message is in the inbox by the time that its request is answered.
    readMessage,
    readCode: email => readMessage(email).code,
    createSession: email => createSession(dependencies, normalizeEmail(email)),
    seedDemoAccount: (email, today) =>
      seedDemoAccount(dependencies, normalizeEmail(email), today),
    stop: async () => {
      await Promise.all([api.stop(), inbox.stop()]);
      await Promise.all([drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
};
