import notifee, {
  AlarmType,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { toZonedTimestamp } from '../utils/timeZones';
import { keyValueStorage } from './keyValueStorage';

const CHANNEL_ID = 'sowing-reminders';
const LAST_PRESS_STORAGE_KEY = 'reminders:lastPress';
const ANDROID_OPTIONS = {
  channelId: CHANNEL_ID,
  smallIcon: 'ic_notification',
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
};
const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

let pressListener = null;
let unhandledPress = null;
let lastPressKey = null;

// On Android, notifee parses the title and body as HTML.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, character => HTML_ENTITIES[character])
    : text;

// Without the permission, an exact alarm resolves but never fires.
const getAlarmType = async () => {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
};

const getPressKey = ({ id, data }) => `${id}/${data.date}`;

// A cold-start press can arrive both as an event and as the initial
// notification, and before anything has subscribed.
const reportPress = async notification => {
  const pressKey = getPressKey(notification);
  if (pressKey === lastPressKey) {
    return;
  }
  lastPressKey = pressKey;
  const press = { id: notification.id, date: notification.data.date };
  if (pressListener) {
    pressListener(press);
  } else {
    unhandledPress = press;
  }
  await keyValueStorage.setItem(LAST_PRESS_STORAGE_KEY, pressKey);
};

// Android reports the same initial notification again when the app restarts
// from the recent apps.
const reportInitialPress = async () => {
  const initial = await notifee.getInitialNotification();
  if (
    initial &&
    getPressKey(initial.notification) !==
      (await keyValueStorage.getItem(LAST_PRESS_STORAGE_KEY))
  ) {
    await reportPress(initial.notification);
  }
};

// Android bundles a group only under a summary notification. Displaying it on
// delivery uses none of the limited triggers.
const displayGroupSummary = ({ data }) =>
  notifee.displayNotification({
    id: `group:${data.date}`,
    data,
    android: {
      ...ANDROID_OPTIONS,
      groupId: data.date,
      groupSummary: true,
      groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    },
  });

const handleEvent = async ({ type, detail: { notification } }) => {
  if (type === EventType.PRESS) {
    await reportPress(notification);
  } else if (
    type === EventType.DELIVERED &&
    Platform.OS === 'android' &&
    !notification.android.groupSummary
  ) {
    await displayGroupSummary(notification);
  }
};

/** Must run in the entry file: background events arrive without any UI. */
export const registerReminderBackgroundHandler = () =>
  notifee.onBackgroundEvent(handleEvent);

export const reminders = {
  /**
   * Schedules a notification at `time` on `date` in `timeZone`, replacing the
   * pending one for `planId`. Rejects when that moment is not in the future.
   */
  schedule: async (
    planId,
    date,
    time,
    { title, body, channelName, timeZone },
  ) => {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    return notifee.createTriggerNotification(
      {
        id: planId,
        title: escapeText(title),
        body: escapeText(body),
        data: { date },
        android: { ...ANDROID_OPTIONS, groupId: date },
        ios: { threadId: date, sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: toZonedTimestamp(date, time, timeZone),
        alarmManager: { type: await getAlarmType() },
      },
    );
  },

  cancel: id => notifee.cancelTriggerNotification(id),

  /** Cancels every pending reminder and removes the delivered ones. */
  cancelAll: () => notifee.cancelAllNotifications(),

  getPendingIds: () => notifee.getTriggerNotificationIds(),

  /**
   * Calls `listener({id, date})` for each pressed reminder, including the one
   * that started the app. Returns the function that unsubscribes.
   */
  subscribeToPress: (listener, onError) => {
    pressListener = listener;
    const unsubscribe = notifee.onForegroundEvent(event =>
      handleEvent(event).catch(onError),
    );
    if (unhandledPress) {
      listener(unhandledPress);
      unhandledPress = null;
    }
    reportInitialPress().catch(onError);
    return () => {
      pressListener = null;
      unsubscribe();
    };
  },
};
