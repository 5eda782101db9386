import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Button, ClubSelector, DayStrip, ListFrame} from '../../components';
import {MAX_WEEKS_AHEAD} from '../../domain/schedule/plan';
import {dateAt, instantAt, type CalendarDate} from '../../domain/time';
import {useTimetable} from '../../hooks/booking/useTimetable';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useOnline} from '../../hooks/data/useOnline';
import {useNow} from '../../hooks/useNow';
import {dayName, foreignZoneName} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import StaffSessionRow from './StaffSessionRow';

const WEEKS_BACK = 4;

/** The day is a route param, so that adding a session can lead to its day. */
const SessionsScreen = ({
  route,
}: StaticScreenProps<{date: CalendarDate} | undefined>) => {
  const {navigate} = useNavigation();
  const online = useOnline();
  const now = useNow();
  const staffClub = useStaffClub();
  const {timeZone} = staffClub.club;
  const today = dateAt(now, timeZone);
  const selected = route.params?.date ?? today;
  const sessions = useTimetable(staffClub.club, selected);
  const noon = instantAt(selected, '12:00', timeZone);

  return (
    <ListFrame
      title="Sessions"
      trailing={<ClubSelector {...staffClub} />}
      above={
        <DayStrip
          today={today}
          selected={selected}
          onSelect={date => navigate('Sessions', {date})}
          weeksAhead={MAX_WEEKS_AHEAD}
          weeksBack={WEEKS_BACK}
        />
      }
      heading={joinFacts(
        dayName(selected, today),
        foreignZoneName(timeZone, noon),
      )}
      source={sessions}
      empty={{
        icon: 'calendar-blank-outline',
        title: 'No sessions on this day',
        hint: 'Enter a session once, and it can repeat every week.',
      }}
      renderItem={session => (
        <StaffSessionRow session={session} timeZone={timeZone} now={now} />
      )}
      footer={
        <Button
          label="New session"
          icon="plus"
          disabled={!online}
          onPress={() =>
            navigate('NewSession', {date: selected < today ? today : selected})
          }
        />
      }
    />
  );
};

export default SessionsScreen;
