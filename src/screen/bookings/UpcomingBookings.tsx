import type {ReactNode} from 'react';
import {BookingRow, IconButton, InlineError, ListFrame} from '../../components';
import type {Booking} from '../../domain/booking/booking';
import {useBookingActions} from '../../hooks/booking/useBookingActions';
import {useUpcomingBookings} from '../../hooks/booking/useBookings';
import {useOnline} from '../../hooks/data/useOnline';
import {useNow} from '../../hooks/useNow';
import {useOpenSection} from '../../navigation/useOpenSection';
import {useOpenSession} from '../../navigation/useOpenSession';
import SwipeToCancel from './SwipeToCancel';

interface UpcomingBookingsProps {
  tabs: ReactNode;
}

const UpcomingBookings = ({tabs}: UpcomingBookingsProps) => {
  const openSection = useOpenSection();
  const openSession = useOpenSession();
  const online = useOnline();
  const now = useNow();
  const bookings = useUpcomingBookings();
  const {cancel, isCancelling, cancelError, cancelledSessionId} =
    useBookingActions();
  const isStillHeld = bookings.data?.some(
    ({sessionId}) => sessionId === cancelledSessionId,
  );

  const renderBooking = (booking: Booking) => {
    const canCancel = online && !isCancelling && now < booking.startsAt;
    return (
      <SwipeToCancel enabled={canCancel} onCancel={() => cancel(booking)}>
        <BookingRow
          booking={booking}
          now={now}
          onOpen={openSession}
          action={
            <IconButton
              icon="close-circle-outline"
              label={`Cancel ${booking.className}`}
              tone="muted"
              disabled={!canCancel}
              onPress={() => cancel(booking)}
            />
          }
        />
      </SwipeToCancel>
    );
  };

  return (
    <ListFrame
      title="My bookings"
      offlineNote="Reconnect to cancel a booking."
      above={
        <>
          {tabs}
          {isStillHeld && <InlineError error={cancelError} />}
        </>
      }
      heading="Coming up"
      source={bookings}
      empty={{
        icon: 'calendar-blank-outline',
        title: 'No upcoming bookings',
        hint: 'Pick a class at any club and it will show up here.',
        action: {
          label: 'Find a class',
          onPress: () => openSection('Timetable'),
        },
      }}
      renderItem={renderBooking}
    />
  );
};

export default UpcomingBookings;
