import Papa from 'papaparse';
import { createDecoder } from './createDecoder';
import { scoreHeader } from './findTable';
import { HEADER_SEARCH_ROW_COUNT, MAX_RAW_ROW_COUNT } from './limits';
import { Refusal } from './Refusal';
import { createRow } from './rows';

const DELIMITERS = ['\t', ';', ',', '|'];
const PREVIEW_LENGTH = 16 * 1024;
const CHUNK_BYTE_COUNT = 128 * 1024;

// eslint-disable-next-line no-control-regex -- binary files contain these
const BINARY_PATTERN = /[\x00-\x08\x0e-\x19]/g;
const MAX_BINARY_SHARE = 0.01;
const OTHER_FORMAT_PATTERN = /^\s*(%PDF|<[?!a-z]|\{\s*["\\]|\[\s*[[{"])/i;

// A carriage return at the very end may be half of a line break.
const LINE_BREAK_PATTERN = /\r+\n|\r(?!\r*$)/g;

const isSpreadsheetText = preview =>
  !OTHER_FORMAT_PATTERN.test(preview) &&
  (preview.match(BINARY_PATTERN)?.length ?? 0) <=
    Math.max(preview.length * MAX_BINARY_SHARE, 1);

// Papa's own guess fails on a title row and on decimal commas. The right
// delimiter gives the best header, and otherwise splits the most rows.
const findDelimiter = text => {
  const preview = text.slice(0, PREVIEW_LENGTH);
  if (!isSpreadsheetText(preview)) {
    throw new Refusal('notSpreadsheet');
  }
  const scores = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse(preview, {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    const splitRows = data
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .filter(cells => cells.length > 1);
    const headerScore = Math.max(0, ...splitRows.map(scoreHeader));
    return headerScore * HEADER_SEARCH_ROW_COUNT + splitRows.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
};

// Returns the complete records of `text`, and the `rest` that starts the next.
const parseRecords = (text, delimiter, isLastChunk) => {
  const records = [];
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step: record => records.push(record),
  });
  if (!isLastChunk) {
    records.pop();
  }
  return { records, rest: text.slice(records.at(-1)?.meta.cursor ?? 0) };
};

/** Reads a CSV or TSV file as one sheet, in chunks so that it can stop early. */
export const readDelimitedText = async (bytes, onProgress) => {
  const decoder = createDecoder(bytes);
  const rows = [];
  let delimiter = null;
  let rest = '';
  let rowNumber = 0;
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, bytes.length);
    const isLastChunk = end === bytes.length;
    const chunk = decoder.decode(bytes.subarray(start, end), {
      stream: !isLastChunk,
    });
    const text = `${rest}${chunk}${isLastChunk ? '\n' : ''}`
      .replace(LINE_BREAK_PATTERN, '\n')
      .replace(/^\ufeff+/, '');
    delimiter ??= findDelimiter(text);
    const result = parseRecords(text, delimiter, isLastChunk);
    rest = result.rest;
    for (const { data, errors } of result.records) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new Refusal('unclosedQuote', { rowNumber });
      }
      const row = createRow(data, rowNumber);
      if (row) {
        rows.push(row);
      }
    }
    if (rows.length > MAX_RAW_ROW_COUNT) {
      throw new Refusal('tooManyRows');
    }
    await onProgress(end / bytes.length);
  }
  return [{ sheetName: null, rows }];
};
