import type {Booking} from '../domain/booking/booking';
import {bookingOpensAt} from '../domain/booking/policy';
import {spotsLeft, type Session} from '../domain/booking/session';
import {standingOf} from '../domain/booking/standing';
import {countOf} from '../domain/text';
import {formatInstant, MINUTE, type Instant, type Period} from '../domain/time';
import type {Tone} from './palette';

interface Status {
  label: string;
  tone: Tone;
}

const FEW_SPOTS = 3;

export function durationText({startsAt, endsAt}: Period): string {
  return `${(endsAt - startsAt) / MINUTE} min`;
}

function cancellationStatus({late, cancelReason}: Booking): Status {
  if (late) {
    return {label: 'Cancelled late', tone: 'warning'};
  }
  return {
    label:
      cancelReason === 'sessionCancelled' ? 'Class cancelled' : 'Cancelled',
    tone: 'muted',
  };
}

export function bookingStatus(booking: Booking, now: Instant): Status {
  const lapsed =
    booking.cancelReason === 'lapsed' ||
    (booking.state === 'waitlisted' && now >= booking.startsAt);
  if (lapsed) {
    return {label: 'No spot', tone: 'muted'};
  }
  switch (booking.state) {
    case 'booked':
      return {label: 'Booked', tone: 'success'};
    case 'waitlisted':
      return {label: `Waitlist #${booking.waitlistPos}`, tone: 'warning'};
    case 'attended':
      return {
        label: now < booking.endsAt ? 'Checked in' : 'Attended',
        tone: 'success',
      };
    case 'noShow':
      return {label: 'No-show', tone: 'error'};
    case 'cancelled':
      return cancellationStatus(booking);
  }
}

export function spotsStatus(session: Session): Status {
  const spots = spotsLeft(session);
  if (spots <= 0) {
    return {label: 'Full', tone: 'error'};
  }
  return spots <= FEW_SPOTS
    ? {label: `${countOf(spots, 'spot')} left`, tone: 'warning'}
    : {label: `${spots} spots`, tone: 'muted'};
}

export function sessionStatus(
  session: Session,
  booking: Booking | null,
  timeZone: string,
  now: Instant,
): Status {
  switch (standingOf(session, booking, now)) {
    case 'sessionCancelled':
      return {label: 'Cancelled', tone: 'error'};
    case 'started':
      return {label: now < session.endsAt ? 'Started' : 'Ended', tone: 'muted'};
    case 'spotOpened':
      return {label: 'Spot open', tone: 'success'};
    case 'notOpenYet':
      return {
        label: formatInstant(
          bookingOpensAt(session.startsAt),
          timeZone,
          '[Opens] ddd D',
        ),
        tone: 'muted',
      };
    default:
      return booking ? bookingStatus(booking, now) : spotsStatus(session);
  }
}
