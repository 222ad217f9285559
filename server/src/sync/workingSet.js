import { setLastChangedAt } from '../queries/accounts.js';
import {
  countRows,
  deleteRows,
  findSettingsRecord,
  insertTombstones,
  listRecords,
  listTombstones,
  upsertRecords,
} from '../queries/rows.js';

const indexById = records =>
  new Map(records.map(record => [record.row.id, record]));

/**
 * Loads all that `changes` can read or write, so that a batch of any size is
 * applied in memory between a bounded number of statements.
 *
 * `records` maps a type and id to the current `{row, editTimes}`; the settings
 * have the id `undefined`. `writes` maps them to each changed record, or to null
 * for a deletion.
 */
export const loadWorkingSet = async (transaction, userId, changes) => {
  const packetChanges = changes.filter(({ type }) => type === 'packet');
  const planChanges = changes.filter(({ type }) => type === 'plan');
  const packetIds = [
    ...packetChanges.map(({ id }) => id),
    ...planChanges.flatMap(({ write }) => write?.values.packetId ?? []),
  ];
  const planIds = planChanges.map(({ id }) => id);
  const deletedPacketIds = packetChanges
    .filter(({ operation }) => operation === 'delete')
    .map(({ id }) => id);

  const loadRecords = (type, column, values) =>
    listRecords(transaction, userId, { type, column, values });
  const settings =
    changes.some(({ type }) => type === 'settings') &&
    (await findSettingsRecord(transaction, userId));
  const records = {
    packet: indexById(await loadRecords('packet', 'id', packetIds)),
    plan: indexById([
      ...(await loadRecords('plan', 'id', planIds)),
      ...(await loadRecords('plan', 'packet_id', deletedPacketIds)),
    ]),
    settings: new Map(settings ? [[undefined, settings]] : []),
  };

  const deletedIds = { packet: new Set(), plan: new Set() };
  const ids = [
    ...packetIds.filter(id => !records.packet.has(id)),
    ...planIds.filter(id => !records.plan.has(id)),
  ];
  for (const { type, id } of await listTombstones(transaction, userId, ids)) {
    deletedIds[type].add(id);
  }

  // The count only matters to the account limits, so an edit skips the query.
  const countUnloadedRows = async (type, typeChanges) =>
    typeChanges.some(({ id, write }) => write && !records[type].has(id))
      ? (await countRows(transaction, userId, type)) - records[type].size
      : 0;

  return {
    userId,
    records,
    deletedIds,
    unloadedRowCounts: {
      packet: await countUnloadedRows('packet', packetChanges),
      plan: await countUnloadedRows('plan', planChanges),
    },
    writes: { packet: new Map(), plan: new Map(), settings: new Map() },
  };
};

/**
 * Stores the writes. Each gets its own server timestamp, one millisecond after
 * the previous, starting at `firstChangedAtMs`; packets come before plans.
 */
export const saveWorkingSet = async (
  transaction,
  { userId, writes },
  firstChangedAtMs,
) => {
  let changedAtMs = firstChangedAtMs;
  const tombstones = [];
  for (const [type, recordsById] of Object.entries(writes)) {
    const records = [];
    for (const [id, record] of recordsById) {
      const changedAt = new Date(changedAtMs++);
      if (record) {
        records.push({ ...record, changedAt });
      } else {
        tombstones.push({ type, id, changedAt });
      }
    }
    await upsertRecords(transaction, type, records);
  }
  // After the upserts, so a plan moved off a deleted packet escapes the cascade.
  for (const type of ['plan', 'packet']) {
    const ids = tombstones
      .filter(entry => entry.type === type)
      .map(({ id }) => id);
    await deleteRows(transaction, userId, { type, ids });
  }
  await insertTombstones(transaction, userId, tombstones);
  if (changedAtMs > firstChangedAtMs) {
    await setLastChangedAt(transaction, userId, new Date(changedAtMs - 1));
  }
};
