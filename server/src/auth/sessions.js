import { createHash, randomBytes } from 'node:crypto';
import { Problem } from '../problems.js';
import { upsertUser } from '../queries/accounts.js';
import {
  deleteSessionByToken,
  deleteSupersededTokens,
  extendSession,
  hasRefreshToken,
  insertRefreshToken,
  insertSession,
} from '../queries/sessions.js';

const SESSION_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

const hashToken = token => createHash('sha256').update(token).digest();

const issueTokens = async (
  transaction,
  accessTokens,
  session,
  predecessorHash,
) => {
  const refreshToken = randomBytes(32).toString('base64url');
  await insertRefreshToken(transaction, {
    sessionId: session.sessionId,
    tokenHash: hashToken(refreshToken),
    predecessorHash,
  });
  return { accessToken: await accessTokens.signToken(session), refreshToken };
};

/** Returns a token pair for `email`, creating its account when needed. */
export const createSession = ({ accessTokens, clock, database }, email) =>
  database.transaction(async transaction => {
    const userId = await upsertUser(transaction, email);
    const expiresAt = new Date(clock.now() + SESSION_LIFETIME_MS);
    const sessionId = await insertSession(transaction, { userId, expiresAt });
    return issueTokens(transaction, accessTokens, { userId, sessionId }, null);
  });

/**
 * Returns a new token pair. `refreshToken` and every successor issued for it
 * stay valid until one successor is used, so a lost response signs no one out.
 */
export const refreshSession = (
  { accessTokens, clock, database },
  refreshToken,
) =>
  database.transaction(async transaction => {
    const tokenHash = hashToken(refreshToken);
    const now = clock.now();
    const session = await extendSession(transaction, {
      tokenHash,
      now: new Date(now),
      expiresAt: new Date(now + SESSION_LIFETIME_MS),
    });
    // The refresh that held the session's lock may have superseded this token.
    if (!session || !(await hasRefreshToken(transaction, tokenHash))) {
      throw new Problem('invalid_refresh_token');
    }
    await deleteSupersededTokens(transaction, session.sessionId, tokenHash);
    return issueTokens(transaction, accessTokens, session, tokenHash);
  });

export const revokeSession = ({ database }, refreshToken) =>
  deleteSessionByToken(database, hashToken(refreshToken));
