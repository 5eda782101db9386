import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import {toggled} from '../../utils/toggled';
import Chip from '../basics/Chip';
import Labelled, {type Labels} from '../fields/Labelled';
import type {Option} from './OptionSheet';

interface ChipGroupProps extends Labels {
  options: Option[];
  chosen: string[];
  onChange(chosen: string[]): void;
}

/** A few short options, any number of which can be on. */
const ChipGroup = ({options, chosen, onChange, ...labels}: ChipGroupProps) => (
  <Labelled {...labels}>
    <View style={styles.chips}>
      {options.map(({value, label}) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          checked={chosen.includes(value)}
          onPress={() => onChange(toggled(chosen, value))}
        />
      ))}
    </View>
  </Labelled>
);

export default ChipGroup;

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
