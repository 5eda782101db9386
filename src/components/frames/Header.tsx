import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../../utils/palette';
import {radius, space, TOUCH_TARGET} from '../../utils/spacing';
import IconButton from '../basics/IconButton';
import Text from '../basics/Text';

/** The menu on a drawer screen, Back on a stacked one. */
const LeadingButton = () => {
  const navigation = useNavigation();
  if (navigation.getState()?.type === 'drawer') {
    const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());
    return (
      <IconButton
        icon="menu"
        label="Open menu"
        tone="onHero"
        onPress={openMenu}
      />
    );
  }
  return navigation.canGoBack() ? (
    <IconButton
      icon="arrow-left"
      label="Back"
      tone="onHero"
      onPress={navigation.goBack}
    />
  ) : (
    <View style={styles.noButton} />
  );
};

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

const Header = ({title, trailing}: HeaderProps) => {
  const palette = usePalette();
  const {top} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.rounded,
        styles.lip,
        {backgroundColor: palette.headerLip},
      ]}>
      <View
        style={[
          styles.rounded,
          styles.bar,
          {backgroundColor: palette.header, paddingTop: top + space.xs},
        ]}>
        <LeadingButton />
        <Text
          role="heading"
          variant="header"
          tone="onHero"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </View>
  );
};

export default Header;

const styles = StyleSheet.create({
  rounded: {
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  lip: {paddingBottom: 4},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
  },
  noButton: {width: space.sm, height: TOUCH_TARGET},
  title: {flexShrink: 1},
  // Gets what the title leaves, so a club's name is cut before a title breaks.
  trailing: {
    flexGrow: 1,
    flexBasis: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
