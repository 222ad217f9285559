import { readBoolean } from './cells/choiceCells';
import { isPlaceholder, isPunctuation } from './cells/readCell';
import { namesCrop } from './findTable';
import { countCells, getCell, repeatsHeader } from './rows';
import {
  findConcept,
  normalizeWords,
  TYPE_TERMS,
  VALUE_TERMS,
} from './vocabulary';

const MAX_HEADING_WORD_COUNT = 3;
const MAX_FOOTNOTE_ROW_COUNT = 3;

/** Reads a heading or sheet name such as "Herbs" as a packet type, or null. */
export const readHeadingType = text => {
  const words = normalizeWords(text);
  return words.split(' ').length > MAX_HEADING_WORD_COUNT || namesCrop(text)
    ? null
    : findConcept(TYPE_TERMS, words);
};

const isRule = row => row.cells.every(cell => /^[-–—=_*`~#.]*$/.test(cell));

// Prepared rows hold a running number, unticked boxes or formulas that give 0.
const isBlankTemplate = (row, columns) =>
  row.cells.every(
    (cell, index) =>
      !cell ||
      isPlaceholder(cell) ||
      readBoolean(cell) === false ||
      (columns[index].field === null && /^\d+$/.test(cell)),
  );

const isTotal = row => {
  const texts = row.cells.filter(cell => /[a-z]{3}/i.test(cell));
  return (
    texts.length === 1 &&
    VALUE_TERMS.total.matches(normalizeWords(texts[0].replace(/\d/g, '')))
  );
};

// Text alone in its row, set off from the end of the table by an empty row.
const isFootnote = (row, rowIndex, rows) => {
  const previousRow = rows[rowIndex - 1];
  return (
    rows.length - rowIndex <= MAX_FOOTNOTE_ROW_COUNT &&
    previousRow !== undefined &&
    previousRow.rowNumber < row.rowNumber - 1 &&
    row.cells.some(cell => cell.split(' ').length > 2 || cell.includes(':')) &&
    !row.cells.some(namesCrop)
  );
};

/**
 * Tells what a data row is: a 'packet', a 'heading' above packets, a 'remark'
 * such as a total, 'nameless', or 'blank' when it has nothing to import.
 */
export const classifyRow = (table, rowIndex, nameIndex) => {
  const { rows, columns, headerRow } = table;
  const row = rows[rowIndex];
  if (repeatsHeader(row, headerRow) || isRule(row)) {
    return 'blank';
  }
  const cellCount = countCells(row);
  if (cellCount === 1 && columns.length > 1) {
    if (readHeadingType(row.cells.find(Boolean))) {
      return 'heading';
    }
    if (isFootnote(row, rowIndex, rows)) {
      return 'remark';
    }
  }
  const name = getCell(row, nameIndex);
  if (
    (!name || rowIndex === rows.length - 1 || cellCount < 3) &&
    isTotal(row)
  ) {
    return 'remark';
  }
  if (name && !isPunctuation(name)) {
    return 'packet';
  }
  return isBlankTemplate(row, columns) ? 'blank' : 'nameless';
};
