import {useNavigation} from '@react-navigation/native';
import {Button, SideBySide, Text} from '../../components';
import {
  CHECK_IN_HOURS_BEFORE,
  isCheckInOpen,
} from '../../domain/booking/attendance';
import type {Session} from '../../domain/booking/session';
import type {Instant} from '../../domain/time';
import {useOnline} from '../../hooks/data/useOnline';

interface BookingListFooterProps {
  session: Session;
  now: Instant;
}

const BookingListFooter = ({session, now}: BookingListFooterProps) => {
  const {navigate} = useNavigation();
  const offline = !useOnline();
  const sessionId = session.id;

  if (now >= session.endsAt) {
    return (
      <Text variant="caption" tone="muted" centered>
        This class has ended. You can still correct who came.
      </Text>
    );
  }
  if (!isCheckInOpen(session.startsAt, now)) {
    return (
      <>
        <Text variant="caption" tone="muted" centered>
          Check-in opens {CHECK_IN_HOURS_BEFORE} hours before the start.
        </Text>
        <Button
          label="Book a member"
          disabled={offline}
          onPress={() => navigate('AddToClass', {sessionId, walkIn: false})}
        />
      </>
    );
  }
  return (
    <SideBySide>
      <Button
        label="Add walk-in"
        look="outlined"
        disabled={offline}
        onPress={() => navigate('AddToClass', {sessionId, walkIn: true})}
      />
      <Button
        label="Scan passes"
        icon="qrcode-scan"
        disabled={offline}
        onPress={() => navigate('ScanPasses', {sessionId})}
      />
    </SideBySide>
  );
};

export default BookingListFooter;
