import { zipSync } from 'fflate';
import { parseSpreadsheet, readTables } from '../../src/spreadsheet';
import expectedByFileName from '../fixtures/spreadsheets/expected.json';
import {
  createArchive,
  createSeedRows,
  createWorkbook,
  parseLines,
  readFixture,
  toBytes,
  toCsv,
} from './spreadsheetFiles';

const parseBytes = bytes => parseSpreadsheet(bytes, { units: 'metric' });

test.each(Object.entries(expectedByFileName))(
  '%s gives its expected packets without errors',
  async (fileName, expectedPackets) => {
    const result = await parseBytes(readFixture(fileName));

    expect(result).toMatchObject({ packets: expectedPackets, errors: [] });
  },
);

describe('encodings', () => {
  const encoders = {
    'UTF-8': text => toBytes(text),
    'UTF-8 with a byte order mark': text => toBytes(`\ufeff${text}`),
    'UTF-16LE': text => toBytes(`\ufeff${text}`, 'utf16le'),
    'UTF-16LE without a byte order mark': text => toBytes(text, 'utf16le'),
    'UTF-16BE': text =>
      Uint8Array.from(Buffer.from(`\ufeff${text}`, 'utf16le').swap16()),
    'Windows-1252': text =>
      toBytes(text.replace('œ', '\x9c').replace('’', '\x92'), 'latin1'),
  };
  const names = ['Gardener’s Delight', 'Maïs', 'Weißkohl', 'Cœur', 'Thé'];

  describe.each(Object.entries(encoders))('%s', (_, encodeText) => {
    test.each(names)('keeps %s in a two-line file', async name => {
      const { packets } = await parseBytes(encodeText(`Nr;Name\r\n1;${name}`));

      expect(packets[0].name).toBe(name);
    });

    test('keeps the only accent, in the last of 500 rows', async () => {
      const text = `${toCsv(createSeedRows(500))}\nMöhre,,\n`;

      const { packets } = await parseBytes(encodeText(text));

      expect(packets[500].name).toBe('Möhre');
    });
  });
});

describe('delimited text', () => {
  test.each([';', '\t', '|'])('is split at %j beside commas', async mark => {
    const { packets } = await parseLines([
      'Seeds, bulbs, and more',
      `Name${mark}Depth (cm)${mark}Sow`,
      `Pea${mark}2,5${mark}Mar, Apr, Jun`,
    ]);

    expect(packets).toMatchObject([
      { name: 'Pea', depthMm: 25, sowOutdoorMonths: [3, 4, 6] },
    ]);
  });

  test('may mix its line endings', async () => {
    const bytes = toBytes('Name,Brand\rPea,A\r\nKale,B\nLeek,C');

    const { packets } = await parseBytes(bytes);

    expect(packets.map(packet => packet.brand)).toEqual(['A', 'B', 'C']);
  });

  test('keeps multi-line cells whole across chunks', async () => {
    const rows = Array(9000).fill('Pea,"Tall, ""sweet""\nNeeds a net"');

    const { packets } = await parseLines(['Name,Notes', ...rows]);

    expect(packets).toHaveLength(9000);
    expect(new Set(packets.map(packet => packet.notes))).toEqual(
      new Set(['Tall, "sweet"\nNeeds a net']),
    );
  });

  test('counts a line break that spans two chunks once', async () => {
    const start = 'Name,Notes\r\nPea,'.padEnd(128 * 1024 - 1, ' ');

    const { errors } = await parseBytes(toBytes(`${start}\r\n,Mystery`));

    expect(errors).toMatchObject([{ code: 'missingName', rowNumber: 3 }]);
  });

  test('reports progress while a large file is read', async () => {
    const fractions = [];

    await readTables(
      toBytes(toCsv(createSeedRows(12000))),
      'metric',
      fraction => fractions.push(Math.round(fraction * 10)),
    );

    expect(fractions).toEqual([4, 8, 10]);
  });
});

describe('workbooks', () => {
  test('date and percentage cells keep their values', async () => {
    const { packets } = await parseBytes(readFixture('several-sheets.xlsx'));

    expect(packets.slice(0, 2)).toMatchObject([
      { bestBefore: '2028-03-04', germinationRatePercent: 85, depthMm: 5 },
      { variety: '1500', sowOutdoorMonths: [4], bestBefore: '2029-12-31' },
    ]);
  });

  test("a sheet's name gives the type of an unknown crop", async () => {
    const { packets } = await parseBytes(readFixture('several-sheets.xlsx'));

    expect(packets[3]).toMatchObject({ name: 'Huacatl mix', type: 'herb' });
  });

  test('a sheet that is no seed list is listed and left out', async () => {
    const { errors } = await parseBytes(readFixture('several-sheets.xlsx'));

    expect(errors).toMatchObject([{ sheetName: 'Read me' }]);
  });

  test('merged headers apply to the columns below them', async () => {
    const result = await parseBytes(readFixture('merged-headers.xlsx'));

    expect(result).toMatchObject({
      errors: [],
      packets: [
        {
          name: 'Möhre',
          sowOutdoorMonths: [3, 4, 5, 6],
          rowSpacingMm: 300,
          plantSpacingMm: 50,
          bestBefore: '2028-02-01',
        },
        { sowOutdoorMonths: [9, 10, 11, 12, 1, 2], plantSpacingMm: 25 },
      ],
    });
  });
});

describe('refusals', () => {
  const createOversizedWorkbook = () =>
    zipSync(
      {
        'xl/workbook.xml': new Uint8Array(1),
        'xl/worksheets/sheet1.xml': new Uint8Array(65 * 2 ** 20),
      },
      { level: 1 },
    );

  test.each([
    ['over 30 MB', () => new Uint8Array(30 * 2 ** 20 + 1), 'fileTooLarge'],
    [
      'with 20,001 rows',
      () => toBytes(toCsv(createSeedRows(20001))),
      'tooManyRows',
    ],
    [
      'with 25,000 workbook rows',
      () => createWorkbook(createSeedRows(25000)),
      'tooManyRows',
    ],
    ['that unzips to 65 MB', createOversizedWorkbook, 'workbookTooLarge'],
    [
      'that is a JPEG',
      () => toBytes('\xff\xd8\xff\xe0\0\x10JFIF\0\x01\x01\0\0\x01', 'latin1'),
      'notSpreadsheet',
    ],
    ['that is a PDF', () => toBytes('%PDF-1.7\n1 0 obj'), 'notSpreadsheet'],
    ['that is JSON', () => toBytes('[{"name":"Pea"}]'), 'notSpreadsheet'],
    [
      'that is a letter',
      () => toBytes('Dear all,\nthank you, and see you soon.\nGoodbye'),
      'notSpreadsheet',
    ],
    [
      'that is a Word document',
      () => createArchive({ 'word/document.xml': '<document/>' }),
      'notSpreadsheet',
    ],
    [
      'that is an .ods workbook',
      () => createArchive({ 'content.xml': '<content/>' }),
      'otherWorkbook',
    ],
    [
      'that is an .xls workbook',
      () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1),
      'otherWorkbook',
    ],
    [
      'that is half a workbook',
      () => readFixture('merged-headers.xlsx').slice(0, 2000),
      'damagedWorkbook',
    ],
    ['that is empty', () => new Uint8Array(0), 'noRows'],
    ['with only a header', () => toBytes('Name,Variety\n'), 'noRows'],
  ])('a file %s is refused', async (_, createBytes, code) => {
    const result = await parseBytes(createBytes());

    expect(result).toMatchObject({ packets: [], errors: [{ code }] });
  });

  test('an unclosed quotation mark is refused with its row', async () => {
    const { errors } = await parseLines(['Name', 'Pea', '"Kale', 'Leek']);

    expect(errors).toMatchObject([{ code: 'unclosedQuote', rowNumber: 3 }]);
  });

  test('exactly 20,000 rows are accepted', async () => {
    const { packets } = await parseBytes(toBytes(toCsv(createSeedRows(20000))));

    expect(packets).toHaveLength(20000);
  });
});
