import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import Icon, {type IconName} from '../basics/Icon';
import Text from '../basics/Text';
import TextButton, {type TextButtonProps} from '../basics/TextButton';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: TextButtonProps;
}

const EmptyState = ({icon, title, hint, action}: EmptyStateProps) => (
  <View style={styles.empty}>
    <Icon name={icon} tone="primary" size={36} />
    <Text variant="bodyStrong" centered>
      {title}
    </Text>
    {hint ? (
      <Text variant="caption" tone="muted" centered>
        {hint}
      </Text>
    ) : null}
    {action && <TextButton {...action} />}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: space.xs, paddingVertical: space.md},
});
