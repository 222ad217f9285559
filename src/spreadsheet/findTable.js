import { findCrop } from '../crops';
import { getMonth } from '../utils/dates';
import { ALL_MONTHS } from '../utils/months';
import { describeHeader, isQualifier } from './describeHeader';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import { countCells, getCell } from './rows';
import {
  findConcept,
  HEADER_TERMS,
  normalizeWords,
  TYPE_TERMS,
} from './vocabulary';

const MIN_MONTH_COLUMN_COUNT = 3;
const MAX_NAME_LENGTH = 80;
const MONTH_INITIALS = 'jfmamjjasond';

export const namesCrop = cell =>
  cell.length <= MAX_NAME_LENGTH && findCrop(cell) !== null;

// Initials, numbers and dates name months only as a run of all twelve.
const isMonthLabel = (cell, month) =>
  cell.toLowerCase() === MONTH_INITIALS[month - 1] ||
  Number(cell) === month ||
  (/^\d{4}-\d\d-01$/.test(cell) && getMonth(cell) === month);

/** Gives the month that each header stands for, or null. */
const findHeaderMonths = headers => {
  const months = headers.map(header => describeHeader(header).month);
  for (let index = 0; index + ALL_MONTHS.length <= headers.length; index++) {
    const run = headers.slice(index, index + ALL_MONTHS.length);
    if (run.every((cell, offset) => isMonthLabel(cell, offset + 1))) {
      months.splice(index, run.length, ...ALL_MONTHS);
    }
  }
  const hasMonthColumns =
    new Set(months.filter(Boolean)).size >= MIN_MONTH_COLUMN_COUNT;
  return hasMonthColumns ? months : months.map(() => null);
};

// "Name" and "Variety" are never data, while "Vegetable" and "Outdoors" may be.
const isNameHeader = cell => {
  const words = normalizeWords(cell.slice(0, MAX_NAME_LENGTH));
  return (
    (HEADER_TERMS.name.matches(words) || HEADER_TERMS.variety.matches(words)) &&
    findConcept(TYPE_TERMS, words) === null
  );
};

/** Counts the known headers among `cells`; a row about a crop scores 0. */
export const scoreHeader = cells => {
  const hasCrop = cells.some(
    cell => namesCrop(cell) && !describeHeader(cell).isKnown,
  );
  if (hasCrop && !cells.some(isNameHeader)) {
    return 0;
  }
  const fields = cells.flatMap(cell => describeHeader(cell).fields[0] ?? []);
  return new Set(fields).size + findHeaderMonths(cells).filter(Boolean).length;
};

const findBestIndex = scores => {
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : null;
};

// Returns null for a list without a header.
const findHeaderIndex = (rows, width, isWide) => {
  // A lone cell above a wider table is a title, even when it says "Seeds".
  const scores = rows.map(row =>
    countCells(row) > 1 || width === 1 ? scoreHeader(row.cells) : 0,
  );
  const nameScores = rows.map((row, index) =>
    isWide(row) && row.cells.some(isNameHeader) ? scores[index] : 0,
  );
  // Words that are all unknown are a header unless they look like data.
  const wideIndex = rows.findIndex(isWide);
  const isUnknownHeader =
    width > 1 &&
    !rows[wideIndex].cells.some(cell => /\d/.test(cell) || namesCrop(cell));
  return (
    findBestIndex(nameScores) ??
    findBestIndex(scores) ??
    (isUnknownHeader ? wideIndex : null)
  );
};

const isLowerHeader = (row, upperRow) => {
  const months = findHeaderMonths(row.cells);
  const isHeaderCell = (cell, index) =>
    months[index] ||
    isQualifier(cell) ||
    describeHeader(cell).fields.length > 0;
  const nameIndex = upperRow.cells.findIndex(cell =>
    ['name', 'variety'].includes(describeHeader(cell).fields[0]),
  );
  return (
    getCell(row, nameIndex) === '' &&
    !row.cells.some(namesCrop) &&
    (countCells(row) > 1 || row.cells.some(isQualifier)) &&
    row.cells.every((cell, index) => !cell || isHeaderCell(cell, index))
  );
};

const isUpperHeader = (row, lowerRow) =>
  row.rowNumber === lowerRow.rowNumber - 1 &&
  scoreHeader(row.cells) > 0 &&
  row.cells.slice(1).some(cell => describeHeader(cell).isKnown);

// A merged cell holds its text in the first of the columns that it spans.
const joinHeaders = (upperRow, lowerRow) => {
  const columnCount = Math.max(upperRow.cells.length, lowerRow.cells.length);
  const cells = Array.from({ length: columnCount }, (_, index) =>
    getCell(lowerRow, index),
  );
  const months = findHeaderMonths(cells);
  let group = '';
  const headers = cells.map((cell, index) => {
    group = getCell(upperRow, index) || group;
    return months[index] || isQualifier(cell)
      ? `${group} ${cell}`.trim()
      : cell || getCell(upperRow, index);
  });
  return { headers, months };
};

const readHeaders = (rows, index) => {
  const [previous, row, next] = [rows[index - 1], rows[index], rows[index + 1]];
  if (next && isLowerHeader(next, row)) {
    return { ...joinHeaders(row, next), headerRow: next };
  }
  if (previous && isUpperHeader(previous, row)) {
    return { ...joinHeaders(previous, row), headerRow: row };
  }
  const months = findHeaderMonths(row.cells);
  return { headers: row.cells, months, headerRow: row };
};

/**
 * Splits the non-empty `rows` of a sheet into `headers`, their `months` and the
 * data `rows`. A list without a header gets a null `headerRow`.
 */
export const findTable = rows => {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const width = Math.max(...topRows.map(countCells));
  const isWide = row => countCells(row) > width / 2;
  const hasCrop = row => row.cells.some(namesCrop);
  const index = findHeaderIndex(topRows, width, isWide);
  if (index === null) {
    const startIndex = rows.findIndex(row => isWide(row) || hasCrop(row));
    const dataRows = rows.slice(startIndex);
    return { headers: [], months: [], headerRow: null, rows: dataRows };
  }
  const header = readHeaders(rows, index);
  // Sorting a sheet can leave packets above its header.
  const rowsAbove = rows
    .slice(0, index)
    .filter(row => countCells(row) > 1 && isWide(row) && hasCrop(row));
  const rowsBelow = rows.slice(rows.indexOf(header.headerRow) + 1);
  return { ...header, rows: [...rowsAbove, ...rowsBelow] };
};
