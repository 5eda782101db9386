import {Card, Rows, Text} from '../../components';
import type {WeeklySlot} from '../../domain/insights/advice';
import type {Tone} from '../../utils/palette';
import AdviceRow from './AdviceRow';

interface AdviceCardProps {
  title: string;
  advice: string;
  /** Said in place of the advice when there are no slots. */
  otherwise: string;
  slots: WeeklySlot[];
  tone: Tone;
  reasonFor(slot: WeeklySlot): string;
}

const AdviceCard = ({
  title,
  advice,
  otherwise,
  slots,
  tone,
  reasonFor,
}: AdviceCardProps) => (
  <Card title={title}>
    <Text tone="muted">{slots.length > 0 ? advice : otherwise}</Text>
    <Rows
      items={slots}
      renderItem={slot => (
        <AdviceRow slot={slot} reason={reasonFor(slot)} tone={tone} />
      )}
    />
  </Card>
);

export default AdviceCard;
