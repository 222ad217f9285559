import {
  formatLength,
  formatLengthInput,
  formatTemperatureRange,
  getDefaultUnits,
  parseLength,
  parseNumber,
  parseTemperature,
} from '../../src/utils/units';

describe('parseNumber', () => {
  test.each([
    ['0,5', 0.5],
    ['0.5', 0.5],
    ['.5', 0.5],
    ['1/4', 0.25],
    ['½', 0.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    [' 30 ', 30],
    ['-3', -3],
  ])('reads %p as %p', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  test.each(['', 'deep', '1/0', '1,2,3', '1e3', '2-3'])('rejects %p', text => {
    expect(parseNumber(text)).toBeNull();
  });
});

describe('parseLength', () => {
  test.each([
    ['1/4', 'imperial', 6],
    ['11.8', 'imperial', 300],
    ['2.5', 'imperial', 64],
    ['0,5', 'metric', 5],
    ['1.15', 'metric', 12],
  ])('reads %p in %s units as %i mm', (text, units, expected) => {
    expect(parseLength(text, units)).toBe(expected);
  });
});

describe('formatLength', () => {
  test.each([
    [300, 'metric', '30 cm'],
    [13, 'metric', '1.3 cm'],
    [300, 'imperial', '11.8 in'],
    [25, 'imperial', '1 in'],
    [0, 'imperial', '0 in'],
  ])('shows %i mm in %s units as %p', (lengthMm, units, expected) => {
    expect(formatLength(lengthMm, units)).toBe(expected);
  });

  test('adds the nearest common fraction below an inch', () => {
    expect(formatLength(6, 'imperial')).toBe('0.2 in (1/4)');
  });

  test('never shows a non-zero length as zero', () => {
    expect(formatLength(1, 'imperial')).toBe('0.04 in (1/32)');
  });

  test('uses the given decimal separator', () => {
    expect(formatLength(13, 'metric', ',')).toBe('1,3 cm');
  });
});

describe('temperatures', () => {
  test('stores Fahrenheit input as Celsius', () => {
    expect(parseTemperature('70', 'imperial')).toBe(21.1);
  });

  test.each([
    [8, 18, 'metric', '8–18 °C'],
    [21.1, 26.7, 'imperial', '70–80 °F'],
    [20, 20, 'metric', '20 °C'],
    [10, null, 'metric', '≥ 10 °C'],
    [null, 25, 'metric', '≤ 25 °C'],
    [null, null, 'metric', null],
  ])('shows %p to %p in %s units as %p', (minC, maxC, units, expected) => {
    expect(formatTemperatureRange(minC, maxC, units)).toBe(expected);
  });
});

test.each([
  ['US', 'imperial'],
  ['GB', 'metric'],
])('defaults the region %s to %s units', (country, expected) => {
  expect(getDefaultUnits(country)).toBe(expected);
});

test.each([
  [6, 'imperial', '1/4'],
  [7, 'imperial', '0.3'],
  [6, 'metric', '0.6'],
])(
  'fills an input for %i mm in %s units with %p',
  (lengthMm, units, expected) => {
    expect(formatLengthInput(lengthMm, units)).toBe(expected);
  },
);
