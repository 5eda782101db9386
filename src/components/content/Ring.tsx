import {StyleSheet, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {usePalette, type Tone} from '../../utils/palette';
import Text from '../basics/Text';

export const RING_SIZE = 130;
const CENTRE_SIZE = 80;
/** The circle cannot grow, so its text grows only as far as it fits. */
const MOST_TEXT_GROWTH = 1.15;

export interface RingProps {
  figure: string;
  caption: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

const Ring = ({figure, caption, progress, tone = 'primary'}: RingProps) => {
  const palette = usePalette();
  return (
    <View
      accessible
      aria-label={`${figure} ${caption}`}
      style={[styles.ring, {backgroundColor: palette.card}]}>
      <CircularProgress
        size={RING_SIZE - 16}
        width={13}
        rotation={0}
        lineCap="round"
        fill={progress * 100}
        tintColor={palette[tone]}
        backgroundColor={palette.tint2}
      />
      <View style={[styles.centre, {backgroundColor: palette.header}]}>
        <Text
          variant="figure"
          tone="onHero"
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          {figure}
        </Text>
        <Text
          variant="caption"
          tone="onHero"
          maxFontSizeMultiplier={MOST_TEXT_GROWTH}
          style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
};

export default Ring;

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centre: {
    position: 'absolute',
    width: CENTRE_SIZE,
    height: CENTRE_SIZE,
    borderRadius: CENTRE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: {marginTop: -4},
});
