import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card, Chip, Text} from '../../components';
import {space} from '../../utils/spacing';
import {MEASURES, type Measure} from './measures';

/** With text any larger, a label needs a whole line. */
const MOST_TEXT_GROWTH_IN_PAIRS = 1.3;

interface MeasureCardProps {
  chosen: Measure;
  onChoose(measure: Measure): void;
}

const MeasureCard = ({chosen, onChoose}: MeasureCardProps) => {
  const inPairs = useWindowDimensions().fontScale <= MOST_TEXT_GROWTH_IN_PAIRS;
  return (
    <Card>
      <View role="radiogroup" style={styles.measures}>
        {MEASURES.map(measure => (
          <View
            key={measure.figure}
            style={inPairs ? styles.half : styles.whole}>
            <Chip
              role="radio"
              label={measure.label}
              checked={measure === chosen}
              onPress={() => onChoose(measure)}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted" centered>
        {chosen.meaning}
      </Text>
    </Card>
  );
};

export default MeasureCard;

const styles = StyleSheet.create({
  measures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  half: {flexGrow: 1, flexBasis: '45%'},
  whole: {width: '100%'},
});
