import { addMonths } from '../utils/dates';

const PLANNING_HORIZON_MONTHS = 18;

/** Returns the last date on which a plan can be created or moved to. */
export const getLastPlanDate = today =>
  addMonths(today, PLANNING_HORIZON_MONTHS);

export const isPlannableDate = (date, today) =>
  date >= today && date <= getLastPlanDate(today);

export const isPlanned = plan => plan.status === 'planned';

export const getLaterDate = (first, second) =>
  first > second ? first : second;

export const getEarlierDate = (first, second) =>
  first < second ? first : second;

/** Returns a Map from each value of `field` to its plans, in their order. */
export const groupPlansBy = (plans, field) => {
  const plansByValue = new Map();
  for (const plan of plans) {
    const group = plansByValue.get(plan[field]);
    if (group) {
      group.push(plan);
    } else {
      plansByValue.set(plan[field], [plan]);
    }
  }
  return plansByValue;
};

/** Returns `[date, plans]` pairs in date order. */
export const groupPlansByDate = plans => {
  const plansByDate = groupPlansBy(plans, 'date');
  return [...plansByDate.keys()]
    .sort()
    .map(date => [date, plansByDate.get(date)]);
};

/** Returns 'overdue' or 'due' for such a plan, else its status. */
export const getPlanState = (plan, today) => {
  if (!isPlanned(plan) || plan.date > today) {
    return plan.status;
  }
  return plan.date === today ? 'due' : 'overdue';
};
