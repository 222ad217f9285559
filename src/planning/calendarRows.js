// The rows of the Calendar's lists. Each has a unique `key` and a `type`.
import { getYear } from '../utils/dates';
import { isInStock } from '../utils/packets';
import { groupPlansBy, isOverdue, isPlanned } from './planDates';
import { getMethodsInSeason } from './sowingWindows';

const isSowing = plan => plan.status !== 'skipped';

export const countSowings = plans => plans.filter(isSowing).length;

/** Lists the plans whose date starts with `period`: `YYYY` or `YYYY-MM`. */
export const getPlansInPeriod = (plans, period) =>
  plans.filter(({ date }) => date.startsWith(period));

const toPlanRow = plan => ({ key: plan.id, type: 'plan', plan });

const buildPlanSection = (heading, plans) =>
  plans.length > 0
    ? [{ ...heading, count: plans.length }].concat(plans.map(toPlanRow))
    : [];

const buildWindowSection = (section, packets) =>
  packets.length > 0
    ? [{ key: section, type: 'windowHeading', count: packets.length }].concat(
        packets.map((packet, index) => ({
          key: packet.id,
          type: 'window',
          packet,
          isLast: index === packets.length - 1,
        })),
      )
    : [];

/**
 * Returns the rows under the month grid: every overdue plan, the month's plans
 * from today on, its earlier ones, then the windows of the in-stock `packets`.
 * `plansByDate` is a Map in date order.
 */
export const buildMonthRows = ({ plansByDate, packets, yearMonth, today }) => {
  const overduePlans = [];
  const upcomingSections = [];
  const pastSections = [];
  plansByDate.forEach((plans, date) => {
    if (date < today) {
      overduePlans.push(plans.filter(isPlanned));
    }
    if (date.startsWith(yearMonth)) {
      (date < today ? pastSections : upcomingSections).push(
        buildPlanSection(
          { key: date, type: 'dateHeading' },
          plans.filter(plan => !isOverdue(plan, today)),
        ),
      );
    }
  });
  const isMonthEmpty = upcomingSections.length + pastSections.length === 0;
  const stock = packets.filter(isInStock);
  const isInSeason = packet => getMethodsInSeason(packet, yearMonth).length > 0;

  return [
    buildPlanSection(
      { key: 'overdue', type: 'overdueHeading' },
      overduePlans.flat(),
    ),
    isMonthEmpty ? [{ key: 'empty', type: 'empty' }] : [],
    ...upcomingSections,
    ...pastSections,
    buildWindowSection('inSeason', stock.filter(isInSeason)),
    buildWindowSection(
      'outOfSeason',
      stock.filter(packet => !isInSeason(packet)),
    ),
  ].flat();
};

/**
 * Returns a `{packet, plans}` for each in-stock packet, and for each used-up
 * one that still has a planned sowing in `year`. Skipped plans are left out.
 */
export const buildSeasonRows = ({ plans, packets, year }) => {
  const plansByPacketId = groupPlansBy(
    plans.filter(plan => getYear(plan.date) === year && isSowing(plan)),
    'packetId',
  );
  return packets
    .map(packet => ({ packet, plans: plansByPacketId.get(packet.id) }))
    .filter(row => isInStock(row.packet) || row.plans?.some(isPlanned));
};

/** Returns the grid's `{sowingCount, methods}` for each date of the month. */
export const buildDayMarkings = (plansByDate, yearMonth) => {
  const markings = {};
  plansByDate.forEach((plans, date) => {
    if (date.startsWith(yearMonth)) {
      const sowings = plans.filter(isSowing);
      markings[date] = {
        sowingCount: sowings.length,
        methods: [...new Set(sowings.map(({ method }) => method))].sort(),
      };
    }
  });
  return markings;
};
