import { parsePacket } from '../../src/parser';
import { createLine, toLines } from './parseText';

// Each entry is `[text, height]`; the lines are stacked from the top.
const parseFront = (...entries) =>
  parsePacket({
    frontLines: entries.map(([text, height], index) =>
      createLine(text, 50, index * 150, height),
    ),
  });

describe('the one-line packet', () => {
  const TEXT = 'Carrot Nantes, sow outdoors Mar–Jun, rows 30 cm';

  test.each([
    ['with a frame', [createLine(TEXT, 40, 300)]],
    ['without a frame', toLines(TEXT)],
    ['wrapped', toLines('Carrot Nantes, sow\noutdoors Mar–Jun,\nrows 30 cm')],
    ['without commas', toLines(TEXT.replace(/,/g, ''))],
  ])('is read %s', (_, frontLines) => {
    expect(parsePacket({ frontLines })).toMatchObject({
      name: 'Carrot',
      variety: 'Nantes',
      type: 'vegetable',
      brand: null,
      sowOutdoorMonths: [3, 4, 5, 6],
      rowSpacingMm: 300,
    });
  });
});

test.each([
  ["Tomato 'Gardener's Delight'", 'Tomato', "Gardener's Delight"],
  ['TOMATO SUNGOLD F1', 'Tomato', 'Sungold F1'],
  ['Tomato - Marmande', 'Tomato', 'Marmande'],
  ['Black Beauty Zucchini', 'Zucchini', 'Black Beauty'],
  ['Dwarf French Bean Tendergreen', 'Dwarf French bean', 'Tendergreen'],
  ['Organic Basil Seeds', 'Basil', null],
  ['NEW! Carrot Flyaway F1 sweet and fly resistant', 'Carrot', 'Flyaway F1'],
  ['Grow your own Radish Sparkler', 'Radish', 'Sparkler'],
  ['Lettuce Little Gem £1.99', 'Lettuce', 'Little Gem'],
  ['Squash, Summer\nEarly Prolific', 'Squash', 'Early Prolific'],
  ['Haricot nain Contender', 'Haricot nain', 'Contender'],
  ['Graines de radis de 18 jours', 'Radis', 'de 18 jours'],
  ['ROTE BETE DETROIT 2', 'Rote Bete', 'Detroit 2'],
  ['Cucumbcr Marketmore', 'Cucumber', 'Marketmore'],
  ['T0MAT0 ROMA', 'Tomato', 'Roma'],
  ['C A R R O T\nNantes', 'Carrot', 'Nantes'],
  ['Kaie Redbor F1', 'Kale', 'Redbor F1'],
  ['Leek\nvar. Musselburgh', 'Leek', 'Musselburgh'],
  ['Kale\nLacinato Organic', 'Kale', 'Lacinato'],
  ['Cilantro/Coriander\nSanto', 'Cilantro', 'Santo'],
  ['Common Thyme', 'Common thyme', null],
  ['Rode biet Egyptische platronde', 'Rode biet', 'Egyptische platronde'],
])('divides the title line %j', (text, name, variety) => {
  expect(parsePacket({ frontLines: toLines(text) })).toMatchObject({
    name,
    variety,
  });
});

test('prefers the crop to a larger brand', () => {
  const fields = parseFront(
    ['HARTWELL', 120],
    ['Leek', 70],
    ['Musselburgh', 50],
  );

  expect(fields).toMatchObject({
    name: 'Leek',
    variety: 'Musselburgh',
    brand: 'Hartwell',
  });
});

test('prefers the crop to a crop word in the brand or the variety', () => {
  const fields = parseFront(
    ['Wild Thyme Seeds', 60],
    ['Sunflower', 60],
    ['Strawberry Blonde', 80],
  );

  expect(fields).toMatchObject({
    name: 'Sunflower',
    variety: 'Strawberry Blonde',
  });
});

test('takes the name of an unknown crop from the largest line', () => {
  const fields = parseFront(
    ['Hartwell', 40],
    ['Mashua', 100],
    ['Ken Aslet', 55],
    ['Tastes like radish', 25],
  );

  expect(fields).toMatchObject({
    name: 'Mashua',
    variety: 'Ken Aslet',
    brand: 'Hartwell',
  });
});

test('takes the type of an unknown crop from the printed category', () => {
  const fields = parseFront(
    ['Hartwell', 40],
    ['Moonvine', 100],
    ['Hardy annual', 25],
  );

  expect(fields.type).toBe('flower');
});

test('takes the name from the back when the front has none', () => {
  const fields = parsePacket({
    frontLines: [],
    backLines: toLines('Parsnip Gladiator F1\nSow in March'),
  });

  expect(fields).toMatchObject({ name: 'Parsnip', variety: 'Gladiator F1' });
});

test('takes the name from the Latin name when the title is unreadable', () => {
  expect(parseFront(['Hartwell', 40], ['Allium schoenoprasum', 28]).name).toBe(
    'Chives',
  );
});

test('takes a Latin name that is the title as the name', () => {
  const fields = parseFront(
    ['Hartwell', 35],
    ["Orlaya grandiflora 'White Lace'", 90],
    ['Hardy annual', 25],
  );

  expect(fields).toMatchObject({
    name: 'Orlaya grandiflora',
    variety: 'White Lace',
  });
});

test('does not take a large slogan for the variety', () => {
  const fields = parseFront(
    ['Hartwell', 40],
    ['Carrot', 90],
    ['Sweet and crunchy', 50],
  );

  expect(fields.variety).toBeNull();
});

test('takes a mixture for the name rather than the brand', () => {
  const fields = parseFront(
    ['Hartwell', 40],
    ['Bee & Butterfly Mix', 80],
    ['Annual flowers', 30],
  );

  expect(fields).toMatchObject({
    name: 'Bee & butterfly mix',
    brand: 'Hartwell',
    type: 'flower',
  });
});

test('leaves the name and type empty when no line names a crop', () => {
  const fields = parseFront(['Hartwell', 40], ['Easy to grow', 30]);

  expect(fields).toMatchObject({ name: null, variety: null, type: null });
});

test('does not take a translation of the name for the variety', () => {
  const fields = parseFront(['Thymian', 90], ['Thym', 50], ['Timo', 50]);

  expect(fields).toMatchObject({ name: 'Thymian', variety: null });
});

test('does not read a variety as a month', () => {
  const fields = parsePacket({
    frontLines: toLines('Lettuce\nMay Queen'),
    backLines: toLines('Sow May Queen outdoors in March.'),
  });

  expect(fields.sowOutdoorMonths).toEqual([3]);
});

test.each([
  ['Mild Onion Flavour', 45],
  ['Slow To Bolt', 45],
  ['F1 Hybrid', 45],
  ['Feathery, aromatic leaves for fish and pickles', 32],
  ['Perennial, garden and balcony', 60],
])('does not take %j under the name for the variety', (text, height) => {
  const fields = parseFront(['Hartwell', 40], ['Chives', 90], [text, height]);

  expect(fields.variety).toBeNull();
});

test('takes a variety above the name when a company is the brand', () => {
  const fields = parseFront(
    ['Hartwell Seeds', 35],
    ['Genovese', 50],
    ['Basil', 90],
  );

  expect(fields).toMatchObject({
    variety: 'Genovese',
    brand: 'Hartwell Seeds',
  });
});

test('takes a variety above the name when the brand is at the foot', () => {
  const fields = parseFront(
    ['Cherokee Purple', 90],
    ['Tomato', 80],
    ['Solanum lycopersicum', 30],
    ['Hartwell', 32],
  );

  expect(fields).toMatchObject({
    variety: 'Cherokee Purple',
    brand: 'Hartwell',
  });
});

test('ends the variety before a description of the same size', () => {
  const fields = parseFront(
    ['Tomate', 60],
    ['Berner Rose', 36],
    ['Rosarote, dünnschalige Früchte von unserem Hof', 36],
  );

  expect(fields.variety).toBe('Berner Rose');
});
