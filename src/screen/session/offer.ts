import type {Booking} from '../../domain/booking/booking';
import {bookingOpensAt, isLateCancellation} from '../../domain/booking/policy';
import type {Session} from '../../domain/booking/session';
import {standingOf} from '../../domain/booking/standing';
import {dayAndClockAt, type Instant} from '../../domain/time';

/** What the footer says, and the labels of the buttons that it shows. */
export interface Offer {
  note?: string;
  isGoodNews?: boolean;
  book?: string;
  cancel?: string;
}

export function offerFor(
  session: Session,
  booking: Booking | null,
  timeZone: string,
  now: Instant,
): Offer {
  const isLate = isLateCancellation(session.startsAt, now);
  const promise = isLate
    ? "We'll tell you if a spot opens."
    : "We'll tell you if you get in.";

  switch (standingOf(session, booking, now)) {
    case 'open':
      return {
        book: 'Book',
        note: isLate
          ? 'It starts soon, so a cancellation would count as late.'
          : undefined,
      };
    case 'full':
      return {
        book: 'Join waitlist',
        note: `You'd be number ${session.waitlistCount + 1} in line. ${promise}`,
      };
    case 'waitlisted':
      return {
        cancel: 'Leave waitlist',
        note: `You're number ${booking?.waitlistPos} in line. ${promise}`,
      };
    case 'spotOpened':
      return {
        book: 'Book',
        cancel: 'Leave waitlist',
        note: 'A spot has opened. The first to book has it.',
        isGoodNews: true,
      };
    case 'booked':
      return now < session.startsAt
        ? {
            cancel: 'Cancel booking',
            note: 'You have a spot in this class.',
            isGoodNews: true,
          }
        : {note: 'This class has started. Check in at the desk.'};
    case 'attended':
      return {note: "You're checked in. Enjoy the class.", isGoodNews: true};
    case 'noShow':
      return {note: "You weren't checked in. If you came, tell the desk."};
    case 'notOpenYet':
      return {
        note: `Booking opens on ${dayAndClockAt(bookingOpensAt(session.startsAt), timeZone)}.`,
      };
    case 'started':
      return {
        note:
          now < session.endsAt
            ? 'This class has started.'
            : 'This class has ended.',
      };
    case 'sessionCancelled':
      return {note: 'The club has cancelled this class.'};
  }
}
