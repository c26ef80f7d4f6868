import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {serializeCalls} from './serializeCalls';

const CHANNEL = {id: 'reminders', name: 'Daily reminder', sound: 'default'};

// Notifee throws on a timestamp that is no longer in the future.
const MIN_LEAD_TIME_MS = 5000;

// Inexact alarms can fire late, so the text names no time and no streak count.
const REMINDER = {
  title: 'Your Scent of the Day is waiting',
  body: 'Reveal it to make today count toward your streak.',
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  },
  ios: {sound: 'default'},
};

function getReminderId({date}) {
  return `reminder-${date}`;
}

async function canNotify({authorizationStatus}) {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

function createReminder(time) {
  return notifee.createTriggerNotification(
    {...REMINDER, id: getReminderId(time)},
    {
      type: TriggerType.TIMESTAMP,
      timestamp: time.timestamp,
      // This alarm type fires in Doze mode without the exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

// On Android, a cancel resolves before its database write and can delete a
// reminder created after it. So ids that remain are overwritten, not cancelled.
async function replaceReminders(times) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const futureTimes = times.filter(
    time => time.timestamp > Date.now() + MIN_LEAD_TIME_MS,
  );
  const futureIds = futureTimes.map(getReminderId);
  await Promise.all(
    pendingIds
      .filter(id => !futureIds.includes(id))
      .map(id => notifee.cancelTriggerNotification(id)),
  );
  if (futureTimes.length > 0) {
    await notifee.createChannel(CHANNEL);
    await Promise.all(futureTimes.map(createReminder));
  }
}

export function createNotifier() {
  // Notifee warns about each background delivery unless a handler is registered.
  notifee.onBackgroundEvent(async () => {});
  const schedule = serializeCalls(replaceReminders);

  return {
    requestPermission: async () => canNotify(await notifee.requestPermission()),
    hasPermission: async () =>
      canNotify(await notifee.getNotificationSettings()),
    schedule,
    cancel: () => schedule([]),
  };
}
