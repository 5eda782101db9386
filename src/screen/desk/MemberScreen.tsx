import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {
  BookingRow,
  Button,
  ClubSelector,
  ContactCard,
  IconButton,
  InlineError,
  ListFrame,
  SideBySide,
} from '../../components';
import type {Person} from '../../domain/desk/person';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useOnline} from '../../hooks/data/useOnline';
import {useCancelForMember} from '../../hooks/desk/useCancelForMember';
import {useMemberBookings} from '../../hooks/desk/useDeskBookings';
import {useNow} from '../../hooks/useNow';

const MemberScreen = ({route}: StaticScreenProps<{person: Person}>) => {
  const {person} = route.params;
  const {navigate} = useNavigation();
  const online = useOnline();
  const now = useNow();
  const staffClub = useStaffClub();
  const {club} = staffClub;
  const bookings = useMemberBookings(club.id, person.id);
  const cancelling = useCancelForMember();

  return (
    <ListFrame
      title="Member"
      trailing={<ClubSelector {...staffClub} />}
      offlineNote="Reconnect to book or cancel."
      above={<ContactCard person={person} />}
      heading={`Bookings at ${club.name}`}
      source={bookings}
      empty={{
        icon: 'calendar-blank-outline',
        title: 'No upcoming bookings here',
        hint: 'A class that you book shows in their app too.',
      }}
      renderItem={booking => (
        <BookingRow
          booking={booking}
          now={now}
          onOpen={sessionId => navigate('BookingList', {sessionId})}
          action={
            <IconButton
              icon="close-circle-outline"
              label={`Cancel ${booking.className}`}
              tone="muted"
              disabled={!online || cancelling.isPending}
              onPress={() => cancelling.ask(booking)}
            />
          }
        />
      )}
      footer={
        <>
          <InlineError error={cancelling.error} />
          <SideBySide>
            <Button
              label="See discounts"
              look="outlined"
              onPress={() => navigate('MemberDiscounts', {member: person})}
            />
            <Button
              label="Book a class"
              disabled={!online}
              onPress={() => navigate('BookForMember', {person})}
            />
          </SideBySide>
        </>
      }
    />
  );
};

export default MemberScreen;
