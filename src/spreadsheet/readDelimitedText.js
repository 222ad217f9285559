import Papa from 'papaparse';
import { decodeText } from './decodeText';
import { scoreHeader } from './findTable';
import { HEADER_SEARCH_ROW_COUNT, MAX_RAW_ROW_COUNT } from './limits';
import { Refusal } from './Refusal';
import { createRow } from './rows';

const DELIMITERS = ['\t', ';', ',', '|'];
const PREVIEW_LENGTH = 16 * 1024;
const CHUNK_LENGTH = 128 * 1024;

// eslint-disable-next-line no-control-regex -- binary files contain these
const BINARY_PATTERN = /[\x00-\x08\x0e-\x19]/g;
const MAX_BINARY_SHARE = 0.01;
const OTHER_FORMAT_PATTERN = /^\s*(%PDF|<[?!a-z]|\{\s*["\\]|\[\s*[[{"])/i;

const isSpreadsheetText = preview =>
  !OTHER_FORMAT_PATTERN.test(preview) &&
  (preview.match(BINARY_PATTERN)?.length ?? 0) <=
    Math.max(preview.length * MAX_BINARY_SHARE, 1);

// Papa's own guess fails on a title row and on decimal commas. The right
// delimiter gives the best header, and otherwise splits the most rows.
const findDelimiter = preview => {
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

const parseRows = (text, delimiter, onProgress) =>
  new Promise((resolve, reject) => {
    const rows = [];
    let recordCount = 0;

    const addChunk = ({ data, errors }) => {
      // A later error belongs to the record that the next chunk completes.
      const quoteError = errors.find(error => error.row < data.length);
      if (quoteError) {
        const rowNumber = recordCount + quoteError.row + 1;
        throw new Refusal('unclosedQuote', { rowNumber });
      }
      for (const cells of data) {
        recordCount += 1;
        const row = createRow(cells, recordCount);
        if (row) {
          rows.push(row);
        }
      }
      if (rows.length > MAX_RAW_ROW_COUNT) {
        throw new Refusal('tooManyRows');
      }
    };

    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (results, parser) => {
        parser.pause();
        Promise.resolve(results)
          .then(addChunk)
          .then(() => onProgress(results.meta.cursor / text.length))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });

/** Reads a CSV or TSV file as one sheet. */
export const readDelimitedText = async (bytes, onProgress) => {
  const text = decodeText(bytes).replace(/\r+\n?/g, '\n');
  const preview = text.slice(0, PREVIEW_LENGTH);
  if (!isSpreadsheetText(preview)) {
    throw new Refusal('notSpreadsheet');
  }
  const rows = await parseRows(text, findDelimiter(preview), onProgress);
  return [{ sheetName: null, rows }];
};
