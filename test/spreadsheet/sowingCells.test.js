import { parseCell, parseLines } from './spreadsheetFiles';

test.each([
  ['Semis', 'mars, avril (sous abri)', [3, 4], []],
  ['Semis', 'avril en godet ou mi-mai en place', [4], [5]],
  [
    'Semis',
    'févr.-mars sous châssis, avril à juin en pleine terre',
    [2, 3],
    [4, 5, 6],
  ],
  ['Zaaien', 'maart, april (binnen)', [3, 4], []],
  ['Zaaien', 'feb t/m apr onder glas', [2, 3, 4], []],
  ['Zaaien', 'april binnen of mei buiten', [4], [5]],
  ['Aussaat', 'Jan/Feb drinnen', [1, 2], []],
  ['Sow', 'indoors: Feb, Mar; outdoors: May, Jun', [2, 3], [5, 6]],
  ['Sow', 'Feb, Mar windowsill, May, Jun direct', [2, 3], [5, 6]],
  ['Sow', 'indoors between February and April', [2, 3, 4], []],
  ['Sow', 'Feb indoors, May', [2], [5]],
])('%s reads the methods in "%s"', async (header, cell, indoor, outdoor) => {
  const { packet } = await parseCell(header, cell);

  expect(packet).toMatchObject({
    sowIndoorMonths: indoor,
    sowOutdoorMonths: outdoor,
    notes: null,
  });
});

test.each([
  ['Direct Sow', 'after last frost'],
  ['Direct Sow', 'after danger of frost'],
  ['Buiten zaaien', 'na de laatste vorst'],
  ['Semis', 'après les gelées'],
])('%s reads "%s" as four weeks from the last frost', async (header, cell) => {
  const { packet } = await parseCell(header, cell);

  expect(packet.frostWindows).toEqual([
    {
      method: 'outdoor',
      frostDateType: 'lastFrost',
      startWeekOffset: 0,
      endWeekOffset: 4,
    },
  ]);
});

test.each(['6-8 wks before LF', '6-8 weeks BLF'])(
  '"%s" is a frost window',
  async cell => {
    const { packet } = await parseCell('Start indoors', cell);

    expect(packet.frostWindows).toMatchObject([
      { frostDateType: 'lastFrost', startWeekOffset: -8, endWeekOffset: -6 },
    ]);
  },
);

test('one cell holds a spring and an autumn frost window', async () => {
  const { packet } = await parseCell(
    'Direct sow',
    '2-4 weeks before last frost or 8 weeks before first frost',
  );

  expect(packet.frostWindows).toMatchObject([
    { frostDateType: 'lastFrost', startWeekOffset: -4, endWeekOffset: -2 },
    { frostDateType: 'firstFrost', startWeekOffset: -8, endWeekOffset: -8 },
  ]);
});

test.each([
  ['Sow', 'Mar-May every 2 weeks', { sowOutdoorMonths: [3, 4, 5] }],
  ['Sow outdoors', 'May (after frost)', { sowOutdoorMonths: [5] }],
  ['Depth', 'surface sow', { depthMm: null }],
  ['Saattiefe', 'Lichtkeimer', { depthMm: null }],
  ['Voorraad', 'weinig', { status: 'inStock' }],
])('%s reads "%s" and keeps it in the notes', async (header, cell, fields) => {
  const { packet, errors } = await parseCell(header, cell);

  expect(packet).toMatchObject({ ...fields, notes: `${header}: ${cell}` });
  expect(errors).toEqual([]);
});

test.each([
  ['Sow', 'Mar-Jun (not May)'],
  ['Sow', 'Mar-Foo indoors'],
  ['Sow', '6 weeks before last frost'],
  ['Direct sow', 'two weeks after last frost'],
  ['Direct sow', 'after first frost'],
  ['Harvest', 'after last frost'],
  ['Sow indoors (weeks)', '6-8 (early)'],
])('%s: "%s" is listed as unreadable', async (header, cell) => {
  const { errors } = await parseCell(header, cell);

  expect(errors).toMatchObject([{ code: 'unreadable', value: cell }]);
});

test('"not recommended" leaves a sowing window empty', async () => {
  const { packet } = await parseCell('Direct sow', 'not recommended');

  expect(packet).toMatchObject({ sowOutdoorMonths: [], notes: null });
});

test('a column of growing locations gives the sowing method', async () => {
  const { packets } = await parseLines([
    'Art;Aussaat;Wo',
    'Möhre;März;Beet',
    'Sellerie;Februar;Haus',
  ]);

  expect(packets).toMatchObject([
    { sowIndoorMonths: [], sowOutdoorMonths: [3] },
    { sowIndoorMonths: [2], sowOutdoorMonths: [] },
  ]);
});
