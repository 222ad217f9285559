import { storeTokens } from '../../../src/api/tokens';
import { writeDevice } from '../../../src/store/storageFormat';
import { createPhoneServices, startApp } from '../support/app';

const createEndlessPromise = () => new Promise(() => {});

/**
 * Wraps a phone's services for one run of its app. `crashAfter(keyCount)` lets
 * that many keys be written; the next write ends the process, even in the middle
 * of a batch. Nothing that a crashed process calls has an effect or returns.
 */
const createProcess = phoneServices => {
  const { keyValueStorage, tokenStorage, photoFiles } = phoneServices;
  let remainingKeyCount = Infinity;
  let hasCrashed = false;
  let reportCrash;
  const crashed = new Promise(resolve => {
    reportCrash = resolve;
  });

  const crash = () => {
    hasCrashed = true;
    reportCrash();
  };

  const writeKeys = async (items, write) => {
    for (const item of items) {
      if (hasCrashed || remainingKeyCount === 0) {
        crash();
        return createEndlessPromise();
      }
      remainingKeyCount -= 1;
      await write(item);
    }
  };
  const multiSet = pairs =>
    writeKeys(pairs, pair => keyValueStorage.setItem(...pair));
  const multiRemove = keys => writeKeys(keys, keyValueStorage.removeItem);

  const services = {
    ...phoneServices,
    keyValueStorage: {
      ...keyValueStorage,
      multiSet,
      multiRemove,
      setItem: (key, value) => multiSet([[key, value]]),
      removeItem: key => multiRemove([key]),
    },
    tokenStorage: {
      ...tokenStorage,
      save: tokens => writeKeys([tokens], tokenStorage.save),
    },
    photoFiles: {
      ...photoFiles,
      deletePhoto: fileName => writeKeys([fileName], photoFiles.deletePhoto),
    },
  };

  return {
    services,
    crash,
    crashAfter: keyCount => {
      remainingKeyCount = keyCount;
    },
    /** Resolves to whether `promise` finished before a crash. */
    finishes: promise =>
      Promise.race([promise.then(() => true), crashed.then(() => false)]),
  };
};

/** A phone that is signed in as `email`. `getTime` returns the true time. */
export const createDevice = async (server, email, getTime) => {
  const device = { clockOffsetMs: 0 };
  const services = {
    ...createPhoneServices(),
    clock: { now: () => getTime() + device.clockOffsetMs },
  };

  // Sign-in by e-mail is tested elsewhere and would dominate the running time.
  const tokenPair = await server.createSession(email);
  const { userId } = await storeTokens(services, tokenPair);
  await writeDevice(services.keyValueStorage, {
    session: {
      userId,
      isExpired: false,
      emailByUserId: { [userId]: email },
      discardedUserIds: [],
    },
    preferences: {},
  });

  const start = async () => {
    device.process = createProcess(services);
    device.app = await startApp(server, device.process.services);
  };
  device.stop = () => {
    device.process.crash();
    device.app.stop();
  };
  device.restart = () => {
    device.stop();
    return start();
  };
  await start();
  return device;
};
