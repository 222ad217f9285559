// notifee's own JavaScript, with its validation, runs over a fake native module.
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const EVENT_TYPE = { press: 1, delivered: 3 };
const ALARM_SETTING = { disabled: 0, enabled: 1 };
const CONTENT = {
  title: 'Sow Carrot outdoors',
  body: 'Planned for today',
  channelName: 'Sowing reminders',
  timeZone: 'Europe/Amsterdam',
};
const PRESSED_NOTIFICATION = { id: 'plan', data: { date: '2099-04-11' } };

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

const loadAdapter = (
  platform,
  { alarm = ALARM_SETTING.disabled, initial = null, storage = new Map() } = {},
) => {
  jest.resetModules();
  const reactNative = require('react-native');
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    getInitialNotification: async () => initial,
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      ...(platform === 'android' ? { android: { alarm } } : { ios: {} }),
    }),
  };
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = native;
  const registerTask = jest.spyOn(
    reactNative.AppRegistry,
    'registerHeadlessTask',
  );
  jest.doMock('../../src/services/keyValueStorage', () => ({
    keyValueStorage: {
      getItem: async key => storage.get(key) ?? null,
      setItem: async (key, value) => storage.set(key, value),
    },
  }));
  const adapter = require('../../src/services/reminders');
  adapter.registerReminderBackgroundHandler();

  return {
    native,
    reminders: adapter.reminders,
    emitForegroundEvent: (type, notification) =>
      reactNative.DeviceEventEmitter.emit(FOREGROUND_EVENT, {
        type,
        detail: { notification },
      }),
    runBackgroundTask: (type, notification) => {
      const [, getTask] = registerTask.mock.calls.find(
        ([name]) => name === FOREGROUND_EVENT,
      );
      return getTask()({ type, detail: { notification } });
    },
  };
};

const scheduleReminder = async (platform, options, content) => {
  const adapter = loadAdapter(platform, options);
  const id = await adapter.reminders.schedule('plan', '2099-04-11', '08:00', {
    ...CONTENT,
    ...content,
  });
  const [notification, trigger] =
    adapter.native.createTriggerNotification.mock.calls[0];
  return { ...adapter, id, notification, trigger };
};

const collectPresses = async reminders => {
  const presses = [];
  reminders.subscribeToPress(
    press => presses.push(press),
    error => presses.push(error),
  );
  await flushPromises();
  return presses;
};

describe.each(['android', 'ios'])('on %s', platform => {
  test('schedules under the plan id at the local time', async () => {
    const { id, trigger } = await scheduleReminder(platform);

    expect(id).toBe('plan');
    expect(trigger.timestamp).toBe(Date.parse('2099-04-11T06:00:00Z'));
  });

  test('rejects a time in the past', async () => {
    const { reminders } = loadAdapter(platform);

    await expect(
      reminders.schedule('plan', '2020-04-11', '08:00', CONTENT),
    ).rejects.toThrow('must be in the future');
  });

  test('reports a press in the foreground', async () => {
    const { reminders, emitForegroundEvent } = loadAdapter(platform);
    const presses = await collectPresses(reminders);

    emitForegroundEvent(EVENT_TYPE.press, PRESSED_NOTIFICATION);

    expect(presses).toEqual([{ id: 'plan', date: '2099-04-11' }]);
  });
});

describe('on Android', () => {
  test.each([
    ['an inexact alarm without', ALARM_SETTING.disabled, 1],
    ['an exact alarm with', ALARM_SETTING.enabled, 3],
  ])('sets %s the exact-alarm permission', async (_, alarm, type) => {
    const { trigger } = await scheduleReminder('android', { alarm });

    expect(trigger.alarmManager).toEqual({ type });
  });

  test('posts to a channel that it has created, with a press action', async () => {
    const { native, notification } = await scheduleReminder('android');

    expect(native.createChannel.mock.calls[0][0].id).toBe('sowing-reminders');
    expect(notification.android).toMatchObject({
      channelId: 'sowing-reminders',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  test('escapes text that would be parsed as HTML', async () => {
    const title = 'Sow <Peas> & beans';

    const { notification } = await scheduleReminder('android', {}, { title });

    expect(notification.title).toBe('Sow &lt;Peas&gt; &amp; beans');
  });

  test('groups a delivered reminder under one summary for its date', async () => {
    const { native, notification, runBackgroundTask } =
      await scheduleReminder('android');

    await runBackgroundTask(EVENT_TYPE.delivered, notification);
    const [summary] = native.displayNotification.mock.calls[0];
    await runBackgroundTask(EVENT_TYPE.delivered, summary);

    expect(native.displayNotification).toHaveBeenCalledTimes(1);
    expect(notification.android.groupId).toBe('2099-04-11');
    expect(summary.android).toMatchObject({
      groupId: '2099-04-11',
      groupSummary: true,
    });
  });

  test('reports a cold-start press once, when the app subscribes', async () => {
    const { reminders, runBackgroundTask } = loadAdapter('android', {
      initial: { notification: PRESSED_NOTIFICATION },
    });
    await runBackgroundTask(EVENT_TYPE.press, PRESSED_NOTIFICATION);

    expect(await collectPresses(reminders)).toEqual([
      { id: 'plan', date: '2099-04-11' },
    ]);
  });

  test('ignores an initial notification repeated after a restart', async () => {
    const options = {
      initial: { notification: PRESSED_NOTIFICATION },
      storage: new Map(),
    };

    const first = await collectPresses(
      loadAdapter('android', options).reminders,
    );
    const second = await collectPresses(
      loadAdapter('android', options).reminders,
    );

    expect([first.length, second.length]).toEqual([1, 0]);
  });
});

describe('on iOS', () => {
  test('groups reminders in one thread for their date', async () => {
    const { notification } = await scheduleReminder('ios');

    expect(notification.ios.threadId).toBe('2099-04-11');
  });

  test('leaves text unescaped', async () => {
    const title = 'Peas & beans';

    const { notification } = await scheduleReminder('ios', {}, { title });

    expect(notification.title).toBe('Peas & beans');
  });
});
