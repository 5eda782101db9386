import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import type {WeekdayHourFigures} from '../../domain/insights/insights';
import {WEEKDAYS, type ClockTime, type Weekday} from '../../domain/time';
import {usePalette, type Tone} from '../../utils/palette';
import {space} from '../../utils/spacing';
import {WEEKDAY_NAMES} from '../../utils/weekdayNames';
import {fullScale, valueText, type Measure} from './measures';

/** Seven days have to fit across the card. */
const MOST_TEXT_GROWTH = 1.15;

function shadeOf(share: number): Tone {
  if (share >= 0.9) {
    return 'primary';
  }
  if (share >= 0.65) {
    return 'tint1';
  }
  return share >= 0.4 ? 'tint2' : 'inset';
}

interface WeekGridProps {
  slots: WeekdayHourFigures[];
  measure: Measure;
}

const WeekGrid = ({slots, measure}: WeekGridProps) => {
  const palette = usePalette();
  const scale = fullScale(measure, slots);
  const hours = [...new Set(slots.map(slot => slot.hour))].sort();
  const axisText = {
    variant: 'caption',
    tone: 'muted',
    maxFontSizeMultiplier: MOST_TEXT_GROWTH,
    'aria-hidden': true,
  } as const;

  const renderCell = (weekday: Weekday, hour: ClockTime) => {
    const slot = slots.find(
      each => each.weekday === weekday && each.hour === hour,
    );
    if (!slot) {
      return <View key={weekday} style={styles.column} />;
    }
    const shade = shadeOf(slot[measure.figure] / scale);
    return (
      <View
        key={weekday}
        accessible
        aria-label={`${WEEKDAY_NAMES[weekday]} ${hour}: ${valueText(measure, slot)}`}
        style={[styles.column, styles.cell, {backgroundColor: palette[shade]}]}>
        <Text
          variant="captionStrong"
          tone={shade === 'primary' ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}
          centered>
          {slot[measure.figure]}
        </Text>
      </View>
    );
  };

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.hour} />
        {WEEKDAYS.map(weekday => (
          <Text key={weekday} {...axisText} centered style={styles.column}>
            {WEEKDAY_NAMES[weekday].slice(0, 2)}
          </Text>
        ))}
      </View>
      {hours.map(hour => (
        <View key={hour} style={styles.row}>
          <Text {...axisText} style={styles.hour}>
            {hour}
          </Text>
          {WEEKDAYS.map(weekday => renderCell(weekday, hour))}
        </View>
      ))}
    </View>
  );
};

export default WeekGrid;

const styles = StyleSheet.create({
  grid: {gap: 3},
  row: {flexDirection: 'row', alignItems: 'center', gap: 3},
  hour: {width: 42},
  column: {flex: 1},
  cell: {paddingVertical: space.sm, borderRadius: space.sm},
});
