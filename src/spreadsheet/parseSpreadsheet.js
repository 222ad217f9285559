import { getColumnName, readPackets } from './readPackets';
import { hasNameColumn, readTables } from './readTables';
import { Refusal } from './Refusal';

const CAUSES = {
  unreadable: 'cannot be read',
  outOfRange: 'is out of range',
  ambiguousDate: 'is ambiguous: the day or the month may come first',
  ambiguousNumber: 'is ambiguous: it has a decimal or a thousands separator',
  tooLong: 'is too long and was truncated',
  notesTooLong: 'exceeds the length of the notes and was left out',
  extraCell: 'lies beyond the last header',
  missingName: 'has no name',
  notPacket: 'is a total or a footnote',
};

const ignoreProgress = () => {};

const toError = problem => {
  const { code, rowNumber, columnName, value } = problem;
  const location = `Row ${rowNumber}${columnName ? `, ${columnName}` : ''}`;
  return { ...problem, message: `${location}: "${value}" ${CAUSES[code]}` };
};

const toSheetError = table => ({
  code: hasNameColumn(table) ? 'missingHeader' : 'missingNameColumn',
  sheetName: table.sheetName,
  rowNumber: null,
  message: `${table.sheetName ? `Sheet "${table.sheetName}"` : 'The file'} has no header that names the crop column`,
});

const parseTables = async tables => {
  const isReadable = table => table.isIncluded && hasNameColumn(table);
  const readableTables = tables.filter(isReadable);
  const { packets, problems } = await readPackets(
    readableTables,
    false,
    ignoreProgress,
  );
  return {
    packets,
    errors: [
      ...tables.filter(table => !isReadable(table)).map(toSheetError),
      ...problems.map(toError),
    ],
    unmappedColumns: readableTables
      .flatMap(table => table.columns)
      .filter(({ field, samples }) => field === null && samples.length > 0)
      .map(getColumnName),
  };
};

/**
 * Reads the CSV, TSV or .xlsx file in `bytes` with the suggested mapping. `units`
 * ('metric' or 'imperial') applies to numbers whose unit the file does not give.
 * Resolves to `{packets, errors, unmappedColumns}`; an error has a `code`, a
 * `rowNumber` and a `message`. A refused file gives one error and no packets.
 */
export const parseSpreadsheet = async (bytes, { units = 'metric' } = {}) => {
  try {
    return await parseTables(await readTables(bytes, units, ignoreProgress));
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const { code, rowNumber, message } = error;
    const errors = [{ code, rowNumber, message }];
    return { packets: [], errors, unmappedColumns: [] };
  }
};
