import { toZonedTimestamp } from '../../src/utils/timeZones';

const PENDING_LIMIT = 50;

/**
 * Keeps reminders in memory, with notifee's limits: at most 50 pending, and
 * none at or before `clock.now()`. A reminder is
 * `{id, date, time, timestamp, title, body}`.
 */
export const createFakeReminders = (clock = { now: () => Date.now() }) => {
  const pendingById = new Map();
  const delivered = [];
  const calls = [];
  let pressListener = null;
  let unhandledPress = null;

  const getPending = () =>
    [...pendingById.values()].sort((a, b) => a.timestamp - b.timestamp);

  const fire = id => {
    if (!pendingById.has(id)) {
      throw new Error(`No reminder with id "${id}" is pending.`);
    }
    const reminder = pendingById.get(id);
    pendingById.delete(id);
    delivered.push(reminder);
    return reminder;
  };

  return {
    schedule: async (id, date, time, content) => {
      calls.push({ name: 'schedule', id, date, time });
      const { title, body, channelName, timeZone } = content;
      const values = [id, title, body, channelName, timeZone];
      if (values.some(value => typeof value !== 'string' || value === '')) {
        throw new Error('The id and each content field must be a string.');
      }
      const timestamp = toZonedTimestamp(date, time, timeZone);
      if (timestamp <= clock.now()) {
        throw new Error(`${date} ${time} must be in the future.`);
      }
      if (!pendingById.has(id) && pendingById.size >= PENDING_LIMIT) {
        throw new Error(`At most ${PENDING_LIMIT} reminders can be pending.`);
      }
      pendingById.set(id, { id, date, time, timestamp, title, body });
      return id;
    },
    cancel: async id => {
      calls.push({ name: 'cancel', id });
      pendingById.delete(id);
    },
    cancelAll: async () => {
      calls.push({ name: 'cancelAll' });
      pendingById.clear();
    },
    getPendingIds: async () => [...pendingById.keys()],
    subscribeToPress: listener => {
      pressListener = listener;
      if (unhandledPress) {
        listener(unhandledPress);
        unhandledPress = null;
      }
      return () => {
        pressListener = null;
      };
    },

    calls,
    delivered,
    /** Returns the pending reminders, earliest first. */
    getPending,
    /** Delivers the pending reminder with `id` and returns it. */
    fire,
    /** Delivers and returns the reminders due at or before `timestamp`. */
    fireDue: (timestamp = clock.now()) =>
      getPending()
        .filter(reminder => reminder.timestamp <= timestamp)
        .map(reminder => fire(reminder.id)),
    /** Presses a reminder; without a subscriber, as on a cold start. */
    press: ({ id, date }) => {
      if (pressListener) {
        pressListener({ id, date });
      } else {
        unhandledPress = { id, date };
      }
    },
  };
};
