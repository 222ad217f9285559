import { addMonths, getYearMonth } from '../utils/dates';
import { getSowingMonths } from '../utils/packets';
import {
  getEarlierDate,
  getLastPlanDate,
  getLaterDate,
  groupPlansBy,
  isPlanned,
} from './planDates';
import { findSowingWindow } from './sowingWindows';

// Where both windows are open, sowing outdoors saves transplanting.
const METHODS_BY_PREFERENCE = ['outdoor', 'indoor'];
const SEASON_LENGTH_MONTHS = 6;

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

// A skipped sowing, or one done in an earlier season, does not count.
const findExistingPlan = (plans, suggestedDate) => {
  const seasonStartDate = addMonths(suggestedDate, -SEASON_LENGTH_MONTHS);
  return (
    plans.find(isPlanned) ??
    plans.find(plan => plan.status === 'done' && plan.date > seasonStartDate) ??
    null
  );
};

/**
 * Returns one `{packet, date, method, hasWindow, existingPlan, isSelected}` for
 * each of `packets`, in their order. A packet starts selected when it has a
 * sowing window and no plan for this season.
 */
export const suggestSeason = (packets, plans, { settings, today }) => {
  const plansByPacketId = groupPlansBy(plans, 'packetId');
  return packets.map(packet => {
    const { date, method } = suggestSowing(packet, { settings, today });
    const hasWindow = getSowingMonths(packet, method).length > 0;
    const existingPlan = plansByPacketId.has(packet.id)
      ? findExistingPlan(plansByPacketId.get(packet.id), date)
      : null;
    const isSelected = hasWindow && !existingPlan;
    return { packet, date, method, hasWindow, existingPlan, isSelected };
  });
};
