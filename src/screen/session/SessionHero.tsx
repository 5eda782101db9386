import {FactPairs, HeroCard} from '../../components';
import {cancelBy} from '../../domain/booking/policy';
import {spotsLeft, type Session} from '../../domain/booking/session';
import {countOf} from '../../domain/text';
import {clockAt, formatInstant} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {durationText} from '../../utils/bookingWording';
import {foreignZoneName} from '../../utils/dateWording';

interface SessionHeroProps {
  session: Session;
}

const SessionHero = ({session}: SessionHeroProps) => {
  const {name, timeZone} = useClub(session.clubId);
  const spots = spotsLeft(session);
  const day = formatInstant(session.startsAt, timeZone, 'ddd D MMM');
  const zone = foreignZoneName(timeZone, session.startsAt);
  const ring =
    session.state === 'cancelled'
      ? {figure: '–', caption: 'cancelled', progress: 0}
      : {
          figure: String(spots),
          caption: spots === 1 ? 'spot left' : 'spots left',
          progress: session.bookedCount / session.capacity,
        };

  return (
    <HeroCard
      ring={ring}
      left={{
        figure: clockAt(session.startsAt, timeZone),
        caption: zone ? `${day}\n${zone}` : day,
      }}
      right={{
        figure: String(session.waitlistCount),
        caption: 'On the waitlist',
      }}>
      <FactPairs
        pairs={[
          [
            {label: 'Coach', value: session.coachName ?? 'Club team'},
            {label: 'Duration', value: durationText(session)},
          ],
          [
            {label: 'Club', value: name},
            {
              label: 'Capacity',
              value: countOf(session.capacity, 'person', 'people'),
            },
          ],
          [
            {label: 'Room', value: session.room},
            {
              label: 'Cancel by',
              value: clockAt(cancelBy(session.startsAt), timeZone),
            },
          ],
        ]}
      />
    </HeroCard>
  );
};

export default SessionHero;
