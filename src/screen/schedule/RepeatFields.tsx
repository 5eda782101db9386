import {StyleSheet, View} from 'react-native';
import {Chip, DateTimeField, Labelled, useFormField} from '../../components';
import {lastPlannableDate, MAX_WEEKS_AHEAD} from '../../domain/schedule/plan';
import {
  dateAt,
  WEEKDAYS,
  type CalendarDate,
  type Weekday,
} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import {space} from '../../utils/spacing';
import {shortWeekdayName} from '../../utils/weekdayNames';

interface RepeatFieldsProps {
  from: CalendarDate;
  timeZone: string;
}

const RepeatFields = ({from, timeZone}: RepeatFieldsProps) => {
  const today = dateAt(useNow(), timeZone);
  const {value: chosen, setValue} = useFormField<Weekday[]>('weekdays');
  const repeats = chosen.length > 0;

  const toggle = (weekday: Weekday) =>
    setValue(
      chosen.includes(weekday)
        ? chosen.filter(other => other !== weekday)
        : [...chosen, weekday],
    );

  return (
    <>
      <Labelled
        label="Repeat weekly on"
        hint={repeats ? undefined : 'Choose none for a single session.'}>
        <View style={styles.weekdays}>
          {WEEKDAYS.map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              label={shortWeekdayName(weekday)}
              checked={chosen.includes(weekday)}
              onPress={() => toggle(weekday)}
            />
          ))}
        </View>
      </Labelled>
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

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
