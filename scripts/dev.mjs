// Usage: npm run dev [-- --lan]
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import {
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  PROJECT_DIRECTORY,
} from '../dev/expoCli.js';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 200;

const { lan: isLan } = parseArgs({
  options: { lan: { type: 'boolean' } },
}).values;
const { PORT = '3000', INBOX_PORT = '3001', METRO_PORT = '8081' } = process.env;

const exitWithMessage = message => {
  console.error(message);
  process.exit(1);
};

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
  exitWithMessage('--lan needs a network connection with an IPv4 address.');

const checkPortIsFree = async (variableName, port) => {
  try {
    const probe = createServer().listen(Number(port), LOOPBACK_ADDRESS);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    exitWithMessage(
      `Cannot listen on port ${port} (${error.code}). Set ${variableName} to a free port.`,
    );
  }
};

const processes = [];
let isStopping = false;

// When one process exits, or on Ctrl-C, all of them stop.
const startProcess = command => {
  const { commands, result } = concurrently([command], { raw: true });
  processes.push(...commands);
  result
    .catch(() => {
      process.exitCode ??= isStopping ? 0 : 1;
    })
    .finally(() => {
      isStopping = true;
      processes.forEach(runningProcess => runningProcess.kill());
    });
};

/** Resolves to true once `port` answers at urlPath, or false on shutdown. */
const waitForResponse = async (port, urlPath) => {
  while (!isStopping) {
    const response = await fetch(
      `http://${LOOPBACK_ADDRESS}:${port}${urlPath}`,
    ).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
};

if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
  exitWithMessage(
    "The server's packages are missing. Run `npm ci --prefix server` first.",
  );
}
for (const [variableName, port] of Object.entries({
  PORT,
  INBOX_PORT,
  METRO_PORT,
})) {
  await checkPortIsFree(variableName, port);
}
const apiUrl = `http://${isLan ? findLanAddress() : 'localhost'}:${PORT}`;

startProcess({
  command: 'npm run --silent dev',
  cwd: SERVER_DIRECTORY,
  env: { PORT, INBOX_PORT, HOST: isLan ? '0.0.0.0' : LOOPBACK_ADDRESS },
});

// Metro starts second, so that a database error is the only output.
if (await waitForResponse(PORT, '/health')) {
  startProcess({
    // `adb reverse` connects over IPv4, so localhost must not resolve to ::1.
    command: `node --dns-result-order=ipv4first "${EXPO_CLI_PATH}" start ${isLan ? '--lan' : '--localhost'} --port ${METRO_PORT}`,
    cwd: PROJECT_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

if (await waitForResponse(METRO_PORT, '/preview')) {
  console.log(`
  Preview  http://localhost:${METRO_PORT}/preview?apiPort=${PORT}
  Inbox    http://localhost:${INBOX_PORT} (sign-in codes arrive here)
  API      ${apiUrl}

  Ctrl-C stops everything.
`);
}
