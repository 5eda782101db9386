import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useDevice} from '../../core/dependencies';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import IconButton from '../basics/IconButton';
import Text from '../basics/Text';
import {useOncePerSighting} from './useOncePerSighting';

const TARGET_SIZE = 190;
const TARGET_CORNERS =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

interface ViewfinderProps {
  active: boolean;
  onCode(text: string): void;
  onUnavailable(): void;
}

const Viewfinder = ({active, onCode, onUnavailable}: ViewfinderProps) => {
  const palette = usePalette();
  const {Scanner} = useDevice().camera;
  const [torch, setTorch] = useState(false);
  const onFrame = useOncePerSighting(onCode, active);

  useEffect(() => {
    if (!active) {
      setTorch(false);
    }
  }, [active]);

  return (
    <View style={[styles.card, {backgroundColor: palette.header}]}>
      <Scanner
        active={active}
        torch={torch}
        onCode={onFrame}
        onUnavailable={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.target}>
        <Svg width={TARGET_SIZE} height={TARGET_SIZE} viewBox="0 0 100 100">
          <Path
            d={TARGET_CORNERS}
            fill="none"
            stroke={palette.onHero}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={[styles.bar, {backgroundColor: palette.scrim}]}>
        <Text tone="onHero" style={styles.hint}>
          Hold the QR code in the frame
        </Text>
        <IconButton
          icon={torch ? 'flashlight-off' : 'flashlight'}
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          tone="onHero"
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
};

export default Viewfinder;

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, overflow: 'hidden'},
  target: {alignItems: 'center', paddingVertical: 40, pointerEvents: 'none'},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  hint: {flex: 1},
});
