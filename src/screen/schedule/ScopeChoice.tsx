import {StyleSheet, View} from 'react-native';
import {Chip, Labelled} from '../../components';
import type {SeriesScope} from '../../hooks/schedule/useSeriesScope';
import {space} from '../../utils/spacing';

interface ScopeChoiceProps {
  series: SeriesScope;
}

const ScopeChoice = ({
  series: {options, chosen, onChoose},
}: ScopeChoiceProps) => (
  <Labelled label="Apply to" hint={chosen.hint}>
    <View role="radiogroup" style={styles.choices}>
      {options.map(({scope, label}) => (
        <View key={scope} style={styles.choice}>
          <Chip
            role="radio"
            label={label}
            checked={scope === chosen.scope}
            onPress={() => onChoose(scope)}
          />
        </View>
      ))}
    </View>
  </Labelled>
);

export default ScopeChoice;

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  choice: {flexGrow: 1},
});
