import { findTable, namesCrop } from './findTable';
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from './limits';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';
import { Refusal } from './Refusal';
import { suggestColumns } from './suggestColumns';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// The container of .xls files and of encrypted .xlsx files.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const hasSignature = (bytes, signature) =>
  signature.every((byte, index) => bytes[index] === byte);

export const checkFileSize = byteCount => {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new Refusal('fileTooLarge');
  }
};

const readSheets = (bytes, onProgress) => {
  checkFileSize(bytes.length);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new Refusal('otherWorkbook');
  }
  return hasSignature(bytes, ZIP_SIGNATURE)
    ? readWorkbook(bytes, onProgress)
    : readDelimitedText(bytes, onProgress);
};

export const hasNameColumn = table =>
  table.columns.some(({ field }) => field === 'name');

const hasCrops = ({ columns }) =>
  columns.some(({ samples }) => samples.some(namesCrop));

// Prose splits at its commas, into another number of cells on every line.
const isProse = table => {
  const cellCounts = new Set(table.rows.map(({ cells }) => cells.length));
  return (
    table.sheetName === null &&
    table.columns.every(({ field }) => field === null) &&
    (cellCounts.size > 1 || cellCounts.has(1))
  );
};

// A cover sheet may mention crops, or have "Seeds" above a few lines of text.
const isSeedList = table =>
  hasNameColumn(table) &&
  table.headerRow !== null &&
  (table.columns.length > 1 || hasCrops(table));

/**
 * Reads a file into one table for each sheet with data: `{sheetName, headerRow,
 * rows, columns, isIncluded}`. Rejects with a Refusal. The reader awaits
 * `onProgress(fraction)`, so a caller can let the screen update.
 */
export const readTables = async (bytes, units, onProgress) => {
  const sheets = await readSheets(bytes, onProgress);
  const foundTables = sheets
    .filter(({ rows }) => rows.length > 0)
    .map(({ sheetName, rows }) => ({ sheetName, ...findTable(rows) }))
    .filter(({ rows }) => rows.length > 0);
  const rowCount = foundTables.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount === 0 || rowCount > MAX_ROW_COUNT) {
    throw new Refusal(rowCount === 0 ? 'noRows' : 'tooManyRows');
  }
  const tables = foundTables.map(table => ({
    ...table,
    columns: suggestColumns(table, units),
  }));
  if (isProse(tables[0])) {
    throw new Refusal('notSpreadsheet');
  }
  const fallbackTable = tables.some(isSeedList)
    ? null
    : (tables.find(hasNameColumn) ?? tables[0]);
  return tables.map(table => ({
    ...table,
    isIncluded: isSeedList(table) || table === fallbackTable,
  }));
};
