import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { after } from 'node:test';
import { decodeJwt } from 'jose';
import { startDisposableServer } from '../../dev/disposableServer.js';
import { LIMITS } from '../../src/contract.js';
import { createLogger } from '../../src/logger.js';
import { createClient } from './client.js';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const createEmail = () => `${randomUUID()}@example.test`;

const createClock = () => {
  let nowMs = Date.now();
  return {
    now: () => nowMs,
    advance: durationMs => {
      nowMs += durationMs;
    },
  };
};

/**
 * Starts a disposable server that stops after the file's tests. Call it at the
 * top level. Its clock stands still until `clock.advance(durationMs)`.
 */
export const startTestServer = async ({ limits, ...options } = {}) => {
  const clock = createClock();
  const logLines = [];
  const server = await startDisposableServer({
    clock,
    logger: createLogger({ write: line => logLines.push(line) }),
    limits: { ...LIMITS, ...limits },
    ...options,
  });
  after(server.stop);

  const signIn = async (email = createEmail()) => {
    const tokens = await server.createSession(email);
    const userId = decodeJwt(tokens.accessToken).sub;
    const userDirectory = path.join(server.mediaDirectory, userId);
    return {
      ...createClient(server.apiUrl, tokens.accessToken),
      ...tokens,
      email,
      userId,
      listFiles: () =>
        existsSync(userDirectory) ? readdirSync(userDirectory) : [],
    };
  };

  return {
    ...server,
    clock,
    logLines,
    database: server.dependencies.database,
    anonymous: createClient(server.apiUrl),
    signIn,
  };
};
