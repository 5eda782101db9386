import {StyleSheet, View} from 'react-native';
import {usePalette, type Tone} from '../../utils/palette';
import {space} from '../../utils/spacing';
import Text from '../basics/Text';

const RIGHT_FILLS: Tone[] = ['primary', 'tint1'];
const ROUND_END = 30;

interface Fact {
  label: string;
  value: string;
}

interface HalfProps extends Fact {
  side: 'left' | 'right';
  fill: Tone;
}

const Half = ({label, value, side, fill}: HalfProps) => {
  const palette = usePalette();
  const tone = fill === 'primary' ? 'onPrimary' : 'text';
  const alignment = side === 'left' && styles.towardsCentre;
  return (
    <View
      accessible
      style={[styles.half, styles[side], {backgroundColor: palette[fill]}]}>
      <Text variant="bodyStrong" tone={tone} style={alignment}>
        {label}
      </Text>
      <Text tone={tone} style={alignment}>
        {value}
      </Text>
    </View>
  );
};

interface FactPairsProps {
  pairs: [Fact, Fact][];
}

/** Goes directly inside a Card, and reaches its edges. */
const FactPairs = ({pairs}: FactPairsProps) => (
  <View style={styles.pairs}>
    {pairs.map(([left, right], index) => (
      <View key={left.label} style={styles.pair}>
        <Half {...left} side="left" fill="inset" />
        <Half {...right} side="right" fill={RIGHT_FILLS[index] ?? 'tint2'} />
      </View>
    ))}
  </View>
);

export default FactPairs;

const styles = StyleSheet.create({
  pairs: {marginHorizontal: -space.lg, gap: space.sm},
  pair: {flexDirection: 'row', gap: 14},
  half: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: space.sm,
  },
  left: {borderTopRightRadius: ROUND_END, borderBottomRightRadius: ROUND_END},
  right: {borderTopLeftRadius: ROUND_END, borderBottomLeftRadius: ROUND_END},
  towardsCentre: {textAlign: 'right'},
});
