import assert from 'node:assert/strict';

// Declared apart from the app's groups, so that a wrong group there is noticed.
const FIELD_GROUPS = {
  packet: [
    ['notes'],
    ['variety'],
    ['frontPhotoKey'],
    ['germTempMinC', 'germTempMaxC'],
    ['sowIndoorMonths', 'sowOutdoorMonths'],
  ],
  plan: [['note'], ['date']],
  settings: [['reminderTime'], ['lastFrostDate']],
};

const getValue = (row, group) => JSON.stringify(group.map(name => row[name]));

const DEFAULT_SETTINGS = {
  reminderTime: '08:00',
  lastFrostDate: null,
  updatedAt: new Date(0).toISOString(),
};

const assertLatestEditWins = (entry, row, group) => {
  const edits = entry.edits.filter(edit => edit.group === group);
  const savedEdits = edits.filter(edit => edit.isSaved);
  const value = getValue(row, group);
  const writers = edits.filter(edit => edit.value === value);
  const latestTime = Math.max(...savedEdits.map(edit => edit.time));
  const context = `${group} is ${value} after ${JSON.stringify(edits)}`;
  assert(
    writers.some(edit => edit.time >= latestTime),
    `A saved edit was lost: ${context}`,
  );
  // Only "no photo" can have several writers.
  assert(
    writers.length > 1 || savedEdits.every(edit => edit.seenValue !== value),
    `An edit lost to one that it had seen: ${context}`,
  );
};

/**
 * The model: every edit and delete that the users made. One is saved when its
 * write finished before a crash; any other may or may not have survived.
 */
export const createHistory = () => {
  const entries = { packet: new Map(), plan: new Map(), settings: new Map() };
  let serial = 0;

  const addEntry = (type, id, row, time, isSaved) => {
    const edits = FIELD_GROUPS[type].map(group => ({
      group,
      value: getValue(row, group),
      time,
      isSaved,
    }));
    entries[type].set(id, { packetId: row.packetId, edits, deletes: [] });
  };
  addEntry('settings', 'settings', DEFAULT_SETTINGS, 0, false);

  const recordEdits = (type, id, before, after, { now, isSaved }) => {
    const time = Math.max(now, Date.parse(before.updatedAt) + 1);
    for (const group of FIELD_GROUPS[type]) {
      const seenValue = getValue(before, group);
      const value = getValue(after, group);
      if (value !== seenValue) {
        const edit = { group, value, seenValue, time, isSaved };
        entries[type].get(id).edits.push(edit);
      }
    }
  };

  const record = ({ device, rowsBefore, rowsAfter, now, isSaved }) => {
    for (const type of Object.keys(entries)) {
      for (const [id, after] of Object.entries(rowsAfter[type])) {
        const before =
          rowsBefore[type][id] ?? (type === 'settings' && DEFAULT_SETTINGS);
        if (before) {
          recordEdits(type, id, before, after, { now, isSaved });
        } else {
          addEntry(type, id, after, now, isSaved);
        }
      }
      Object.keys(rowsBefore[type])
        .filter(id => !rowsAfter[type][id])
        .forEach(id => entries[type].get(id).deletes.push({ device, isSaved }));
    }
  };

  /** Holds on every device at all times. */
  const assertDeviceRows = (device, rows) => {
    for (const type of ['packet', 'plan']) {
      for (const id of Object.keys(rows[type])) {
        const { deletes } = entries[type].get(id);
        assert(
          !deletes.some(entry => entry.isSaved && entry.device === device),
          `A ${type} returned to the device that deleted it.`,
        );
      }
    }
    for (const { packetId } of Object.values(rows.plan)) {
      assert(rows.packet[packetId], 'A plan has no packet.');
    }
  };

  /** Holds for the server's rows once every device has synced. */
  const assertFinalRows = rows => {
    for (const type of Object.keys(entries)) {
      for (const [id, entry] of entries[type]) {
        const row = rows[type][id];
        if (row) {
          assert(
            !entry.deletes.some(({ isSaved }) => isSaved),
            `A deleted ${type} returned.`,
          );
          FIELD_GROUPS[type].forEach(group =>
            assertLatestEditWins(entry, row, group),
          );
        } else {
          assert(
            entry.deletes.length > 0 ||
              !entry.edits.some(({ isSaved }) => isSaved) ||
              (type === 'plan' && !rows.packet[entry.packetId]),
            `A saved ${type} was lost.`,
          );
        }
      }
    }
  };

  return {
    record,
    assertDeviceRows,
    assertFinalRows,
    listIds: type => [...entries[type].keys()],
    takeSerial: () => (serial += 1),
  };
};
