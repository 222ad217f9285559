import { TABLES } from './tables.js';

const selectRecords = (database, userId, type) =>
  database(TABLES[type].tableName)
    .where({ user_id: userId })
    .select({ ...TABLES[type].columnsByField, editTimes: 'edit_times' });

const toRecord = ({ editTimes, ...row }) => ({ row, editTimes });

/** Lists `{row, editTimes}` for the rows whose `column` is one of `values`. */
export const listRecords = async (
  database,
  userId,
  { type, column, values },
) => {
  if (values.length === 0) {
    return [];
  }
  const rows = await selectRecords(database, userId, type).whereRaw(
    '?? = ANY(?)',
    [column, values],
  );
  return rows.map(toRecord);
};

export const findSettingsRecord = async (database, userId) =>
  (await selectRecords(database, userId, 'settings')).map(toRecord)[0];

export const countRows = async (database, userId, type) => {
  const [{ count }] = await database(TABLES[type].tableName)
    .where({ user_id: userId })
    .count();
  return Number(count);
};

/** Writes `{row, editTimes, changedAt}` records in one statement. */
export const upsertRecords = async (database, type, records) => {
  if (records.length === 0) {
    return;
  }
  const { tableName, keyColumns, columnsByField } = TABLES[type];
  const fieldColumnPairs = Object.entries(columnsByField);
  const columns = [
    ...Object.values(columnsByField),
    'edit_times',
    'changed_at',
  ];
  const emptyTableRow = Object.fromEntries(
    columns.map(column => [column, null]),
  );
  const tableRows = records.map(({ row, editTimes, changedAt }) => {
    const tableRow = {
      ...emptyTableRow,
      edit_times: editTimes,
      changed_at: changedAt,
    };
    for (const [field, column] of fieldColumnPairs) {
      tableRow[column] = row[field];
    }
    return tableRow;
  });
  const assignments = columns
    .filter(column => !keyColumns.includes(column))
    .map(column => `${column} = excluded.${column}`);
  await database.raw(
    `INSERT INTO ${tableName}
     SELECT * FROM json_populate_recordset(NULL::${tableName}, ?)
     ON CONFLICT (${keyColumns.join(', ')})
     DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(tableRows)],
  );
};

export const deleteRows = async (database, userId, { type, ids }) => {
  if (ids.length > 0) {
    await database(TABLES[type].tableName)
      .where({ user_id: userId })
      .whereRaw('id = ANY(?)', [ids])
      .delete();
  }
};

export const listTombstones = (database, userId, ids) =>
  database('tombstones')
    .where({ user_id: userId })
    .whereRaw('id = ANY(?)', [ids])
    .select('type', 'id');

export const insertTombstones = async (database, userId, tombstones) => {
  if (tombstones.length > 0) {
    await database.raw(
      `INSERT INTO tombstones (user_id, id, type, changed_at)
       SELECT ?, * FROM json_to_recordset(?)
         AS tombstone (id uuid, type text, "changedAt" timestamptz)`,
      [userId, JSON.stringify(tombstones)],
    );
  }
};
