import { addDays, addMonths, countDaysBetween } from '../utils/dates';
import { getEarlierDate, getLastPlanDate, isPlanned } from './planDates';
import { findOpenSowingWindow } from './sowingWindows';

export const REPEAT_INTERVALS_WEEKS = [1, 2, 3, 4];

/**
 * Lists `date` and its repeats every `intervalWeeks` until the window that
 * contains it ends. An all-year window ends after one year. Without an interval
 * or outside a window, there is only `date`.
 */
export const getSuccessionDates = (
  packet,
  { date, method, intervalWeeks },
  { settings, today },
) => {
  const sowingWindow = findOpenSowingWindow(packet, method, settings, date);
  if (!intervalWeeks || !sowingWindow) {
    return [date];
  }
  const lastDate = [
    sowingWindow.endDate,
    addDays(addMonths(date, 12), -1),
    getLastPlanDate(today),
  ].reduce(getEarlierDate);
  const intervalDays = intervalWeeks * 7;
  const repeatCount = Math.floor(
    countDaysBetween(date, lastDate) / intervalDays,
  );
  return Array.from({ length: repeatCount + 1 }, (_, index) =>
    addDays(date, index * intervalDays),
  );
};

/** Lists the plans of the series after `plan` that are still to be sown. */
export const getLaterPlansInSeries = (plan, plans) =>
  plans.filter(
    other =>
      plan.seriesId !== null &&
      other.seriesId === plan.seriesId &&
      other.date > plan.date &&
      isPlanned(other),
  );

/** Returns the updates that move `plans` as far as `fromDate` to `toDate`. */
export const getShiftUpdates = (plans, fromDate, toDate) => {
  const dayCount = countDaysBetween(fromDate, toDate);
  return plans.map(({ id, date }) => ({
    id,
    changes: { date: addDays(date, dayCount) },
  }));
};
