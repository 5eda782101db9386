import {useNavigation} from '@react-navigation/native';
import {Button, HeroCard, SideBySide, Text} from '../../components';
import {MAX_FUTURE_BOOKINGS} from '../../domain/booking/policy';
import {openingStatus} from '../../domain/clubs/openingHours';
import {formatInstant, startOfMonth} from '../../domain/time';
import {useAttendedCount} from '../../hooks/booking/useAttendedCount';
import {useUpcomingBookings} from '../../hooks/booking/useBookings';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useNow} from '../../hooks/useNow';
import {useWorkoutCount} from '../../hooks/workouts/useWorkoutCount';

const figure = (count: number | undefined) => String(count ?? '–');

const HomeHero = () => {
  const navigation = useNavigation();
  const club = useHomeClub();
  const now = useNow();
  const month = formatInstant(now, club.timeZone, 'MMM');
  const monthStart = startOfMonth(now, club.timeZone);
  const attended = useAttendedCount(monthStart).data;
  const workouts = useWorkoutCount(monthStart);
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
      right={{figure: figure(workouts), caption: `Workouts in ${month}`}}>
      <Text tone="muted" centered>
        {openingStatus(club, now)}
      </Text>
      <SideBySide>
        <Button
          label="Scan machine"
          icon="qrcode-scan"
          onPress={() => navigation.navigate('Scan')}
        />
        <Button
          label="My pass"
          icon="card-account-details-outline"
          look="outlined"
          onPress={() => navigation.navigate('Pass')}
        />
      </SideBySide>
    </HeroCard>
  );
};

export default HomeHero;
