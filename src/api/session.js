import { exchangeRefreshToken } from './auth';
import { createSessionEndedError } from './errors';
import { isAccessTokenExpired, storeTokens } from './tokens';

/**
 * Makes authorized calls for one sign-in of `userId`. After `end()` every call
 * rejects with a 'sessionEnded' error, those in flight too, so a response never
 * reaches another account. `onExpired` runs when the user must sign in again.
 */
export const createApiSession = ({ client, services, userId, onExpired }) => {
  let isEnded = userId === null;
  let tokensPromise = null;
  let refreshPromise = null;

  const assertActive = () => {
    if (isEnded) {
      throw createSessionEndedError();
    }
  };

  const expire = () => {
    assertActive();
    onExpired();
    throw createSessionEndedError();
  };

  // Tokens are first needed online, where signing in again is possible. So a
  // lost keychain item never locks the grower out of the library while offline.
  const loadTokens = async () => {
    const tokens = await services.tokenStorage
      .load()
      .catch(services.crashReporter.recordError);
    return tokens?.userId === userId ? tokens : expire();
  };

  const exchangeTokens = async ({ refreshToken }) => {
    const tokenPair = await exchangeRefreshToken(client, refreshToken).catch(
      error => (error.status === 401 ? expire() : Promise.reject(error)),
    );
    assertActive();
    const tokens = await storeTokens(services, tokenPair);
    tokensPromise = Promise.resolve(tokens);
    return tokens;
  };

  const refreshTokens = async rejectedTokens => {
    const tokens = await tokensPromise;
    assertActive();
    if (tokens !== rejectedTokens) {
      return tokens;
    }
    refreshPromise ??= exchangeTokens(tokens).finally(() => {
      refreshPromise = null;
    });
    return refreshPromise;
  };

  const sendWithRefresh = async send => {
    const sendWith = ({ accessToken }) => {
      assertActive();
      return send(accessToken);
    };
    tokensPromise ??= loadTokens();
    const tokens = await tokensPromise;
    if (!isAccessTokenExpired(tokens, services.clock.now())) {
      try {
        return await sendWith(tokens);
      } catch (error) {
        if (error.status !== 401) {
          throw error;
        }
      }
    }
    return sendWith(await refreshTokens(tokens)).catch(error =>
      error.status === 401 ? expire() : Promise.reject(error),
    );
  };

  /** Runs `send(accessToken)`, and once more after a refresh if it rejects with 401. */
  const authorize = async send => {
    assertActive();
    return sendWithRefresh(send).finally(assertActive);
  };

  return {
    authorize,
    request: config =>
      authorize(accessToken =>
        client.request({
          ...config,
          headers: { Authorization: `Bearer ${accessToken}` },
        }),
      ),
    getUrl: config => client.getUri(config),
    assertActive,
    isActive: () => !isEnded,
    end: () => {
      isEnded = true;
    },
  };
};
