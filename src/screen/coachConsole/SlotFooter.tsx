import {useNavigation} from '@react-navigation/native';
import {Button, InlineError, SideBySide, Text} from '../../components';
import {useAccount} from '../../core/account';
import type {AssessmentSlot} from '../../domain/assessments/assessment';
import {takesResult} from '../../domain/assessments/coachRules';
import type {Instant} from '../../domain/time';
import {useSlotAction} from '../../hooks/assessments/useSlotAction';
import {useOnline} from '../../hooks/data/useOnline';
import {slotOffer} from './slotOffer';

interface SlotFooterProps {
  /** One without a result. */
  slot: AssessmentSlot;
  now: Instant;
}

const SlotFooter = ({slot, now}: SlotFooterProps) => {
  const {navigate} = useNavigation();
  const online = useOnline();
  const {run, isPending, error} = useSlotAction(slot.id);
  const {note, action} = slotOffer(slot, useAccount().userId, now);

  return (
    <>
      <InlineError error={error} />
      {note && (
        <Text variant="caption" tone="muted" centered>
          {note}
        </Text>
      )}
      <SideBySide>
        {action && (
          <Button
            label={action.label}
            look={action.question?.destructive ? 'destructive' : 'outlined'}
            pending={isPending}
            disabled={!online}
            onPress={() => run(action)}
          />
        )}
        {takesResult(slot, now) && (
          <Button
            label="Enter result"
            onPress={() => navigate('ResultEditor', {slot, result: null})}
          />
        )}
      </SideBySide>
    </>
  );
};

export default SlotFooter;
