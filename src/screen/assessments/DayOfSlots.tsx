import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../../components';
import type {AssessmentSlot} from '../../domain/assessments/assessment';
import {clockAt, type CalendarDate} from '../../domain/time';
import {dayName} from '../../utils/dateWording';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import {useIsCramped} from '../../utils/useIsCramped';
import type {SlotDay} from './slotDays';

interface DayOfSlotsProps {
  day: SlotDay;
  today: CalendarDate;
  timeZone: string;
  chosenId: string | undefined;
  onChoose(slotId: string): void;
}

const DayOfSlots = ({
  day,
  today,
  timeZone,
  chosenId,
  onChoose,
}: DayOfSlotsProps) => {
  const palette = usePalette();
  const columns = useIsCramped() ? 2 : 3;
  const name = dayName(day.id, today);

  const renderSlot = ({id, startsAt, coachName}: AssessmentSlot) => {
    const chosen = id === chosenId;
    const time = clockAt(startsAt, timeZone);
    return (
      <View
        key={id}
        style={[styles.cell, {width: `${Math.floor(100 / columns)}%`}]}>
        <Touchable
          role="radio"
          aria-label={`${name} at ${time} with ${coachName}`}
          aria-checked={chosen}
          onPress={() => onChoose(id)}
          style={[
            styles.slot,
            {backgroundColor: chosen ? palette.primary : palette.inset},
          ]}>
          <Text
            variant="bodyStrong"
            tone={chosen ? 'onPrimary' : 'text'}
            centered>
            {time}
          </Text>
          <Text
            variant="caption"
            tone={chosen ? 'onPrimary' : 'muted'}
            centered
            numberOfLines={1}>
            {coachName}
          </Text>
        </Touchable>
      </View>
    );
  };

  return (
    <View style={styles.day}>
      <Text role="heading" variant="bodyStrong">
        {name}
      </Text>
      <View style={styles.grid}>{day.slots.map(renderSlot)}</View>
    </View>
  );
};

export default DayOfSlots;

const styles = StyleSheet.create({
  day: {gap: space.sm, paddingVertical: space.md},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {padding: space.xs},
  slot: {padding: space.sm, borderRadius: radius.tile},
});
