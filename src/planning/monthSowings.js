// What the stock offers in one month. Months are 1-12.
import { getYearMonth } from '../utils/dates';
import { ALL_MONTHS, shiftMonth } from '../utils/months';
import { SOWING_METHODS, getSowingMonths, isInStock } from '../utils/packets';
import { isPlanned } from './planDates';
import { findSowingWindow } from './sowingWindows';

const ALL_YEAR_MONTH_COUNT = ALL_MONTHS.length;

export const isSowableInMonth = (packet, month) =>
  isInStock(packet) &&
  (packet.sowIndoorMonths.includes(month) ||
    packet.sowOutdoorMonths.includes(month));

/** Counts the consecutive `months` from `month` on, itself included. */
const countOpenMonths = (months, month) => {
  let count = 0;
  while (
    count < ALL_YEAR_MONTH_COUNT &&
    months.includes(shiftMonth(month, count))
  ) {
    count += 1;
  }
  return count;
};

const buildSection = (packets, method, month) => {
  const rowsByOpenMonthCount = ALL_MONTHS.map(() => []);
  for (const packet of packets) {
    const count = countOpenMonths(getSowingMonths(packet, method), month);
    if (count > 0) {
      rowsByOpenMonthCount[count - 1].push({
        key: `${method}:${packet.id}`,
        type: 'packet',
        method,
        packet,
        endMonth:
          count === ALL_YEAR_MONTH_COUNT ? null : shiftMonth(month, count - 1),
      });
    }
  }
  const rows = rowsByOpenMonthCount.flat();
  const heading = { key: method, type: 'heading', method, count: rows.length };
  return rows.length > 0 ? [heading].concat(rows) : [];
};

/**
 * Returns a heading and packet rows for each method. The windows that close
 * soonest come first, and ties keep the order of `packets`. A row's `endMonth`
 * is null when its window never closes.
 */
export const buildSowingRows = (packets, month) => {
  const stock = packets.filter(isInStock);
  return SOWING_METHODS.flatMap(method => buildSection(stock, method, month));
};

/** Returns `{monthOffset, packets}` of the next month with seed to sow, or null. */
export const findNextSowingMonth = (packets, month) => {
  for (let monthOffset = 1; monthOffset < ALL_MONTHS.length; monthOffset += 1) {
    const nextMonth = shiftMonth(month, monthOffset);
    const sowable = packets.filter(packet =>
      isSowableInMonth(packet, nextMonth),
    );
    if (sowable.length > 0) {
      return { monthOffset, packets: sowable };
    }
  }
  return null;
};

const getWindowYearMonths = (packet, method, settings, yearMonth) => {
  if (getSowingMonths(packet, method).length === ALL_YEAR_MONTH_COUNT) {
    return [yearMonth, yearMonth];
  }
  const { startDate, endDate } = findSowingWindow(
    packet,
    method,
    settings,
    `${yearMonth}-01`,
  );
  return [startDate, endDate].map(getYearMonth);
};

/**
 * Returns the latest `sownPlan` and the first `plannedPlan`, or undefined for
 * either, in the window of `method` that is open in `yearMonth`. Plans of the
 * other method count when `method` has none. `plans` are in date order.
 */
export const findWindowPlans = (
  packet,
  plans,
  { method, settings, yearMonth },
) => {
  if (plans.length === 0) {
    return {};
  }
  const [start, end] = getWindowYearMonths(packet, method, settings, yearMonth);
  const windowPlans = plans.filter(
    ({ date, status }) =>
      status !== 'skipped' && date >= start && getYearMonth(date) <= end,
  );
  const methodPlans = windowPlans.filter(plan => plan.method === method);
  const candidates = methodPlans.length > 0 ? methodPlans : windowPlans;
  return {
    sownPlan: candidates.filter(plan => plan.status === 'done').pop(),
    plannedPlan: candidates.find(isPlanned),
  };
};
