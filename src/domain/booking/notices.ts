import type {Club} from '../clubs/club';
import {dayAndClockAt} from '../time';
import type {Session} from './session';

export type NoticeKind =
  | 'promoted'
  | 'spotOpened'
  | 'sessionChanged'
  | 'sessionCancelled'
  | 'bookedByStaff'
  | 'waitlistedByStaff'
  | 'cancelledByStaff';

export interface Notice {
  kind: NoticeKind;
  userIds: string[];
  /** The names of their other classes that a changed session overlaps. */
  overlapping?: string[];
}

function overlapWarning(classNames: string[]): string {
  return classNames.length > 0
    ? ` It overlaps your booking for ${classNames.join(' and for ')}. Cancel whichever you can't make.`
    : '';
}

export function wordNotice(
  {kind, overlapping = []}: Notice,
  session: Session,
  club: Club,
): {title: string; body: string} {
  const name = `${session.className} at ${club.name}`;
  const when = dayAndClockAt(session.startsAt, club.timeZone);
  const coach = session.coachName ? `, with ${session.coachName}` : '';

  switch (kind) {
    case 'promoted':
      return {
        title: "You're in",
        body: `You now have a spot in ${name}, ${when}.`,
      };
    case 'spotOpened':
      return {
        title: 'A spot just opened',
        body: `${name}, ${when}. The first to tap Book has it.`,
      };
    case 'sessionChanged':
      return {
        title: 'Your class has changed',
        body: `${name} is now ${when}, in ${session.room}${coach}.${overlapWarning(overlapping)}`,
      };
    case 'sessionCancelled':
      return {
        title: 'Class cancelled',
        body: `${name}, ${when}, will not take place.`,
      };
    case 'bookedByStaff':
      return {
        title: "You're booked",
        body: `The club booked you into ${name}, ${when}.`,
      };
    case 'waitlistedByStaff':
      return {
        title: "You're on the waitlist",
        body: `The club put you in line for ${name}, ${when}.`,
      };
    case 'cancelledByStaff':
      return {
        title: 'Booking cancelled',
        body: `The club cancelled your booking for ${name}, ${when}.`,
      };
  }
}
