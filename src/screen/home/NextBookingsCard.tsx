import {BookingRow, Card, EmptyState, Loaded, Rows} from '../../components';
import {useUpcomingBookings} from '../../hooks/booking/useBookings';
import {useNow} from '../../hooks/useNow';
import {useOpenSection} from '../../navigation/useOpenSection';
import {useOpenSession} from '../../navigation/useOpenSession';

const SHOWN = 3;

const NextBookingsCard = () => {
  const openSection = useOpenSection();
  const openSession = useOpenSession();
  const upcoming = useUpcomingBookings();
  const now = useNow();

  return (
    <Card
      title="Next bookings"
      action={{
        label: 'See all',
        spokenLabel: 'See all bookings',
        onPress: () => openSection('Bookings'),
      }}>
      <Loaded source={upcoming}>
        {bookings =>
          bookings.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title="No bookings yet"
              action={{
                label: 'Find a class',
                onPress: () => openSection('Timetable'),
              }}
            />
          ) : (
            <Rows
              items={bookings.slice(0, SHOWN)}
              renderItem={booking => (
                <BookingRow booking={booking} now={now} onOpen={openSession} />
              )}
            />
          )
        }
      </Loaded>
    </Card>
  );
};

export default NextBookingsCard;
