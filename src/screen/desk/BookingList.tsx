import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {IconButton, InlineError, ListFrame, SearchBox} from '../../components';
import {isCheckInOpen} from '../../domain/booking/attendance';
import {spotsLeft, type Session} from '../../domain/booking/session';
import {matchesSearch} from '../../domain/text';
import {useOnline} from '../../hooks/data/useOnline';
import {useCheckInAll} from '../../hooks/desk/useCheckInAll';
import {useSessionBookings} from '../../hooks/desk/useDeskBookings';
import {useNow} from '../../hooks/useNow';
import {memberNameOn} from '../../utils/deskWording';
import AttendanceHero from './AttendanceHero';
import AttendeeRow from './AttendeeRow';
import {BOOKED} from './bookingGroups';
import BookingListFooter from './BookingListFooter';
import GroupTabs from './GroupTabs';

const MOST_WITHOUT_SEARCH = 15;

interface BookingListProps {
  session: Session;
}

const BookingList = ({session}: BookingListProps) => {
  const {navigate} = useNavigation();
  const online = useOnline();
  const now = useNow();
  const bookings = useSessionBookings(session);
  const checkInAll = useCheckInAll(session);
  const [group, setGroup] = useState(BOOKED);
  const [search, setSearch] = useState('');

  const matching = bookings.data?.filter(booking =>
    matchesSearch(memberNameOn(booking), search),
  );
  const offersCheckInAll =
    group === BOOKED &&
    search === '' &&
    checkInAll.remaining > 0 &&
    isCheckInOpen(session.startsAt, now);

  return (
    <ListFrame
      title={session.className}
      trailing={
        now < session.endsAt && (
          <IconButton
            icon="pencil-outline"
            label="Edit session"
            tone="onHero"
            onPress={() => navigate('SessionEditor', {sessionId: session.id})}
          />
        )
      }
      offlineNote="Reconnect to check people in."
      above={
        <>
          <AttendanceHero session={session} now={now}>
            <GroupTabs
              counters={session}
              selected={group}
              onSelect={setGroup}
            />
          </AttendanceHero>
          {bookings.data && bookings.data.length > MOST_WITHOUT_SEARCH && (
            <SearchBox
              label="Find a name"
              value={search}
              onChange={setSearch}
            />
          )}
        </>
      }
      heading={group.heading}
      headingAction={
        offersCheckInAll
          ? {
              label: 'Check in all',
              disabled: !online || checkInAll.isPending,
              onPress: checkInAll.ask,
            }
          : undefined
      }
      source={{...bookings, data: matching && group.pick(matching)}}
      empty={
        search
          ? {icon: 'magnify', title: 'Nobody on this list has that name'}
          : {
              icon: 'account-group-outline',
              title: group.emptyTitle,
              hint: group.emptyHint,
            }
      }
      renderItem={booking => (
        <AttendeeRow
          booking={booking}
          isFull={spotsLeft(session) <= 0}
          now={now}
        />
      )}
      footer={
        <>
          <InlineError error={checkInAll.error} />
          <BookingListFooter session={session} now={now} />
        </>
      }
    />
  );
};

export default BookingList;
