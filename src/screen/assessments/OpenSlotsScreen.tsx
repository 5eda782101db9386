import {useState} from 'react';
import {
  Button,
  InlineError,
  ListFrame,
  showSuccess,
  Text,
} from '../../components';
import type {AssessmentSlot} from '../../domain/assessments/assessment';
import {dateAt, dayAndClockAt} from '../../domain/time';
import {
  useHeldSlot,
  useOpenSlots,
} from '../../hooks/assessments/useMemberSlots';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useNow} from '../../hooks/useNow';
import {useOpenSection} from '../../navigation/useOpenSection';
import {foreignZoneName} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import DayOfSlots from './DayOfSlots';
import {groupByDay} from './slotDays';

const ONE_AT_A_TIME =
  'You already have an assessment booked. Cancel it to choose another.';

function choiceText(
  slot: AssessmentSlot | undefined,
  timeZone: string,
): string {
  return slot
    ? joinFacts(
        dayAndClockAt(slot.startsAt, timeZone),
        `${slot.durationMin} min`,
        slot.coachName,
      )
    : 'Choose a time.';
}

const OpenSlotsScreen = () => {
  const {close} = useCloseScreen();
  const openSection = useOpenSection();
  const online = useOnline();
  const now = useNow();
  const {id: clubId, name, timeZone} = useHomeClub();
  const slots = useOpenSlots(clubId);
  const held = useHeldSlot().data;
  const {mutate, isPending, error} = useCall('bookAssessment');
  const [chosenId, setChosenId] = useState<string>();

  const chosen = slots.data?.find(({id}) => id === chosenId);
  // The listener reports this very booking a moment before the reply does.
  const holdsAnother = Boolean(held) && !isPending;
  // The footer outlasts the last slot, to say that someone else took it.
  const hasChoice = Boolean(slots.data?.length) || chosenId !== undefined;

  const onSuccess = () => {
    showSuccess('Assessment booked');
    close();
  };

  const footer = (
    <>
      <InlineError error={error} />
      <Text variant="caption" tone="muted" centered>
        {holdsAnother ? ONE_AT_A_TIME : choiceText(held ?? chosen, timeZone)}
      </Text>
      <Button
        label="Book"
        pending={isPending}
        disabled={!online || !chosen || holdsAnother}
        onPress={() => chosen && mutate({slotId: chosen.id}, {onSuccess})}
      />
    </>
  );

  return (
    <ListFrame
      title="Book an assessment"
      offlineNote="Reconnect to book."
      heading={joinFacts(
        `Open slots at ${name}`,
        foreignZoneName(timeZone, now),
      )}
      source={{...slots, data: slots.data && groupByDay(slots.data, timeZone)}}
      empty={{
        icon: 'calendar-blank-outline',
        title: 'No open slots',
        hint: 'Check back soon, or ask your club for a time.',
        action: {
          label: 'Contact the club',
          onPress: () => openSection('Messages'),
        },
      }}
      renderItem={day => (
        <DayOfSlots
          day={day}
          today={dateAt(now, timeZone)}
          timeZone={timeZone}
          chosenId={chosenId}
          onChoose={setChosenId}
        />
      )}
      footer={hasChoice && footer}
    />
  );
};

export default OpenSlotsScreen;
