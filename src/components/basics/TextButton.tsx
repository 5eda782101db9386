import {StyleSheet} from 'react-native';
import type {Tone} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import Text from './Text';
import Touchable from './Touchable';

export interface TextButtonProps {
  label: string;
  /** For a screen reader, when the label alone would not say enough. */
  spokenLabel?: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
}

const TextButton = ({
  label,
  spokenLabel = label,
  onPress,
  tone = 'primary',
  disabled,
}: TextButtonProps) => (
  <Touchable
    aria-label={spokenLabel}
    onPress={onPress}
    disabled={disabled}
    style={styles.button}>
    <Text variant="bodyStrong" tone={tone} centered>
      {label}
    </Text>
  </Touchable>
);

export default TextButton;

const styles = StyleSheet.create({
  button: {paddingHorizontal: space.sm, borderRadius: radius.pill},
});
