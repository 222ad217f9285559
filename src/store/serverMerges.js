import { hasEditedFields, removeOrphanedPlans } from './accountState';
import { reconcileUploads } from './pendingUploads';
import { SETTINGS_ID, isEqualValue } from './rowTypes';

const keepPendingFields = (serverRow, localRow, change) => {
  const row = { ...serverRow };
  for (const name of Object.keys(change.fieldUpdatedAt)) {
    row[name] = localRow[name];
  }
  if (localRow.updatedAt > serverRow.updatedAt) {
    row.updatedAt = localRow.updatedAt;
  }
  return row;
};

const applyServerRow = (draft, type, id, serverRow, pendingChange) => {
  if (pendingChange?.isDelete) {
    return;
  }
  // The server has the row, so only edited fields can still be pending.
  const change = hasEditedFields(pendingChange) ? pendingChange : undefined;
  const local = draft.getRecord(type, id);
  const merged = change
    ? keepPendingFields(serverRow, local.row, change)
    : serverRow;
  // An equal row keeps its identity, so it is neither rendered nor stored again.
  const row = isEqualValue(merged, local.row) ? local.row : merged;
  const uploads = reconcileUploads(row, local.uploads);
  draft.setRecord(type, id, { row, change, uploads });
};

/** Returns the part of `change` that was made after `sentChange` was sent. */
const getUnsentChange = (change, sentChange) => {
  if (change.isDelete) {
    return change;
  }
  const unsentEntries = Object.entries(change.fieldUpdatedAt).filter(
    ([name, editTime]) => editTime !== sentChange.fieldUpdatedAt[name],
  );
  return { fieldUpdatedAt: Object.fromEntries(unsentEntries) };
};

// A plan is rejected with its new packet, and is sent again once that is stored.
const releasePlans = (draft, storedPacketIds) => {
  for (const id of Object.keys(draft.getAccount().plan.change)) {
    const record = draft.getRecord('plan', id);
    const { rejection, ...change } = record.change;
    if (
      rejection?.code === 'unknown_packet' &&
      storedPacketIds.has(record.row.packetId)
    ) {
      draft.setRecord('plan', id, { ...record, change });
    }
  }
};

/**
 * Applies the server's answers to pushed changes. A result has `type`, `id`,
 * `sentChange` and one of `row`, `isDeleted` and `rejection`.
 */
export const applyPushResults = (draft, { results }) => {
  for (const { type, id, sentChange, row, isDeleted, rejection } of results) {
    const record = draft.getRecord(type, id);
    if (!record.change) {
      // The plan was removed with its packet while the request was in flight.
      continue;
    }
    if (isDeleted) {
      draft.removeRecord(type, id);
    } else if (row) {
      const unsentChange = getUnsentChange(record.change, sentChange);
      applyServerRow(draft, type, id, row, unsentChange);
    } else if (record.change === sentChange) {
      const change = { ...sentChange, rejection };
      draft.setRecord(type, id, { ...record, change });
    }
  }
  const packetResults = results.filter(({ type }) => type === 'packet');
  if (packetResults.some(({ isDeleted }) => isDeleted)) {
    removeOrphanedPlans(draft);
  }
  const storedPackets = packetResults.filter(({ row }) => row);
  releasePlans(draft, new Set(storedPackets.map(({ id }) => id)));
};

/** Applies pulled rows and tombstones. A pending field keeps its local value. */
export const applyPulledRows = (
  draft,
  { packets, plans, settings, tombstones },
) => {
  const applyRow = (type, id, row) =>
    applyServerRow(draft, type, id, row, draft.getRecord(type, id).change);

  packets.forEach(packet => applyRow('packet', packet.id, packet));
  for (const plan of plans) {
    if (draft.getRecord('packet', plan.packetId).row) {
      applyRow('plan', plan.id, plan);
    }
  }
  if (settings) {
    applyRow('settings', SETTINGS_ID, settings);
  }
  tombstones.forEach(({ type, id }) => draft.removeRecord(type, id));
  if (tombstones.some(({ type }) => type === 'packet')) {
    removeOrphanedPlans(draft);
  }
};
