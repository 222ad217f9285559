import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { MAX_RAW_ROW_COUNT, MAX_WORKBOOK_XML_BYTE_COUNT } from './limits';
import { Refusal } from './Refusal';
import { createRow } from './rows';

const DATA_ENTRY_PATTERN =
  /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/)?[^/]+\.xml)$/;
const OTHER_WORKBOOK_ENTRY_PATTERN =
  /^(content\.xml|xl\/workbook\.bin|Index\/.*\.iwa)$/;

// The archive's directory states each size, so nothing is inflated for this.
const checkEntries = bytes => {
  const entries = [];
  unzipSync(bytes, {
    filter: entry => {
      entries.push(entry);
      return false;
    },
  });
  if (!entries.some(({ name }) => name === 'xl/workbook.xml')) {
    const isWorkbook = entries.some(({ name }) =>
      OTHER_WORKBOOK_ENTRY_PATTERN.test(name),
    );
    throw new Refusal(isWorkbook ? 'otherWorkbook' : 'notSpreadsheet');
  }
  const xmlByteCount = entries
    .filter(({ name }) => DATA_ENTRY_PATTERN.test(name))
    .reduce((sum, { originalSize }) => sum + originalSize, 0);
  if (xmlByteCount > MAX_WORKBOOK_XML_BYTE_COUNT) {
    throw new Refusal('workbookTooLarge');
  }
};

// Counting rows that hold a value is far quicker than parsing them.
const checkRowCount = files => {
  const filledRows = Object.keys(files)
    .filter(name => name.startsWith('xl/worksheets/'))
    .flatMap(name => strFromU8(files[name], true).split('</row>'))
    .filter(xml => /<v>[^<]|<is>/.test(xml));
  if (filledRows.length > MAX_RAW_ROW_COUNT) {
    throw new Refusal('tooManyRows');
  }
};

const formatCell = value => {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  // Excel shows 15 digits; the rest is binary error.
  return typeof value === 'number'
    ? String(Number(value.toPrecision(15)))
    : String(value ?? '').replace(/\r\n?/g, '\n');
};

const parseSheets = async (bytes, onProgress) => {
  checkEntries(bytes);
  const files = unzipSync(bytes, {
    filter: ({ name }) => DATA_ENTRY_PATTERN.test(name),
  });
  checkRowCount(files);
  await onProgress(0.2);
  // read-excel-file inflates a large entry in a Web Worker, which Hermes lacks,
  // so it gets an archive without compression.
  const archive = zipSync(files, { level: 0 });
  await onProgress(0.3);
  const sheets = await readXlsxFile(archive);
  await onProgress(0.9);
  return sheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    rows: data
      .map((cells, index) => createRow(cells.map(formatCell), index + 1))
      .filter(Boolean),
  }));
};

/** Reads every sheet of an .xlsx file. A date cell becomes `YYYY-MM-DD`. */
export const readWorkbook = (bytes, onProgress) =>
  parseSheets(bytes, onProgress).catch(error => {
    throw error instanceof Refusal
      ? error
      : new Refusal('damagedWorkbook', { cause: error });
  });
