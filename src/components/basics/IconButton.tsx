import {StyleSheet} from 'react-native';
import type {Tone} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import Badge, {withCount} from './Badge';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  tone?: Tone;
  count?: number;
  disabled?: boolean;
}

const IconButton = ({
  icon,
  label,
  onPress,
  tone,
  count = 0,
  disabled,
}: IconButtonProps) => (
  <Touchable
    aria-label={withCount(label, count)}
    onPress={onPress}
    disabled={disabled}
    onDark={tone === 'onHero'}
    style={styles.button}>
    <Icon name={icon} tone={tone} />
    <Badge count={count} style={styles.badge} />
  </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radius.tile},
  badge: {position: 'absolute', top: space.xs, right: 2},
});
