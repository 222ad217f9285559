import { deleteUnusedPhotos } from './photoCleanup';
import { loadRetried } from './runtimeSlice';
import { selectSessionStatus } from './selectors';
import { accountRemoved } from './sessionSlice';

export const removeDiscardedAccounts =
  () =>
  async (dispatch, getState, { persistence }) => {
    for (const userId of getState().session.discardedUserIds) {
      await persistence.removeAccount(userId);
      dispatch(accountRemoved(userId));
    }
  };

/**
 * Removes the tokens, rows and photos that belong to no kept account. It never
 * rejects: whatever a failure leaves is removed at the next start.
 */
export const removeUnusedData =
  () =>
  async (dispatch, getState, { services, persistence }) => {
    const { recordError } = services.crashReporter;
    await Promise.all([
      // The iOS keychain outlives an uninstalled app.
      selectSessionStatus(getState()) === 'signedOut' &&
        services.tokenStorage.clear().catch(recordError),
      dispatch(removeDiscardedAccounts()).catch(recordError),
      dispatch(deleteUnusedPhotos()).catch(recordError),
    ]);
    await persistence.flush();
  };

export const finishLoad = () => async (dispatch, getState) => {
  if (selectSessionStatus(getState()) !== 'loadFailed') {
    await dispatch(removeUnusedData());
  }
};

export const retryLoad =
  () =>
  async (dispatch, getState, { persistence }) => {
    if (selectSessionStatus(getState()) === 'loadFailed') {
      dispatch(loadRetried());
      await persistence.reload();
      await dispatch(finishLoad());
    }
  };
