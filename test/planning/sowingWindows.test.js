import { isPlannableDate } from '../../src/planning/planDates';
import {
  findOpenSowingWindow,
  findSowingWindow,
} from '../../src/planning/sowingWindows';
import {
  buildPacket,
  FROST_DATES,
  FROST_PACKET,
  NO_FROST_DATES,
} from './builders';

test.each([
  ['contains the date', [3, 4, 5], '2027-04-10', '2027-03-01', '2027-05-31'],
  ['opens next year', [3, 4, 5], '2027-06-01', '2028-03-01', '2028-05-31'],
  ['began last year', [11, 12, 1, 2], '2028-01-15', '2027-11-01', '2028-02-29'],
  ['follows a gap', [3, 4, 8, 9], '2027-06-10', '2027-08-01', '2027-09-30'],
])('finds the window that %s', (_, months, date, startDate, endDate) => {
  const packet = buildPacket({ sowOutdoorMonths: months });

  expect(findSowingWindow(packet, 'outdoor', NO_FROST_DATES, date)).toEqual({
    startDate,
    endDate,
  });
});

test('finds no window for a method without months', () => {
  const packet = buildPacket({ sowOutdoorMonths: [4] });

  expect(
    findSowingWindow(packet, 'indoor', NO_FROST_DATES, '2027-04-10'),
  ).toBeNull();
});

test('finds a frost window to the day', () => {
  expect(
    findSowingWindow(FROST_PACKET, 'indoor', FROST_DATES, '2027-01-10'),
  ).toEqual({ startDate: '2027-03-17', endDate: '2027-03-31' });
});

test('uses the months of a frost window whose frost date is unknown', () => {
  expect(
    findSowingWindow(FROST_PACKET, 'indoor', NO_FROST_DATES, '2027-01-10'),
  ).toEqual({ startDate: '2027-03-01', endDate: '2027-03-31' });
});

test('finds no open window on the day before it starts', () => {
  expect(
    findOpenSowingWindow(FROST_PACKET, 'indoor', FROST_DATES, '2027-03-16'),
  ).toBeNull();
});

test.each([
  ['2027-04-09', false],
  ['2027-04-10', true],
  ['2028-10-10', true],
  ['2028-10-11', false],
])('on 10 April 2027, whether %s can be planned is %s', (date, expected) => {
  expect(isPlannableDate(date, '2027-04-10')).toBe(expected);
});
