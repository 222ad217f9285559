import fc from 'fast-check';
import { zPacketFields } from '../../src/api/generated';
import { parsePacket } from '../../src/parser';
import * as readers from '../../src/parser/readers';
import { EMPTY_PACKET_FIELDS } from '../../src/utils/packets';

const SEED = 20270110;

const WORDS =
  `Carrot Nantes F1 sow indoors outdoors plant out harvest March May Nov spring early
  from to and or before after last first frost transplanting weeks days depth deep rows apart thin
  germination at least packed for by seeds zaaien t/m binnen Aussaat bis ab Ernte semis à récolte
  III XII cm mm m in ft g °C °F x " ' - / , . : ( ) + ½ 0 1 2 7 12 30 99 0,5 2028 9999 99999999
  constructor __proto__`.split(/\s+/);

const packetText = fc
  .array(fc.constantFrom(...WORDS), { maxLength: 14 })
  .map(words => words.join(' '));
const anyText = fc.oneof(
  { weight: 6, arbitrary: packetText },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 120 }) },
);
const plausibleFrame = fc.record({
  left: fc.nat(900),
  top: fc.nat(400),
  width: fc.integer({ min: 1, max: 600 }),
  height: fc.integer({ min: 1, max: 120 }),
});
const anyFrame = fc.record({
  left: fc.double(),
  top: fc.double(),
  width: fc.double(),
  height: fc.double(),
});
const createSide = frame =>
  fc.array(fc.record({ text: anyText, frame }), { maxLength: 14 });
const side = fc.oneof(
  createSide(plausibleFrame),
  createSide(fc.constant(undefined)),
  createSide(anyFrame),
);
const frostDate = fc.constantFrom(
  '04-15',
  '10-15',
  '02-29',
  '12-31',
  null,
  undefined,
  'soon',
);
const packet = fc.record({
  frontLines: side,
  backLines: side,
  lastFrostDate: frostDate,
  firstFrostDate: frostDate,
});

test('gives fields within the packet schema, apart from a missing name', () => {
  fc.assert(
    fc.property(packet, input => {
      const fields = parsePacket(input);
      const fallback =
        fields.name === null ? { name: 'Unknown', type: 'other' } : {};

      const result = zPacketFields.safeParse({
        ...EMPTY_PACKET_FIELDS,
        ...fields,
        ...fallback,
      });

      expect(result.error?.issues).toBeUndefined();
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('never gives a minimum temperature above the maximum', () => {
  const temperature = fc.tuple(
    fc.constantFrom('min', 'max', 'to', ','),
    fc.nat(99),
    fc.constantFrom('°C', '°F', ''),
  );
  fc.assert(
    fc.property(fc.array(temperature, { maxLength: 4 }), temperatures => {
      const text = `Germinates at ${temperatures.flat().join(' ')}`;

      const fields = parsePacket({ backLines: [{ text }] });

      expect(fields.germTempMinC ?? -Infinity).toBeLessThanOrEqual(
        fields.germTempMaxC ?? Infinity,
      );
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test.each([
  [undefined],
  [{}],
  [{ frontLines: null, backLines: [null, {}, { text: 7 }] }],
])('reads nothing from %j', input => {
  expect(parsePacket(input)).toMatchObject({
    name: null,
    sowOutdoorMonths: [],
    rawScanText: null,
  });
});

test('no reader throws', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(() => {
        readers.readMonths(text);
        readers.readSowingMethod(text);
        readers.readLengthMm(text, 'cm');
        readers.readTemperatureRange(text, 'C');
        readers.readDayCount(text);
        readers.readDate(text);
      }).not.toThrow();
    }),
    { seed: SEED, numRuns: 500 },
  );
});

describe('work grows linearly with the text', () => {
  const SCANNING_METHODS = [
    'concat',
    'every',
    'filter',
    'find',
    'findIndex',
    'findLast',
    'findLastIndex',
    'flat',
    'flatMap',
    'forEach',
    'includes',
    'indexOf',
    'join',
    'map',
    'reduce',
    'some',
    'sort',
  ];
  const REPEAT_COUNT = 60;
  const SCALE = 4;

  // Work is the number of array elements that the parser scans or copies.
  const countWork = input => {
    const prototype = Object.getPrototypeOf([]);
    const originals = Object.getOwnPropertyDescriptors(prototype);
    let elementCount = 0;
    for (const name of [...SCANNING_METHODS, 'slice']) {
      prototype[name] = function (...args) {
        const result = originals[name].value.apply(this, args);
        elementCount += name === 'slice' ? result.length : this.length;
        return result;
      };
    }
    try {
      parsePacket(input);
    } finally {
      Object.defineProperties(prototype, originals);
    }
    return elementCount;
  };

  const frameAt = (left, top) => ({ left, top, width: 180, height: 20 });
  const LAYOUTS = {
    'one line': texts => [{ text: texts.join(' ') }],
    'lines without frames': texts => texts.map(text => ({ text })),
    'one column': texts =>
      texts.map((text, index) => ({ text, frame: frameAt(0, index * 30) })),
    'one row': texts =>
      texts.map((text, index) => ({ text, frame: frameAt(index * 200, 0) })),
    'a table': texts =>
      texts.map((text, index) => ({
        text,
        frame: frameAt((index % 3) * 300, Math.floor(index / 3) * 30),
      })),
  };

  test.each(Object.entries(LAYOUTS))('as %s', (_, layOut) => {
    fc.assert(
      fc.property(
        fc.array(packetText, { minLength: 1, maxLength: 3 }),
        texts => {
          const createInput = count => {
            const lines = layOut(Array(count).fill(texts).flat());
            return { frontLines: lines, backLines: lines };
          };
          // The first parse builds the indexes.
          parsePacket(createInput(1));

          const smallCount = countWork(createInput(REPEAT_COUNT));
          const largeCount = countWork(createInput(REPEAT_COUNT * SCALE));

          expect(largeCount).toBeLessThan(smallCount * SCALE * 1.5);
        },
      ),
      { seed: SEED, numRuns: 3, endOnFailure: true },
    );
  });
});
