// A calendar date is a `YYYY-MM-DD` string and a year-month a `YYYY-MM` string.
// Both sort as text. Arithmetic runs on local dates, so no day shifts with the
// time zone, and avoids moment, which is too slow to call once per row.
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const padNumber = (value, length = 2) => String(value).padStart(length, '0');

export const buildDate = (year, month, day) =>
  `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;

export const getYear = date => Number(date.slice(0, 4));

export const getMonth = date => Number(date.slice(5, 7));

export const getDay = date => Number(date.slice(8, 10));

export const getYearMonth = date => date.slice(0, 7);

export const getDaysInMonth = (year, month) =>
  new Date(year, month, 0).getDate();

export const getLastDateOfMonth = (year, month) =>
  buildDate(year, month, getDaysInMonth(year, month));

/** Returns the local calendar date of `instant`, a Date or epoch milliseconds. */
export const toCalendarDate = instant => {
  const local = new Date(instant);
  return buildDate(local.getFullYear(), local.getMonth() + 1, local.getDate());
};

/** Returns the local `HH:mm` time of `instant`, a Date or epoch milliseconds. */
export const toClockTime = instant => {
  const local = new Date(instant);
  return `${padNumber(local.getHours())}:${padNumber(local.getMinutes())}`;
};

/** Returns the Date at the local `time` (`HH:mm`) on the calendar `date`. */
export const toLocalInstant = (date, time = '12:00') =>
  new Date(
    getYear(date),
    getMonth(date) - 1,
    getDay(date),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
  );

export const addDays = (date, dayCount) =>
  toCalendarDate(
    new Date(getYear(date), getMonth(date) - 1, getDay(date) + dayCount, 12),
  );

export const addMonthsToYearMonth = (yearMonth, monthCount) =>
  getYearMonth(
    toCalendarDate(
      new Date(getYear(yearMonth), getMonth(yearMonth) - 1 + monthCount, 15),
    ),
  );

/** Adds whole months; a day that the target month lacks becomes its last day. */
export const addMonths = (date, monthCount) => {
  const yearMonth = addMonthsToYearMonth(date, monthCount);
  const year = getYear(yearMonth);
  const month = getMonth(yearMonth);
  const day = Math.min(getDay(date), getDaysInMonth(year, month));
  return buildDate(year, month, day);
};

export const countDaysBetween = (startDate, endDate) =>
  Math.round(
    (toLocalInstant(endDate) - toLocalInstant(startDate)) /
      MILLISECONDS_PER_DAY,
  );
