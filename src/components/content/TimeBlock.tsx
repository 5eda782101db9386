import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../../utils/spacing';
import Text from '../basics/Text';

const WIDTH = 50;
/** Any larger, it would leave the row's title no room. */
const MOST_TEXT_GROWTH = 1.5;

interface TimeBlockProps {
  time: string;
  caption: string;
  color: string;
}

/** The start of a timetable row: the time, and the class's colour as a bar. */
const TimeBlock = ({time, caption, color}: TimeBlockProps) => {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.block}>
      <View style={{minWidth: WIDTH * Math.min(fontScale, MOST_TEXT_GROWTH)}}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          {time}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          {caption}
        </Text>
      </View>
      <View style={[styles.bar, {backgroundColor: color}]} />
    </View>
  );
};

export default TimeBlock;

const styles = StyleSheet.create({
  block: {alignSelf: 'stretch', flexDirection: 'row', gap: space.sm},
  bar: {width: 4, borderRadius: 2, marginVertical: 2},
});
