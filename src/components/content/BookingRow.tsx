import type {ReactNode} from 'react';
import {useUser} from '../../core/account';
import type {Booking} from '../../domain/booking/booking';
import {clockAt, dateAt, type Instant} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {bookingStatus} from '../../utils/bookingWording';
import {foreignZoneName, shortDay} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import Tag from '../basics/Tag';
import Row from './Row';
import TimeBlock from './TimeBlock';

interface BookingRowProps {
  booking: Booking;
  now: Instant;
  onOpen(sessionId: string): void;
  action?: ReactNode;
}

const BookingRow = ({booking, now, onOpen, action}: BookingRowProps) => {
  const {name, timeZone} = useClub(booking.clubId);
  const isAway = booking.clubId !== useUser().homeClubId;
  const day = shortDay(
    dateAt(booking.startsAt, timeZone),
    dateAt(now, timeZone),
  );

  return (
    <Row
      leading={
        <TimeBlock
          time={clockAt(booking.startsAt, timeZone)}
          caption={day}
          color={booking.color}
        />
      }
      title={booking.className}
      caption={joinFacts(
        isAway && name,
        booking.room,
        foreignZoneName(timeZone, booking.startsAt),
      )}
      status={<Tag {...bookingStatus(booking, now)} />}
      action={action}
      onPress={() => onOpen(booking.sessionId)}
    />
  );
};

export default BookingRow;
