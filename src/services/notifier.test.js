const NOW = Date.parse('2027-06-07T12:00Z');
const TODAY = {date: '2027-06-07', timestamp: Date.parse('2027-06-07T19:00Z')};
const TOMORROW = {
  date: '2027-06-08',
  timestamp: Date.parse('2027-06-08T19:00Z'),
};

// Only the native module is replaced, so Notifee's own validation runs.
function createFakeNativeModule(reminders) {
  const cancelReminder = id => reminders.delete(id);
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermission: jest.fn(),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      reminders.set(notification.id, {notification, trigger});
    }),
    getTriggerNotificationIds: async () => [...reminders.keys()],
    cancelTriggerNotification: async id => cancelReminder(id),
    cancelAllNotificationsWithIds: async ids => ids.forEach(cancelReminder),
  };
}

let nativeModule;
let notifier;
let reminders;

// Notifee reads the platform on import, so each test loads it again.
function loadNotifier(platform) {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const {NativeModules, Platform} = require('react-native');
  reminders = new Map();
  nativeModule = createFakeNativeModule(reminders);
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  notifier = require('./notifier').createNotifier();
}

function getPendingTimestamps() {
  return [...reminders.values()].map(({trigger}) => trigger.timestamp);
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => loadNotifier(platform));

  describe.each([
    ['undetermined', -1, false],
    ['denied', 0, false],
    ['authorized', 1, true],
    ['provisional', 2, true],
  ])('with status %s', (_, authorizationStatus, expected) => {
    test(`requestPermission returns ${expected}`, async () => {
      nativeModule.requestPermission.mockResolvedValue({authorizationStatus});
      expect(await notifier.requestPermission()).toBe(expected);
    });

    test(`hasPermission returns ${expected}`, async () => {
      nativeModule.getNotificationSettings.mockResolvedValue({
        authorizationStatus,
      });
      expect(await notifier.hasPermission()).toBe(expected);
    });
  });

  test('schedule creates one reminder per date', async () => {
    await notifier.schedule([TODAY, TOMORROW]);
    expect(getPendingTimestamps()).toEqual([
      TODAY.timestamp,
      TOMORROW.timestamp,
    ]);
  });

  test('schedule cancels a date that is no longer listed', async () => {
    await notifier.schedule([TODAY, TOMORROW]);
    await notifier.schedule([TOMORROW]);
    expect(getPendingTimestamps()).toEqual([TOMORROW.timestamp]);
  });

  test('schedule changes the time of a date without cancelling it', async () => {
    const deleteReminder = jest.spyOn(reminders, 'delete');
    const timestamp = Date.parse('2027-06-07T21:30Z');
    await notifier.schedule([TODAY]);
    await notifier.schedule([{...TODAY, timestamp}]);
    expect(getPendingTimestamps()).toEqual([timestamp]);
    expect(deleteReminder).not.toHaveBeenCalled();
  });

  test.each([-1000, 0, 1000])(
    'schedule skips a time %i ms from now',
    async offsetMs => {
      await notifier.schedule([
        {...TODAY, timestamp: NOW + offsetMs},
        TOMORROW,
      ]);
      expect(getPendingTimestamps()).toEqual([TOMORROW.timestamp]);
    },
  );

  test('schedule rejects when the OS refuses a reminder', async () => {
    const error = new Error('Maximum limit of concurrent alarms reached');
    nativeModule.createTriggerNotification.mockRejectedValue(error);
    await expect(notifier.schedule([TODAY])).rejects.toBe(error);
  });

  test('cancel removes every reminder', async () => {
    await notifier.schedule([TODAY, TOMORROW]);
    await notifier.cancel();
    expect(reminders.size).toBe(0);
  });

  test('cancel removes the reminders of a schedule call in progress', async () => {
    await Promise.all([notifier.schedule([TODAY]), notifier.cancel()]);
    expect(reminders.size).toBe(0);
  });
});

describe('only on android', () => {
  beforeEach(() => loadNotifier('android'));

  async function scheduleReminder() {
    await notifier.schedule([TODAY]);
    return reminders.get(`reminder-${TODAY.date}`);
  }

  test('hasPermission returns false when the channel is blocked', async () => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
    });
    nativeModule.isChannelBlocked.mockResolvedValue(true);
    expect(await notifier.hasPermission()).toBe(false);
  });

  test('a reminder uses the channel that schedule created', async () => {
    const {notification} = await scheduleReminder();
    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: notification.android.channelId}),
    );
  });

  test('a reminder uses the monochrome icon', async () => {
    const {notification} = await scheduleReminder();
    expect(notification.android.smallIcon).toBe('ic_notification');
  });

  test('a reminder opens the app when pressed', async () => {
    const {notification} = await scheduleReminder();
    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('a reminder uses an inexact alarm', async () => {
    const {AlarmType} = require('@notifee/react-native');
    const {trigger} = await scheduleReminder();
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });
});
