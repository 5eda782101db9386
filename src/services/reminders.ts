import type {Reminder, Reminders} from './device/types';
import type {AccountStorage} from './offline/accountStorage';

// Kept on the phone, since its permission and its reminders are the phone's too.
const OPT_IN_KEY = 'reminders';

export async function readReminderOptIn(
  storage: AccountStorage,
): Promise<boolean> {
  return (await storage.getItem(OPT_IN_KEY)) === 'on';
}

export function writeReminderOptIn(
  storage: AccountStorage,
  on: boolean,
): Promise<void> {
  return storage.setItem(OPT_IN_KEY, on ? 'on' : 'off');
}

/** Leaves exactly these reminders scheduled. */
export async function replaceReminders(
  reminders: Reminders,
  wanted: Reminder[],
): Promise<void> {
  const scheduledIds = await reminders.scheduledIds();
  await reminders.cancel(
    scheduledIds.filter(id => !wanted.some(reminder => reminder.id === id)),
  );
  await Promise.all(wanted.map(reminder => reminders.schedule(reminder)));
}
