import { createAppStore } from '../../../src/store';
import { connectivityChanged } from '../../../src/store/runtimeSlice';
import { createFakeClock } from '../../fakes/clock';
import { createFakeConnectivity } from '../../fakes/connectivity';
import { createFakeCrashReporter } from '../../fakes/crashReporter';
import { createFakeDevice } from '../../fakes/device';
import { createFakeKeyValueStorage } from '../../fakes/keyValueStorage';
import { createFakeTokenStorage } from '../../fakes/tokenStorage';
import { startFaultProxy } from './faultProxy';
import { createHttpPhotoFiles } from './httpPhotoFiles';

/** The services of one phone. They outlive a restart of its app. */
export const createPhoneServices = () => ({
  createId: () => crypto.randomUUID(),
  clock: createFakeClock(),
  connectivity: createFakeConnectivity({ isOnline: true }),
  crashReporter: createFakeCrashReporter(),
  device: createFakeDevice(),
  keyValueStorage: createFakeKeyValueStorage(),
  photoFiles: createHttpPhotoFiles(),
  tokenStorage: createFakeTokenStorage(),
});

/**
 * Starts the app's store behind its own proxy. The scheduler is not started, so
 * the caller decides when to sync.
 */
export const startApp = async (server, services) => {
  const proxy = await startFaultProxy(server.apiUrl);
  const store = createAppStore({ ...services, apiBaseUrl: proxy.url });
  store.queryClient.setQueryDefaults(['sync'], { retryDelay: 0 });
  await store.loaded;

  const getEngine = () =>
    store.dispatch((_dispatch, _getState, { connection }) =>
      connection.getEngine(),
    );
  const setOnline = isOnline => store.dispatch(connectivityChanged(isOnline));
  setOnline(true);

  return {
    store,
    services,
    proxy,
    setOnline,
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    /** An automatic sync, and then the uploads without their backoff. */
    sync: async () => {
      await getEngine().sync();
      await getEngine().uploadNow();
      getEngine().cancelBackoff();
    },
    stop: () => {
      setOnline(false);
      getEngine().cancelBackoff();
      proxy.stop();
    },
  };
};
