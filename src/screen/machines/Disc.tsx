import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../utils/palette';
import {radius} from '../../utils/spacing';

interface DiscProps {
  children: ReactNode;
}

/** A round backing for a step's number or a category's icon. */
const Disc = ({children}: DiscProps) => (
  <View style={[styles.disc, {backgroundColor: usePalette().inset}]}>
    {children}
  </View>
);

export default Disc;

const styles = StyleSheet.create({
  disc: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
