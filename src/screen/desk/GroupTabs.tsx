import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../../components';
import type {SessionCounters} from '../../domain/booking/session';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import {BOOKING_GROUPS, type BookingGroup} from './bookingGroups';

interface GroupTabsProps {
  counters: SessionCounters;
  selected: BookingGroup;
  onSelect(group: BookingGroup): void;
}

/** A session's head counts, each of which opens its list of names. */
const GroupTabs = ({counters, selected, onSelect}: GroupTabsProps) => {
  const palette = usePalette();

  const renderTab = (group: BookingGroup) => {
    const count = counters[group.counter];
    const isSelected = group === selected;
    const tone = isSelected ? 'onPrimary' : 'text';
    return (
      <Touchable
        key={group.label}
        role="tab"
        aria-label={`${group.label}: ${count}`}
        aria-selected={isSelected}
        onPress={() => onSelect(group)}
        style={[
          styles.tab,
          {backgroundColor: isSelected ? palette.primary : palette.inset},
        ]}>
        <Text variant="title" tone={tone} centered>
          {count}
        </Text>
        <Text variant="caption" tone={tone} centered>
          {group.label}
        </Text>
      </Touchable>
    );
  };

  return (
    <View role="tablist" style={styles.tabs}>
      {BOOKING_GROUPS.map(renderTab)}
    </View>
  );
};

export default GroupTabs;

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  tab: {flexGrow: 1, padding: space.sm, borderRadius: radius.tile},
});
