import { getPacketTitle } from '../utils/packets';

const LISTED_PLAN_COUNT = 4;

/** Returns a title such as "Sow Carrot Nantes outdoors". */
export const getSowingTitle = (plan, packet, t) =>
  t(`reminders.sowingTitle.${plan.method}`, { packet: getPacketTitle(packet) });

/** Joins `describePlan(plan)` of the first few `plans` and counts the rest. */
export const formatPlanList = (plans, describePlan, t) => {
  const list = plans.slice(0, LISTED_PLAN_COUNT).map(describePlan).join(', ');
  const moreCount = plans.length - LISTED_PLAN_COUNT;
  return moreCount > 0 ? t('calendar.listWithMore', { list, moreCount }) : list;
};
