const LABELS = { channel: 'Reminders', snooze: { 10: '10 min', 60: '1 hour' } };

const anAlarm = (fields = {}) => ({
  id: 'reminder/2099-01-01',
  eventId: 'event',
  reminderId: 'reminder',
  occurrence: 47117,
  fireAt: Date.parse('2099-01-01T09:00Z'),
  title: 'Exam',
  message: 'Leave now',
  basis: 'b',
  ...fields,
});

/** notifee's own JavaScript and validators run, over a fake native module. */
async function onPlatform(os) {
  jest.resetModules();
  const resolving = value => jest.fn().mockResolvedValue(value);
  const settings = { authorizationStatus: 1, android: { alarm: 1 } };
  const native = {
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: resolving(settings),
    requestPermission: resolving(settings),
    isChannelBlocked: resolving(false),
    isBatteryOptimizationEnabled: resolving(true),
    createChannel: resolving(),
    setNotificationCategories: resolving(),
    createTriggerNotification: resolving(),
    displayNotification: resolving(),
    getTriggerNotifications: resolving([]),
    getDisplayedNotifications: resolving([]),
    getInitialNotification: resolving(null),
    cancelAllNotificationsWithIds: resolving(),
    openAlarmPermissionSettings: resolving(),
    openBatteryOptimizationSettings: resolving(),
    openNotificationSettings: resolving(),
  };
  const emitters = {};
  const tasks = {};
  const openSettings = resolving();
  jest.doMock('react-native', () => ({
    Platform: { OS: os },
    Linking: { openSettings },
    NativeModules: { NotifeeApiModule: native },
    AppRegistry: { registerHeadlessTask: (name, task) => (tasks[name] = task) },
    NativeEventEmitter: class {
      addListener = (name, listener) => (emitters[name] = listener);
    },
  }));
  const notifee = require('@notifee/react-native');
  const reminders = require('./reminders').createReminders();
  await reminders.setLabels(LABELS);

  async function schedule({ eventId, reminderId, fireAt, message, ...rest }) {
    const id = await reminders.schedule(
      eventId,
      reminderId,
      fireAt,
      message,
      rest,
    );
    const [notification, trigger] =
      native.createTriggerNotification.mock.lastCall ?? [];
    return { id, notification, trigger };
  }
  const name = 'app.notifee.notification-event';
  const inFront = emitters[name];
  const inBackground =
    os === 'android' ? tasks[name]() : emitters[`${name}-background`];
  return {
    notifee,
    native,
    settings,
    openSettings,
    reminders,
    schedule,
    inFront,
    inBackground,
  };
}

describe('on Android', () => {
  test('arms an exact, audible alarm that can be pressed and snoozed', async () => {
    const { notifee, native, schedule } = await onPlatform('android');
    const { id, notification, trigger } = await schedule(anAlarm());

    expect(id).toBe(anAlarm().id);
    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id: notification.android.channelId,
      name: 'Reminders',
      sound: 'default',
      importance: notifee.AndroidImportance.HIGH,
    });
    expect(trigger).toEqual({
      type: notifee.TriggerType.TIMESTAMP,
      timestamp: anAlarm().fireAt,
      repeatFrequency: notifee.RepeatFrequency.NONE,
      alarmManager: { type: notifee.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
    expect(notification.android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: [{ title: '10 min' }, { title: '1 hour' }],
    });
  });

  test('falls back to an inexact alarm', async () => {
    const { notifee, settings, reminders, schedule } =
      await onPlatform('android');
    settings.android.alarm = notifee.AndroidNotificationSetting.DISABLED;
    const { trigger } = await schedule(anAlarm());
    expect(trigger.alarmManager.type).toBe(
      notifee.AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    );
    expect(await reminders.alarmState()).toEqual({
      exactAlarms: false,
      batteryRestricted: true,
    });
  });

  test('keeps a user’s text from being read as HTML', async () => {
    const { schedule } = await onPlatform('android');
    const { notification } = await schedule(
      anAlarm({ title: '<b> &amp; "a"', message: '1 < 2\nA  B' }),
    );
    expect(notification.title).toBe('&#60;b&#62; &#38;amp; "a"');
    expect(notification.body).toBe('1 &#60; 2<br>A&nbsp; B');
    expect(notification.android.style.text).toBe(notification.body);
  });

  test('tells unasked from denied, and counts a blocked channel', async () => {
    const { notifee, native, settings, reminders } =
      await onPlatform('android');
    native.isChannelBlocked.mockResolvedValue(true);
    expect(await reminders.permissionState(false)).toBe('denied');
    settings.authorizationStatus = notifee.AuthorizationStatus.DENIED;
    expect(await reminders.permissionState(false)).toBe('unasked');
    expect(await reminders.permissionState(true)).toBe('denied');
  });

  test('cancels a trigger and dismisses a notification apart', async () => {
    const { native, reminders } = await onPlatform('android');
    const [DISPLAYED, TRIGGER] = [1, 2];
    await reminders.cancel('a');
    await reminders.dismiss('b');
    expect(native.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['a'], TRIGGER, null],
      [['b'], DISPLAYED, undefined],
    ]);
  });

  test.each([
    ['notifications', 'openNotificationSettings'],
    ['exactAlarms', 'openAlarmPermissionSettings'],
    ['battery', 'openBatteryOptimizationSettings'],
  ])('opens the %s setting', async (setting, method) => {
    const { native, reminders } = await onPlatform('android');
    await reminders.openSettings(setting);
    expect(native[method]).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test('arms plain text with a sound, and buttons that open the app', async () => {
    const { native, schedule } = await onPlatform('ios');
    const { notification } = await schedule(anAlarm({ title: '<b> & "a"' }));
    expect(notification).toMatchObject({
      title: '<b> & "a"',
      ios: { sound: 'default' },
    });
    expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      {
        id: notification.ios.categoryId,
        actions: [
          { title: '10 min', foreground: true },
          { title: '1 hour', foreground: true },
        ],
      },
    ]);
  });

  test('takes the system’s word on the permission', async () => {
    const { notifee, settings, openSettings, reminders } =
      await onPlatform('ios');
    settings.authorizationStatus = notifee.AuthorizationStatus.NOT_DETERMINED;
    expect(await reminders.permissionState(true)).toBe('unasked');
    settings.authorizationStatus = notifee.AuthorizationStatus.DENIED;
    expect(await reminders.permissionState(false)).toBe('denied');
    expect(await reminders.alarmState()).toEqual({
      exactAlarms: true,
      batteryRestricted: false,
    });
    await reminders.openSettings('notifications');
    expect(openSettings).toHaveBeenCalled();
  });
});

describe.each(['android', 'ios'])('on %s', os => {
  test('arms nothing without permission, or in the past', async () => {
    const { notifee, native, settings, schedule } = await onPlatform(os);
    await expect(schedule(anAlarm({ fireAt: 1 }))).rejects.toThrow('future');
    settings.authorizationStatus = notifee.AuthorizationStatus.DENIED;
    expect((await schedule(anAlarm())).id).toBeNull();
    expect(native.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('reads its alarms back as they were, and no test among them', async () => {
    const { native, reminders, schedule } = await onPlatform(os);
    const alarm = anAlarm({ title: 'A & <b>' });
    native.getTriggerNotifications.mockResolvedValue([await schedule(alarm)]);
    await reminders.show(alarm);
    await reminders.showTest('Daymoon', 'A test');
    native.getDisplayedNotifications.mockResolvedValue(
      native.displayNotification.mock.calls.map(([notification]) => ({
        notification,
      })),
    );
    expect(await reminders.pending()).toEqual([alarm]);
    expect(await reminders.shown()).toEqual([alarm]);
  });

  test.each([
    [['inFront']],
    [['inBackground']],
    [['launch']],
    [['inBackground', 'inFront', 'launch']],
  ])('reports a cold-start press once when it comes by %j', async routes => {
    const phone = await onPlatform(os);
    const { notifee, native, reminders, schedule } = phone;
    const { notification } = await schedule(anAlarm());
    const launch = ({ detail }) =>
      native.getInitialNotification.mockResolvedValue(detail);
    reminders.onBackgroundEvent(jest.fn());
    for (const route of routes) {
      await { ...phone, launch }[route]({
        type: notifee.EventType.PRESS,
        detail: { notification, pressAction: { id: 'default' } },
      });
    }

    const listener = jest.fn();
    reminders.onEvent(listener);
    await new Promise(setImmediate);
    expect(listener.mock.calls).toEqual([
      [{ kind: 'pressed', alarm: anAlarm() }],
    ]);
  });
});

test('Android’s headless task waits for the handler of a delivery and a snooze', async () => {
  const { notifee, reminders, schedule, inBackground } =
    await onPlatform('android');
  const { EventType } = notifee;
  const { notification } = await schedule(anAlarm());
  const handled = [];
  reminders.onBackgroundEvent(async event => {
    await new Promise(setImmediate);
    handled.push(event);
  });

  await inBackground({
    type: EventType.TRIGGER_NOTIFICATION_CREATED,
    detail: { notification },
  });
  await inBackground({ type: EventType.DELIVERED, detail: { notification } });
  await inBackground({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: 'snooze-60' } },
  });
  expect(handled).toEqual([
    { kind: 'delivered', alarm: anAlarm() },
    { kind: 'snoozed', alarm: anAlarm(), minutes: 60 },
  ]);
});
