import type {ReactNode} from 'react';
import {useMembership} from '../../core/account';
import type {Person} from '../../domain/desk/person';
import {formatPhone} from '../../domain/phone';
import {joinFacts} from '../../utils/joinFacts';
import Row from '../content/Row';

interface PersonRowProps {
  person: Person;
  status?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

/** Shows enough to tell two people of one name apart. */
const PersonRow = ({person, ...row}: PersonRowProps) => {
  const {clubs} = useMembership();
  const homeClub = clubs.find(({id}) => id === person.homeClubId);
  const phoneAndClub = joinFacts(formatPhone(person.phone), homeClub?.name);
  return (
    <Row
      {...row}
      title={person.name}
      caption={`${person.email}\n${phoneAndClub}`}
    />
  );
};

export default PersonRow;
