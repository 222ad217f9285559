import { addDays, buildDate, getDaysInMonth, getMonth } from '../utils/dates';
import { ALL_MONTHS, expandMonthRange } from '../utils/months';
import { MONTH_FIELD_BY_WINDOW } from '../utils/packets';

/** The start and end of a plain "after the last frost", in weeks. */
export const AFTER_FROST_WEEK_OFFSETS = [0, 4];

const DAYS_PER_WEEK = 7;
const WEEKS_PER_YEAR = 52;
const FIRST_SOUTHERN_FROST_MONTH = 7;
// Months are derived in a common year, so that they are the same every year.
const REFERENCE_YEAR = 2001;

/** A last frost in July to December means the southern hemisphere. */
export const isSouthernHemisphere = ({ lastFrostDate }) =>
  Boolean(lastFrostDate) &&
  Number(lastFrostDate.slice(0, 2)) >= FIRST_SOUTHERN_FROST_MONTH;

/**
 * Returns the `{startDate, endDate}` of `frostWindow` around the frost date in
 * `year`, or null when `settings` lacks that date. Either may lie in another year.
 */
export const getFrostWindowDates = (frostWindow, settings, year) => {
  const monthDay =
    frostWindow.frostDateType === 'firstFrost'
      ? settings.firstFrostDate
      : settings.lastFrostDate;
  if (!monthDay) {
    return null;
  }
  const [month, day] = monthDay.split('-').map(Number);
  const frostDate = buildDate(
    year,
    month,
    Math.min(day, getDaysInMonth(year, month)),
  );
  return {
    startDate: addDays(frostDate, frostWindow.startWeekOffset * DAYS_PER_WEEK),
    endDate: addDays(frostDate, frostWindow.endWeekOffset * DAYS_PER_WEEK),
  };
};

const getWindowMonths = (frostWindow, settings) => {
  const dates = getFrostWindowDates(frostWindow, settings, REFERENCE_YEAR);
  if (!dates) {
    return [];
  }
  const months = expandMonthRange(
    getMonth(dates.startDate),
    getMonth(dates.endDate),
  );
  const weekCount = frostWindow.endWeekOffset - frostWindow.startWeekOffset;
  const wrapsWholeYear =
    weekCount >= WEEKS_PER_YEAR ||
    (months.length === 1 && weekCount > WEEKS_PER_YEAR / 2);
  return wrapsWholeYear ? ALL_MONTHS : months;
};

/**
 * Returns the months that `frostWindows` touch, as `sowIndoorMonths` and
 * `sowOutdoorMonths`. A method without a window or its frost date is absent.
 */
export const getMonthsFromFrostWindows = (frostWindows, settings) => {
  const fields = {};
  for (const frostWindow of frostWindows) {
    const field = MONTH_FIELD_BY_WINDOW[frostWindow.method];
    const months = getWindowMonths(frostWindow, settings);
    if (months.length > 0) {
      fields[field] = [...new Set([...(fields[field] ?? []), ...months])];
    }
  }
  return fields;
};
