import type {ReactNode} from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {usePalette} from '../../utils/palette';
import {TOUCH_TARGET} from '../../utils/spacing';

interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  /** Set it on the header and the hero, where a dark ripple would not show. */
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under every control: large enough for a thumb, and shows that it was pressed. */
const Touchable = ({
  onPress,
  role = 'button',
  onDark,
  style,
  children,
  ...props
}: TouchableProps) => {
  const palette = usePalette();
  const ripple = onDark ? palette.heroRipple : undefined;
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      rippleColor={ripple}
      underlayColor={ripple}
      onPress={() => onPress()}
      style={[styles.target, props.disabled && styles.disabled, style]}>
      <>{children}</>
    </TouchableRipple>
  );
};

export default Touchable;

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  disabled: {opacity: 0.5},
});
