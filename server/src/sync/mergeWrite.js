/** Maps each merge group that `write` edits to its edit time. */
const readEditTimes = (mergeGroups, { updatedAt, fieldUpdatedAt }) => {
  const updatedAtMs = Date.parse(updatedAt);
  const editTimes = {};
  for (const group of mergeGroups) {
    const groupTimes = fieldUpdatedAt
      ? group
          .filter(field => fieldUpdatedAt[field])
          .map(field => Date.parse(fieldUpdatedAt[field]))
      : [updatedAtMs];
    if (groupTimes.length > 0) {
      editTimes[group[0]] = Math.max(...groupTimes);
    }
  }
  return editTimes;
};

const getLatestDate = editTimes =>
  new Date(Math.max(...Object.values(editTimes)));

/**
 * Builds the record, `{row, editTimes}`, of a new row. A field that `write`
 * does not mark as edited gets no edit time, so any edit replaces it.
 */
export const createRecord = (rowType, key, write) => {
  const editTimes = readEditTimes(rowType.mergeGroups, write);
  const updatedAt =
    Object.keys(editTimes).length > 0
      ? getLatestDate(editTimes)
      : new Date(write.updatedAt);
  const row = { ...key, ...write.values, updatedAt };
  if (rowType.timestampFields.includes('createdAt')) {
    row.createdAt = new Date(write.createdAt ?? write.updatedAt);
  }
  return { row, editTimes };
};

/**
 * Applies each merge group of `write` whose edit time is later than the stored
 * one. Returns `record` itself when there is none, as for a replayed write.
 */
export const mergeWrite = (rowType, record, write) => {
  const writeTimes = readEditTimes(rowType.mergeGroups, write);
  const laterGroups = rowType.mergeGroups.filter(
    ([name]) => writeTimes[name] > (record.editTimes[name] ?? -Infinity),
  );
  if (laterGroups.length === 0) {
    return record;
  }
  const row = { ...record.row };
  const editTimes = { ...record.editTimes };
  for (const group of laterGroups) {
    editTimes[group[0]] = writeTimes[group[0]];
    for (const field of group) {
      row[field] = write.values[field];
    }
  }
  row.updatedAt = getLatestDate(editTimes);
  return { row, editTimes };
};
