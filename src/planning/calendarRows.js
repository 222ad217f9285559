// The rows of the Calendar's lists. Each has a unique `key` and a `type`.
import { getMonth, getYear } from '../utils/dates';
import { isInStock } from '../utils/packets';
import { isSowableInMonth } from './monthSowings';
import { groupPlansBy, isPlanned } from './planDates';

const isSowing = plan => plan.status !== 'skipped';

export const countSowings = plans => plans.filter(isSowing).length;

/** Lists the plans whose date starts with `period`: `YYYY` or `YYYY-MM`. */
export const getPlansInPeriod = (plans, period) =>
  plans.filter(({ date }) => date.startsWith(period));

const toPlanRow = plan => ({ key: plan.id, type: 'plan', plan });

const buildPlanSection = (key, type, plans) =>
  plans.length > 0
    ? [{ key, type, count: plans.length }].concat(plans.map(toPlanRow))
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
  const pastPlanGroups = [];
  const dateSections = [];
  plansByDate.forEach((plans, date) => {
    if (date < today) {
      pastPlanGroups.push(plans);
    } else if (date.startsWith(yearMonth)) {
      dateSections.push(buildPlanSection(date, 'dateHeading', plans));
    }
  });
  const pastPlans = pastPlanGroups.flat();
  const monthPastPlans = getPlansInPeriod(pastPlans, yearMonth);
  const isMonthEmpty = dateSections.length + monthPastPlans.length === 0;
  const stock = packets.filter(isInStock);
  const month = getMonth(yearMonth);
  const isInSeason = packet => isSowableInMonth(packet, month);

  return [
    buildPlanSection('overdue', 'planHeading', pastPlans.filter(isPlanned)),
    isMonthEmpty ? [{ key: 'empty', type: 'empty' }] : [],
    ...dateSections,
    buildPlanSection(
      'past',
      'planHeading',
      monthPastPlans.filter(plan => !isPlanned(plan)),
    ),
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
