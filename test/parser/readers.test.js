import {
  readDate,
  readDayCount,
  readLengthMm,
  readMonths,
  readSowingMethod,
  readTemperatureRange,
} from '../../src/parser/readers';

describe('readMonths', () => {
  test.each([
    ['Mar-Jun', [3, 4, 5, 6]],
    ['Oct–Feb', [10, 11, 12, 1, 2]],
    ['3,4,5', [3, 4, 5]],
    ['3, 4, 9-10', [3, 4, 9, 10]],
    ['3;4', [3, 4]],
    ['1,2,3,4,5,6,7,8,9,10,11,12', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
    ['11-2', [11, 12, 1, 2]],
    ['III-V', [3, 4, 5]],
    ['mrt t/m mei', [3, 4, 5]],
    ['Mitte März bis Ende Mai', [3, 4, 5]],
    ["d'avril à juin", [4, 5, 6]],
    ['févr.-avr.', [2, 3, 4]],
    ['Mar-Apr, Aug-Sep', [3, 4, 8, 9]],
    ['Jan Feb Mar Apr May Jun Jul', [1, 2, 3, 4, 5, 6, 7]],
    ['may', [5]],
    ['apr t/m jun', [4, 5, 6]],
    ['7 t/m 9', [7, 8, 9]],
    ['Mar 15 - Jun 1', [3, 4, 5, 6]],
    ['March 1st', [3]],
    ['15-Mar', [3]],
    ['Mar..May', [3, 4, 5]],
    ['Mar\nApr', [3, 4]],
    ['spring', [3, 4, 5]],
    ['late summer', [8]],
    ['from March', [3, 4]],
    ['na ijsheiligen', [5, 6]],
    ['après les saints de glace', [5, 6]],
    ['Aug. u. Sept.', [8, 9]],
  ])('reads %j', (text, expected) => {
    expect(readMonths(text)).toEqual(expected);
  });

  test.each([
    '',
    '13',
    '0',
    'May Queen',
    'March-',
    '30 cm',
    '2028',
    'soon',
    'maart (binnen)',
  ])('reads no months from %j', text => {
    expect(readMonths(text)).toEqual([]);
  });
});

test.each([
  ['Indoors', 'indoor'],
  ['onder glas', 'indoor'],
  ['Vorkultur', 'indoor'],
  ['transplant', 'indoor'],
  ['direct_sow', 'outdoor'],
  ['pleine terre', 'outdoor'],
  ['indoors or outdoors', null],
  ['delivered', null],
])('readSowingMethod reads %j as %j', (text, expected) => {
  expect(readSowingMethod(text)).toBe(expected);
});

test.each([
  ['30', 'cm', 300],
  ['0,5 cm', 'in', 5],
  ['.5', 'cm', 5],
  ['0', 'cm', 0],
  ['1/4', 'in', 6],
  ['1½"', 'cm', 38],
  ['12-18', 'in', 381],
  ['2 ft', 'cm', 610],
  ['1/4 in (5 mm)', 'in', 5],
  ['ca. 25 cm', 'cm', 250],
  ['30 x 10', 'cm', null],
  ['-3', 'cm', null],
  ['5 days', 'cm', null],
  ['surface', 'cm', null],
])('readLengthMm reads %j in %s as %j', (text, unit, expected) => {
  expect(readLengthMm(text, unit)).toBe(expected);
});

test.each([
  ['70-80', 'F', { minC: 21.1, maxC: 26.7 }],
  ['18 à 20 °C', 'F', { minC: 18, maxC: 20 }],
  ['20', 'C', { minC: 20, maxC: 20 }],
  ['ab 8 °C', 'C', { minC: 8, maxC: null }],
  ['warm', 'C', null],
])('readTemperatureRange reads %j in %s', (text, unit, expected) => {
  expect(readTemperatureRange(text, unit)).toEqual(expected);
});

test.each([
  ['7-14', 14],
  ['10.0', 10],
  ['7-14 d', 14],
  ['2 weeks', 14],
  ['2 à 3 semaines', 21],
  ['3 cm', null],
  ['', null],
  ['2-4 T.', 4],
])('readDayCount reads %j as %j', (text, expected) => {
  expect(readDayCount(text)).toBe(expected);
});

describe('readDate', () => {
  test.each([
    ['2028', '2028-12-31'],
    ['12/2028', '2028-12-31'],
    ['02.2028', '2028-02-29'],
    ['Dec 2028', '2028-12-31'],
    ['mrt-29', '2029-03-31'],
    ['2028-06', '2028-06-30'],
    ['14-Jun-28', '2028-06-14'],
    ['June 14, 2028', '2028-06-14'],
    ['2028-06-14', '2028-06-14'],
    ['2028-06-14T00:00:00.000Z', '2028-06-14'],
    ['14.06.2028', '2028-06-14'],
    ['12/31/2028', '2028-12-31'],
    ['12/31/2028 12:00:00 AM', '2028-12-31'],
    ['20281231', '2028-12-31'],
    ['Sunday, December 31, 2028', '2028-12-31'],
    ['Sonntag, 31. Dezember 2028', '2028-12-31'],
  ])('reads %j', (text, date) => {
    expect(readDate(text)).toEqual({ date });
  });

  test.each(['', '//', '31/02/2028', '2028-02-31', '13/2028', 'June', '28'])(
    'reads no date from %j',
    text => {
      expect(readDate(text)).toBeNull();
    },
  );

  test('reports a date with two readings as ambiguous', () => {
    expect(readDate('03/04/2028')).toEqual({ isAmbiguous: true });
  });

  test('resolves a date with two readings by the given order', () => {
    expect(readDate('03/04/2028', { order: 'monthFirst' })).toEqual({
      date: '2028-03-04',
    });
  });
});
