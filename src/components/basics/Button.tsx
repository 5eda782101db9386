import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette, type Tone} from '../../utils/palette';
import {CONTROL_HEIGHT, radius, space} from '../../utils/spacing';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LOOKS = {
  filled: {fill: 'primary', border: 'primary', content: 'onPrimary'},
  outlined: {fill: 'card', border: 'outline', content: 'text'},
  destructive: {fill: 'card', border: 'error', content: 'error'},
} satisfies Record<string, Record<string, Tone>>;

interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores further taps. */
  pending?: boolean;
  disabled?: boolean;
}

const Button = ({
  label,
  onPress,
  look = 'filled',
  icon,
  pending,
  disabled,
}: ButtonProps) => {
  const palette = usePalette();
  const {fill, border, content} = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: palette[fill], borderColor: palette[border]},
      ]}>
      {pending ? (
        <ActivityIndicator color={palette[content]} />
      ) : (
        icon && <Icon name={icon} tone={content} size={22} />
      )}
      <Text variant="bodyStrong" tone={content} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  label: {flexShrink: 1},
});
