import {useState} from 'react';
import {ClubSelector, DayStrip, ListFrame, SessionRow} from '../../components';
import {
  choiceCount,
  NO_FILTER,
  passesFilter,
} from '../../domain/booking/timetableFilter';
import {dateAt, instantAt} from '../../domain/time';
import {useUpcomingBookings} from '../../hooks/booking/useBookings';
import {usePrefetchWeek, useTimetable} from '../../hooks/booking/useTimetable';
import {useActiveClubs, useHomeClub} from '../../hooks/clubs/useClubs';
import {useNow} from '../../hooks/useNow';
import {useSelectedDay} from '../../hooks/useSelectedDay';
import {useOpenSession} from '../../navigation/useOpenSession';
import {dayName, foreignZoneName} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import FilterSheet from './FilterSheet';

const NO_CLASSES = {
  icon: 'calendar-blank-outline',
  title: 'No classes on this day',
  hint: 'Try another day or another club.',
} as const;

const TimetableScreen = () => {
  const openSession = useOpenSession();
  const now = useNow();
  const clubs = useActiveClubs();
  const homeClub = useHomeClub();
  const [clubId, setClubId] = useState<string>();
  const club = clubs.find(({id}) => id === clubId) ?? homeClub;
  const {timeZone} = club;

  const day = useSelectedDay(timeZone);
  const sessions = useTimetable(club, day.selected);
  const bookings = useUpcomingBookings().data ?? [];
  usePrefetchWeek(club, day.today);

  const [filter, setFilter] = useState(NO_FILTER);
  const [isFiltering, setIsFiltering] = useState(false);
  const choices = choiceCount(filter);
  const shown = sessions.data?.filter(session =>
    passesFilter(session, filter, timeZone),
  );
  const allFilteredOut = {
    icon: 'filter-off-outline',
    title: 'No class on this day matches',
    action: {label: 'Clear filters', onPress: () => setFilter(NO_FILTER)},
  } as const;

  const zone = foreignZoneName(
    timeZone,
    instantAt(day.selected, '12:00', timeZone),
  );

  return (
    <>
      <ListFrame
        title="Timetable"
        trailing={
          <ClubSelector club={club} choices={clubs} onChoose={setClubId} />
        }
        offlineNote="Spots may have changed."
        above={
          <DayStrip
            {...day}
            weeksAhead={1}
            booked={bookings.map(({startsAt}) => dateAt(startsAt, timeZone))}
          />
        }
        heading={joinFacts(dayName(day.selected, day.today), zone)}
        headingAction={{
          label: choices > 0 ? `Filter (${choices})` : 'Filter',
          onPress: () => setIsFiltering(true),
        }}
        source={{...sessions, data: shown}}
        empty={sessions.data?.length ? allFilteredOut : NO_CLASSES}
        renderItem={session => (
          <SessionRow
            session={session}
            booking={
              bookings.find(({sessionId}) => sessionId === session.id) ?? null
            }
            timeZone={timeZone}
            now={now}
            onOpen={openSession}
          />
        )}
      />
      {isFiltering && (
        <FilterSheet
          clubId={club.id}
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
};

export default TimetableScreen;
