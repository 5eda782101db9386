import {Button, HeroCard, Text} from '../../components';
import {MAX_FUTURE_BOOKINGS} from '../../domain/booking/policy';
import {openingStatus} from '../../domain/clubs/openingHours';
import {formatInstant, startOfMonth} from '../../domain/time';
import {useAttendedCount} from '../../hooks/booking/useAttendedCount';
import {useUpcomingBookings} from '../../hooks/booking/useBookings';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useNow} from '../../hooks/useNow';
import {useOpenSection} from '../../navigation/useOpenSection';

const figure = (count: number | undefined) => String(count ?? '–');

const HomeHero = () => {
  const openSection = useOpenSection();
  const club = useHomeClub();
  const now = useNow();
  const month = formatInstant(now, club.timeZone, 'MMM');
  const monthStart = startOfMonth(now, club.timeZone);
  const attended = useAttendedCount(monthStart).data;
  const held = useUpcomingBookings().data?.filter(
    booking => booking.startsAt > now,
  );

  return (
    <HeroCard
      ring={{
        figure: `${figure(held?.length)}/${MAX_FUTURE_BOOKINGS}`,
        caption: 'booked',
        progress: (held?.length ?? 0) / MAX_FUTURE_BOOKINGS,
        tone: 'success',
      }}
      left={{figure: figure(attended), caption: `Classes in ${month}`}}
      right={{
        figure: figure(
          held?.filter(booking => booking.state === 'waitlisted').length,
        ),
        caption: 'Waitlists',
      }}>
      <Text tone="muted" centered>
        {openingStatus(club, now)}
      </Text>
      <Button
        label="Book a class"
        icon="calendar-plus"
        onPress={() => openSection('Timetable')}
      />
    </HeroCard>
  );
};

export default HomeHero;
