import {StyleSheet, View} from 'react-native';
import {Card, Chip, Text} from '../../components';
import {space} from '../../utils/spacing';
import {MEASURES, type Measure} from './measures';

interface MeasureCardProps {
  chosen: Measure;
  onChoose(measure: Measure): void;
}

const MeasureCard = ({chosen, onChoose}: MeasureCardProps) => (
  <Card>
    <View role="radiogroup" style={styles.measures}>
      {MEASURES.map(measure => (
        <View key={measure.figure} style={styles.measure}>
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

export default MeasureCard;

const styles = StyleSheet.create({
  measures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  measure: {flexGrow: 1, flexBasis: '45%'},
});
