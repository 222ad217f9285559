import { readMonths, readSowingMethod } from '../../parser/readers';
import { getMonth } from '../../utils/dates';
import { MONTH_FIELD_BY_WINDOW, SOWING_METHODS } from '../../utils/packets';
import {
  findConcept,
  HEADER_TERMS,
  MARK_TERMS_BY_LANGUAGE,
  normalizeWords,
  VALUE_TERMS,
} from '../vocabulary';
import { readBoolean } from './choiceCells';
import { readDateCell } from './dateCells';
import { readFrostOffsets } from './frostCells';
import { EMPTY, toResult, UNREADABLE } from './results';
import { getFieldMethod, readSowingClauses } from './sowingCells';

const FULL_DATE_PATTERN = /\d{4}\b.*\d|\d.*\b\d{4}|\d+\/\d+\/\d+|[a-z].*\d{4}/i;
const SYMBOLS_PATTERN = /^[^a-z0-9]+$/i;

const readMethodWords = words =>
  readSowingMethod(words) ??
  SOWING_METHODS.find(method => VALUE_TERMS[method].matches(words));

export const readSowingMethodCell = cell => {
  const words = normalizeWords(cell);
  const methods = VALUE_TERMS.bothMethods.matches(words)
    ? SOWING_METHODS
    : words
        .split(/ (?:or|and|of|en|oder|und|ou|et) /)
        .flatMap(text => (cell.includes('/') ? text.split(' ') : text))
        .map(readMethodWords)
        .filter(Boolean);
  return toResult('sowingMethods', methods.length > 0 ? methods : null);
};

const findMarkField = (mark, { field, language }) => {
  const windowName =
    findConcept(MARK_TERMS_BY_LANGUAGE[language], mark) ??
    ['indoor', 'outdoor', 'harvest', 'flowering', 'sowing'].find(concept =>
      HEADER_TERMS[concept].occursIn(mark),
    );
  if (windowName === 'sowing') {
    return field === 'harvestMonths' ? 'sowingMonths' : field;
  }
  return MONTH_FIELD_BY_WINDOW[
    windowName === 'flowering' ? 'harvest' : windowName
  ];
};

// A cell under a month's name: a tick, or letters such as "I" and "S/H".
const readMarkCell = (cell, column) => {
  const isTicked = readBoolean(cell) ?? (SYMBOLS_PATTERN.test(cell) || null);
  const marks = cell.split(/[,/+&;]/).map(normalizeWords);
  const fields = marks.map(mark => findMarkField(mark, column));
  if (fields.every(Boolean)) {
    return {
      values: Object.fromEntries(fields.map(field => [field, [column.month]])),
    };
  }
  if (isTicked === null) {
    return UNREADABLE;
  }
  return isTicked ? toResult(column.field, [column.month]) : EMPTY;
};

// The header may hold every word, and the cell only "6-8".
const readFrostCell = (cell, { field, header }) => {
  const offsets = readFrostOffsets(cell, header);
  const method = getFieldMethod(field);
  return offsets && method
    ? toResult('frostWindows', [{ method, ...offsets }])
    : null;
};

// Excel turns a typed "3-6" into a date, which then stands among other ranges.
const isConvertedRange = (cell, { samples }) =>
  /^\d{4}-\d\d-(0[2-9]|1[0-2])$/.test(cell) &&
  samples.some(sample => /^[\d\s,;-]{1,8}$/.test(sample));

// In "3/15" and "15.3." only one number can be the month.
const readMonthOfDay = cell => {
  const [month, day] = (/^(\d\d?)[/.](\d\d?)\.?$/.exec(cell) ?? [])
    .slice(1)
    .map(Number)
    .sort((first, second) => first - second);
  return month >= 1 && month <= 12 && day > 12 && day <= 31 ? [month] : [];
};

const readMonthList = (cell, { isDuration }) => {
  // Numbers under "weeks" or "days" are a duration, never months.
  if (isDuration && !/[a-z]/i.test(cell)) {
    return [];
  }
  const months = readMonths(cell.replace(/^(\d+)[.,]0+$/, '$1'));
  return months.length > 0 ? months : readMonthOfDay(cell);
};

const readMonthOfDate = (cell, column) => {
  if (isConvertedRange(cell, column)) {
    return UNREADABLE;
  }
  const { values, problem } = readDateCell(cell, column);
  return problem
    ? { problem }
    : toResult(column.field, [getMonth(values[column.field])]);
};

// A tick under "Indoors" gives the method for the months in another column.
const readMethodTick = (cell, { field, hasSowingMonthsColumn }) => {
  const isTicked = readBoolean(cell);
  if (isTicked === false) {
    return EMPTY;
  }
  return isTicked && hasSowingMonthsColumn && getFieldMethod(field)
    ? toResult('sowingMethods', [getFieldMethod(field)])
    : UNREADABLE;
};

export const readMonthsCell = (cell, column) => {
  if (column.month) {
    return readMarkCell(cell, column);
  }
  const result = readSowingClauses(cell, column) ?? readFrostCell(cell, column);
  if (result) {
    return result;
  }
  const months = readMonthList(cell, column);
  if (months.length > 0) {
    return toResult(column.field, months);
  }
  return FULL_DATE_PATTERN.test(cell)
    ? readMonthOfDate(cell, column)
    : readMethodTick(cell, column);
};
