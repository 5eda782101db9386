import {useEffect, useRef, type ComponentRef, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import {TextGrowthLimit} from '../basics/textGrowth';
import CardHeading from '../content/CardHeading';

interface SheetProps {
  title: string;
  tall?: boolean;
  onClose(): void;
  /** Something that scrolls, since the sheet's height is fixed. */
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
const Sheet = ({title, tall, onClose, children}: SheetProps) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const sheet = useRef<ComponentRef<typeof RBSheet>>(null);

  useEffect(() => sheet.current?.open(), []);

  return (
    <RBSheet
      ref={sheet}
      height={height * (tall ? 0.85 : 0.55)}
      openDuration={200}
      draggable
      closeOnPressBack
      onClose={onClose}
      customModalProps={{
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customStyles={{
        wrapper: {backgroundColor: palette.scrim, paddingTop: insets.top},
        container: [styles.sheet, {backgroundColor: palette.card}],
        draggableIcon: {backgroundColor: palette.outline},
      }}>
      <View aria-modal style={[styles.content, {paddingBottom: insets.bottom}]}>
        <CardHeading title={title} action={{label: 'Done', onPress: onClose}} />
        {/* It scrolls, so it needs no limit even when a header opened it. */}
        <TextGrowthLimit value={undefined}>{children}</TextGrowthLimit>
      </View>
    </RBSheet>
  );
};

export default Sheet;

const styles = StyleSheet.create({
  // Shrinking keeps its top on the screen when the keyboard comes up.
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: {
    flex: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
});
