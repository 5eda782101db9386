import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import Text from './Text';

const countText = (count: number) => (count > 9 ? '9+' : String(count));

/** The screen-reader label of a control that wears a badge. */
export function withCount(label: string, count: number): string {
  return count > 0 ? `${label}, ${countText(count)} new` : label;
}

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const Badge = ({count, style}: BadgeProps) => {
  const palette = usePalette();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, {backgroundColor: palette.accent}, style]}>
      <Text
        variant="captionStrong"
        tone="onPrimary"
        centered
        maxFontSizeMultiplier={1.3}>
        {countText(count)}
      </Text>
    </View>
  );
};

export default Badge;

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
