import {wordNotice} from '../../../src/domain/booking/notices';
import type {Roster} from '../../../src/domain/booking/roster';
import {Refusal} from '../../../src/domain/refusal';
import type {Instant} from '../../../src/domain/time';
import {readClub} from '../core/clubs';
import type {Services} from '../core/context';
import {tellAfterCommit} from '../push/tellAfterCommit';
import {loadRoster, saveRoster, type RosterNeeds} from './rosterStore';

/** Twice the default, since server instances collide in a rush. */
const MAX_ATTEMPTS = 10;

export interface RosterChange extends RosterNeeds {
  /** Pure, since a transaction can run more than once. */
  apply(roster: Roster, now: Instant): Roster;
}

function applyInTurn(
  first: Roster,
  changes: readonly RosterChange[],
  now: Instant,
) {
  let roster = first;
  const refusals = new Map<RosterChange, Refusal>();
  for (const change of changes) {
    try {
      roster = change.apply(roster, now);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      refusals.set(change, error);
    }
  }
  return {roster, refusals};
}

async function sendNotices(
  {db, push}: Services,
  {session, notices}: Roster,
): Promise<void> {
  const club = await readClub(db, session.clubId);
  await Promise.all(
    notices.map(notice => {
      const {title, body} = wordNotice(notice, session, club);
      return push.send(notice.userIds, title, body, {
        link: {to: 'session', id: session.id},
      });
    }),
  );
}

/**
 * Applies changes to one session in one transaction. Each gets the stored
 * roster or its own refusal: a refused change does not hold up the others.
 */
export async function commitChanges(
  services: Services,
  sessionId: string,
  changes: readonly RosterChange[],
): Promise<(Roster | Refusal)[]> {
  const {db, clock} = services;
  const {roster, refusals} = await db.runTransaction(
    async transaction => {
      const before = await loadRoster(db, transaction, sessionId, changes);
      const now = clock();
      const result = applyInTurn(before, changes, now);
      await saveRoster(db, transaction, before, result.roster, now);
      return result;
    },
    {maxAttempts: MAX_ATTEMPTS},
  );

  if (roster.notices.length > 0) {
    await tellAfterCommit(services, () => sendNotices(services, roster));
  }
  return changes.map(change => refusals.get(change) ?? roster);
}
