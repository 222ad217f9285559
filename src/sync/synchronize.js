import { ApiError } from '../api/errors';
import { API_LIMITS } from '../api/generatedLimits';
import { noticeRaised, syncFinished, syncStarted } from '../store/runtimeSlice';
import {
  selectCanReachServer,
  selectIsOnline,
  selectStoredSettings,
} from '../store/selectors';
import { createMissingSettings } from '../store/settingsThunks';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { createSerialRunner } from './serialRunner';

const MAX_RETRY_COUNT = 2;
const BATCH_SIZE_DIVISOR = 5;

// A timeout is reported at once, and a 429 asks for fewer requests.
const isRetryable = ({ kind, status }) =>
  kind === 'network' || status >= 500 || status === 413;

/**
 * Returns `sync({isManual})`, which pushes and pulls, one run at a time, and
 * resolves to whether it succeeded. A manual run also resends rejected changes.
 */
export const createSynchronizer = context => {
  const { store, session, services, queryClient } = context;
  let batchSize = API_LIMITS.batchChangeCount;
  let isNextRunManual = false;

  const push = async includeRejected => {
    try {
      await pushChanges(context, { batchSize, includeRejected });
      batchSize = API_LIMITS.batchChangeCount;
    } catch (error) {
      // Over a slow link or a strict proxy, a full batch would fail every time.
      if (error.kind === 'timeout' || error.status === 413) {
        batchSize = Math.ceil(batchSize / BATCH_SIZE_DIVISOR);
      }
      throw error;
    }
  };

  const exchangeChanges = async isManual => {
    session.assertActive();
    await push(isManual);
    await pullChanges(context);
    session.assertActive();
    if (!selectStoredSettings(store.getState())) {
      store.dispatch(createMissingSettings());
      await push(false);
      await pullChanges(context);
    }
    return null;
  };

  const reportFailure = (error, isManual) => {
    const state = store.getState();
    const isFirstReport = isManual || !state.runtime.hasSyncFailed;
    // Losing the connection is shown as being offline, not as a failure.
    const hasFailed = selectIsOnline(state);
    store.dispatch(syncFinished({ hasFailed }));
    if (hasFailed && isFirstReport) {
      const code = error.kind === 'timeout' ? 'syncTimeout' : 'syncFailed';
      store.dispatch(noticeRaised(code));
    }
    if (isFirstReport && !(error instanceof ApiError)) {
      services.crashReporter.recordError(error);
    }
  };

  const run = createSerialRunner(async () => {
    const isManual = isNextRunManual;
    isNextRunManual = false;
    if (!session.isActive() || !selectCanReachServer(store.getState())) {
      return false;
    }
    store.dispatch(syncStarted());
    try {
      await queryClient.fetchQuery({
        queryKey: ['sync'],
        queryFn: () => exchangeChanges(isManual),
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT &&
          isRetryable(error) &&
          selectCanReachServer(store.getState()),
      });
      session.assertActive();
      store.dispatch(syncFinished({ hasFailed: false }));
      return true;
    } catch (error) {
      if (session.isActive()) {
        reportFailure(error, isManual);
      }
      return false;
    }
  });

  return ({ isManual }) => {
    isNextRunManual ||= isManual;
    return run();
  };
};
