import { readDate } from '../../src/parser/readers';
import {
  getGerminationRatePercent,
  getViabilityWarning,
  gradeGerminationRate,
} from '../../src/utils/viability';
import { buildPacket } from '../planning/builders';

const getWarning = (fields, today) =>
  getViabilityWarning(buildPacket({ name: 'Leek', ...fields }), today);

describe('getViabilityWarning', () => {
  test.each([
    ['2027-04-10', null],
    ['2027-04-11', { reason: 'bestBefore' }],
  ])('with best-before 2027-04-10, on %s gives %j', (today, expected) => {
    expect(getWarning({ bestBefore: '2027-04-10' }, today)).toEqual(expected);
  });

  test.each([
    ['2026-12-31', null],
    ['2027-01-01', { reason: 'seedLife', seedLifeYears: 2 }],
  ])('for leek packed in 2024, on %s gives %j', (today, expected) => {
    expect(getWarning({ packedYear: 2024 }, today)).toEqual(expected);
  });

  test('a best-before year alone lasts to the end of that year', () => {
    const bestBefore = readDate('2027').date;

    expect(getWarning({ bestBefore }, '2027-12-31')).toBeNull();
  });

  test('a future best-before overrides an old packed year', () => {
    const fields = { packedYear: 2015, bestBefore: '2028-12-31' };

    expect(getWarning(fields, '2027-04-10')).toBeNull();
  });

  test('a packet without dates has no warning', () => {
    expect(getWarning({}, '2027-04-10')).toBeNull();
  });

  test('an unknown crop has no seed life to outlast', () => {
    const fields = { name: 'Mystery mix', packedYear: 2001 };

    expect(getWarning(fields, '2027-04-10')).toBeNull();
  });
});

test.each([
  [6, 10, 60],
  [0, 10, 0],
  [2, 3, 67],
])('%i of %i sprouted is %i%%', (sproutedCount, testedCount, expected) => {
  expect(getGerminationRatePercent({ sproutedCount, testedCount })).toBe(
    expected,
  );
});

test.each([
  [80, 'good'],
  [79, 'fair'],
  [50, 'fair'],
  [49, 'poor'],
])('a rate of %i%% is %s', (ratePercent, expected) => {
  expect(gradeGerminationRate(ratePercent)).toBe(expected);
});
