import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import {useIsCramped} from '../../utils/useIsCramped';

interface SideBySideProps {
  children: ReactNode;
}

/** Equal columns of fields or buttons, stacked when there is no room. */
const SideBySide = ({children}: SideBySideProps) => {
  const cramped = useIsCramped();
  return (
    <View style={[styles.group, !cramped && styles.row]}>
      {Children.map(
        children,
        child =>
          child && <View style={!cramped && styles.column}>{child}</View>,
      )}
    </View>
  );
};

export default SideBySide;

const styles = StyleSheet.create({
  group: {gap: space.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
