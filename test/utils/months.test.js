import {
  createYearAxis,
  getAxisPosition,
  getAxisSegments,
} from '../../src/utils/monthAxis';
import {
  ALL_MONTHS,
  expandMonthRange,
  getMonthRanges,
} from '../../src/utils/months';

const YEAR_AXIS = createYearAxis('2027-04-10');

test('expands a range that wraps the year', () => {
  expect(expandMonthRange(11, 2)).toEqual([11, 12, 1, 2]);
});

test('groups months across the new year into one range', () => {
  expect(getMonthRanges([1, 2, 6, 11, 12])).toEqual([
    { startMonth: 6, endMonth: 6 },
    { startMonth: 11, endMonth: 2 },
  ]);
});

test('groups all months as January to December', () => {
  expect(getMonthRanges(ALL_MONTHS)).toEqual([{ startMonth: 1, endMonth: 12 }]);
});

test('splits November to February into two segments of a year axis', () => {
  expect(getAxisSegments(YEAR_AXIS, [11, 12, 1, 2])).toEqual([
    { position: 0, length: 2 },
    { position: 10, length: 2 },
  ]);
});

test('positions a date inside its month', () => {
  expect(getAxisPosition(YEAR_AXIS, '2027-03-16')).toBe(2.5);
});

test('gives no position to a date off the axis', () => {
  expect(getAxisPosition(YEAR_AXIS, '2028-01-01')).toBeNull();
});
