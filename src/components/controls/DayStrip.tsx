import {StyleSheet, View} from 'react-native';
import {
  addDays,
  daysBetween,
  daysFrom,
  formatDate,
  type CalendarDate,
} from '../../domain/time';
import {dateRange} from '../../utils/dateWording';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import IconButton from '../basics/IconButton';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/** Seven days have to fit across the screen. */
const MOST_TEXT_GROWTH = 1.3;

interface DayStripProps {
  /** Weeks are counted from here. */
  today: CalendarDate;
  selected: CalendarDate;
  onSelect(date: CalendarDate): void;
  weeksAhead: number;
  weeksBack?: number;
  /** Days that get a dot, for a booking. */
  booked?: CalendarDate[];
}

const DayStrip = ({
  today,
  selected,
  onSelect,
  weeksAhead,
  weeksBack = 0,
  booked = [],
}: DayStripProps) => {
  const palette = usePalette();
  const week = Math.floor(daysBetween(today, selected) / 7);
  const first = addDays(today, week * 7);

  const renderDay = (date: CalendarDate) => {
    const isSelected = date === selected;
    const isBooked = booked.includes(date);
    const tone = isSelected ? 'header' : 'onHero';
    return (
      <Touchable
        key={date}
        role="tab"
        aria-label={formatDate(date, 'dddd D MMMM')}
        accessibilityHint={isBooked ? 'You have a booking' : undefined}
        aria-selected={isSelected}
        onDark
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          {backgroundColor: isSelected ? palette.onHero : palette.heroInset},
        ]}>
        <Text
          variant="caption"
          tone={tone}
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          {formatDate(date, 'ddd')}
        </Text>
        <Text
          variant="title"
          tone={tone}
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          {formatDate(date, 'D')}
        </Text>
        <View
          style={[styles.dot, isBooked && {backgroundColor: palette[tone]}]}
        />
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          tone="onHero"
          disabled={week <= -weeksBack}
          onPress={() => onSelect(addDays(first, -7))}
        />
        <Text variant="bodyStrong" tone="onHero" centered style={styles.range}>
          {dateRange(first, addDays(first, 6))}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next week"
          tone="onHero"
          disabled={week >= weeksAhead}
          onPress={() => onSelect(addDays(first, 7))}
        />
      </View>
      <View role="tablist" style={styles.days}>
        {daysFrom(first, 7).map(renderDay)}
      </View>
    </View>
  );
};

export default DayStrip;

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center', marginTop: -space.sm},
  range: {flex: 1},
  days: {flexDirection: 'row', gap: space.xs},
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: 9,
    borderRadius: radius.tile,
  },
  dot: {width: 6, height: 6, borderRadius: 3},
});
