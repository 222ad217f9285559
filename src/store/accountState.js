// An account holds one table, keyed by id, for each row type and record part.
// The parts with one id form a record, which is stored under one key:
//   row      the row that the screens show; absent while its delete is pending
//   change   what the server has not confirmed: {isDelete} or {fieldUpdatedAt},
//            which is empty for a new row; either may also have a `rejection`
//   uploads  the photos that the server has not received
const RECORD_PARTS = ['row', 'change', 'uploads'];

export const createTables = () => ({ row: {}, change: {}, uploads: {} });

export const createEmptyAccount = userId => ({
  userId,
  packet: createTables(),
  plan: createTables(),
  settings: createTables(),
  cursor: null,
  lastSyncedAt: null,
});

export const getRecord = (account, type, id) => {
  const tables = account[type];
  return {
    row: tables.row[id],
    change: tables.change[id],
    uploads: tables.uploads[id],
  };
};

export const hasEditedFields = change =>
  change !== undefined && Object.keys(change.fieldUpdatedAt).length > 0;

// A spread is slower on an object with thousands of keys.
const copyTable = table => {
  const copy = {};
  for (const id in table) {
    copy[id] = table[id];
  }
  return copy;
};

/**
 * Returns a copy-on-write view of `account`: `setRecord` copies a table on its
 * first write only, and `getAccount` returns the result so far. Immer is not
 * used here because it freezes and visits every row of a table.
 */
export const createAccountDraft = account => {
  let current = account;

  const getWritableTable = (type, part) => {
    if (current[type][part] === account[type][part]) {
      const table = copyTable(account[type][part]);
      current = { ...current, [type]: { ...current[type], [part]: table } };
    }
    return current[type][part];
  };

  const setRecord = (type, id, record) => {
    for (const part of RECORD_PARTS) {
      if (record[part] === current[type][part][id]) {
        continue;
      }
      if (record[part] === undefined) {
        delete getWritableTable(type, part)[id];
      } else {
        getWritableTable(type, part)[id] = record[part];
      }
    }
  };

  return {
    getAccount: () => current,
    getRecord: (type, id) => getRecord(current, type, id),
    setRecord,
    removeRecord: (type, id) => setRecord(type, id, {}),
  };
};

/** Adds to the set `ids` each id whose record differs between the tables. */
export const collectChangedIds = (previousTables, nextTables, ids) => {
  for (const part of RECORD_PARTS) {
    const previous = previousTables[part];
    const next = nextTables[part];
    if (previous === next) {
      continue;
    }
    let retainedCount = 0;
    for (const id in next) {
      const previousValue = previous[id];
      if (previousValue !== next[id]) {
        ids.add(id);
      }
      if (previousValue !== undefined) {
        retainedCount += 1;
      }
    }
    const previousIds = Object.keys(previous);
    if (retainedCount < previousIds.length) {
      previousIds.filter(id => !next[id]).forEach(id => ids.add(id));
    }
  }
};

/** Removes each plan without a packet. The server deletes its own copies. */
export const removeOrphanedPlans = draft => {
  const { packet, plan } = draft.getAccount();
  for (const row of Object.values(plan.row)) {
    if (!packet.row[row.packetId]) {
      draft.removeRecord('plan', row.id);
    }
  }
};
