import { TABLES } from './tables.js';

const CHANGE_TABLE_NAMES = [
  ...Object.values(TABLES).map(({ tableName }) => tableName),
  'tombstones',
];

const selectChangesAfter = (database, tableName, { userId, since }) =>
  database(tableName)
    .where({ user_id: userId })
    .where('changed_at', '>', since)
    .orderBy('changed_at');

const selectChangesInRange = (database, tableName, range) =>
  selectChangesAfter(database, tableName, range).where(
    'changed_at',
    '<=',
    range.until,
  );

/** Returns the timestamp of the last change of a full page, if there is one. */
export const findPageEnd = async (
  database,
  { userId, since, pageRowCount },
) => {
  const queries = CHANGE_TABLE_NAMES.map(tableName =>
    selectChangesAfter(database, tableName, { userId, since })
      .select('changed_at')
      .limit(pageRowCount),
  );
  const [change] = await database
    .unionAll(queries, true)
    .orderBy('changed_at')
    .offset(pageRowCount - 1)
    .limit(1);
  return change?.changed_at;
};

/** `range` is `{userId, since, until}`; `since` is exclusive. */
export const listChangedRows = (database, type, range) =>
  selectChangesInRange(database, TABLES[type].tableName, range).select(
    TABLES[type].columnsByField,
  );

export const listChangedTombstones = (database, range) =>
  selectChangesInRange(database, 'tombstones', range).select('type', 'id');
