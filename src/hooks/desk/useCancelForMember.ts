import {useMutation} from '@tanstack/react-query';
import {showSuccess, useConfirm} from '../../components';
import {useBackend} from '../../core/dependencies';
import {countsAsLate} from '../../domain/booking/bookAndCancel';
import type {Booking} from '../../domain/booking/booking';
import {call} from '../../services/firebase/call';
import {memberNameOn} from '../../utils/deskWording';

function consequenceOf(booking: Booking): string {
  const {state, className} = booking;
  if (state === 'waitlisted') {
    return `They lose their place in line for ${className}.`;
  }
  return countsAsLate(booking, 'staff', Date.now())
    ? `They lose their spot in ${className}, and it counts as a late cancellation.`
    : `They lose their spot in ${className}.`;
}

export function useCancelForMember() {
  const backend = useBackend();
  const confirm = useConfirm();
  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: ({sessionId, userId}: Booking) =>
      call(backend, 'cancelForMember', {sessionId, userId}),
    // Set here, it runs even when the booking's row has already left its list.
    onSuccess: () => showSuccess('Booking cancelled'),
  });

  const ask = async (booking: Booking) => {
    const sure = await confirm({
      title: `Cancel for ${memberNameOn(booking)}?`,
      message: `${consequenceOf(booking)} We will let them know.`,
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep the booking',
      destructive: true,
    });
    if (sure) {
      mutate(booking);
    }
  };

  return {ask, isPending, error, reset};
}
