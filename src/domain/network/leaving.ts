/** What becomes of a session when someone leaves. Each is safe to repeat. */
import {cancel} from '../booking/bookAndCancel';
import {withCurrentName, type Roster} from '../booking/roster';
import {editSession} from '../booking/sessionChanges';
import {NO_COACH} from '../schedule/plan';
import type {Instant} from '../time';

/** Members are told only of a class that is still to come. */
export function withoutCoach(
  roster: Roster,
  coachId: string,
  now: Instant,
): Roster {
  const {session} = roster;
  if (session.coachId !== coachId) {
    return roster;
  }
  return session.state === 'scheduled' && now < session.startsAt
    ? editSession(roster, NO_COACH, now)
    : {...roster, session: {...session, ...NO_COACH}};
}

/** For a member whose allowance is gone. A past booking stays, without a name. */
export function withoutMember(
  roster: Roster,
  userId: string,
  now: Instant,
): Roster {
  const nameless = withCurrentName(roster, userId);
  return now < roster.session.startsAt
    ? cancel(nameless, userId, 'member', now)
    : nameless;
}
