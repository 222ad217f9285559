import { Problem } from '../problems.js';
import { hasSession } from '../queries/sessions.js';

/**
 * Sets `request.userId` from the bearer token. The session is looked up on
 * every request, so signing out or deleting the account takes effect at once.
 */
export const createAuthenticator =
  ({ accessTokens, database }) =>
  async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    const session = token && (await accessTokens.readSession(token));
    if (!session || !(await hasSession(database, session))) {
      throw new Problem('invalid_access_token');
    }
    request.userId = session.userId;
    next();
  };
