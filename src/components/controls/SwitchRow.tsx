import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {space} from '../../utils/spacing';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

export interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the control; the switch only shows its state. */
const SwitchRow = ({
  label,
  caption,
  value,
  onChange,
  disabled,
}: SwitchRowProps) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={caption}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.row}>
    <View style={styles.words}>
      <Text variant="bodyStrong">{label}</Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </View>
    <View aria-hidden style={styles.switch}>
      <Switch value={value} />
    </View>
  </Touchable>
);

export default SwitchRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
  },
  words: {flex: 1},
  switch: {pointerEvents: 'none'},
});
