import type {StaticScreenProps} from '@react-navigation/native';
import {
  Card,
  FactPairs,
  InlineError,
  PendingFrame,
  ScrollFrame,
} from '../../components';
import {hasResult} from '../../domain/assessments/coachRules';
import {formatInstant} from '../../domain/time';
import {useSlot} from '../../hooks/assessments/useCoachSlots';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useNow} from '../../hooks/useNow';
import {foreignZoneName} from '../../utils/dateWording';
import CorrectResultButton from './CorrectResultButton';
import RecordedResult from './RecordedResult';
import SlotFooter from './SlotFooter';
import {slotHours, slotStatus, whoBooked} from './slotWording';

const SlotScreen = ({route}: StaticScreenProps<{slotId: string}>) => {
  const now = useNow();
  const {timeZone} = useStaffClub().club;
  const source = useSlot(route.params.slotId);
  const slot = source.data;

  if (!slot) {
    return <PendingFrame title="Assessment slot" source={source} />;
  }
  return (
    <ScrollFrame
      title="Assessment slot"
      offlineNote="Reconnect to change this slot."
      onRefresh={source.refetch}
      footer={
        hasResult(slot) ? (
          <CorrectResultButton slot={slot} />
        ) : (
          <SlotFooter slot={slot} now={now} />
        )
      }>
      <InlineError error={source.error} onRetry={source.refetch} />
      <Card title={whoBooked(slot)}>
        <FactPairs
          pairs={[
            [
              {
                label: 'Day',
                value: formatInstant(slot.startsAt, timeZone, 'ddd D MMM'),
              },
              {
                label: foreignZoneName(timeZone, slot.startsAt) ?? 'Time',
                value: slotHours(slot, timeZone),
              },
            ],
            [
              {label: 'Coach', value: slot.coachName ?? 'Former coach'},
              {label: 'Status', value: slotStatus(slot, now).label},
            ],
          ]}
        />
      </Card>
      {hasResult(slot) && <RecordedResult slotId={slot.id} />}
    </ScrollFrame>
  );
};

export default SlotScreen;
