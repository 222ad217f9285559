import {
  getFrostWindowDates,
  getMonthsFromFrostWindows,
  isSouthernHemisphere,
} from '../../src/planning/frostWindows';

const INDOOR_WINDOW = {
  method: 'indoor',
  frostDateType: 'lastFrost',
  startWeekOffset: -8,
  endWeekOffset: -6,
};
const AUTUMN_WINDOW = {
  method: 'outdoor',
  frostDateType: 'firstFrost',
  startWeekOffset: -12,
  endWeekOffset: -10,
};

test.each([
  ['04-15', '2027-02-18', '2027-03-04'],
  ['05-15', '2027-03-20', '2027-04-03'],
  ['02-01', '2026-12-07', '2026-12-21'],
  ['02-29', '2027-01-03', '2027-01-17'],
])(
  'dates 6 to 8 weeks before a last frost on %s',
  (lastFrostDate, startDate, endDate) => {
    expect(getFrostWindowDates(INDOOR_WINDOW, { lastFrostDate }, 2027)).toEqual(
      {
        startDate,
        endDate,
      },
    );
  },
);

test('gives no dates without the frost date', () => {
  expect(
    getFrostWindowDates(AUTUMN_WINDOW, { firstFrostDate: null }, 2027),
  ).toBeNull();
});

test('gives the months that the windows of each method touch', () => {
  const settings = { lastFrostDate: '04-15', firstFrostDate: '10-15' };

  expect(
    getMonthsFromFrostWindows([INDOOR_WINDOW, AUTUMN_WINDOW], settings),
  ).toEqual({
    sowIndoorMonths: [2, 3],
    sowOutdoorMonths: [7, 8],
  });
});

test('omits a method whose frost date is unknown', () => {
  const settings = { lastFrostDate: '04-15', firstFrostDate: null };

  expect(
    getMonthsFromFrostWindows([INDOOR_WINDOW, AUTUMN_WINDOW], settings),
  ).toEqual({
    sowIndoorMonths: [2, 3],
  });
});

test('gives every month for a window longer than a year', () => {
  const frostWindow = {
    ...INDOOR_WINDOW,
    startWeekOffset: -30,
    endWeekOffset: 30,
  };

  const fields = getMonthsFromFrostWindows([frostWindow], {
    lastFrostDate: '04-15',
  });

  expect(fields.sowIndoorMonths).toHaveLength(12);
});

test.each([
  ['06-30', false],
  ['07-01', true],
  [null, false],
])('a last frost on %s is southern: %s', (lastFrostDate, expected) => {
  expect(isSouthernHemisphere({ lastFrostDate })).toBe(expected);
});
