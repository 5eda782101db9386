import {Mutex} from 'async-mutex';
import DataLoader from 'dataloader';
import type {Roster} from '../../../src/domain/booking/roster';
import type {Services} from '../core/context';
import {changeEach} from './changeEach';
import {commitChanges, type RosterChange} from './commitChanges';

/** Every change to a stored session or its bookings goes through here. */
export interface RosterQueue {
  change(sessionId: string, change: RosterChange): Promise<Roster>;
  /** A transaction for each session. Some can fail while others are stored, so make the change safe to repeat. */
  changeEach(sessions: {id: string}[], change: RosterChange): Promise<void>;
}

/**
 * Changes that arrive while a session's transaction is under way share its
 * next one. That is only for speed: the transaction alone keeps the rules,
 * also between server instances.
 */
export function createRosterQueue(services: Services): RosterQueue {
  const lines = new Map<string, DataLoader<RosterChange, Roster>>();

  function openLine(sessionId: string) {
    const turn = new Mutex();
    const line = new DataLoader<RosterChange, Roster>(
      async changes => {
        try {
          return await commitChanges(services, sessionId, changes);
        } finally {
          turn.release();
          if (!turn.isLocked()) {
            lines.delete(sessionId);
          }
        }
      },
      {
        cache: false,
        batchScheduleFn: dispatch => turn.acquire().then(dispatch),
      },
    );
    lines.set(sessionId, line);
    return line;
  }

  function submit(sessionId: string, change: RosterChange): Promise<Roster> {
    return (lines.get(sessionId) ?? openLine(sessionId)).load(change);
  }

  return {
    change: submit,
    changeEach: (sessions, change) =>
      changeEach(
        services,
        sessions.map(({id}) => id),
        id => submit(id, change),
      ),
  };
}
