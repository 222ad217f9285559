import { toZonedDate, toZonedTimestamp } from '../../src/utils/timeZones';

test.each([
  ['2027-03-27', '08:00', 'Europe/Amsterdam', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', '08:00', 'Europe/Amsterdam', '2027-03-28T06:00:00.000Z'],
  ['2027-03-28', '01:30', 'Europe/Amsterdam', '2027-03-28T00:30:00.000Z'],
  ['2027-03-28', '02:30', 'Europe/Amsterdam', '2027-03-28T01:30:00.000Z'],
  ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
  ['2027-11-07', '05:00', 'America/New_York', '2027-11-07T10:00:00.000Z'],
  ['2027-04-10', '00:00', 'UTC', '2027-04-10T00:00:00.000Z'],
  ['2027-04-10', '08:00', 'Asia/Kolkata', '2027-04-10T02:30:00.000Z'],
  ['2027-04-04', '08:00', 'Pacific/Auckland', '2027-04-03T20:00:00.000Z'],
])('%s %s in %s is %s', (date, time, timeZone, expected) => {
  const timestamp = toZonedTimestamp(date, time, timeZone);

  expect(new Date(timestamp).toISOString()).toBe(expected);
});

test('returns the date of the named zone, not of UTC', () => {
  const timestamp = Date.parse('2027-05-01T04:00:00Z');

  expect(toZonedDate(timestamp, 'Pacific/Honolulu')).toBe('2027-04-30');
});
