import { createEmptyAccount, createTables, getRecord } from './accountState';
import { ROW_TYPES } from './rowTypes';

const FORMAT_VERSION = 1;

// Bounds the size of one call to the native module.
const MAX_KEYS_PER_CALL = 1000;

const DEVICE_KEY = 'device';

const getRecordKey = (userId, type, id) => `${userId}:${type}:${id}`;

const getPositionKey = userId => `${userId}:position`;

const splitIntoChunks = items =>
  Array.from({ length: Math.ceil(items.length / MAX_KEYS_PER_CALL) }, (_, i) =>
    items.slice(i * MAX_KEYS_PER_CALL, (i + 1) * MAX_KEYS_PER_CALL),
  );

const removeKeys = async (storage, keys) => {
  for (const chunk of splitIntoChunks(keys)) {
    await storage.multiRemove(chunk);
  }
};

/** Returns `{session, preferences}`, or null on a new installation. */
export const readDevice = async storage => {
  const value = await storage.getItem(DEVICE_KEY);
  if (value === null) {
    return null;
  }
  const { version, session, preferences } = JSON.parse(value);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `Storage format version is ${version}; expected ${FORMAT_VERSION}.`,
    );
  }
  return { session, preferences };
};

export const writeDevice = (storage, { session, preferences }) =>
  storage.setItem(
    DEVICE_KEY,
    JSON.stringify({ version: FORMAT_VERSION, session, preferences }),
  );

const parseTables = (entries, prefixLength) => {
  const tables = createTables();
  // Indexing avoids an iterator for each entry, which is slow without a JIT.
  entries.forEach(entry => {
    const { row, change, uploads } = JSON.parse(entry[1]);
    const id = row?.id ?? entry[0].slice(prefixLength);
    if (row) {
      tables.row[id] = row;
    }
    if (change) {
      tables.change[id] = change;
    }
    if (uploads) {
      tables.uploads[id] = uploads;
    }
  });
  return tables;
};

export const readAccount = async (storage, userId) => {
  const account = createEmptyAccount(userId);
  const keys = await storage.getAllKeys();
  let hasLostValue = false;
  for (const type of ROW_TYPES) {
    const prefix = getRecordKey(userId, type, '');
    const recordKeys = keys.filter(key => key.startsWith(prefix));
    if (recordKeys.length > 0) {
      const entries = await storage.multiGet(recordKeys);
      const storedEntries = entries.filter(entry => entry[1] !== null);
      hasLostValue ||= storedEntries.length < entries.length;
      account[type] = parseTables(storedEntries, prefix.length);
    }
  }
  const position = JSON.parse(await storage.getItem(getPositionKey(userId)));
  // iOS lists a key whose value file is gone. A full pull restores the row.
  return { ...account, ...position, ...(hasLostValue && { cursor: null }) };
};

/**
 * Stores the records that `idsByType` names. The app may stop between any two
 * keys, so a packet is written before its plans and removed after them.
 */
export const writeRecords = async (storage, account, idsByType) => {
  const removedKeysByType = [];
  for (const type of ROW_TYPES) {
    const removedKeys = [];
    for (const ids of splitIntoChunks([...idsByType[type]])) {
      const entries = [];
      for (const id of ids) {
        const key = getRecordKey(account.userId, type, id);
        const record = getRecord(account, type, id);
        if (record.row || record.change) {
          entries.push([key, JSON.stringify(record)]);
        } else {
          removedKeys.push(key);
        }
      }
      if (entries.length > 0) {
        await storage.multiSet(entries);
      }
    }
    removedKeysByType.unshift(removedKeys);
  }
  for (const removedKeys of removedKeysByType) {
    await removeKeys(storage, removedKeys);
  }
};

/** Call after `writeRecords`: a stored cursor implies that its rows are stored. */
export const writePosition = (storage, { userId, cursor, lastSyncedAt }) =>
  storage.setItem(
    getPositionKey(userId),
    JSON.stringify({ cursor, lastSyncedAt }),
  );

export const removeAccountKeys = async (storage, userId) => {
  // Without its cursor, a partly removed account is restored by a full pull.
  await storage.removeItem(getPositionKey(userId));
  const keys = await storage.getAllKeys();
  await removeKeys(
    storage,
    keys.filter(key => key.startsWith(`${userId}:`)),
  );
};
