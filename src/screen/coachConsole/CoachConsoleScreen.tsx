import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  Button,
  Card,
  ClubSelector,
  DayStrip,
  InlineError,
  ListFrame,
  Rows,
} from '../../components';
import {useAccount} from '../../core/account';
import type {AssessmentSlot} from '../../domain/assessments/assessment';
import {awaitsResult} from '../../domain/assessments/coachRules';
import {PUBLISH_WEEKS} from '../../domain/assessments/slotRun';
import {dateAt} from '../../domain/time';
import {
  useSlotsBookedWithMe,
  useSlotsOnDay,
} from '../../hooks/assessments/useCoachSlots';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useOnline} from '../../hooks/data/useOnline';
import {useNow} from '../../hooks/useNow';
import {useSelectedDay} from '../../hooks/useSelectedDay';
import {foreignZoneName, shortDay} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import SlotRow from './SlotRow';
import TaughtClassesCard from './TaughtClassesCard';

const WEEKS_BACK = 52;

const CoachConsoleScreen = () => {
  const {navigate} = useNavigation();
  const {userId} = useAccount();
  const online = useOnline();
  const now = useNow();
  const staffClub = useStaffClub();
  const {club} = staffClub;
  const {timeZone} = club;
  const day = useSelectedDay(timeZone);
  const slots = useSlotsOnDay(club, day.selected);
  const booked = useSlotsBookedWithMe(club.id);
  const [showAll, setShowAll] = useState(false);

  const shown = slots.data?.filter(slot => showAll || slot.coachId === userId);
  const due = booked.data?.filter(slot => awaitsResult(slot, now)) ?? [];
  const dateOf = (slot: AssessmentSlot) => dateAt(slot.startsAt, timeZone);

  return (
    <ListFrame
      title="Coach console"
      trailing={<ClubSelector {...staffClub} />}
      above={
        <>
          <DayStrip
            {...day}
            weeksAhead={PUBLISH_WEEKS}
            weeksBack={WEEKS_BACK}
            booked={booked.data?.map(dateOf)}
          />
          <InlineError error={booked.error} onRetry={booked.refetch} />
          {due.length > 0 && (
            <Card title="Results to enter">
              <Rows
                items={due}
                renderItem={slot => (
                  <SlotRow
                    slot={slot}
                    caption={shortDay(dateOf(slot), day.today)}
                    timeZone={timeZone}
                    now={now}
                  />
                )}
              />
            </Card>
          )}
          <TaughtClassesCard club={club} date={day.selected} />
        </>
      }
      heading={joinFacts('Assessments', foreignZoneName(timeZone, now))}
      headingAction={{
        label: showAll ? 'Only mine' : 'All coaches',
        onPress: () => setShowAll(!showAll),
      }}
      source={{...slots, data: shown}}
      empty={{
        icon: 'calendar-blank-outline',
        title: showAll
          ? 'No slots on this day'
          : 'You have no slots on this day',
        hint: 'Publish slots, and members can book an assessment with you.',
      }}
      renderItem={slot => (
        <SlotRow
          slot={slot}
          caption={joinFacts(showAll && slot.coachName)}
          timeZone={timeZone}
          now={now}
        />
      )}
      footer={
        <Button
          label="Publish slots"
          icon="plus"
          disabled={!online}
          onPress={() => navigate('PublishSlots', {date: day.selected})}
        />
      }
    />
  );
};

export default CoachConsoleScreen;
