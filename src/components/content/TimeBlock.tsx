import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import Text from '../basics/Text';

interface TimeBlockProps {
  time: string;
  caption: string;
  color: string;
}

/** The start of a timetable row: the time, and the class's colour as a bar. */
const TimeBlock = ({time, caption, color}: TimeBlockProps) => (
  <View style={styles.block}>
    <View style={styles.words}>
      <Text variant="bodyStrong">{time}</Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </View>
    <View style={[styles.bar, {backgroundColor: color}]} />
  </View>
);

export default TimeBlock;

const styles = StyleSheet.create({
  block: {flexDirection: 'row', gap: space.sm},
  words: {minWidth: 50},
  bar: {width: 4, borderRadius: 2, marginVertical: 2},
});
