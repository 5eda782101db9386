import {Button, InlineError, SideBySide, Text} from '../../components';
import type {Booking} from '../../domain/booking/booking';
import type {Session} from '../../domain/booking/session';
import {useBookingActions} from '../../hooks/booking/useBookingActions';
import {useClub} from '../../hooks/clubs/useClubs';
import {useOnline} from '../../hooks/data/useOnline';
import {useNow} from '../../hooks/useNow';
import {offerFor} from './offer';

interface BookingFooterProps {
  session: Session;
  booking: Booking | null;
}

const BookingFooter = ({session, booking}: BookingFooterProps) => {
  const {timeZone} = useClub(session.clubId);
  const {book, cancel, isBooking, isCancelling, bookError, cancelError} =
    useBookingActions();
  const disabled = !useOnline() || isBooking || isCancelling;
  const offer = offerFor(session, booking, timeZone, useNow());
  const isSmallPrint = (offer.book || offer.cancel) && !offer.isGoodNews;

  // A lost reply stops mattering once the listener shows that it went through.
  const error =
    (offer.book ? bookError : null) ?? (booking ? cancelError : null);

  return (
    <>
      <InlineError error={error} />
      {offer.note && (
        <Text
          variant={isSmallPrint ? 'caption' : 'bodyStrong'}
          tone={offer.isGoodNews ? 'success' : 'muted'}
          centered>
          {offer.note}
        </Text>
      )}
      <SideBySide>
        {offer.cancel && booking && (
          <Button
            label={offer.cancel}
            look="destructive"
            pending={isCancelling}
            disabled={disabled}
            onPress={() => cancel(booking)}
          />
        )}
        {offer.book && (
          <Button
            label={offer.book}
            pending={isBooking}
            disabled={disabled}
            onPress={() => book(session.id)}
          />
        )}
      </SideBySide>
    </>
  );
};

export default BookingFooter;
