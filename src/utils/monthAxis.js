import { getDay, getDaysInMonth, getMonth, getYear } from './dates';
import { shiftMonth } from './months';

// An axis is `{startYearMonth, monthCount}`. Positions on it are in months from
// its start.

export const createYearAxis = date => ({
  startYearMonth: `${getYear(date)}-01`,
  monthCount: 12,
});

export const getAxisMonths = ({ startYearMonth, monthCount }) =>
  Array.from({ length: monthCount }, (_, index) =>
    shiftMonth(getMonth(startYearMonth), index),
  );

/** Returns the position of the middle of `date`, or null when off the axis. */
export const getAxisPosition = ({ startYearMonth, monthCount }, date) => {
  const year = getYear(date);
  const month = getMonth(date);
  const position =
    (year - getYear(startYearMonth)) * 12 +
    (month - getMonth(startYearMonth)) +
    (getDay(date) - 0.5) / getDaysInMonth(year, month);
  return position >= 0 && position <= monthCount ? position : null;
};

/** Returns the `{position, length}` of each run of `months` on the axis. */
export const getAxisSegments = (axis, months) => {
  const segments = [];
  getAxisMonths(axis).forEach((month, position) => {
    if (!months.includes(month)) {
      return;
    }
    const previous = segments[segments.length - 1];
    if (previous && previous.position + previous.length === position) {
      previous.length += 1;
    } else {
      segments.push({ position, length: 1 });
    }
  });
  return segments;
};
