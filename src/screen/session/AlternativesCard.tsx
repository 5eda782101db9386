import {Card, Loaded, Rows, Text} from '../../components';
import type {Booking} from '../../domain/booking/booking';
import type {Session} from '../../domain/booking/session';
import {useAlternatives} from '../../hooks/booking/useAlternatives';
import AlternativeRow from './AlternativeRow';

interface AlternativesCardProps {
  session: Session;
  bookings: Booking[];
}

const AlternativesCard = ({session, bookings}: AlternativesCardProps) => {
  const source = useAlternatives(session, bookings);
  return (
    <Card title="Same class, with spots">
      <Loaded source={source}>
        {sessions =>
          sessions.length === 0 ? (
            <Text tone="muted">
              No other time fits this week. The waitlist is your best chance.
            </Text>
          ) : (
            <Rows
              items={sessions}
              renderItem={other => <AlternativeRow session={other} />}
            />
          )
        }
      </Loaded>
    </Card>
  );
};

export default AlternativesCard;
