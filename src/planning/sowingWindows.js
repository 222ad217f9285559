// A sowing window is an inclusive `{startDate, endDate}`. It is exact to the
// day for a frost window whose frost date is known, and whole months otherwise.
import {
  addDays,
  buildDate,
  getLastDateOfMonth,
  getYear,
} from '../utils/dates';
import { getMonthRanges } from '../utils/months';
import { getSowingMonths } from '../utils/packets';
import { compareStrings } from '../utils/text';
import { getFrostWindowDates } from './frostWindows';
import { getLaterDate } from './planDates';

// Windows can start a year before their frost date or end a year after it.
const YEAR_OFFSETS = [-1, 0, 1, 2];

const getMonthWindow = ({ startMonth, endMonth }, year) => ({
  startDate: buildDate(year, startMonth, 1),
  endDate: getLastDateOfMonth(
    endMonth < startMonth ? year + 1 : year,
    endMonth,
  ),
});

const mergeWindows = windows => {
  const merged = [];
  windows.sort((first, second) =>
    compareStrings(first.startDate, second.startDate),
  );
  for (const { startDate, endDate } of windows) {
    const previous = merged[merged.length - 1];
    if (previous && startDate <= addDays(previous.endDate, 1)) {
      previous.endDate = getLaterDate(previous.endDate, endDate);
    } else {
      merged.push({ startDate, endDate });
    }
  }
  return merged;
};

const getWindowsAroundYear = (packet, method, settings, year) => {
  const years = YEAR_OFFSETS.map(offset => year + offset);
  const frostWindows = packet.frostWindows
    .filter(frostWindow => frostWindow.method === method)
    .flatMap(frostWindow =>
      years.map(frostYear =>
        getFrostWindowDates(frostWindow, settings, frostYear),
      ),
    )
    .filter(Boolean);
  return mergeWindows(
    frostWindows.length > 0
      ? frostWindows
      : getMonthRanges(getSowingMonths(packet, method)).flatMap(range =>
          years.map(startYear => getMonthWindow(range, startYear)),
        ),
  );
};

/**
 * Returns the window of `method` that contains `date`, else the next one, or
 * null when the packet has no window for that method.
 */
export const findSowingWindow = (packet, method, settings, date) =>
  getWindowsAroundYear(packet, method, settings, getYear(date)).find(
    ({ endDate }) => endDate >= date,
  ) ?? null;

/** Returns the window of `method` that contains `date`, or null. */
export const findOpenSowingWindow = (packet, method, settings, date) => {
  const sowingWindow = findSowingWindow(packet, method, settings, date);
  return sowingWindow && sowingWindow.startDate <= date ? sowingWindow : null;
};
