/** A pass names its member and grants nothing: staff's own rights check them in. */
import type {Booking} from '../booking/booking';
import {idField} from '../fields';
import {Refusal} from '../refusal';

const PASS_PREFIX = 'spotwell:pass:';

export type PassOutcome =
  'checkedIn' | 'alreadyIn' | 'waitlisted' | 'notBooked';

export interface PassResult {
  userId: string;
  name: string;
  outcome: PassOutcome;
}

export function passCodeOf(userId: string): string {
  return PASS_PREFIX + userId;
}

/** Gives the id of the pass's member, and refuses any other QR code. */
export function readPassCode(code: string): string {
  const userId = code.slice(PASS_PREFIX.length);
  if (!code.startsWith(PASS_PREFIX) || !idField().isValidSync(userId)) {
    throw new Refusal(
      'invalid',
      'That code is not a member pass. Ask them to open their pass from Home.',
    );
  }
  return userId;
}

/** What a scan comes to, given the booking as it stood before. */
export function passOutcomeOf(booking: Booking | undefined): PassOutcome {
  switch (booking?.state) {
    case 'booked':
    case 'noShow':
      return 'checkedIn';
    case 'attended':
      return 'alreadyIn';
    case 'waitlisted':
      return 'waitlisted';
    default:
      return 'notBooked';
  }
}
