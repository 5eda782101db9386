import {StyleSheet, View} from 'react-native';
import {asRefusal, isWorthRetrying} from '../../domain/refusal';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import Icon from '../basics/Icon';
import TextButton from '../basics/TextButton';
import AlertText from './AlertText';

interface InlineErrorProps {
  /** Without one, nothing is drawn. */
  error: Error | null | undefined;
  /** Offered only where trying again could help. */
  onRetry?(): void;
}

const InlineError = ({error, onRetry}: InlineErrorProps) => {
  const palette = usePalette();
  if (!error) {
    return null;
  }
  const refusal = asRefusal(error);
  return (
    <View style={[styles.box, {backgroundColor: palette.inset}]}>
      <View style={styles.line}>
        <Icon name="alert-circle-outline" tone="error" size={20} />
        <AlertText style={styles.message}>{refusal.message}</AlertText>
      </View>
      {onRetry && isWorthRetrying(refusal) && (
        <TextButton label="Try again" onPress={onRetry} />
      )}
    </View>
  );
};

export default InlineError;

const styles = StyleSheet.create({
  box: {borderRadius: radius.tile},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  message: {flex: 1},
});
