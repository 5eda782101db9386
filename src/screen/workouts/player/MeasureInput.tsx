import {StyleSheet, TextInput, useWindowDimensions, View} from 'react-native';
import {pillStyles, Text} from '../../../components';
import type {EffortValues} from '../../../domain/workouts/form';
import {usePalette} from '../../../utils/palette';
import {space} from '../../../utils/spacing';
import {AMOUNTS} from '../amounts';

const UNITS = {reps: 'reps', loadKg: 'kg', durationSec: 'sec'};
const NARROWEST = 82;

interface MeasureInputProps {
  measure: keyof EffortValues;
  /** Tells a screen reader which set this is. */
  place: string;
  value: string;
  error: string | undefined;
  onChange(text: string): void;
}

/** A figure labelled by its unit, small enough for a set to fit on one line. */
const MeasureInput = ({
  measure,
  place,
  value,
  error,
  onChange,
}: MeasureInputProps) => {
  const palette = usePalette();
  const {fontScale} = useWindowDimensions();
  const {label, inputMode} = AMOUNTS[measure];

  return (
    <View
      style={[
        pillStyles.pill,
        styles.pill,
        {
          flexBasis: NARROWEST * fontScale,
          borderColor: error ? palette.error : palette.outline,
        },
      ]}>
      <TextInput
        aria-label={`${label}, ${place}`}
        accessibilityHint={error}
        inputMode={inputMode}
        enterKeyHint="done"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        style={[pillStyles.input, styles.input, {color: palette.text}]}
      />
      <Text aria-hidden variant="caption" tone="muted">
        {UNITS[measure]}
      </Text>
    </View>
  );
};

export default MeasureInput;

const styles = StyleSheet.create({
  pill: {flexGrow: 1, paddingRight: space.md},
  input: {paddingLeft: space.md, paddingRight: 0},
});
