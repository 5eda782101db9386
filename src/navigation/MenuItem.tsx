import {StyleSheet} from 'react-native';
import {
  Badge,
  Icon,
  Text,
  Touchable,
  withCount,
  type IconName,
} from '../components';
import {usePalette} from '../utils/palette';
import {radius, space} from '../utils/spacing';

interface MenuItemProps {
  label: string;
  icon: IconName;
  count?: number;
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

const MenuItem = ({
  label,
  icon,
  count = 0,
  selected,
  disabled,
  onPress,
}: MenuItemProps) => {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={withCount(label, count)}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.item, selected && {backgroundColor: palette.tint2}]}>
      <Icon name={icon} tone="primary" />
      <Text variant={selected ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Badge count={count} />
    </Touchable>
  );
};

export default MenuItem;

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  label: {flex: 1},
});
