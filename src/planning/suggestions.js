import { getYearMonth } from '../utils/dates';
import { getEarlierDate, getLastPlanDate, getLaterDate } from './planDates';
import { findSowingWindow } from './sowingWindows';

// Where both windows are open, sowing outdoors saves transplanting.
const METHODS_BY_PREFERENCE = ['outdoor', 'indoor'];

const findEarliestSowing = (packet, methods, settings, fromDate) => {
  let earliest = null;
  for (const method of methods) {
    const sowingWindow = findSowingWindow(packet, method, settings, fromDate);
    const date = sowingWindow && getLaterDate(sowingWindow.startDate, fromDate);
    if (date && (!earliest || date < earliest.date)) {
      earliest = { date, method };
    }
  }
  return earliest;
};

/** Returns the method whose window is open on `date`, else opens next. */
export const suggestMethod = (packet, settings, date) =>
  findEarliestSowing(packet, METHODS_BY_PREFERENCE, settings, date)?.method ??
  METHODS_BY_PREFERENCE[0];

/**
 * Returns the `{date, method}` of the first day in a sowing window from `today`
 * on. `method` fixes the method; a `month` (`YYYY-MM`) that is not in the past
 * keeps the date in that month.
 */
export const suggestSowing = (packet, { settings, today, method, month }) => {
  const methods = method ? [method] : METHODS_BY_PREFERENCE;
  const lastPlanDate = getLastPlanDate(today);
  const fromDate = month
    ? getEarlierDate(getLaterDate(`${month}-01`, today), lastPlanDate)
    : today;
  const earliest = findEarliestSowing(packet, methods, settings, fromDate);
  const lastDate =
    month === getYearMonth(fromDate)
      ? getEarlierDate(`${month}-31`, lastPlanDate)
      : lastPlanDate;
  return earliest && earliest.date <= lastDate
    ? earliest
    : { date: fromDate, method: earliest?.method ?? methods[0] };
};
