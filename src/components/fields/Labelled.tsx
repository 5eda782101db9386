import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import Text from '../basics/Text';
import {useAnnouncement} from '../feedback/useAnnouncement';

export interface Labels {
  label: string;
  /** Gives way to the error. */
  hint?: string;
  error?: string;
}

interface LabelledProps extends Labels {
  children: ReactNode;
}

/** A label above a control, and its error below. */
const Labelled = ({label, hint, error, children}: LabelledProps) => {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text
          variant="caption"
          tone={error ? 'error' : 'muted'}
          style={styles.note}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
};

export default Labelled;

const styles = StyleSheet.create({
  field: {gap: space.xs},
  label: {marginHorizontal: space.xs},
  note: {marginHorizontal: space.md},
});
