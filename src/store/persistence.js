import {
  REHYDRATE,
  getStoredState,
  persistReducer,
  persistStore,
} from 'redux-persist';

import { deletePhotos } from './photoCleanup';
import { createRowStorage } from './rowStorage';
import { noticeRaised } from './runtimeSlice';

const WRITE_RETRY_DELAY_MS = 5000;

/** Connects redux-persist to the row storage, and retries failed writes. */
export const createPersistence = services => {
  const storage = createRowStorage(services.keyValueStorage, photoKeys =>
    deletePhotos(services, photoKeys),
  );
  let store;
  let persistor;
  let isWriteFailing = false;
  let retryTimer = null;

  const observeWrite = write =>
    write.then(
      () => {
        isWriteFailing = false;
        return true;
      },
      error => {
        if (!isWriteFailing) {
          isWriteFailing = true;
          services.crashReporter.recordError(error);
          store.dispatch(noticeRaised('storageWriteFailed'));
        }
        clearTimeout(retryTimer);
        retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
        return false;
      },
    );

  /** Resolves to whether the current state is stored. It never rejects. */
  const flush = () => {
    persistor.flush();
    return observeWrite(storage.retryWrite());
  };

  const config = {
    key: 'root',
    whitelist: ['session', 'preferences', 'account'],
    storage: {
      getItem: () =>
        storage.getItem().catch(error => {
          services.crashReporter.recordError(error);
          throw error;
        }),
      setItem: (key, state) => observeWrite(storage.setItem(key, state)),
    },
    serialize: false,
    deserialize: false,
    // A timeout would start a slow device with an empty library.
    timeout: 0,
  };

  return {
    wrapReducer: reducer => persistReducer(config, reducer),
    load: appStore =>
      new Promise(resolve => {
        store = appStore;
        persistor = persistStore(store, null, resolve);
      }),
    // persistStore reads only once.
    reload: async () => {
      const outcome = await getStoredState(config).then(
        payload => ({ payload }),
        error => ({ err: error }),
      );
      store.dispatch({ type: REHYDRATE, key: config.key, ...outcome });
    },
    flush,
    cancelRetry: () => clearTimeout(retryTimer),
    loadAccount: storage.loadAccount,
    removeAccount: storage.removeAccount,
  };
};
