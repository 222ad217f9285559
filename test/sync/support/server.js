import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

// One minute more than an access token lasts.
export const TOKEN_EXPIRY_MS = 16 * 60 * 1000;

export const createEmail = () => `${randomUUID()}@example.com`;

/** Registers hooks that run a disposable server for the tests of one file. */
export const setUpServer = () => {
  const resolveByCallId = new Map();
  let child;

  const call = (name, argument) =>
    new Promise(resolve => {
      const callId = randomUUID();
      resolveByCallId.set(callId, resolve);
      child.send({ callId, name, argument });
    });

  const server = {
    readCode: email => call('readCode', email),
    createSession: email => call('createSession', email),
    /** Resolves to the server's new time, in epoch milliseconds. */
    advanceClock: durationMs => call('advanceClock', durationMs),
    /** Returns a fetch that is signed in as `email` and bypasses the app. */
    createFetch: async email => {
      const { accessToken } = await server.createSession(email);
      const headers = { Authorization: `Bearer ${accessToken}` };
      return (url, method = 'GET') =>
        fetch(server.apiUrl + url, { method, headers });
    },
    /** Resolves to the first page of a full pull. */
    readRows: async email => {
      const fetchAsUser = await server.createFetch(email);
      return (await fetchAsUser('/sync')).json();
    },
  };

  beforeAll(async () => {
    child = fork(path.join(__dirname, 'serverProcess.mjs'));
    server.apiUrl = await new Promise((resolve, reject) => {
      child.once('message', ({ apiUrl }) => resolve(apiUrl));
      child.once('exit', code =>
        reject(new Error(`The server process exited with code ${code}.`)),
      );
    });
    child.on('message', ({ callId, result }) => {
      resolveByCallId.get(callId)(result);
      resolveByCallId.delete(callId);
    });
  });

  afterAll(async () => {
    if (child.connected) {
      child.disconnect();
      await once(child, 'exit');
    }
  });

  return server;
};
