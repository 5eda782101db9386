import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import type {ClassFigures} from '../../domain/insights/insights';
import {countOf} from '../../domain/text';
import {usePalette} from '../../utils/palette';
import {space} from '../../utils/spacing';
import {fullScale, valueText, type Measure} from './measures';

interface ClassBarsProps {
  classes: ClassFigures[];
  measure: Measure;
}

/** Names sit above their bars, where a chart's axis would cut long ones short. */
const ClassBars = ({classes, measure}: ClassBarsProps) => {
  const palette = usePalette();
  const {figure} = measure;
  const scale = fullScale(measure, classes);
  const ranked = [...classes].sort((a, b) => b[figure] - a[figure]);

  return ranked.map(each => {
    const value = valueText(measure, each);
    const sessions = countOf(each.sessions, 'session');
    return (
      <View
        key={each.id}
        accessible
        aria-label={`${each.className}: ${value} in ${sessions}`}
        style={styles.entry}>
        <View style={styles.words}>
          <Text variant="bodyStrong" style={styles.name}>
            {each.className}
            <Text variant="caption" tone="muted">
              {` · ${sessions}`}
            </Text>
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </View>
        <View style={[styles.bar, {backgroundColor: palette.inset}]}>
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * each[figure]) / scale}%`,
                backgroundColor: each.color,
              },
            ]}
          />
        </View>
      </View>
    );
  });
};

export default ClassBars;

const styles = StyleSheet.create({
  entry: {gap: space.xs},
  words: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  name: {flex: 1},
  bar: {height: 12, borderRadius: 6},
});
