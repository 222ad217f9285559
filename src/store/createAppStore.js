import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';

import { createHttpClient } from '../api/client';
import { createConnection } from '../sync/connection';
import { startScheduler } from '../sync/scheduler';
import { accountReducer } from './accountReducer';
import { createPersistence } from './persistence';
import { preferencesReducer } from './preferencesSlice';
import { getDefaultSettings } from './rowTypes';
import { defaultSettingsRead, runtimeReducer } from './runtimeSlice';
import { sessionReducer } from './sessionSlice';
import { finishLoad } from './startupThunks';

const rootReducer = combineReducers({
  session: sessionReducer,
  preferences: preferencesReducer,
  account: accountReducer,
  runtime: runtimeReducer,
});

const createQueryClient = () =>
  new QueryClient({
    // The store knows the connectivity, and photo queries also read local files.
    defaultOptions: { queries: { networkMode: 'always', gcTime: Infinity } },
  });

/**
 * Creates the store and starts loading it. Besides Redux's members it has:
 * - `loaded`, a promise for the end of the first load, failed or not;
 * - `flush()`, which resolves to whether the current state is stored;
 * - `start()`, which starts automatic sync and returns the function to stop it;
 * - `queryClient`.
 */
export const createAppStore = services => {
  const persistence = createPersistence(services);
  const queryClient = createQueryClient();
  const client = createHttpClient(services.apiBaseUrl);
  const extraArgument = { services, persistence, queryClient, client };
  const store = configureStore({
    reducer: persistence.wrapReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks visit every row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  extraArgument.connection = createConnection(store, extraArgument);
  store.dispatch(defaultSettingsRead(getDefaultSettings(services.device)));

  return {
    ...store,
    queryClient,
    loaded: persistence.load(store).then(() => store.dispatch(finishLoad())),
    flush: persistence.flush,
    start: () => startScheduler(store, extraArgument),
  };
};
