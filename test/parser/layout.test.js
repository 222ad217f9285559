import { parsePacket } from '../../src/parser';
import { DISTORTIONS } from './distortions';
import { createLine, parseBack } from './parseText';

// Cells are 250 pixels apart and rows 32; an empty cell is left out.
const createTable = rows =>
  rows.flatMap((cells, rowIndex) =>
    cells.flatMap((text, columnIndex) =>
      text
        ? [createLine(text, 40 + columnIndex * 250, 60 + rowIndex * 32)]
        : [],
    ),
  );

const EXPECTED_FIELDS = {
  sowOutdoorMonths: [3, 4],
  harvestMonths: [7, 8],
  depthMm: 10,
  rowSpacingMm: 300,
};

const TABLES = {
  'labels beside values': [
    ['Sow', 'Mar-Apr'],
    ['Harvest', 'Jul-Aug'],
    ['Depth', '1 cm'],
    ['Height', '50 cm'],
    ['Rows', '30 cm'],
  ],
  'labels above values': [
    ['Sow', 'Harvest', 'Height'],
    ['Mar-Apr', 'Jul-Aug', '50 cm'],
    ['Depth', 'Spacing', 'Rows'],
    ['1 cm', '', '30 cm'],
  ],
  'labels below values': [
    ['Mar-Apr', 'Jul-Aug', '50 cm'],
    ['Sow', 'Harvest', 'Height'],
    ['1 cm', '30 cm'],
    ['Depth', 'Rows'],
  ],
  'wrapped labels': [
    ['Sow', 'Harvest', 'Sowing', 'Row'],
    ['outdoors', '', 'Depth', 'Spacing'],
    ['Mar-Apr', 'Jul-Aug', '1 cm', '30 cm'],
  ],
  'two pairs in each row': [
    ['Sow', 'Mar-Apr', 'Depth', '1 cm'],
    ['Harvest', 'Jul-Aug', 'Rows', '30 cm'],
    ['Plant out', 'May', 'Height', '50 cm'],
  ],
  'two columns of prose': [
    ['Sow from March to', 'Harvest from July'],
    ['April, about 1 cm', 'to August, when'],
    ['deep, in rows 30', 'the roots are 15'],
    ['cm apart.', 'cm long.'],
  ],
};

describe.each(Object.entries(TABLES))('a back with %s', (_, rows) => {
  test('is read upright', () => {
    expect(parsePacket({ backLines: createTable(rows) })).toMatchObject(
      EXPECTED_FIELDS,
    );
  });

  test.each([
    'shuffled lines',
    'skewed by 3°',
    'skewed by -6°',
    'sideways edge text',
  ])('is read with %s', name => {
    const backLines = DISTORTIONS[name](createTable(rows));

    expect(parsePacket({ backLines })).toMatchObject(EXPECTED_FIELDS);
  });
});

test('reads a matrix by its row labels and column headers', () => {
  const backLines = createTable([
    ['', 'Sow', 'Plant out', 'Harvest'],
    ['Indoors', 'Feb-Mar', 'May', 'Jun'],
    ['Outdoors', 'Apr', '-', 'Jul-Aug'],
  ]);

  expect(parsePacket({ backLines })).toMatchObject({
    sowIndoorMonths: [2, 3],
    sowOutdoorMonths: [4],
    harvestMonths: [6, 7, 8],
  });
});

test('reads nothing from a month grid whose months are separate cells', () => {
  const months = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
  const backLines = createTable([['Sow', ...months], ['Harvest']]);

  expect(parsePacket({ backLines })).toMatchObject({
    sowOutdoorMonths: [],
    harvestMonths: [],
  });
});

test('pairs a block of labels with a block of values when there are no frames', () => {
  const fields = parseBack(
    'Sow\nHarvest\nDepth\nRows\nMar-Apr\nJul-Aug\n1 cm\n30 cm',
  );

  expect(fields).toMatchObject(EXPECTED_FIELDS);
});

test('joins a word that is hyphenated over two lines', () => {
  expect(parseBack('Der Reihenab-\nstand beträgt 30\ncm.').rowSpacingMm).toBe(
    300,
  );
});

test('keeps the dash of a range that wraps', () => {
  expect(parseBack('Sow March-\nMay').sowOutdoorMonths).toEqual([3, 4, 5]);
});

test('reads a date that runs along the edge, apart from the lines beside it', () => {
  const edgeLine = {
    text: 'Sow by 2029',
    frame: { left: 5, top: 40, width: 20, height: 120 },
  };
  const backLines = [edgeLine, ...createTable(TABLES['labels beside values'])];

  expect(parsePacket({ backLines })).toMatchObject({
    ...EXPECTED_FIELDS,
    bestBefore: '2029-12-31',
  });
});

test('gives the text of both sides in reading order', () => {
  const fields = parsePacket({
    frontLines: [createLine('Nantes', 40, 90), createLine('Carrot', 40, 20)],
    backLines: createTable([['Depth', '1 cm']]),
  });

  expect(fields.rawScanText).toBe('Carrot\nNantes\n\nDepth  1 cm');
});

test('keeps a column of labels and values apart from the prose beside it', () => {
  const backLines = createTable([
    ['Seed depth:', 'Sow outside 6 to'],
    ['1 cm', '8 weeks before your'],
    ['Row spacing:', 'first fall frost date.'],
    ['30 cm'],
  ]);

  expect(parsePacket({ backLines })).toMatchObject({
    depthMm: 10,
    rowSpacingMm: 300,
    frostWindows: [{ frostDateType: 'firstFrost', startWeekOffset: -8 }],
  });
});

test('gives a value to its column header rather than to a keyword on its left', () => {
  const backLines = createTable([
    ['Semez', 'Arrosez', 'Récoltez'],
    ['Mars à avril', "Jusqu'à la levée", 'Juillet à août'],
  ]);

  expect(parsePacket({ backLines }).harvestMonths).toEqual([7, 8]);
});

test('reads a second period in the same table cell', () => {
  const backLines = createTable([
    ['Sow', 'Mar-Apr'],
    ['', 'Aug-Sep'],
  ]);

  expect(parsePacket({ backLines }).sowOutdoorMonths).toEqual([3, 4, 8, 9]);
});
