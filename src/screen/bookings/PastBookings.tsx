import type {ReactNode} from 'react';
import {BookingRow, ListFrame} from '../../components';
import {usePastBookings} from '../../hooks/booking/useBookings';
import {useNow} from '../../hooks/useNow';
import {useOpenSession} from '../../navigation/useOpenSession';

interface PastBookingsProps {
  tabs: ReactNode;
}

const PastBookings = ({tabs}: PastBookingsProps) => {
  const openSession = useOpenSession();
  const now = useNow();
  const bookings = usePastBookings();

  return (
    <ListFrame
      title="My bookings"
      above={tabs}
      heading="History"
      source={bookings}
      empty={{
        icon: 'history',
        title: 'No past bookings',
        hint: 'Classes move here once they have ended.',
      }}
      renderItem={booking => (
        <BookingRow booking={booking} now={now} onOpen={openSession} />
      )}
    />
  );
};

export default PastBookings;
