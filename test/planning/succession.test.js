import {
  getLaterPlansInSeries,
  getShiftUpdates,
  getSuccessionDates,
} from '../../src/planning/succession';
import { ALL_MONTHS } from '../../src/utils/months';
import { buildPacket, buildPlan, NO_FROST_DATES } from './builders';

const getDates = (months, date, intervalWeeks) =>
  getSuccessionDates(
    buildPacket({ sowOutdoorMonths: months }),
    { date, method: 'outdoor', intervalWeeks },
    { settings: NO_FROST_DATES, today: '2027-04-10' },
  );

test('repeats until the window ends', () => {
  expect(getDates([4, 5, 6, 7, 8], '2027-04-17', 3)).toEqual([
    '2027-04-17',
    '2027-05-08',
    '2027-05-29',
    '2027-06-19',
    '2027-07-10',
    '2027-07-31',
    '2027-08-21',
  ]);
});

test('repeats across the new year in a window that wraps', () => {
  expect(getDates([11, 12, 1], '2027-12-06', 4)).toEqual([
    '2027-12-06',
    '2028-01-03',
    '2028-01-31',
  ]);
});

test('stops 18 months from today', () => {
  expect(getDates([9, 10, 11], '2028-09-30', 1)).toEqual([
    '2028-09-30',
    '2028-10-07',
  ]);
});

test('stops after a year in an all-year window', () => {
  expect(getDates(ALL_MONTHS, '2027-04-17', 4).at(-1)).toBe('2028-04-15');
});

test('does not repeat a date outside the window', () => {
  expect(getDates([6], '2027-04-17', 1)).toEqual(['2027-04-17']);
});

test('lists only the later planned sowings of the same series', () => {
  const plans = [
    buildPlan({ id: 'earlier', seriesId: 'a', date: '2027-04-01' }),
    buildPlan({ id: 'this', seriesId: 'a', date: '2027-04-08' }),
    buildPlan({ id: 'done', seriesId: 'a', status: 'done' }),
    buildPlan({ id: 'later', seriesId: 'a', date: '2027-04-22' }),
    buildPlan({ id: 'other', seriesId: 'b', date: '2027-04-22' }),
  ];

  expect(getLaterPlansInSeries(plans[1], plans)).toEqual([plans[3]]);
});

test('does not treat single plans as one series', () => {
  const plans = [buildPlan(), buildPlan({ id: 'later', date: '2027-05-01' })];

  expect(getLaterPlansInSeries(plans[0], plans)).toEqual([]);
});

test('shifts every plan by the same number of days', () => {
  const plans = [
    buildPlan({ id: 'first', date: '2027-03-20' }),
    buildPlan({ id: 'second', date: '2027-03-27' }),
  ];

  expect(getShiftUpdates(plans, '2027-03-20', '2027-03-25')).toEqual([
    { id: 'first', changes: { date: '2027-03-25' } },
    { id: 'second', changes: { date: '2027-04-01' } },
  ]);
});
