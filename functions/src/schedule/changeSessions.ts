import type {Firestore} from 'firebase-admin/firestore';
import type {User} from '../../../src/domain/account/user';
import {requireNotEnded} from '../../../src/domain/booking/policy';
import type {Session} from '../../../src/domain/booking/session';
import {
  cancelSession,
  changesTimeRoomOrCoach,
  editSession,
} from '../../../src/domain/booking/sessionChanges';
import {
  sessionScopeSchema,
  sessionsEditSchema,
  type Scope,
} from '../../../src/domain/schedule/calls';
import {
  editFor,
  requireRevisable,
  revised,
  shareWeekday,
  type Revision,
} from '../../../src/domain/schedule/revision';
import type {RosterChange} from '../booking/commitChanges';
import {requireStaff, requireWorksAt} from '../core/access';
import {readClub, requireActive} from '../core/clubs';
import type {Context} from '../core/context';
import {collectionOf, dataOf, docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';
import {readCoaching} from './coaches';
import {findClashes} from './findClashes';

async function readOwnSession(
  db: Firestore,
  staff: User,
  sessionId: string,
): Promise<Session> {
  const session = requireFound(
    await docOf(db, 'sessions', sessionId).get(),
    'session',
  );
  requireWorksAt(staff, session.clubId);
  return session;
}

async function readLater(
  {db, clock}: Context,
  opened: Session,
  scope: Scope,
): Promise<Session[]> {
  const {clubId, seriesId, startsAt} = opened;
  if (scope === 'one' || seriesId === null) {
    return [];
  }
  const later = await collectionOf(db, 'sessions')
    .where('clubId', '==', clubId)
    .where('seriesId', '==', seriesId)
    .where('startsAt', '>', Math.max(startsAt, clock()))
    .orderBy('startsAt')
    .get();
  const scheduled = dataOf(later).filter(({state}) => state === 'scheduled');
  if (scope === 'andLater') {
    return scheduled;
  }
  const {timeZone} = await readClub(db, clubId);
  return scheduled.filter(session => shareWeekday(session, opened, timeZone));
}

async function readRevision(
  db: Firestore,
  opened: Session,
  changes: Revision['changes'],
): Promise<Revision> {
  const club = requireActive(await readClub(db, opened.clubId));
  const coaching =
    changes.coachId === undefined
      ? undefined
      : await readCoaching(db, changes.coachId, club.id);
  return {opened, changes, coaching, timeZone: club.timeZone};
}

export const editSessions: Handler<'editSessions'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock, rosters} = context;
  const staff = await requireStaff(context, caller);
  const {sessionId, scope, allowClashes, ...changes} = parseInput(
    sessionsEditSchema,
    data,
  );
  const opened = await readOwnSession(db, staff, sessionId);
  const later = await readLater(context, opened, scope);
  const revision = await readRevision(db, opened, changes);
  requireRevisable(revision, later, clock());

  const sessions = [opened, ...later];
  const moved = sessions.flatMap(before => {
    const after = revised(before, revision);
    return changesTimeRoomOrCoach(before, after) ? after : [];
  });
  const clashes = allowClashes ? [] : await findClashes(db, moved);
  if (clashes.length > 0) {
    return {sessionIds: [], clashes};
  }

  const edit: RosterChange = {
    others: 'everyone',
    othersAllowances: moved.length > 0,
    apply: (roster, now) =>
      editSession(roster, editFor(roster.session, revision), now),
  };
  // The opened one goes last: a second attempt works out the move from its date.
  await rosters.changeEach(later, edit);
  await rosters.change(opened.id, edit);
  return {sessionIds: sessions.map(({id}) => id), clashes: []};
};

export const cancelSessions: Handler<'cancelSessions'> = async (
  context,
  caller,
  data,
) => {
  const {db, clock, rosters} = context;
  const staff = await requireStaff(context, caller);
  const {sessionId, scope} = parseInput(sessionScopeSchema, data);
  const opened = await readOwnSession(db, staff, sessionId);
  requireNotEnded(opened, clock());

  const cancel: RosterChange = {others: 'everyone', apply: cancelSession};
  // The opened one goes last, so that staff can still retry from it.
  await rosters.changeEach(await readLater(context, opened, scope), cancel);
  await rosters.change(opened.id, cancel);
};
