import {showSuccess, useConfirm, type Question} from '../../components';
import {useMembership} from '../../core/account';
import type {Booking} from '../../domain/booking/booking';
import {isLateCancellation} from '../../domain/booking/policy';
import type {Club} from '../../domain/clubs/club';
import {formatInstant} from '../../domain/time';
import {useCall} from '../data/useCall';

function cancelQuestion(
  {state, className, startsAt}: Booking,
  club: Club | undefined,
): Question {
  const which = club
    ? `${className} on ${formatInstant(startsAt, club.timeZone, 'dddd [at] HH:mm')}`
    : className;
  if (state === 'waitlisted') {
    return {
      title: 'Leave the waitlist?',
      message: `You will lose your place in line for ${which}.`,
      confirmLabel: 'Yes, leave',
      cancelLabel: 'Stay in line',
    };
  }
  const late = isLateCancellation(startsAt, Date.now());
  return {
    title: late ? 'Cancel late?' : 'Cancel this booking?',
    message: late
      ? `${className} starts in under 2 hours, so the club will see this as a late cancellation.`
      : `Your spot in ${which} goes to someone else.`,
    confirmLabel: 'Yes, cancel',
    cancelLabel: 'Keep my spot',
  };
}

/** Neither guesses at the result: listeners bring what the server holds. */
export function useBookingActions() {
  const confirm = useConfirm();
  const {clubs} = useMembership();
  const booking = useCall('bookSession');
  const cancelling = useCall('cancelBooking');

  const book = (sessionId: string) => {
    cancelling.reset();
    booking.mutate(
      {sessionId},
      {
        onSuccess: ({state}) =>
          showSuccess(
            state === 'waitlisted' ? "You're on the waitlist" : "You're booked",
          ),
      },
    );
  };

  const cancel = async (held: Booking) => {
    const club = clubs.find(({id}) => id === held.clubId);
    if (await confirm({...cancelQuestion(held, club), destructive: true})) {
      booking.reset();
      cancelling.mutate(
        {sessionId: held.sessionId},
        {
          onSuccess: () =>
            showSuccess(
              held.state === 'waitlisted'
                ? 'You left the waitlist'
                : 'Booking cancelled',
            ),
        },
      );
    }
  };

  return {
    book,
    cancel,
    isBooking: booking.isPending,
    isCancelling: cancelling.isPending,
    bookError: booking.error,
    cancelError: cancelling.error,
    cancelledSessionId: cancelling.variables?.sessionId,
  };
}
