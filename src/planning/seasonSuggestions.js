import { addDays, addMonths, toLocalInstant } from '../utils/dates';
import { groupPlansBy, isPlanned } from './planDates';
import { findOpenSowingWindow } from './sowingWindows';
import { suggestSowing } from './suggestions';

const SEASON_LENGTH_MONTHS = 6;
const SATURDAY = 6;
const CANDIDATE_WEEK_INDEXES = [0, 1, 2, 3];

const listSaturdays = (fromDate, endDate) => {
  const dayOffset = SATURDAY - toLocalInstant(fromDate).getDay();
  return CANDIDATE_WEEK_INDEXES.map(weekIndex =>
    addDays(fromDate, dayOffset + weekIndex * 7),
  ).filter(date => date <= endDate);
};

// A frost window is exact to the day. Whole months leave room to choose among
// their first Saturdays.
const getCandidates = (packet, context) => {
  const { date, method } = suggestSowing(packet, context);
  const sowingWindow = findOpenSowingWindow(
    packet,
    method,
    context.settings,
    date,
  );
  const isFlexible =
    sowingWindow && !packet.frostWindows.some(item => item.method === method);
  const saturdays = isFlexible ? listSaturdays(date, sowingWindow.endDate) : [];
  return {
    method,
    dates: saturdays.length > 0 ? saturdays : [date],
    hasWindow: sowingWindow !== null,
    seasonStartDate: addMonths(date, -SEASON_LENGTH_MONTHS),
  };
};

// Most packets share their windows with others.
const memoizeCandidates = context => {
  const candidatesByWindows = new Map();
  return packet => {
    const { sowIndoorMonths, sowOutdoorMonths, frostWindows } = packet;
    const key = JSON.stringify([
      sowIndoorMonths,
      sowOutdoorMonths,
      frostWindows,
    ]);
    if (!candidatesByWindows.has(key)) {
      candidatesByWindows.set(key, getCandidates(packet, context));
    }
    return candidatesByWindows.get(key);
  };
};

// A skipped sowing, or one of an earlier season, does not count.
const findExistingPlan = (plans, seasonStartDate) =>
  plans.find(plan => isPlanned(plan) && plan.date > seasonStartDate) ??
  plans.find(plan => plan.status === 'done' && plan.date > seasonStartDate) ??
  null;

/**
 * Returns one `{packet, date, method, hasWindow, existingPlan, isSelected}` for
 * each of `packets`, in their order. Each gets its least busy candidate date,
 * and starts selected when it has a window and no plan for this season.
 * `context` is `{settings, today}`.
 */
export const suggestSeason = (packets, plans, context) => {
  const plansByPacketId = groupPlansBy(plans, 'packetId');
  const getPacketCandidates = memoizeCandidates(context);
  const countsByDate = new Map();
  const getCount = date => countsByDate.get(date) ?? 0;
  const addSowing = date => countsByDate.set(date, getCount(date) + 1);
  plans.filter(isPlanned).forEach(({ date }) => addSowing(date));

  return packets.map(packet => {
    const { method, dates, hasWindow, seasonStartDate } =
      getPacketCandidates(packet);
    const date = dates.reduce((best, other) =>
      getCount(other) < getCount(best) ? other : best,
    );
    const existingPlan = findExistingPlan(
      plansByPacketId.get(packet.id) ?? [],
      seasonStartDate,
    );
    const isSelected = hasWindow && !existingPlan;
    if (isSelected) {
      addSowing(date);
    }
    return { packet, date, method, hasWindow, existingPlan, isSelected };
  });
};
