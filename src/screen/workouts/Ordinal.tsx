import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components';
import {usePalette} from '../../utils/palette';

const SIZE = 32;

interface OrdinalProps {
  index: number;
  done?: boolean;
}

/** An exercise's place in its workout, or a tick once it is done. */
const Ordinal = ({index, done}: OrdinalProps) => {
  const palette = usePalette();
  const backgroundColor = done ? palette.success : palette.inset;
  return (
    <View style={[styles.disc, {backgroundColor}]}>
      {done ? (
        <Icon name="check" tone="onPrimary" size={20} />
      ) : (
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {index + 1}
        </Text>
      )}
    </View>
  );
};

export default Ordinal;

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
