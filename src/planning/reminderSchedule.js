// A reminder is `{id, date, timestamp, plans}`. Its id is the plan's for a
// single plan, so that scheduling it again replaces the pending trigger.
// A record is the `{id, date, timestamp}` of a reminder scheduled earlier: the
// platform forgets a trigger once it has fired.
import { addDays } from '../utils/dates';
import { toZonedDate, toZonedTimestamp } from '../utils/timeZones';
import { groupPlansByDate, isPlanned } from './planDates';

const PENDING_REMINDER_LIMIT = 50;
export const NOTICE_ID = 'notice';

const MAX_SINGLE_REMINDERS_PER_DATE = 3;
// An inexact alarm set before midnight can arrive after it.
const MAX_ALARM_DELAY_MS = 2 * 60 * 60 * 1000;

const getSummaryId = date => `summary:${date}`;

const toRecord = ({ id, date, timestamp }) => ({ id, date, timestamp });

const isRecordOfPlan = (record, plan) =>
  record.date === plan.date &&
  (record.id === plan.id || record.id === getSummaryId(plan.date));

const buildDateReminders = (date, plans, timestamp) =>
  plans.length > MAX_SINGLE_REMINDERS_PER_DATE
    ? [{ id: getSummaryId(date), date, timestamp, plans }]
    : plans.map(plan => ({ id: plan.id, date, timestamp, plans: [plan] }));

// Stops after the first date that exceeds the limit.
const buildUpcomingReminders = (plans, getTimestamp, now) => {
  const reminders = [];
  for (const [date, datePlans] of groupPlansByDate(plans)) {
    const timestamp = getTimestamp(date);
    if (timestamp > now) {
      reminders.push(...buildDateReminders(date, datePlans, timestamp));
    }
    if (reminders.length > PENDING_REMINDER_LIMIT) {
      break;
    }
  }
  return reminders;
};

// The notice arrives the day before the first date that has no slot, while
// opening the app can still schedule that date.
const fitReminders = (reminders, slotCount, getTimestamp) => {
  if (reminders.length <= slotCount) {
    return reminders;
  }
  const firstOmittedDate = reminders[slotCount - 1].date;
  const date = addDays(firstOmittedDate, -1);
  return [
    ...reminders.filter(reminder => reminder.date < firstOmittedDate),
    { id: NOTICE_ID, date, timestamp: getTimestamp(date), plans: [] },
  ];
};

/**
 * Decides which reminders should be pending at `now`.
 *
 * @returns `reminders` to schedule, earliest first; `cancelledIds`, the part of
 * `pendingIds` to cancel; and the `records` to pass to the next call.
 */
export const getReminderSchedule = ({
  plans,
  reminderTime,
  timeZone,
  now,
  pendingIds,
  records,
}) => {
  const today = toZonedDate(now, timeZone);
  const yesterday = addDays(today, -1);
  const getTimestamp = date => toZonedTimestamp(date, reminderTime, timeZone);
  // A moved plan has a record for each date; only its last can be pending.
  const lastRecordsById = new Map(records.map(record => [record.id, record]));
  const isPending = record =>
    pendingIds.includes(record.id) && lastRecordsById.get(record.id) === record;
  const elapsedRecords = records.filter(
    ({ date, timestamp }) => date >= yesterday && timestamp <= now,
  );
  const deliveredRecords = elapsedRecords.filter(record => !isPending(record));
  const remainingPlans = plans.filter(
    plan =>
      isPlanned(plan) &&
      plan.date >= yesterday &&
      !deliveredRecords.some(record => isRecordOfPlan(record, plan)),
  );
  const upcoming = buildUpcomingReminders(remainingPlans, getTimestamp, now);

  // A trigger cannot be set in the past, so one that is still due must stay.
  const duePlans = remainingPlans.filter(plan => plan.date <= today);
  const keptRecords = records.filter(
    record =>
      isPending(record) &&
      (record.date === today || now - record.timestamp < MAX_ALARM_DELAY_MS) &&
      record.date !== upcoming[0]?.date &&
      duePlans.some(plan => isRecordOfPlan(record, plan)),
  );

  const slotCount = PENDING_REMINDER_LIMIT - keptRecords.length;
  const reminders = fitReminders(upcoming, slotCount, getTimestamp);
  const activeRecords = [...keptRecords, ...reminders.map(toRecord)];
  return {
    reminders,
    cancelledIds: pendingIds.filter(
      id => !activeRecords.some(record => record.id === id),
    ),
    records: [...deliveredRecords, ...activeRecords],
  };
};
