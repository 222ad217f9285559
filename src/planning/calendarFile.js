import ical, { ICalEventStatus, ICalEventTransparency } from 'ical-generator';

import { addDays } from '../utils/dates';

const PRODUCT_ID = { company: 'Sowshelf', product: 'Sowshelf' };
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

// A calendar app replaces an imported event only with a higher sequence number,
// which must fit in 32 bits.
const getSequence = updatedAt =>
  Math.max(0, Math.floor((Date.parse(updatedAt) - SEQUENCE_EPOCH_MS) / 1000));

/**
 * Returns the iCalendar text of `plans` as all-day events. An event's UID comes
 * from the plan's id, so importing a newer file updates it.
 * `describePlan(plan)` returns the event's `{summary, description}`.
 */
export const buildCalendarFile = (plans, { name, describePlan }) =>
  ical({
    name,
    prodId: PRODUCT_ID,
    events: plans.map(plan => ({
      ...describePlan(plan),
      id: `${plan.id}@sowshelf`,
      allDay: true,
      // The library parses and formats these as UTC, so the day never shifts.
      start: plan.date,
      end: addDays(plan.date, 1),
      stamp: plan.updatedAt,
      sequence: getSequence(plan.updatedAt),
      status:
        plan.status === 'skipped'
          ? ICalEventStatus.CANCELLED
          : ICalEventStatus.CONFIRMED,
      transparency: ICalEventTransparency.TRANSPARENT,
    })),
  }).toString();
