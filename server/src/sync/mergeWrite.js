// Edit times map a merge group's name to epoch milliseconds. The entry
// `wholeRow` stands for every group that has no entry of its own.
const getEditTime = (editTimes, group) =>
  editTimes[group[0]] ?? editTimes.wholeRow ?? -Infinity;

const readEditTimes = ({ groupNameByField }, { updatedAt, fieldUpdatedAt }) => {
  if (!fieldUpdatedAt) {
    return { wholeRow: Date.parse(updatedAt) };
  }
  const editTimes = {};
  for (const [field, timestamp] of Object.entries(fieldUpdatedAt)) {
    const name = groupNameByField.get(field);
    if (name) {
      editTimes[name] = Math.max(
        Date.parse(timestamp),
        editTimes[name] ?? -Infinity,
      );
    }
  }
  return editTimes;
};

const findLatestDate = editTimes => {
  const times = Object.values(editTimes);
  return times.length > 0 ? new Date(Math.max(...times)) : undefined;
};

/**
 * Builds the record, `{row, editTimes}`, of a new row. A field that `write`
 * does not mark as edited gets no edit time, so any edit replaces it.
 */
export const createRecord = (rowType, key, write) => {
  const editTimes = readEditTimes(rowType, write);
  const row = Object.assign({ ...rowType.emptyRow }, key, write.values);
  row.updatedAt = findLatestDate(editTimes) ?? new Date(write.updatedAt);
  if ('createdAt' in row) {
    row.createdAt = new Date(write.createdAt ?? write.updatedAt);
  }
  return { row, editTimes };
};

/**
 * Applies each merge group of `write` whose edit time is later than the stored
 * one. Returns `record` itself when there is none, as for a replayed write.
 */
export const mergeWrite = (rowType, record, write) => {
  const writeTimes = readEditTimes(rowType, write);
  const laterGroups = rowType.mergeGroups.filter(
    group =>
      getEditTime(writeTimes, group) > getEditTime(record.editTimes, group),
  );
  if (laterGroups.length === 0) {
    return record;
  }
  const row = { ...record.row };
  const editTimes = { ...record.editTimes };
  for (const group of laterGroups) {
    editTimes[group[0]] = getEditTime(writeTimes, group);
    for (const field of group) {
      row[field] = write.values[field];
    }
  }
  row.updatedAt = findLatestDate(editTimes);
  return { row, editTimes };
};
