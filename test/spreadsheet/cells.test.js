import { parseCell, parseLines } from './spreadsheetFiles';

test.each([
  ['Depth', '2', 'metric', { depthMm: 20 }],
  ['Depth', '2', 'imperial', { depthMm: 51 }],
  ['Depth (cm)', '1/4"', 'imperial', { depthMm: 6 }],
  [
    'Spacing',
    '30 x 5 cm',
    'imperial',
    { plantSpacingMm: 50, rowSpacingMm: 300 },
  ],
  ['Soil temp', '70-80', 'metric', { germTempMinC: 21.1, germTempMaxC: 26.7 }],
  ['Soil temp', '18', 'imperial', { germTempMinC: 18 }],
  ['Germination rate', '17/20', 'metric', { germinationRatePercent: 85 }],
  ['Best before', '47118', 'metric', { bestBefore: '2028-12-31' }],
  ['Best before', '01.03.2028', 'metric', { bestBefore: '2028-03-01' }],
  ['Best before', 'n/a', 'metric', { bestBefore: null, notes: null }],
  ['Variety', '-', 'metric', { variety: null }],
  ['Sow indoors', '2/15', 'metric', { sowIndoorMonths: [2] }],
  [
    'Sow',
    'Feb-Mar indoors, May outdoors',
    'metric',
    { sowIndoorMonths: [2, 3], sowOutdoorMonths: [5] },
  ],
])('%s reads %s in %s units', async (header, cell, units, expectedFields) => {
  const { packet, errors } = await parseCell(header, cell, units);

  expect(packet).toMatchObject(expectedFields);
  expect(errors).toEqual([]);
});

test.each([
  ['Start indoors', '6-8 weeks before last frost'],
  ['Weeks before last frost', '6-8'],
])('%s reads %s as a frost window', async (header, cell) => {
  const { packet } = await parseCell(header, cell);

  expect(packet.frostWindows).toEqual([
    {
      method: 'indoor',
      frostDateType: 'lastFrost',
      startWeekOffset: -8,
      endWeekOffset: -6,
    },
  ]);
});

test.each([
  ['Depth', 'barely', 'unreadable'],
  ['Depth', '2027-04-01', 'unreadable'],
  ['Sow', 'Mar-Foo', 'unreadable'],
  ['Sow indoors (weeks)', '6-8', 'unreadable'],
  ['Sow indoors', 'Mar 15, 2 weeks before last frost', 'unreadable'],
  ['Indoors (weeks before frost)', '10 days', 'unreadable'],
  ['Best before', '31/02/2028', 'unreadable'],
  ['Best before', '03/04/2028', 'ambiguousDate'],
  ['Row spacing (mm)', '1,000', 'ambiguousNumber'],
  ['Row spacing (cm)', '501', 'outOfRange'],
  ['Depth', '-1', 'outOfRange'],
])(
  '%s: %s is listed as %s and kept in the notes',
  async (header, cell, code) => {
    const { packet, errors } = await parseCell(header, cell);

    expect(errors).toMatchObject([{ code, rowNumber: 2, columnName: header }]);
    expect(packet.notes).toBe(`${header}: ${cell}`);
  },
);

test.each([
  ['25/12/2028', '2028-04-03'],
  ['12/25/2028', '2028-03-04'],
])('%s in the column makes 03/04/2028 %s', async (otherDate, expectedDate) => {
  const { packets } = await parseLines([
    'Name,Best before',
    'Pea,03/04/2028',
    `Kale,${otherDate}`,
  ]);

  expect(packets[0].bestBefore).toBe(expectedDate);
});

test('a column with both date orders settles neither', async () => {
  const { packets } = await parseLines([
    'Name,Best before',
    'Pea,03/04/2028',
    'Kale,25/12/2028',
    'Leek,12/26/2028',
  ]);

  expect(packets.map(packet => packet.bestBefore)).toEqual([
    null,
    '2028-12-25',
    '2028-12-26',
  ]);
});

test('a date among month ranges is not taken for a month', async () => {
  const { errors } = await parseLines([
    'Name,Sow',
    'Pea,2027-06-03',
    'Kale,3,',
  ]);

  expect(errors).toMatchObject([{ code: 'unreadable', rowNumber: 2 }]);
});

test('a maximum below the minimum is listed', async () => {
  const result = await parseLines(['Name,Min temp,Max temp', 'Pea,20,10']);

  expect(result).toMatchObject({
    packets: [{ germTempMinC: 20, germTempMaxC: null, notes: 'Max temp: 10' }],
    errors: [{ code: 'outOfRange' }],
  });
});

test('a long variety is shortened and kept whole in the notes', async () => {
  const { packet } = await parseCell('Variety', 'a'.repeat(90));

  expect(packet.variety).toBe('a'.repeat(80));
  expect(packet.notes).toBe(`Variety: ${'a'.repeat(90)}`);
});

test('the end of overlong notes is listed', async () => {
  const { errors } = await parseCell('Notes', `${'a'.repeat(2000)}the end`);

  expect(errors).toMatchObject([{ code: 'notesTooLong', value: 'the end' }]);
});

test('a NUL character, which the server rejects, is removed', async () => {
  const { packet } = await parseCell('Brand', 'Plot\0 47');

  expect(packet.brand).toBe('Plot 47');
});

describe('rows', () => {
  test('a row without a name is listed with its spreadsheet row', async () => {
    const { errors } = await parseLines([
      'Seed list',
      '',
      'Name,Variety',
      'Pea,Alderman',
      ',Mystery',
    ]);

    expect(errors).toMatchObject([
      { code: 'missingName', rowNumber: 5, value: 'Mystery' },
    ]);
  });

  test('a heading gives the type of the unknown crops below it', async () => {
    const { packets } = await parseLines(['Name,Brand', 'HERBS,', 'Zorbo,']);

    expect(packets).toMatchObject([{ name: 'Zorbo', type: 'herb' }]);
  });

  test.each([
    ['a total', ['Total,12']],
    ['a footnote', ['', 'Last updated: January']],
  ])('%s is listed and not imported', async (_, lines) => {
    const result = await parseLines(['Name,Quantity', 'Pea,12', ...lines]);

    expect(result).toMatchObject({
      packets: [{ name: 'Pea' }],
      errors: [{ code: 'notPacket' }],
    });
  });

  test.each([
    ['a repeated header', '#,Name,Used up'],
    ['a prepared row', '2,,FALSE'],
    ['a rule', '---,---,---'],
  ])('%s is skipped without an error', async (_, line) => {
    const result = await parseLines(['#,Name,Used up', '1,Pea,FALSE', line]);

    expect(result).toMatchObject({ packets: [{ name: 'Pea' }], errors: [] });
  });

  test('a cell beyond the header is listed and kept', async () => {
    const result = await parseLines(['Name,Notes', 'Pea,Tall, sweet']);

    expect(result).toMatchObject({
      packets: [{ notes: 'Tall\nsweet' }],
      errors: [{ code: 'extraCell', columnName: 'C' }],
    });
  });
});
