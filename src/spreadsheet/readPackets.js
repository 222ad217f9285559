import { classifyRow, readHeadingType } from './classifyRow';
import { mapInBatches } from './mapInBatches';
import { createPacketRowReader } from './readPacketRow';
import { getColumnLetter } from './rows';

const PROBLEM_BY_ROW_KIND = { nameless: 'missingName', remark: 'notPacket' };

/** True when `problem` kept a whole row out of the import. */
export const isRowProblem = ({ code }) =>
  Object.values(PROBLEM_BY_ROW_KIND).includes(code);

export const getColumnName = column =>
  column.header || getColumnLetter(column.index);

const createRowReader = (table, keepsUnmappedColumns) => {
  const readPacketRow = createPacketRowReader(table, keepsUnmappedColumns);
  const nameIndex = table.columns.findIndex(({ field }) => field === 'name');
  let headingType = readHeadingType(table.sheetName ?? '');

  return rowIndex => {
    const row = table.rows[rowIndex];
    const kind = classifyRow(table, rowIndex, nameIndex);
    if (kind === 'packet') {
      return readPacketRow(row, headingType);
    }
    const value = row.cells.filter(Boolean).join(', ');
    if (kind === 'heading') {
      headingType = readHeadingType(value);
    }
    const code = PROBLEM_BY_ROW_KIND[kind];
    return { fields: null, problems: code ? [{ code, value }] : [] };
  };
};

/**
 * Reads the included `tables` with their columns' mapping. Resolves to `packets`
 * and `problems`, each `{code, sheetName, rowNumber, columnName, field, value}`.
 */
export const readPackets = async (tables, keepsUnmappedColumns, onProgress) => {
  const sources = tables
    .filter(table => table.isIncluded)
    .flatMap(table => {
      const readRow = createRowReader(table, keepsUnmappedColumns);
      return table.rows.map((_, rowIndex) => ({ table, rowIndex, readRow }));
    });
  const problems = [];

  const readPacket = ({ table, rowIndex, readRow }) => {
    const result = readRow(rowIndex);
    for (const { code, column, value } of result.problems) {
      problems.push({
        code,
        sheetName: table.sheetName,
        rowNumber: table.rows[rowIndex].rowNumber,
        columnName: column ? getColumnName(column) : null,
        field: column?.field ?? null,
        value,
      });
    }
    return result.fields;
  };

  const packets = await mapInBatches(
    sources,
    batch => batch.map(readPacket).filter(Boolean),
    onProgress,
  );
  return { packets, problems };
};
