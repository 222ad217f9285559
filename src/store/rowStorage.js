import { createAccountDraft, removeOrphanedPlans } from './accountState';
import { createAccountWriter } from './accountWriter';
import {
  readAccount,
  readDevice,
  removeAccountKeys,
  writeDevice,
} from './storageFormat';

/**
 * A redux-persist storage engine that takes the state unserialized and stores
 * one key per changed record. It writes nothing until `getItem` has succeeded.
 * `onPhotosUnused(photoKeys)` runs once no stored row refers to those photos.
 */
export const createRowStorage = (storage, onPhotosUnused) => {
  const writerByUserId = new Map();
  let isLoaded = false;
  let storedDevice = null;
  let latestState = null;
  let lastOperation = Promise.resolve();

  const enqueue = operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };

  const loadAccount = async userId => {
    const storedAccount = await readAccount(storage, userId);
    writerByUserId.set(userId, createAccountWriter(storage, storedAccount));
    // The app may have stopped between deleting a packet and removing its plans.
    const draft = createAccountDraft(storedAccount);
    removeOrphanedPlans(draft);
    return draft.getAccount();
  };

  const loadState = async () => {
    const device = await readDevice(storage);
    const userId = device?.session.userId;
    const state = userId
      ? { ...device, account: await loadAccount(userId) }
      : device;
    storedDevice = device;
    isLoaded = true;
    return state;
  };

  const writeLatestState = async () => {
    if (latestState === null) {
      return;
    }
    const { session, preferences, account } = latestState;
    if (
      session !== storedDevice?.session ||
      preferences !== storedDevice?.preferences
    ) {
      // A failed write leaves the stored value unknown.
      storedDevice = null;
      await writeDevice(storage, { session, preferences });
      storedDevice = { session, preferences };
    }
    const writeAccount = writerByUserId.get(account.userId);
    if (writeAccount) {
      await onPhotosUnused(await writeAccount(account));
    }
  };

  return {
    getItem: () => enqueue(loadState),
    setItem: (_key, state) => {
      if (isLoaded) {
        // redux-persist mutates `state` for its next call.
        latestState = { ...state };
      }
      return enqueue(writeLatestState);
    },
    /** Repeats whatever an earlier `setItem` failed to store. */
    retryWrite: () => enqueue(writeLatestState),
    loadAccount: userId => enqueue(() => loadAccount(userId)),
    removeAccount: userId =>
      enqueue(() => {
        writerByUserId.delete(userId);
        return removeAccountKeys(storage, userId);
      }),
  };
};
