import {StyleSheet, View} from 'react-native';
import {Chip, Labelled} from '../../components';
import type {SeriesScope} from '../../hooks/schedule/useSeriesScope';
import {space} from '../../utils/spacing';

interface ScopeChoiceProps {
  series: SeriesScope;
}

const ScopeChoice = ({
  series: {scope, onChoose, laterText},
}: ScopeChoiceProps) => (
  <Labelled
    label="Apply to"
    hint={
      scope === 'one'
        ? 'The rest of its weekly repeat stays as it is.'
        : `Includes ${laterText}, on every day that it repeats. A new date moves only those on this weekday.`
    }>
    <View role="radiogroup" style={styles.choices}>
      <Chip
        role="radio"
        label="This one"
        checked={scope === 'one'}
        onPress={() => onChoose('one')}
      />
      <Chip
        role="radio"
        label="This and later ones"
        checked={scope === 'andLater'}
        onPress={() => onChoose('andLater')}
      />
    </View>
  </Labelled>
);

export default ScopeChoice;

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
