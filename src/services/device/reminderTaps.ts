import notifee, {EventType} from 'react-native-notify-kit';
import type {Event, Notification} from 'react-native-notify-kit';

type Listener = (sessionId: string) => void;

const listeners = new Set<Listener>();
// The tap that launches the app can arrive both as an event and as the initial
// notification.
const reportedTaps = new Set<string>();
let unheardTap: Notification | undefined;

function reportTap(notification: Notification | undefined): void {
  const {sessionId, at} = notification?.data ?? {};
  const tap = `${sessionId}@${at}`;
  if (typeof sessionId !== 'string' || reportedTaps.has(tap)) {
    return;
  }
  if (listeners.size === 0) {
    unheardTap = notification;
    return;
  }
  reportedTaps.add(tap);
  listeners.forEach(listener => listener(sessionId));
}

async function handleEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

// Registered at import, since a tap can arrive before anything is rendered.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export function onReminderTap(listener: Listener): () => void {
  listeners.add(listener);
  reportTap(unheardTap);
  notifee
    .getInitialNotification()
    .then(initial => reportTap(initial?.notification));

  return () => {
    listeners.delete(listener);
  };
}
