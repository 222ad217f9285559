// eslint-disable-next-line no-control-regex -- the server rejects NUL
const INVISIBLE_PATTERN = /[\x00-\x08\x0e-\x1f\u200b\ufeff]/g;

/** Returns `{rowNumber, cells}` with trimmed cells, or null for an empty row. */
export const createRow = (rawCells, rowNumber) => {
  const cells = rawCells.map(
    cell => cell && cell.replace(INVISIBLE_PATTERN, '').trim(),
  );
  return cells.some(Boolean) ? { rowNumber, cells } : null;
};

export const getCell = (row, columnIndex) => row.cells[columnIndex] ?? '';

export const countCells = row => row.cells.filter(Boolean).length;

/** Gives the spreadsheet name of a column: A for 0, AA for 26. */
export const getColumnLetter = columnIndex =>
  (columnIndex >= 26 ? getColumnLetter(Math.floor(columnIndex / 26) - 1) : '') +
  String.fromCharCode(65 + (columnIndex % 26));

// Each section may repeat the header, with its own name in the first cell.
export const repeatsHeader = (row, headerRow) =>
  headerRow !== null &&
  headerRow.cells.filter((cell, index) => cell && cell === getCell(row, index))
    .length >
    countCells(headerRow) / 2;
