import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { parseSpreadsheet } from '../../src/spreadsheet';

export const readFixture = fileName =>
  Uint8Array.from(
    readFileSync(path.join(__dirname, '../fixtures/spreadsheets', fileName)),
  );

export const toBytes = (text, encoding = 'utf8') =>
  Uint8Array.from(Buffer.from(text, encoding));

export const parseLines = (lines, units = 'metric') =>
  parseSpreadsheet(toBytes(lines.join('\n')), { units });

/** Imports one packet that has `cell` under `header`. */
export const parseCell = async (header, cell, units) => {
  const { packets, errors } = await parseLines(
    [`Name\t${header}`, `Kale\t${cell}`],
    units,
  );
  return { packet: packets[0], errors };
};

export const createArchive = textsByPath =>
  zipSync(
    Object.fromEntries(
      Object.entries(textsByPath).map(([name, text]) => [name, strToU8(text)]),
    ),
    { level: 1 },
  );

const RELATIONSHIPS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const writeRow = (cells, rowIndex) => {
  const cellsXml = cells.map(
    (text, index) =>
      `<c r="${String.fromCharCode(65 + index)}${rowIndex + 1}" t="inlineStr"><is><t>${text}</t></is></c>`,
  );
  return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
};

/** Builds an .xlsx file with one sheet of text cells. */
export const createWorkbook = rows =>
  createArchive({
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows.map(writeRow).join('')}</sheetData></worksheet>`,
  });

/** Lists a header and `rowCount` rows of distinct packets. */
export const createSeedRows = rowCount => [
  ['Name', 'Variety', 'Sow outdoors'],
  ...Array.from({ length: rowCount }, (_, index) => [
    'Carrot',
    `Trial ${index + 1}`,
    'Mar-Jun',
  ]),
];

export const toCsv = rows => rows.map(cells => cells.join(',')).join('\n');
