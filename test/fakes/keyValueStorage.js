// Android's CursorWindow: a larger value is written but cannot be read back.
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
// AsyncStorage_db_size_in_MB in android/gradle.properties.
const MAX_DATABASE_BYTES = 200 * 1024 * 1024;

const assertString = (name, value) => {
  if (typeof value !== 'string') {
    throw new Error(`${name} must be a string, received ${typeof value}`);
  }
};

const getEntryByteCount = (key, value) =>
  value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);

/**
 * AsyncStorage with Android's limits. `entries` is the stored data; a batch is
 * one transaction. `setReadError` and `setWriteError` take an Error, or null to
 * recover.
 */
export const createFakeKeyValueStorage = () => {
  const entries = new Map();
  let databaseByteCount = 0;
  let readError = null;
  let writeError = null;

  const assertReadable = () => {
    if (readError) {
      throw readError;
    }
  };

  const assertWritable = () => {
    if (writeError) {
      throw writeError;
    }
  };

  const readValue = key => {
    assertString('key', key);
    const value = entries.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  };

  const multiGet = async keys => {
    assertReadable();
    return keys.map(key => [key, readValue(key)]);
  };

  const multiSet = async pairs => {
    assertWritable();
    if (pairs.length === 0) {
      throw new Error('multiSet requires at least one key-value pair');
    }
    let nextByteCount = databaseByteCount;
    for (const [key, value] of pairs) {
      assertString('key', key);
      assertString('value', value);
      nextByteCount +=
        getEntryByteCount(key, value) -
        getEntryByteCount(key, entries.get(key));
    }
    if (nextByteCount > MAX_DATABASE_BYTES) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    databaseByteCount = nextByteCount;
    pairs.forEach(([key, value]) => entries.set(key, value));
  };

  const multiRemove = async keys => {
    assertWritable();
    for (const key of keys) {
      assertString('key', key);
      databaseByteCount -= getEntryByteCount(key, entries.get(key));
      entries.delete(key);
    }
  };

  return {
    getItem: async key => (await multiGet([key]))[0][1],
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: key => multiRemove([key]),
    getAllKeys: async () => {
      assertReadable();
      return [...entries.keys()];
    },
    multiGet,
    multiSet,
    multiRemove,
    entries,
    setReadError: error => {
      readError = error;
    },
    setWriteError: error => {
      writeError = error;
    },
  };
};
