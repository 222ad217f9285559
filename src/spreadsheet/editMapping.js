import { mapColumn } from './columnOptions';
import { hasNameColumn } from './readTables';
import { isRepeatableField } from './suggestColumns';

/**
 * Lists the columns of `table` that have values, as groups: one column, or the
 * adjacent month columns that share a field.
 */
export const groupColumns = table => {
  const groups = [];
  for (const column of table.columns) {
    const previous = groups.at(-1)?.[0];
    if (column.month && previous?.month && previous.field === column.field) {
      groups.at(-1).push(column);
    } else {
      groups.push([column]);
    }
  }
  return groups.filter(group =>
    group.some(({ samples }) => samples.length > 0),
  );
};

/** Returns `table` with `changes` applied to the columns at `indexes`. */
export const updateColumns = (table, indexes, changes) => ({
  ...table,
  columns: table.columns.map(column =>
    indexes.includes(column.index) ? { ...column, ...changes } : column,
  ),
});

/** Maps the columns at `indexes` to `field`, which any other column then loses. */
export const remapColumns = (table, indexes, field, units) => ({
  ...table,
  columns: table.columns.map(column => {
    if (indexes.includes(column.index)) {
      return column.field === field ? column : mapColumn(column, field, units);
    }
    return column.field === field && !isRepeatableField(field)
      ? mapColumn(column, null, units)
      : column;
  }),
});

/** True when some table is included and none of those has an open question. */
export const isMappingComplete = tables => {
  const includedTables = tables.filter(table => table.isIncluded);
  return (
    includedTables.length > 0 &&
    includedTables.every(
      table =>
        hasNameColumn(table) &&
        table.columns.every(
          column => !column.ambiguousDate || column.dateOrder,
        ),
    )
  );
};
