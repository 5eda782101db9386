import {Keyboard, StyleSheet} from 'react-native';
import {usePalette} from '../../utils/palette';
import {space} from '../../utils/spacing';
import Icon, {type IconName} from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';
import Labelled, {type Labels} from './Labelled';
import {pillStyles} from './pillStyles';

interface PickerButtonProps extends Labels {
  /** The choice in words. Empty shows the placeholder. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
const PickerButton = ({
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...labels
}: PickerButtonProps) => {
  const palette = usePalette();
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={labels.label}
        aria-valuetext={text || placeholder}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          pillStyles.pill,
          styles.button,
          {borderColor: labels.error ? palette.error : palette.outline},
        ]}>
        <Text tone={text ? 'text' : 'muted'} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon name={icon} tone="muted" size={20} />
      </Touchable>
    </Labelled>
  );
};

export default PickerButton;

const styles = StyleSheet.create({
  button: {
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  text: {flex: 1},
});
