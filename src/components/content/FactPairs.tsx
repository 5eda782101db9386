import {StyleSheet, View} from 'react-native';
import {usePalette, type Tone} from '../../utils/palette';
import {space} from '../../utils/spacing';
import {useHasHugeText} from '../../utils/useHasHugeText';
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
  stacked: boolean;
}

const Half = ({label, value, side, fill, stacked}: HalfProps) => {
  const palette = usePalette();
  const tone = fill === 'primary' ? 'onPrimary' : 'text';
  const alignment = side === 'left' && !stacked && styles.towardsCentre;
  return (
    <View
      accessible
      style={[
        styles.half,
        styles[side],
        !stacked && styles.column,
        {backgroundColor: palette[fill]},
      ]}>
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
const FactPairs = ({pairs}: FactPairsProps) => {
  const stacked = useHasHugeText();
  return (
    <View style={styles.pairs}>
      {pairs.map(([left, right], index) => (
        <View key={left.label} style={stacked ? styles.stack : styles.pair}>
          <Half {...left} side="left" fill="inset" stacked={stacked} />
          <Half
            {...right}
            side="right"
            fill={RIGHT_FILLS[index] ?? 'tint2'}
            stacked={stacked}
          />
        </View>
      ))}
    </View>
  );
};

export default FactPairs;

const styles = StyleSheet.create({
  pairs: {marginHorizontal: -space.lg, gap: space.sm},
  pair: {flexDirection: 'row', gap: 14},
  stack: {gap: space.sm},
  column: {flex: 1},
  half: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  left: {borderTopRightRadius: ROUND_END, borderBottomRightRadius: ROUND_END},
  right: {borderTopLeftRadius: ROUND_END, borderBottomLeftRadius: ROUND_END},
  towardsCentre: {textAlign: 'right'},
});
