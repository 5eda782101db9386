import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {usePalette} from '../../utils/palette';

interface BackdropProps {
  /** Down to where it has become the page colour. White text suits its top half. */
  height: number;
}

const Backdrop = ({height}: BackdropProps) => {
  const palette = usePalette();
  const id = useId();
  return (
    <Svg width="100%" height={height} style={styles.backdrop} aria-hidden>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={palette.heroTop} />
          <Stop offset="0.47" stopColor={palette.heroBottom} />
          <Stop offset="0.68" stopColor={palette.tint1} />
          <Stop offset="1" stopColor={palette.page} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
};

export default Backdrop;

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, left: 0},
});
