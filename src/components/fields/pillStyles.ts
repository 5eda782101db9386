import {StyleSheet} from 'react-native';
import {CONTROL_HEIGHT, radius, space, TOUCH_TARGET} from '../../utils/spacing';
import {typeScale} from '../../utils/typeScale';

/** The shape that inputs, pickers and the search box share. */
export const pillStyles = StyleSheet.create({
  pill: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    includeFontPadding: false,
  },
});
