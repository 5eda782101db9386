import type {ReactNode} from 'react';
import {HeroCard, Text} from '../../components';
import {isCheckInOpen} from '../../domain/booking/attendance';
import {spotsLeft, type Session} from '../../domain/booking/session';
import {clockAt, formatInstant, type Instant} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {durationText} from '../../utils/bookingWording';
import {foreignZoneName} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';

/** The ring has no room for "120/200". */
const LARGEST_WHOLE_SHOWN = 99;

function share(part: number, whole: number, caption: string) {
  return {
    figure: whole > LARGEST_WHOLE_SHOWN ? String(part) : `${part}/${whole}`,
    caption,
    progress: whole === 0 ? 0 : part / whole,
  };
}

interface AttendanceHeroProps {
  session: Session;
  now: Instant;
  children: ReactNode;
}

const AttendanceHero = ({session, now, children}: AttendanceHeroProps) => {
  const {timeZone} = useClub(session.clubId);
  const {startsAt, attendedCount, bookedCount, capacity} = session;
  const spots = spotsLeft(session);

  return (
    <HeroCard
      ring={
        isCheckInOpen(startsAt, now)
          ? {...share(attendedCount, bookedCount, 'arrived'), tone: 'success'}
          : share(bookedCount, capacity, 'booked')
      }
      left={{
        figure: clockAt(startsAt, timeZone),
        caption: formatInstant(startsAt, timeZone, 'ddd D MMM'),
      }}
      right={{
        figure: String(spots),
        caption: spots === 1 ? 'Free spot' : 'Free spots',
      }}>
      <Text tone="muted" centered>
        {joinFacts(
          session.coachName,
          session.room,
          durationText(session),
          foreignZoneName(timeZone, startsAt),
        )}
      </Text>
      {children}
    </HeroCard>
  );
};

export default AttendanceHero;
