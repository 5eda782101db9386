import type {Reminder, Reminders} from '../../src/services/device/types';

export interface MemoryReminders extends Reminders {
  /** The reminders that are waiting, by id. */
  scheduled: Map<string, Reminder>;
  setPermission(granted: boolean): void;
  /** A request is granted unless this says otherwise. */
  answerNextRequest(granted: boolean): void;
  /** Fires a reminder and taps it. With no listener yet, it is a launch tap. */
  tap(id: string): void;
}

export function createMemoryReminders(): MemoryReminders {
  const scheduled = new Map<string, Reminder>();
  const listeners = new Set<(sessionId: string) => void>();
  let permitted = false;
  let nextAnswer = true;
  let launchSessionId: string | undefined;

  return {
    scheduled,
    setPermission(granted) {
      permitted = granted;
    },
    answerNextRequest(granted) {
      nextAnswer = granted;
    },
    tap(id) {
      const reminder = scheduled.get(id);
      if (!reminder) {
        throw new Error(`No reminder is scheduled with the id ${id}.`);
      }
      scheduled.delete(id);
      if (listeners.size === 0) {
        launchSessionId = reminder.sessionId;
      }
      listeners.forEach(listener => listener(reminder.sessionId));
    },

    async requestPermission() {
      permitted = permitted || nextAnswer;
      nextAnswer = true;
      return permitted;
    },
    hasPermission: async () => permitted,
    scheduledIds: async () => [...scheduled.keys()],
    async schedule(reminder) {
      if (reminder.at <= Date.now()) {
        throw new Error('A reminder must be in the future.');
      }
      scheduled.set(reminder.id, reminder);
    },
    cancel: async ids => ids.forEach(id => scheduled.delete(id)),
    onOpen(listener) {
      listeners.add(listener);
      if (launchSessionId) {
        listener(launchSessionId);
        launchSessionId = undefined;
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
