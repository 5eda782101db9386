import {StyleSheet} from 'react-native';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import Text from './Text';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  /** Radio when it is one of several, checkbox when any number can be on. */
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress(): void;
}

const Chip = ({label, role, checked, onPress}: ChipProps) => {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.chip,
        {backgroundColor: checked ? palette.primary : palette.inset},
      ]}>
      <Text
        variant="captionStrong"
        tone={checked ? 'onPrimary' : 'text'}
        centered>
        {label}
      </Text>
    </Touchable>
  );
};

export default Chip;

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 16,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
