import type {Roster} from '../../../src/domain/booking/roster';
import type {Services} from '../core/context';
import {docOf, readExisting} from '../core/documents';

const SESSIONS_AT_ONCE = 20;

/** Those in which someone holds a spot or a place: a week's worth at most. */
async function findHeld({db, clock}: Services, sessionIds: string[]) {
  const refs = sessionIds.map(id => docOf(db, 'sessions', id));
  const sessions = await db.runTransaction(
    transaction => readExisting(transaction, refs),
    {readOnly: true},
  );
  return sessions
    .filter(({endsAt}) => endsAt > clock())
    .filter(({bookedCount, waitlistCount}) => bookedCount + waitlistCount > 0)
    .map(({id}) => id);
}

/**
 * A held session has a turn to itself: transactions that read and then write
 * the same members' allowances deadlock until Firestore aborts one.
 */
function turnsFor(sessionIds: string[], heldIds: string[]): string[][] {
  const turns = heldIds.map(id => [id]);
  const rest = sessionIds.filter(id => !heldIds.includes(id));
  for (let start = 0; start < rest.length; start += SESSIONS_AT_ONCE) {
    turns.push(rest.slice(start, start + SESSIONS_AT_ONCE));
  }
  return turns;
}

/** Tries every session, and only then throws the first failure. */
export async function changeEach(
  services: Services,
  sessionIds: string[],
  changeOne: (sessionId: string) => Promise<Roster>,
): Promise<void> {
  const heldIds = await findHeld(services, sessionIds);
  const outcomes = [];
  for (const turn of turnsFor(sessionIds, heldIds)) {
    outcomes.push(...(await Promise.allSettled(turn.map(changeOne))));
  }
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
