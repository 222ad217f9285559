import { findCrop } from '../crops';
import { expandMonthRange } from '../utils/months';
import { EMPTY_PACKET_FIELDS, MONTH_FIELD_BY_WINDOW } from '../utils/packets';
import { truncateText } from '../utils/text';
import { unescapeCell } from './cellEscaping';
import { readCell } from './cells/readCell';
import { MAX_NOTES_LENGTH } from './cells/textCells';
import { getCell } from './rows';

const DEFAULT_SOWING_METHODS = ['outdoor'];

const joinLists = (first = [], second) => [...new Set([...first, ...second])];

const addValues = (values, newValues, column) => {
  for (const [field, value] of Object.entries(newValues)) {
    if (Array.isArray(value)) {
      const startMonth = column.isRangeEnd && values[field]?.at(-1);
      values[field] = joinLists(
        values[field],
        Number.isInteger(startMonth)
          ? expandMonthRange(startMonth, value.at(-1))
          : value,
      );
    } else if (field === column.field || values[field] === undefined) {
      values[field] = value;
    }
  }
};

const toPacketFields = (
  { sowingMonths = [], sowingMethods, ...values },
  type,
) => {
  const fields = { ...EMPTY_PACKET_FIELDS, ...values };
  for (const method of sowingMethods ?? DEFAULT_SOWING_METHODS) {
    const field = MONTH_FIELD_BY_WINDOW[method];
    fields[field] = joinLists(fields[field], sowingMonths);
  }
  fields.type =
    values.type ??
    (findCrop(fields.name) ?? findCrop(fields.variety))?.type ??
    type ??
    fields.type;
  return fields;
};

// A maximum below the minimum, from two columns that are each valid.
const hasReversedTemperatures = (values, newValues) => {
  const minC = newValues.germTempMinC ?? values.germTempMinC ?? -Infinity;
  const maxC = newValues.germTempMaxC ?? values.germTempMaxC ?? Infinity;
  return minC > maxC;
};

const labelCell = (cell, { header }) =>
  header ? `${header}: ${unescapeCell(cell)}` : unescapeCell(cell);

/**
 * Returns a function from a row of `table` and its heading's type to `{fields,
 * problems}`. Whatever cannot be read goes into the notes.
 */
export const createPacketRowReader = (table, keepsUnmappedColumns) => {
  const hasSowingMonthsColumn = table.columns.some(
    ({ field }) => field === 'sowingMonths',
  );
  // Most columns repeat a few values, so each distinct cell is read once.
  const columns = table.columns
    .map(column => ({
      ...column,
      hasSowingMonthsColumn,
      resultsByCell: new Map(),
    }))
    .sort((first, second) => (first.month ?? 0) - (second.month ?? 0));
  const notesColumns = columns.filter(({ field }) => field === 'notes');
  const notesColumn =
    notesColumns.find(column => !column.isSecondChoice) ?? notesColumns[0];

  // A result without values leaves the cell for the notes.
  const getResult = (cell, column, values) => {
    if (column.field === null) {
      // A cell beyond the header usually follows an unquoted delimiter.
      const isExtra = table.headerRow && column.index >= table.headers.length;
      return isExtra ? { problem: 'extraCell' } : {};
    }
    if (column.field === 'notes' && column !== notesColumn) {
      return {};
    }
    if (!column.resultsByCell.has(cell)) {
      column.resultsByCell.set(cell, readCell(cell, column));
    }
    const result = column.resultsByCell.get(cell);
    return result.values && hasReversedTemperatures(values, result.values)
      ? { problem: 'outOfRange' }
      : result;
  };

  return (row, headingType) => {
    const values = {};
    const problems = [];
    const noteLines = [];
    for (const column of columns.filter(({ index }) => getCell(row, index))) {
      const cell = getCell(row, column.index);
      const result = getResult(cell, column, values);
      const { values: newValues, problem, isKeptInNotes } = result;
      if (newValues) {
        addValues(values, newValues, column);
      }
      if (problem) {
        problems.push({ code: problem, column, value: cell });
      }
      const isNote = !newValues && (column.field || keepsUnmappedColumns);
      if (problem || isKeptInNotes || isNote) {
        noteLines.push(labelCell(cell, column));
      }
    }
    const notes = [values.notes, ...noteLines].filter(Boolean).join('\n');
    if (notes.length > MAX_NOTES_LENGTH) {
      const value = notes.slice(MAX_NOTES_LENGTH);
      problems.push({ code: 'notesTooLong', column: notesColumn, value });
    }
    values.notes = truncateText(notes, MAX_NOTES_LENGTH) || null;
    return { fields: toPacketFields(values, headingType), problems };
  };
};
