import { describeProblem } from '../problems.js';
import { createRecord, mergeWrite } from './mergeWrite.js';
import { ROW_TYPES } from './rowTypes.js';

const DEFAULT_SETTINGS = {
  ...ROW_TYPES.settings.emptyValues,
  units: 'metric',
  reminderTime: '08:00',
  timezone: 'UTC',
};
const DELETED_RESULT = { status: 204 };

const mergeChange = ({ userId, records }, { type, id, write }) => {
  const record = records[type].get(id);
  return record
    ? mergeWrite(ROW_TYPES[type], record, write)
    : createRecord(ROW_TYPES[type], { id, userId }, write);
};

const putRecord = ({ records, writes }, { type, id }, record) => {
  if (records[type].get(id) !== record) {
    records[type].set(id, record);
    writes[type].set(id, record);
  }
  return { status: 200, row: record.row };
};

// An unknown id gets a tombstone too: its put may still be on the way.
const deleteRecord = ({ records, deletedIds, writes }, { type, id }) => {
  if (!deletedIds[type].has(id)) {
    records[type].delete(id);
    deletedIds[type].add(id);
    writes[type].set(id, null);
  }
  return DELETED_RESULT;
};

const exceedsRowLimit = ({ records, unloadedRowCounts }, { type, id }, limit) =>
  !records[type].has(id) &&
  unloadedRowCounts[type] + records[type].size >= limit;

const putPacket = (workingSet, change, { limits }) => {
  if (workingSet.deletedIds.packet.has(change.id)) {
    return describeProblem('deleted');
  }
  if (exceedsRowLimit(workingSet, change, limits.accountPacketCount)) {
    return describeProblem('packet_limit_reached');
  }
  return putRecord(workingSet, change, mergeChange(workingSet, change));
};

const deletePacket = (workingSet, change) => {
  for (const { row } of workingSet.records.plan.values()) {
    if (row.packetId === change.id) {
      deleteRecord(workingSet, { type: 'plan', id: row.id });
    }
  }
  return deleteRecord(workingSet, change);
};

const putPlan = (workingSet, change, { limits }) => {
  const { records, deletedIds } = workingSet;
  if (deletedIds.plan.has(change.id)) {
    return describeProblem('deleted');
  }
  const record = mergeChange(workingSet, change);
  const { packetId } = record.row;
  if (deletedIds.packet.has(packetId)) {
    deleteRecord(workingSet, change);
    return describeProblem('deleted');
  }
  const keepsPacket = records.plan.get(change.id)?.row.packetId === packetId;
  if (!keepsPacket && !records.packet.has(packetId)) {
    return describeProblem('unknown_packet', ['packetId']);
  }
  if (exceedsRowLimit(workingSet, change, limits.accountPlanCount)) {
    return describeProblem('plan_limit_reached');
  }
  return putRecord(workingSet, change, record);
};

// A settings write may come without an edit time; it is then the latest edit.
const putSettings = (workingSet, change, { nowMs }) => {
  const storedUpdatedAt = workingSet.records.settings.get(change.id)?.row
    .updatedAt;
  const latestEditMs = Math.max(nowMs, (storedUpdatedAt?.getTime() ?? 0) + 1);
  const write = {
    ...change.write,
    updatedAt: change.write.updatedAt ?? new Date(latestEditMs).toISOString(),
  };
  return putRecord(
    workingSet,
    change,
    mergeChange(workingSet, { ...change, write }),
  );
};

const resetSettings = (workingSet, change, context) => {
  const row =
    workingSet.records.settings.get(change.id)?.row ?? DEFAULT_SETTINGS;
  const isDefault = ROW_TYPES.settings.fields.every(
    field => row[field] === DEFAULT_SETTINGS[field],
  );
  if (!isDefault) {
    const write = { values: DEFAULT_SETTINGS };
    putSettings(workingSet, { ...change, write }, context);
  }
  return DELETED_RESULT;
};

const HANDLERS = {
  packet: { put: putPacket, delete: deletePacket },
  plan: { put: putPlan, delete: deleteRecord },
  settings: { put: putSettings, delete: resetSettings },
};

/**
 * Applies a parsed change to `workingSet` and returns its ChangeResult.
 * `context` is `{limits, nowMs}`.
 */
export const applyChange = (workingSet, change, context) =>
  change.invalidFields
    ? describeProblem('validation_failed', change.invalidFields)
    : HANDLERS[change.type][change.operation](workingSet, change, context);
