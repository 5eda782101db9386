import {useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Text} from '../../components';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';

interface SwipeToCancelProps {
  enabled: boolean;
  onCancel(): void;
  children: ReactNode;
}

/** A swipe to the left does what the row's cancel button does. */
const SwipeToCancel = ({enabled, onCancel, children}: SwipeToCancelProps) => {
  const palette = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);

  const renderHint = () => (
    <View aria-hidden style={[styles.hint, {backgroundColor: palette.error}]}>
      <Text variant="bodyStrong" tone="onPrimary">
        Cancel
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      renderRightActions={renderHint}
      containerStyle={styles.row}
      childrenContainerStyle={{backgroundColor: palette.card}}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onCancel();
      }}>
      {children}
    </Swipeable>
  );
};

export default SwipeToCancel;

const styles = StyleSheet.create({
  row: {marginRight: -space.md},
  hint: {
    justifyContent: 'center',
    margin: space.xs,
    paddingHorizontal: space.xl,
    borderRadius: radius.tile,
  },
});
