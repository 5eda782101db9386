import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnline} from '../../hooks/data/useOnline';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import {MOST_PINNED_TEXT_GROWTH, TextGrowthLimit} from '../basics/textGrowth';
import OfflineBanner from '../feedback/OfflineBanner';
import Backdrop from './Backdrop';
import Header from './Header';

const BACKDROP_HEIGHT = 560;
const BANNER_ALLOWANCE = 110;

export interface FrameOptions {
  title: string;
  /** At the right of the header: a ClubSelector or an IconButton. */
  trailing?: ReactNode;
  /** The main action, in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** What being offline means on this screen. */
  offlineNote?: string;
}

interface FrameProps extends FrameOptions {
  onFooterHeight?(height: number): void;
  children: ReactNode;
}

/** What every screen shares. Most use ScrollFrame, ListFrame or FormFrame. */
const Frame = ({
  title,
  trailing,
  footer,
  offlineNote = 'Showing what was last loaded.',
  onFooterHeight,
  children,
}: FrameProps) => {
  const palette = usePalette();
  const online = useOnline();
  const {bottom} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();

  return (
    <View style={[styles.frame, {backgroundColor: palette.page}]}>
      <Backdrop
        height={
          (BACKDROP_HEIGHT + (online ? 0 : BANNER_ALLOWANCE)) *
          Math.max(1, fontScale)
        }
      />
      <TextGrowthLimit value={MOST_PINNED_TEXT_GROWTH}>
        <Header title={title} trailing={trailing} />
        {!online && <OfflineBanner note={offlineNote} />}
      </TextGrowthLimit>
      {children}
      {footer && (
        <KeyboardStickyView offset={{opened: bottom}}>
          <View
            onLayout={event =>
              onFooterHeight?.(event.nativeEvent.layout.height - bottom)
            }
            style={[
              styles.footer,
              {backgroundColor: palette.card, paddingBottom: bottom + space.md},
            ]}>
            <TextGrowthLimit value={MOST_PINNED_TEXT_GROWTH}>
              {footer}
            </TextGrowthLimit>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
};

export default Frame;

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: 14,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    boxShadow: '0 -2px 10px rgba(6, 9, 13, 0.08)',
  },
});
