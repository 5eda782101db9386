import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import {useIsCramped} from '../../utils/useIsCramped';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

interface RowProps {
  title: string;
  /** A sentence or two under the title. */
  body?: string;
  caption?: string;
  leading?: ReactNode;
  /** A Tag or a figure. Without one, a row that opens something shows an arrow. */
  status?: ReactNode;
  /** A control of its own, beside the part that `onPress` covers. */
  action?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

const Row = ({
  title,
  body,
  caption,
  leading,
  status,
  action,
  onPress,
  disabled,
}: RowProps) => {
  const cramped = useIsCramped();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        {body ? <Text>{body}</Text> : null}
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
        {cramped && status && <View style={styles.statusBelow}>{status}</View>}
      </View>
      {!cramped && status}
      {onPress && !status && !action && (
        <Icon name="chevron-double-right" tone="muted" size={20} />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
};

export default Row;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.md,
  },
  words: {flex: 1},
  statusBelow: {alignSelf: 'flex-start', marginTop: space.xs},
});
