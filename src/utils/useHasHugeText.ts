import {useWindowDimensions} from 'react-native';

const TWO_COLUMN_WIDTH = 280;

/** True when text is so large that half the screen would break a word. */
export function useHasHugeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < TWO_COLUMN_WIDTH;
}
