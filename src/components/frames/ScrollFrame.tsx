import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {space} from '../../utils/spacing';
import Frame, {type FrameOptions} from './Frame';
import {useScrollProps} from './useScrollProps';

/** Keeps a focused field's error line in view too. */
const ROOM_UNDER_FIELD = 48;

interface ScrollFrameProps extends FrameOptions {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** A screen of cards. */
const ScrollFrame = ({onRefresh, children, ...frame}: ScrollFrameProps) => {
  const scrollProps = useScrollProps(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Frame {...frame} onFooterHeight={setFooterHeight}>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={footerHeight + ROOM_UNDER_FIELD}>
        <View style={styles.cards}>{children}</View>
      </KeyboardAwareScrollView>
    </Frame>
  );
};

export default ScrollFrame;

const styles = StyleSheet.create({
  cards: {gap: space.md},
});
