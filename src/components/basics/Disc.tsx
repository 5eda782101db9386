import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../utils/palette';
import {radius} from '../../utils/spacing';

interface DiscProps {
  fill?: 'inset' | 'success';
  children: ReactNode;
}

/** A round backing for a number or an icon. */
const Disc = ({fill = 'inset', children}: DiscProps) => (
  <View style={[styles.disc, {backgroundColor: usePalette()[fill]}]}>
    {children}
  </View>
);

export default Disc;

const styles = StyleSheet.create({
  disc: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
