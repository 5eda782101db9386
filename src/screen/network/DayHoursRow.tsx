import {StyleSheet, View} from 'react-native';
import {Chip, Text} from '../../components';
import type {DayHours} from '../../domain/clubs/club';
import {USUAL_HOURS} from '../../domain/clubs/openingHours';
import type {Weekday} from '../../domain/time';
import {space} from '../../utils/spacing';
import {shortWeekdayName, WEEKDAY_NAMES} from '../../utils/weekdayNames';
import TimeButton from './TimeButton';

interface DayHoursRowProps {
  day: Weekday;
  hours: DayHours | null;
  onChange(hours: DayHours | null): void;
}

const DayHoursRow = ({day, hours, onChange}: DayHoursRowProps) => {
  const name = WEEKDAY_NAMES[day];
  return (
    <View style={styles.row}>
      <View style={styles.day}>
        <Chip
          role="checkbox"
          label={shortWeekdayName(day)}
          checked={hours !== null}
          onPress={() => onChange(hours ? null : USUAL_HOURS)}
        />
      </View>
      <View style={[styles.row, styles.times]}>
        {hours ? (
          <>
            <TimeButton
              label={`${name} opens`}
              time={hours.opens}
              onPick={opens => onChange({...hours, opens})}
            />
            <Text tone="muted" aria-hidden>
              –
            </Text>
            <TimeButton
              label={`${name} closes`}
              time={hours.closes}
              onPick={closes => onChange({...hours, closes})}
            />
          </>
        ) : (
          <Text tone="muted">Closed</Text>
        )}
      </View>
    </View>
  );
};

export default DayHoursRow;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  day: {flex: 2},
  times: {flex: 5, flexWrap: 'wrap', justifyContent: 'center'},
});
