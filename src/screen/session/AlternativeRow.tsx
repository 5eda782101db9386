import {StackActions, useNavigation} from '@react-navigation/native';
import {Row, Tag, TimeBlock} from '../../components';
import type {Session} from '../../domain/booking/session';
import {clockAt, dateAt} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {useNow} from '../../hooks/useNow';
import {spotsStatus} from '../../utils/bookingWording';
import {foreignZoneName, shortDay} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';

interface AlternativeRowProps {
  session: Session;
}

const AlternativeRow = ({session}: AlternativeRowProps) => {
  const navigation = useNavigation();
  const {name, timeZone} = useClub(session.clubId);
  const day = shortDay(
    dateAt(session.startsAt, timeZone),
    dateAt(useNow(), timeZone),
  );

  return (
    <Row
      leading={
        <TimeBlock
          time={clockAt(session.startsAt, timeZone)}
          caption={day}
          color={session.color}
        />
      }
      title={name}
      caption={joinFacts(
        session.coachName,
        session.room,
        foreignZoneName(timeZone, session.startsAt),
      )}
      status={<Tag {...spotsStatus(session)} />}
      // Pushed, so that Back returns to the full class.
      onPress={() =>
        navigation.dispatch(
          StackActions.push('Session', {sessionId: session.id}),
        )
      }
    />
  );
};

export default AlternativeRow;
