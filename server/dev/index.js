import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { readConfig } from '../src/config.js';
import { findUserId } from '../src/queries/accounts.js';
import { waitForShutdownSignal } from '../src/signals.js';
import { getDevDatabaseUrl, prepareDatabase } from './databases.js';
import { seedDemoAccount } from './demoAccount.js';
import { startDevApi } from './devApi.js';
import { createDevLogger } from './devLogger.js';
import { startInbox } from './inbox.js';

const DEMO_EMAIL = 'demo@sowshelf.test';
const DEFAULT_INBOX_PORT = 3001;
// A fixed path, so that tokens and photos survive a restart.
const STATE_DIRECTORY = path.join(
  tmpdir(),
  `sowshelf-dev-${userInfo().username}`,
);

const loadJwtSecret = async () => {
  const secretPath = path.join(STATE_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    await mkdir(STATE_DIRECTORY, { recursive: true, mode: 0o700 });
    await writeFile(secretPath, randomBytes(32).toString('hex'));
  }
  return readFile(secretPath, 'utf8');
};

const runDevServer = async () => {
  const shutdownSignal = waitForShutdownSignal();
  const { host, port } = readConfig(process.env, ['host', 'port']);
  const databaseUrl = getDevDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const inbox = await startInbox(
    Number(process.env.INBOX_PORT ?? DEFAULT_INBOX_PORT),
  );
  const api = await startDevApi(
    {
      host,
      port,
      databaseUrl,
      smtpUrl: inbox.smtpUrl,
      jwtSecret: await loadJwtSecret(),
      mediaDirectory: path.join(STATE_DIRECTORY, 'media'),
    },
    { logger: createDevLogger() },
  );
  if (!(await findUserId(api.dependencies.database, DEMO_EMAIL))) {
    await seedDemoAccount(api.dependencies, DEMO_EMAIL);
  }
  console.log(`API:          http://${host}:${api.port}`);
  console.log(`Dev inbox:    ${inbox.inboxUrl}`);
  console.log(
    `Demo account: ${DEMO_EMAIL} (its code arrives in the dev inbox)`,
  );

  await shutdownSignal;
  await Promise.all([api.stop(), inbox.stop()]);
};

try {
  await runDevServer();
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Free it, or set PORT or INBOX_PORT.`
      : error.message,
  );
  process.exit(1);
}
