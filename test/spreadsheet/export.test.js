import fc from 'fast-check';
import { i18n } from '../../src/i18n';
import { createFormatters } from '../../src/i18n/formatters';
import { LANGUAGE_NAMES } from '../../src/i18n/languages';
import {
  exportPackets,
  exportPlans,
  parseSpreadsheet,
} from '../../src/spreadsheet';
import { ALL_MONTHS } from '../../src/utils/months';
import {
  EMPTY_PACKET_FIELDS,
  PACKET_TYPES,
  SOWING_METHODS,
} from '../../src/utils/packets';
import { toBytes } from './spreadsheetFiles';

const createOptions = (language, units = 'metric') => {
  const t = i18n.getFixedT(language);
  const formatters = createFormatters({ t, language, units });
  return { t, formatters, onProgress: () => {} };
};

const createPacket = fields => ({ ...EMPTY_PACKET_FIELDS, ...fields });

const exportRow = async (fields, language = 'en') => {
  const text = await exportPackets(
    [createPacket(fields)],
    createOptions(language),
  );
  return text.split('\r\n')[1];
};

test('starts with the byte order mark that Excel needs', async () => {
  const text = await exportPackets([], createOptions('en'));

  expect(text).toMatch(/^\ufeffName,Variety,Type,/);
});

test('uses semicolons where numbers have a decimal comma', async () => {
  const row = await exportRow({ name: 'Möhre', depthMm: 5 }, 'de');

  expect(row).toBe('Möhre;;Andere;;;;;;0,5;;;;;;;;;;;;Vorrätig;');
});

test.each(['=1+1', '+31 6', '-2', '@SUM(A1)', '1/2', '007'])(
  'keeps %s as text',
  async name => {
    expect(await exportRow({ name })).toContain(`'${name},`);
  },
);

test('lists plans by date with their history', async () => {
  const plan = { packetId: 'a', method: 'indoor', quantity: null, note: null };
  const plans = [
    { ...plan, date: '2027-04-01', status: 'planned', note: '=A1' },
    { ...plan, date: '2026-03-01', status: 'done', quantity: '1 tray' },
    { ...plan, date: '2026-05-01', status: 'skipped' },
  ];
  const packetsById = { a: { name: 'Leek', variety: 'Lyon' } };

  const text = await exportPlans(plans, packetsById, createOptions('en'));

  expect(text.split('\r\n')).toEqual([
    '\ufeffDate,Name,Variety,Where,Status,Quantity,Note',
    '2026-03-01,Leek,Lyon,Indoors,Sown,1 tray,',
    '2026-05-01,Leek,Lyon,Indoors,Skipped,,',
    "2027-04-01,Leek,Lyon,Indoors,Planned,,'=A1",
    '',
  ]);
});

const TEXT_PARTS = [
  ...['=', '+', '-', '@', "'", "''", '"', ',', ';', '\t', ' ', '|', '?', '//'],
  ...['1/2', '007', '0', 'n/a', 'x', 'é', '🌱', '<b>', 'SUM(A1)', '2028'],
  ...['Tomato', 'Herbs', 'Total', 'Name', 'Variety', 'Greenhouse', 'March'],
];

// The form trims text and stores none as null.
const generateText = (maxLength, extraParts = []) =>
  fc
    .oneof(
      fc
        .array(fc.constantFrom(...TEXT_PARTS, ...extraParts), { maxLength: 6 })
        .map(parts => parts.join('')),
      fc.string({ unit: 'grapheme-composite', maxLength: 20 }),
      fc.string({ minLength: maxLength, maxLength }),
    )
    .map(text => text.trim())
    .filter(text => text !== '' && text.length <= maxLength);

const generateInteger = (min, max) => fc.integer({ min, max });

const generatePair = (min, max) =>
  fc
    .tuple(generateInteger(min, max), generateInteger(min, max))
    .map(pair => pair.sort((first, second) => first - second));

const makeOptional = arbitrary => fc.option(arbitrary, { freq: 3 });

const date = fc
  .date({
    min: new Date('1990-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  })
  .map(instant => instant.toISOString().slice(0, 10));

const frostWindow = fc
  .tuple(
    fc.constantFrom(...SOWING_METHODS),
    fc.constantFrom('lastFrost', 'firstFrost'),
    generatePair(-52, 52),
  )
  .map(([method, frostDateType, [startWeekOffset, endWeekOffset]]) => ({
    method,
    frostDateType,
    startWeekOffset,
    endWeekOffset,
  }));

const packet = fc
  .record({
    name: generateText(80),
    variety: makeOptional(generateText(80)),
    type: fc.constantFrom(...PACKET_TYPES),
    brand: makeOptional(generateText(80)),
    sowIndoorMonths: fc.subarray(ALL_MONTHS),
    sowOutdoorMonths: fc.subarray(ALL_MONTHS),
    harvestMonths: fc.subarray(ALL_MONTHS),
    frostWindows: fc.array(frostWindow, { maxLength: 8 }),
    depthMm: makeOptional(generateInteger(0, 5000)),
    plantSpacingMm: makeOptional(generateInteger(0, 5000)),
    rowSpacingMm: makeOptional(generateInteger(0, 5000)),
    tenths: generatePair(-200, 600),
    hasTemperatures: fc.tuple(fc.boolean(), fc.boolean()),
    daysToGerminate: makeOptional(generateInteger(0, 730)),
    bestBefore: makeOptional(date),
    packedYear: makeOptional(generateInteger(1900, 2200)),
    germinationRatePercent: makeOptional(
      generateInteger(0, 1000).map(tenths => tenths / 10),
    ),
    germinationTestDate: makeOptional(date),
    quantityNote: makeOptional(generateText(80)),
    storageLocation: makeOptional(generateText(80)),
    status: fc.constantFrom('inStock', 'usedUp'),
    notes: makeOptional(generateText(2000, ['\n', '\n\n'])),
  })
  .map(({ tenths, hasTemperatures, ...fields }) =>
    createPacket({
      ...fields,
      germTempMinC: hasTemperatures[0] ? tenths[0] / 10 : null,
      germTempMaxC: hasTemperatures[1] ? tenths[1] / 10 : null,
    }),
  );

const sortMonths = months => ALL_MONTHS.filter(month => months.includes(month));

// Neither the order of the packets nor that of their months has a meaning.
const toComparable = packets =>
  packets
    .map(fields =>
      JSON.stringify({
        ...fields,
        sowIndoorMonths: sortMonths(fields.sowIndoorMonths),
        sowOutdoorMonths: sortMonths(fields.sowOutdoorMonths),
        harvestMonths: sortMonths(fields.harvestMonths),
      }),
    )
    .sort()
    .map(text => JSON.parse(text));

describe.each(Object.keys(LANGUAGE_NAMES))('an export in %s', language => {
  test.each(['metric', 'imperial'])(
    'in %s units restores every editable field under either setting',
    units =>
      fc.assert(
        fc.asyncProperty(
          fc.array(packet, { minLength: 1, maxLength: 5 }),
          fc.constantFrom('metric', 'imperial'),
          async (packets, importUnits) => {
            const text = await exportPackets(
              packets,
              createOptions(language, units),
            );

            const result = await parseSpreadsheet(toBytes(text), {
              units: importUnits,
            });

            expect(result.errors).toEqual([]);
            expect(toComparable(result.packets)).toEqual(toComparable(packets));
          },
        ),
        { numRuns: 40 },
      ),
  );
});
