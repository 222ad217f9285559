import {
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  MAX_WORKBOOK_XML_BYTE_COUNT,
} from './limits';

const MESSAGES = {
  fileTooLarge: `The file has more than ${MAX_FILE_BYTE_COUNT} bytes`,
  tooManyRows: `The file has more than ${MAX_ROW_COUNT} data rows`,
  workbookTooLarge: `The workbook unzips to more than ${MAX_WORKBOOK_XML_BYTE_COUNT} bytes`,
  notSpreadsheet: 'The file is not a CSV, TSV or .xlsx spreadsheet',
  otherWorkbook:
    'The file is an .xls, .ods, .numbers or encrypted workbook; save it as .xlsx or CSV',
  damagedWorkbook: 'The file is not a valid .xlsx workbook',
  unclosedQuote: 'A quoted cell has no closing quotation mark',
  noRows: 'The file has no data rows',
};

/** The reason why no row of a file can be imported. `code` is a key of MESSAGES. */
export class Refusal extends Error {
  constructor(code, { rowNumber = null, cause } = {}) {
    super(MESSAGES[code] + (rowNumber ? ` in row ${rowNumber}` : ''));
    this.name = 'Refusal';
    this.code = code;
    this.rowNumber = rowNumber;
    this.cause = cause;
  }
}
