import { focusManager } from '@tanstack/react-query';

import { connectivityChanged } from '../store/runtimeSlice';
import { selectCanReachServer, selectChangeTables } from '../store/selectors';
import { listPendingChanges } from './push';

// Lets a burst of edits travel in one request.
const EDIT_DELAY_MS = 1000;
const FAILURE_DELAY_MS = 60000;

/**
 * Syncs on sign-in, reconnect and foreground, soon after an edit, and again
 * after a failure. Returns the function that stops it.
 */
export const startScheduler = (
  store,
  { services, persistence, connection },
) => {
  let isStopped = false;
  let couldReachServer = false;
  let seenChangeTables = null;
  let editTimer = null;
  let failureTimer = null;

  const sync = async () => {
    clearTimeout(failureTimer);
    await connection.getEngine().sync();
    const { hasSyncFailed } = store.getState().runtime;
    if (hasSyncFailed && focusManager.isFocused() && !isStopped) {
      clearTimeout(failureTimer);
      failureTimer = setTimeout(sync, FAILURE_DELAY_MS);
    }
  };

  const syncPendingChanges = () => {
    clearTimeout(editTimer);
    editTimer = null;
    const state = store.getState();
    if (state.runtime.isSyncing) {
      // The active run may send these changes, so look again after it.
      editTimer = setTimeout(syncPendingChanges, EDIT_DELAY_MS);
    } else if (listPendingChanges(state.account).length > 0) {
      sync();
    }
  };

  const handleStateChange = () => {
    const state = store.getState();
    const canReachServer = selectCanReachServer(state);
    const changeTables = selectChangeTables(state);
    const hasConnected = canReachServer && !couldReachServer;
    const hasEdits = canReachServer && changeTables !== seenChangeTables;
    couldReachServer = canReachServer;
    seenChangeTables = changeTables;
    if (hasConnected) {
      sync();
    } else if (hasEdits) {
      editTimer ??= setTimeout(syncPendingChanges, EDIT_DELAY_MS);
    }
  };

  const handleFocusChange = isFocused => {
    if (isFocused) {
      sync();
    } else {
      // Timers stop in the background, and the app may not come back.
      persistence.flush();
      syncPendingChanges();
    }
  };

  const unsubscribers = [
    store.subscribe(handleStateChange),
    focusManager.subscribe(handleFocusChange),
    services.connectivity.subscribe(isOnline =>
      store.dispatch(connectivityChanged(isOnline)),
    ),
  ];

  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    clearTimeout(editTimer);
    clearTimeout(failureTimer);
    persistence.cancelRetry();
    // Without a known connection no request starts, and no backoff resumes.
    store.dispatch(connectivityChanged(null));
    connection.getEngine().cancelBackoff();
  };
};
