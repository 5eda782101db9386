import {
  Button,
  Card,
  InlineError,
  Row,
  Text,
  TimeBlock,
} from '../../components';
import type {AssessmentSlot} from '../../domain/assessments/assessment';
import {
  CANCELLATION_NOTICE_HOURS,
  cancelSlotBy,
  isShortNotice,
} from '../../domain/assessments/memberRules';
import {clockAt, dateAt, dayAndClockAt} from '../../domain/time';
import {
  useSlotAction,
  type SlotAction,
} from '../../hooks/assessments/useSlotAction';
import {useClub} from '../../hooks/clubs/useClubs';
import {useOnline} from '../../hooks/data/useOnline';
import {useNow} from '../../hooks/useNow';
import {dayName, foreignZoneName} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import {usePalette} from '../../utils/palette';

function cancellation(late: boolean): SlotAction {
  return {
    name: 'cancelAssessment',
    question: {
      title: late ? 'Cancel late?' : 'Cancel this assessment?',
      message: late
        ? `It starts in under ${CANCELLATION_NOTICE_HOURS} hours, so the slot will close and your coach will see a late cancellation.`
        : 'The slot opens again for other members.',
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep my slot',
      destructive: true,
    },
    success: 'Assessment cancelled',
  };
}

interface HeldSlotCardProps {
  slot: AssessmentSlot;
}

const HeldSlotCard = ({slot}: HeldSlotCardProps) => {
  const palette = usePalette();
  const online = useOnline();
  const now = useNow();
  const {name, timeZone} = useClub(slot.clubId);
  const {run, isPending, error} = useSlotAction(slot.id);

  return (
    <Card title="Your next assessment">
      <Row
        leading={
          <TimeBlock
            time={clockAt(slot.startsAt, timeZone)}
            caption={`${slot.durationMin} min`}
            color={palette.success}
          />
        }
        title={dayName(dateAt(slot.startsAt, timeZone), dateAt(now, timeZone))}
        caption={joinFacts(
          slot.coachName,
          name,
          foreignZoneName(timeZone, slot.startsAt),
        )}
      />
      <InlineError error={error} />
      <Button
        label="Cancel assessment"
        look="destructive"
        pending={isPending}
        disabled={!online}
        onPress={() => run(cancellation(isShortNotice(slot, Date.now())))}
      />
      <Text variant="caption" tone="muted" centered>
        {isShortNotice(slot, now)
          ? 'It starts soon, so a cancellation would count as late.'
          : `Can't come? Cancel by ${dayAndClockAt(cancelSlotBy(slot), timeZone)}.`}
      </Text>
    </Card>
  );
};

export default HeldSlotCard;
