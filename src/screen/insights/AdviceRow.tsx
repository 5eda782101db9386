import {useNavigation} from '@react-navigation/native';
import {Row, Tag, TimeBlock} from '../../components';
import type {WeeklySlot} from '../../domain/insights/advice';
import {addDays, dateAt, daysFrom, weekdayOf} from '../../domain/time';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useNow} from '../../hooks/useNow';
import type {Tone} from '../../utils/palette';
import {shortWeekdayName} from '../../utils/weekdayNames';

interface AdviceRowProps {
  slot: WeeklySlot;
  reason: string;
  tone: Tone;
}

/** Leads to the next such weekday's sessions, where the advice can be followed. */
const AdviceRow = ({slot, reason, tone}: AdviceRowProps) => {
  const {navigate} = useNavigation();
  const {timeZone} = useStaffClub().club;
  const tomorrow = addDays(dateAt(useNow(), timeZone), 1);
  const date =
    daysFrom(tomorrow, 7).find(day => weekdayOf(day) === slot.weekday) ??
    tomorrow;

  return (
    <Row
      leading={
        <TimeBlock
          time={slot.time}
          caption={shortWeekdayName(slot.weekday)}
          color={slot.color}
        />
      }
      title={slot.className}
      caption={`Last ${slot.sessions} sessions`}
      status={<Tag label={reason} tone={tone} />}
      onPress={() => navigate('Sessions', {date})}
    />
  );
};

export default AdviceRow;
