import {ChipGroup, DateTimeField, useFormField} from '../../components';
import {lastPlannableDate, MAX_WEEKS_AHEAD} from '../../domain/schedule/plan';
import {dateAt, WEEKDAYS, type CalendarDate} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import {shortWeekdayName} from '../../utils/weekdayNames';

const WEEKDAY_OPTIONS = WEEKDAYS.map(weekday => ({
  value: weekday,
  label: shortWeekdayName(weekday),
}));

interface RepeatFieldsProps {
  from: CalendarDate;
  timeZone: string;
}

const RepeatFields = ({from, timeZone}: RepeatFieldsProps) => {
  const today = dateAt(useNow(), timeZone);
  const {value: chosen, setValue} = useFormField<string[]>('weekdays');
  const repeats = chosen.length > 0;

  return (
    <>
      <ChipGroup
        label="Repeat weekly on"
        hint={repeats ? undefined : 'Choose none for a single session.'}
        options={WEEKDAY_OPTIONS}
        chosen={chosen}
        onChange={setValue}
      />
      {repeats && (
        <DateTimeField
          name="until"
          label="Until"
          hint={`Up to ${MAX_WEEKS_AHEAD} weeks from today.`}
          mode="date"
          startAt={from}
          min={today}
          max={lastPlannableDate(today)}
        />
      )}
    </>
  );
};

export default RepeatFields;
