import {showSuccess, useConfirm} from '../../components';
import type {Session} from '../../domain/booking/session';
import {countOf} from '../../domain/text';
import {useCall} from '../data/useCall';

export function useCheckInAll(session: Session) {
  const confirm = useConfirm();
  const {mutate, isPending, error} = useCall('checkInAll');
  const remaining = session.bookedCount - session.attendedCount;

  const ask = async () => {
    const noShows =
      session.noShowCount > 0
        ? `, including ${countOf(session.noShowCount, 'no-show')}`
        : '';
    const sure = await confirm({
      title: 'Check everyone in?',
      message: `This checks in ${countOf(remaining, 'person', 'people')}${noShows}.`,
      confirmLabel: 'Yes, check in all',
      cancelLabel: 'Not now',
    });
    if (sure) {
      mutate(
        {sessionId: session.id},
        {onSuccess: () => showSuccess('Everyone is checked in')},
      );
    }
  };

  return {ask, remaining, isPending, error};
}
