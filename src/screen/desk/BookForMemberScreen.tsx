import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {ActivityIndicator} from 'react-native-paper';
import {
  DayStrip,
  InlineError,
  ListFrame,
  SessionRow,
  showSuccess,
  useConfirm,
  type Question,
} from '../../components';
import {spotsLeft, type Session} from '../../domain/booking/session';
import type {Person} from '../../domain/desk/person';
import {dateAt, dayAndClockAt} from '../../domain/time';
import {useTimetable} from '../../hooks/booking/useTimetable';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import {useMemberBookings} from '../../hooks/desk/useDeskBookings';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useNow} from '../../hooks/useNow';
import {useSelectedDay} from '../../hooks/useSelectedDay';
import {dayName, foreignZoneName} from '../../utils/dateWording';
import {bookedForText} from '../../utils/deskWording';
import {joinFacts} from '../../utils/joinFacts';

function bookingQuestion(
  {name}: Person,
  session: Session,
  timeZone: string,
): Question {
  const what = `${session.className}, ${dayAndClockAt(session.startsAt, timeZone)}`;
  const isFull = spotsLeft(session) <= 0;
  return {
    title: isFull ? `Put ${name} on the waitlist?` : `Book ${name}?`,
    message: isFull ? `${what}, is full.` : `${what}. We will let them know.`,
    confirmLabel: isFull ? 'Yes, add to waitlist' : 'Yes, book',
    cancelLabel: 'Pick another class',
  };
}

const BookForMemberScreen = ({route}: StaticScreenProps<{person: Person}>) => {
  const {person} = route.params;
  const navigation = useNavigation();
  const {close} = useCloseScreen();
  const confirm = useConfirm();
  const now = useNow();
  const {club} = useStaffClub();
  const {timeZone} = club;
  const day = useSelectedDay(timeZone);
  const sessions = useTimetable(club, day.selected);
  const held = useMemberBookings(club.id, person.id).data ?? [];
  const {mutate, isPending, error} = useCall('bookForMember');
  const canBook = useOnline() && !isPending;

  const book = async (session: Session) => {
    if (
      canBook &&
      (await confirm(bookingQuestion(person, session, timeZone)))
    ) {
      mutate(
        {sessionId: session.id, userId: person.id},
        {
          onSuccess: booking => {
            showSuccess(bookedForText(booking));
            close();
          },
        },
      );
    }
  };

  const renderSession = (session: Session) => {
    const booking = held.find(({sessionId}) => sessionId === session.id);
    return (
      <SessionRow
        session={session}
        booking={booking ?? null}
        timeZone={timeZone}
        now={now}
        onOpen={sessionId =>
          booking
            ? navigation.navigate('BookingList', {sessionId})
            : book(session)
        }
      />
    );
  };

  return (
    <ListFrame
      title={`Book for ${person.name}`}
      offlineNote="Reconnect to book."
      above={
        <DayStrip
          {...day}
          weeksAhead={1}
          booked={held.map(({startsAt}) => dateAt(startsAt, timeZone))}
        />
      }
      heading={joinFacts(
        dayName(day.selected, day.today),
        foreignZoneName(timeZone, now),
      )}
      source={{
        ...sessions,
        data: sessions.data?.filter(
          ({state, startsAt}) => state === 'scheduled' && startsAt > now,
        ),
      }}
      empty={{
        icon: 'calendar-blank-outline',
        title: 'No classes left to book on this day',
        hint: 'Try another day.',
      }}
      renderItem={renderSession}
      footer={
        isPending ? (
          <ActivityIndicator aria-label="Booking" />
        ) : (
          error && <InlineError error={error} />
        )
      }
    />
  );
};

export default BookForMemberScreen;
