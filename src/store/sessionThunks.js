import { deleteOwnAccount } from '../api/account';
import { requestCode, revokeRefreshToken, verifyCode } from '../api/auth';
import { ApiError } from '../api/errors';
import { storeTokens } from '../api/tokens';
import { selectIsOnline, selectPendingChangeCount } from './selectors';
import { signedIn, signedOut } from './sessionSlice';
import { removeDiscardedAccounts, removeUnusedData } from './startupThunks';

const getFailureReason = (error, reasonByStatus) => {
  if (!(error instanceof ApiError)) {
    return 'unexpected';
  }
  if (error.kind === 'timeout' || error.kind === 'network') {
    return 'unreachable';
  }
  if (error.code === 'mail_unavailable') {
    return 'mailUnavailable';
  }
  const reasons = { 429: 'rateLimited', ...reasonByStatus };
  return reasons[error.status] ?? 'unexpected';
};

/** Wraps a thunk that needs the server, so that its errors carry a `reason`. */
const withFailureReason =
  (reasonByStatus, thunk) => async (dispatch, getState, extra) => {
    try {
      if (!selectIsOnline(getState())) {
        throw new ApiError('network', 'The device is offline.');
      }
      await thunk(dispatch, getState, extra);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        extra.services.crashReporter.recordError(error);
      }
      error.reason = getFailureReason(error, reasonByStatus);
      throw error;
    }
  };

const normalizeEmail = email => email.trim().toLowerCase();

export const requestSignInCode = (email, language) =>
  withFailureReason(
    { 422: 'invalidEmail' },
    (_dispatch, _getState, { client }) =>
      requestCode(client, normalizeEmail(email), language),
  );

const openAccount =
  userId =>
  async (dispatch, getState, { persistence }) => {
    if (getState().account.userId === userId) {
      return getState().account;
    }
    // The account of an expired session leaves memory, so it must be stored.
    if (getState().account.userId !== null && !(await persistence.flush())) {
      throw new Error('The previous account has changes that are not stored.');
    }
    await dispatch(removeDiscardedAccounts());
    return persistence.loadAccount(userId);
  };

export const verifySignInCode = (email, code) =>
  withFailureReason(
    { 401: 'wrongCode', 422: 'wrongCode' },
    async (dispatch, getState, { client, services, persistence }) => {
      const address = normalizeEmail(email);
      const tokenPair = await verifyCode(client, address, code);
      const { userId } = await storeTokens(services, tokenPair);
      const account = await dispatch(openAccount(userId));
      dispatch(signedIn({ account, email: address }));
      await persistence.flush();
      if (getState().session.discardedUserIds.length > 0) {
        await dispatch(removeUnusedData());
      }
    },
  );

/** Resolves to the number of changes that signing out would lose. */
export const syncBeforeSignOut =
  () =>
  async (_dispatch, getState, { connection }) => {
    await connection.getEngine().syncEverything();
    return selectPendingChangeCount(getState());
  };

const removeAccountFromDevice =
  () =>
  async (dispatch, _getState, { services, persistence, queryClient }) => {
    dispatch(signedOut());
    queryClient.removeQueries({ queryKey: ['photo'] });
    await persistence.flush();
    await dispatch(removeUnusedData());
    await services.photoFiles
      .clearImageCache()
      .catch(services.crashReporter.recordError);
  };

/** Removes the account from the device, unsynced changes included. */
export const signOut =
  () =>
  async (dispatch, getState, { client, services }) => {
    const tokens = await services.tokenStorage.load().catch(() => null);
    if (tokens && selectIsOnline(getState())) {
      // Not awaited: signing out needs no server, and the token is erased anyway.
      revokeRefreshToken(client, tokens.refreshToken).catch(() => {});
    }
    await dispatch(removeAccountFromDevice());
  };

export const deleteAccount = () =>
  withFailureReason({}, async (dispatch, _getState, { connection }) => {
    await deleteOwnAccount(connection.getSession());
    await dispatch(removeAccountFromDevice());
  });
