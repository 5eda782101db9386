import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Logo from '../../assets/Logo';
import {usePalette} from '../../utils/palette';
import {space} from '../../utils/spacing';
import Text from '../basics/Text';
import Card from '../content/Card';
import Backdrop from './Backdrop';

/** Keeps the brand on the dark half of the backdrop when the card is short. */
const LEAST_BACKDROP_HEIGHT = 620;
/** Keeps the button under the focused field above the keyboard. */
const ROOM_UNDER_FIELD = 110;

interface BrandFrameProps {
  below?: ReactNode;
  children: ReactNode;
}

/** The brand above one card: for sign-in, and before the app can open. */
const BrandFrame = ({below, children}: BrandFrameProps) => {
  const palette = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  // The backdrop ends with the card, so what is below can be read at any size.
  const [cardBottom, setCardBottom] = useState(0);

  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_FIELD}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{backgroundColor: palette.page}}
      contentContainerStyle={styles.scroll}>
      <Backdrop height={Math.max(LEAST_BACKDROP_HEIGHT, cardBottom)} />
      <View
        style={[
          styles.content,
          {paddingTop: top, paddingBottom: bottom + space.md},
        ]}>
        <View style={styles.brand}>
          <Logo size={86} />
          <Text
            role="heading"
            variant="brand"
            tone="onHero"
            maxFontSizeMultiplier={1.5}>
            Spotwell
          </Text>
          <Text tone="onHero" centered>
            Every club. Your spot.
          </Text>
        </View>
        <View
          onLayout={({nativeEvent: {layout}}) =>
            setCardBottom(layout.y + layout.height)
          }>
          <Card style={styles.card}>{children}</Card>
        </View>
        {below}
      </View>
    </KeyboardAwareScrollView>
  );
};

export default BrandFrame;

const styles = StyleSheet.create({
  scroll: {flexGrow: 1},
  content: {gap: space.md, paddingHorizontal: space.xl},
  brand: {
    alignItems: 'center',
    gap: space.xs,
    paddingTop: 52,
    paddingBottom: 36,
  },
  card: {
    borderRadius: 50,
    borderBottomRightRadius: 0,
    paddingHorizontal: 22,
    paddingTop: 30,
  },
});
