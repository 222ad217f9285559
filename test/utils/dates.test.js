import {
  addDays,
  addMonths,
  addMonthsToYearMonth,
  countDaysBetween,
  getLastDateOfMonth,
} from '../../src/utils/dates';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-04-15', -56, '2027-02-18'],
])('adds to %s %i days', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('clamps an added month to its last day', () => {
  expect(addMonths('2027-08-31', 18)).toBe('2029-02-28');
});

test('moves a year-month across the new year', () => {
  expect(addMonthsToYearMonth('2027-01', -1)).toBe('2026-12');
});

test('counts whole days between two dates', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test('finds the last day of a leap February', () => {
  expect(getLastDateOfMonth(2028, 2)).toBe('2028-02-29');
});
