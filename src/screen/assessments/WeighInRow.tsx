import {Row, Tag} from '../../components';
import type {WeighIn} from '../../domain/assessments/weightHistory';
import {dateAt} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {longDate} from '../../utils/dateWording';

function changeText(changeKg: number | null): string {
  if (changeKg === null) {
    return 'First';
  }
  if (changeKg === 0) {
    return 'No change';
  }
  return `${changeKg > 0 ? 'Up' : 'Down'} ${Math.abs(changeKg)} kg`;
}

interface WeighInRowProps {
  weighIn: WeighIn;
  onOpen(resultId: string): void;
}

/** Up and down share a colour, since either can be what the member is after. */
const WeighInRow = ({weighIn, onOpen}: WeighInRowProps) => {
  const {id, clubId, assessedAt, weightKg, changeKg} = weighIn;
  const {timeZone} = useClub(clubId);
  return (
    <Row
      title={`${weightKg} kg`}
      caption={longDate(dateAt(assessedAt, timeZone))}
      status={<Tag label={changeText(changeKg)} tone="primary" />}
      onPress={() => onOpen(id)}
    />
  );
};

export default WeighInRow;
