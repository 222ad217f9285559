import { removeOrphanedPlans } from './accountState';
import { reconcileUploads } from './pendingUploads';
import { FIELD_NAMES, buildRow, getFieldGroup, isEqualValue } from './rowTypes';

/** Adds rows whose fields all count as edited at `now` (epoch milliseconds). */
export const createRows = (draft, { type, entries, now }) => {
  const timestamp = new Date(now).toISOString();
  const { userId } = draft.getAccount();
  const change = { fieldUpdatedAt: {} };
  for (const { id, fields, newPhotoKeys } of entries) {
    const row = buildRow(type, { id, userId, fields, timestamp });
    const uploads = reconcileUploads(row, undefined, newPhotoKeys);
    draft.setRecord(type, id, { row, change, uploads });
  }
};

const editRow = (draft, type, { id, changes, newPhotoKeys }, now) => {
  const { row, change, uploads } = draft.getRecord(type, id);
  if (!row) {
    return;
  }
  const editedNames = FIELD_NAMES[type].filter(
    name =>
      changes[name] !== undefined && !isEqualValue(changes[name], row[name]),
  );
  if (editedNames.length === 0) {
    return;
  }
  // Later than every edit that this device has seen, even on a slow clock.
  const editTime = Math.max(now, Date.parse(row.updatedAt) + 1);
  const updatedAt = new Date(editTime).toISOString();
  const editedRow = { ...row, updatedAt };
  const fieldUpdatedAt = { ...change?.fieldUpdatedAt };
  for (const name of editedNames) {
    editedRow[name] = changes[name];
    for (const groupMember of getFieldGroup(name)) {
      fieldUpdatedAt[groupMember] = updatedAt;
    }
  }
  draft.setRecord(type, id, {
    row: editedRow,
    change: { fieldUpdatedAt },
    uploads: reconcileUploads(editedRow, uploads, newPhotoKeys),
  });
};

/** Skips unchanged values and deleted rows. An edit clears a rejection. */
export const editRows = (draft, { type, entries, now }) =>
  entries.forEach(entry => editRow(draft, type, entry, now));

// A row that was never confirmed is deleted on the server too: its write may
// have arrived while the response was lost.
export const deleteRows = (draft, { type, ids }) => {
  for (const id of ids) {
    if (draft.getRecord(type, id).row) {
      draft.setRecord(type, id, { change: { isDelete: true } });
    }
  }
  if (type === 'packet') {
    removeOrphanedPlans(draft);
  }
};
