import {useNavigation} from '@react-navigation/native';
import {Row, Tag, TimeBlock} from '../../components';
import type {AssessmentSlot} from '../../domain/assessments/assessment';
import {clockAt, type Instant} from '../../domain/time';
import {usePalette} from '../../utils/palette';
import {slotStatus, whoBooked} from './slotWording';

interface SlotRowProps {
  slot: AssessmentSlot;
  caption?: string;
  timeZone: string;
  now: Instant;
}

const SlotRow = ({slot, caption, timeZone, now}: SlotRowProps) => {
  const {navigate} = useNavigation();
  const palette = usePalette();
  const status = slotStatus(slot, now);
  return (
    <Row
      leading={
        <TimeBlock
          time={clockAt(slot.startsAt, timeZone)}
          caption={`${slot.durationMin} min`}
          color={palette[status.tone]}
        />
      }
      title={whoBooked(slot)}
      caption={caption}
      status={<Tag {...status} />}
      onPress={() => navigate('Slot', {slotId: slot.id})}
    />
  );
};

export default SlotRow;
