import {useWindowDimensions} from 'react-native';

const ROOMY_WIDTH = 340;

/** True on a small phone or with large text: stack what would sit side by side. */
export function useIsCramped(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
