import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import type {NotificationSettings} from 'react-native-notify-kit';
import {onReminderTap} from './reminderTaps';
import type {Reminder, Reminders} from './types';

function isAllowed({authorizationStatus}: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function schedule({id, at, title, body, sessionId}: Reminder) {
  const channelId = await notifee.createChannel({
    id: 'class-reminders',
    name: 'Class reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: {sessionId, at: String(at)},
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // The one alarm type that fires in Doze without the exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function cancel(ids: string[]) {
  await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
}

export const reminders: Reminders = {
  requestPermission: () =>
    notifee.requestPermission({badge: false, carPlay: false}).then(isAllowed),
  hasPermission: () => notifee.getNotificationSettings().then(isAllowed),
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  schedule,
  cancel,
  onOpen: onReminderTap,
};
