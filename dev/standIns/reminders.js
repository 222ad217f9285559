import { toZonedTimestamp } from '../../src/utils/timeZones';
import { clearNotifications, showNotification } from './notificationTray';

// Pending reminders survive a reload, as a phone's survive a restart.
const STORAGE_KEY = 'standIn:reminders';
const POLL_INTERVAL_MS = 1000;

let pressListener = null;

const loadPending = () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');

const savePending = pending =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(pending));

const removePending = id =>
  savePending(loadPending().filter(reminder => reminder.id !== id));

const deliverDueReminders = () =>
  loadPending()
    .filter(({ timestamp }) => timestamp <= Date.now())
    .forEach(({ id, date, ...content }) => {
      removePending(id);
      showNotification(content, () => pressListener?.({ id, date }));
    });

setInterval(deliverDueReminders, POLL_INTERVAL_MS);

export const reminders = {
  schedule: async (id, date, time, { title, body, timeZone }) => {
    const timestamp = toZonedTimestamp(date, time, timeZone);
    if (timestamp <= Date.now()) {
      throw new Error(`${date} ${time} must be in the future.`);
    }
    removePending(id);
    savePending([...loadPending(), { id, date, time, timestamp, title, body }]);
    return id;
  },
  cancel: async id => removePending(id),
  cancelAll: async () => {
    savePending([]);
    clearNotifications();
  },
  getPendingIds: async () => loadPending().map(({ id }) => id),
  subscribeToPress: listener => {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};
