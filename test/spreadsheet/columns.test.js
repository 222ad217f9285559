import { parseCell, parseLines } from './spreadsheetFiles';

test.each([
  ['SEED COMPANY', 'Plot 47', { brand: 'Plot 47' }],
  ['Leverancier', 'Plot 47', { brand: 'Plot 47' }],
  ['Bezugsquelle', 'Plot 47', { brand: 'Plot 47' }],
  ['Semencier', 'Plot 47', { brand: 'Plot 47' }],
  ['Start indoors', 'Feb', { sowIndoorMonths: [2] }],
  ['Voorzaaien', '2-3', { sowIndoorMonths: [2, 3] }],
  ['Direktsaat', 'III-V', { sowOutdoorMonths: [3, 4, 5] }],
  ['Semis sous abri', 'févr.', { sowIndoorMonths: [2] }],
  ['When to plant', 'May', { sowOutdoorMonths: [5] }],
  ['Sowing time', '3-4', { sowOutdoorMonths: [3, 4] }],
  ['Harvest time', 'July', { harvestMonths: [7] }],
  ['Sow/plant outdoors', 'May', { sowOutdoorMonths: [5] }],
  ['Temps de levée', '8', { daysToGerminate: 8 }],
  ['# of seeds', '40', { quantityNote: '40' }],
  ['Blütezeit', 'Juli', { harvestMonths: [7] }],
  ['Planting depth (in)', '1/2', { depthMm: 13 }],
  ['Saattiefe in mm', '5', { depthMm: 5 }],
  ['row_spacing_in', '18', { rowSpacingMm: 457 }],
  ['Afstand in de rij', '10', { plantSpacingMm: 100 }],
  ['Distance entre les rangs', '30', { rowSpacingMm: 300 }],
  ['germTempMaxC', '18', { germTempMinC: null, germTempMaxC: 18 }],
  ['T° de germination', '15 à 20', { germTempMinC: 15, germTempMaxC: 20 }],
  ['Germination', '7-14 days', { daysToGerminate: 14 }],
  ['Germination', '85%', { germinationRatePercent: 85 }],
  ['Germination (weeks)', '2-3', { daysToGerminate: 21 }],
  ['Keimfähig bis', '2028', { bestBefore: '2028-12-31' }],
  ['DLUO', '06/2028', { bestBefore: '2028-06-30' }],
  ['Packed for', '2026', { packedYear: 2026 }],
  ['In stock', 'no', { status: 'usedUp' }],
  ['In stock', '3', { status: 'inStock', quantityNote: '3' }],
  ['Used up?', 'TRUE', { status: 'usedUp' }],
  ['Catégorie', 'Aromatiques', { type: 'herb' }],
])('the header %s reads %s', async (header, cell, expectedFields) => {
  const { packet, errors } = await parseCell(header, cell);

  expect(packet).toMatchObject(expectedFields);
  expect(errors).toEqual([]);
});

test.each([
  ['Latin name', 'Brassica oleracea'],
  ['Days to harvest', '60'],
  ['Plant out', 'May'],
  ['Date sown', '2027-03-01'],
  ['Plant height (cm)', '60'],
  ['Status', 'delivered'],
  ['Type', 'Heirloom'],
])('the column %s with %s gets no field', async (header, cell) => {
  const { unmappedColumns } = await parseLines([
    `Name,${header}`,
    `Kale,${cell}`,
  ]);

  expect(unmappedColumns).toEqual([header]);
});

test.each([
  ['Type,Name', 'Tomato,Sungold'],
  ['Name,Crop', 'Sungold,Tomato'],
  ['Type,Variety', 'Tomato,Sungold'],
  ['Groente,Soort', 'Tomato,Sungold'],
  ['Art,Sorte', 'Tomato,Sungold'],
  [',Variety', 'Tomato,Sungold'],
])('the cells decide which of %s is the crop', async (header, row) => {
  const { packets } = await parseLines([header, row]);

  expect(packets).toMatchObject([{ name: 'Tomato', variety: 'Sungold' }]);
});

test('a lone variety column supplies the names', async () => {
  const { packets } = await parseLines(['Variety,Brand', 'Sungold,Plot 47']);

  expect(packets).toMatchObject([{ name: 'Sungold', variety: null }]);
});

test('a list without a header keeps its first row', async () => {
  const { packets } = await parseLines([
    'Carrot,Nantes,Vegetable',
    'Basil,Genovese,Herb',
  ]);

  expect(packets).toMatchObject([
    { name: 'Carrot', variety: 'Nantes' },
    { name: 'Basil', variety: 'Genovese' },
  ]);
});

test('a row with more known words than the header stays data', async () => {
  const { packets } = await parseLines(['Name,Foo,Bar', 'Zorbo,Outdoors,Tin']);

  expect(packets).toMatchObject([{ name: 'Zorbo' }]);
});

test('a header that resembles a crop is still a header', async () => {
  const { packets } = await parseLines(['Gemüse;Preis', 'Möhre;2,50']);

  expect(packets).toMatchObject([{ name: 'Möhre' }]);
});

test('packets that were sorted above the header are kept', async () => {
  const { packets } = await parseLines(['Leek,Lyon', 'Name,Variety', 'Pea,']);

  expect(packets).toMatchObject([{ variety: 'Lyon' }, { name: 'Pea' }]);
});

test('a value that equals its header is still a value', async () => {
  const { packets } = await parseLines(['Name,Brand,Box', 'Name,Tomato,1']);

  expect(packets).toMatchObject([{ name: 'Name', brand: 'Tomato' }]);
});

test('a table without names gives an error and no packets', async () => {
  const result = await parseLines(['Date,Amount', '2027-01-04,12.50']);

  expect(result).toMatchObject({
    packets: [],
    errors: [{ code: 'missingNameColumn' }],
  });
});

test('a row of units completes the headers above it', async () => {
  const { packets } = await parseLines(['Name,Depth', ',mm', 'Pea,40']);

  expect(packets).toMatchObject([{ name: 'Pea', depthMm: 40 }]);
});

test('"from" and "to" columns make one range', async () => {
  const { packets } = await parseLines(['Name,Sow from,Sow to', 'Pea,Nov,Feb']);

  expect(packets[0].sowOutdoorMonths).toEqual([11, 12, 1, 2]);
});

test('"planting" beside a sowing column means planting out', async () => {
  const { packets } = await parseLines([
    'Name,Sow indoors,Planting time',
    'Leek,Feb,May',
  ]);

  expect(packets[0].sowOutdoorMonths).toEqual([]);
});

test('ticks under Indoors and Outdoors give the method', async () => {
  const { packets } = await parseLines([
    'Name,Sowing,Indoors,Outdoors',
    'Leek,Feb,yes,no',
  ]);

  expect(packets).toMatchObject([
    { sowIndoorMonths: [2], sowOutdoorMonths: [] },
  ]);
});

describe('one column per month', () => {
  test('letters name the window under month initials', async () => {
    const { packets } = await parseLines([
      'Plant,J,F,M,A,M,J,J,A,S,O,N,D',
      'Beetroot,,I,O,,,S/H,H,,,,,',
    ]);

    expect(packets[0]).toMatchObject({
      sowIndoorMonths: [2],
      sowOutdoorMonths: [3, 6],
      harvestMonths: [6, 7],
    });
  });

  test('O means harvest under Dutch headers', async () => {
    const { packets } = await parseLines(['Gewas;mrt;apr;mei', 'Sla;V;Z;O']);

    expect(packets[0]).toMatchObject({
      sowIndoorMonths: [3],
      sowOutdoorMonths: [4],
      harvestMonths: [5],
    });
  });

  test('a header above the months names their window', async () => {
    const { packets } = await parseLines([
      ',Sow indoors,,Harvest,,',
      'Crop,Feb,Mar,Jun,Jul,Notes',
      'Pea,✓,FALSE,x,1,Tall',
    ]);

    expect(packets[0]).toMatchObject({
      sowIndoorMonths: [2],
      harvestMonths: [6, 7],
      notes: 'Tall',
    });
  });
});
