import { getReminderSchedule } from '../planning/reminderSchedule';
import { getReminderContent } from './reminderContent';

const RECORDS_STORAGE_KEY = 'reminders:records';

// Tuples keep the one stored value under 4 KB.
const serializeRecords = records =>
  JSON.stringify(
    records.map(({ id, date, timestamp }) => [id, date, timestamp]),
  );

const parseRecords = text =>
  JSON.parse(text).map(([id, date, timestamp]) => ({ id, date, timestamp }));

/**
 * Returns `reconcileReminders(input)`, which makes the platform's pending
 * reminders match `input`: `{plans, packetsById, reminderTime, t}`, or null to
 * cancel everything. Calls run one at a time, a waiting call is superseded by
 * a newer one, and failures go to the crash reporter.
 */
export const createReminderReconciler = services => {
  const { clock, crashReporter, device, keyValueStorage } = services;
  const { permissions, reminders } = services;
  // Empty at start, so the first call recreates every trigger: Android can
  // list a trigger whose alarm a reboot or a revoked permission has removed.
  const signaturesById = new Map();
  let queue = Promise.resolve();
  let callCount = 0;

  const cancelAllReminders = async () => {
    await reminders.cancelAll();
    await keyValueStorage.removeItem(RECORDS_STORAGE_KEY);
  };

  const scheduleReminder = async (id, isPending, ...scheduleArguments) => {
    const signature = JSON.stringify(scheduleArguments);
    if (!isPending || signaturesById.get(id) !== signature) {
      await reminders.schedule(id, ...scheduleArguments);
      signaturesById.set(id, signature);
    }
  };

  const updateReminders = async ({ plans, packetsById, reminderTime, t }) => {
    const isGranted = (await permissions.getNotificationStatus()) === 'granted';
    const storedRecords =
      (await keyValueStorage.getItem(RECORDS_STORAGE_KEY)) ?? '[]';
    const pendingIds = await reminders.getPendingIds();
    const timeZone = device.getTimeZone();
    const schedule = getReminderSchedule({
      plans: isGranted ? plans : [],
      reminderTime,
      timeZone,
      now: clock.now(),
      pendingIds,
      records: parseRecords(storedRecords),
    });

    // Cancelling first frees the slots.
    for (const id of schedule.cancelledIds) {
      await reminders.cancel(id);
    }
    const channelName = t('reminders.channelName');
    for (const reminder of schedule.reminders) {
      const { id, date } = reminder;
      const content = getReminderContent(reminder, packetsById, t);
      // One failure must not cost the later reminders.
      await scheduleReminder(id, pendingIds.includes(id), date, reminderTime, {
        ...content,
        channelName,
        timeZone,
      }).catch(crashReporter.recordError);
    }
    const records = serializeRecords(schedule.records);
    if (records !== storedRecords) {
      await keyValueStorage.setItem(RECORDS_STORAGE_KEY, records);
    }
  };

  return input => {
    const callNumber = ++callCount;
    queue = queue
      .then(async () => {
        if (!input) {
          await cancelAllReminders();
        } else if (callNumber === callCount) {
          await updateReminders(input);
        }
      })
      .catch(crashReporter.recordError);
    return queue;
  };
};
