import {DateTimeField, SideBySide} from '../../components';
import {lastPlannableDate} from '../../domain/schedule/plan';
import {dateAt} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import {foreignZoneName} from '../../utils/dateWording';

interface StartFieldsProps {
  timeZone: string;
}

const StartFields = ({timeZone}: StartFieldsProps) => {
  const now = useNow();
  const today = dateAt(now, timeZone);

  return (
    <SideBySide>
      <DateTimeField
        name="date"
        label="Date"
        mode="date"
        startAt={today}
        min={today}
        max={lastPlannableDate(today)}
      />
      <DateTimeField
        name="time"
        label="Start time"
        hint={foreignZoneName(timeZone, now) ?? undefined}
        mode="time"
        startAt="18:00"
      />
    </SideBySide>
  );
};

export default StartFields;
