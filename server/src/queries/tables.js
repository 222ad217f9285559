import { ROW_TYPES } from '../sync/rowTypes.js';

const getColumnName = field =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

const describeTable = ({ tableName, keyFields, emptyRow }) => ({
  tableName,
  keyColumns: keyFields.map(getColumnName),
  columnsByField: Object.fromEntries(
    Object.keys(emptyRow).map(field => [field, getColumnName(field)]),
  ),
});

/** For each row type, its table and the column of each field of an API row. */
export const TABLES = Object.fromEntries(
  Object.entries(ROW_TYPES).map(([type, rowType]) => [
    type,
    describeTable(rowType),
  ]),
);
