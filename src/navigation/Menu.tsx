import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Logo from '../assets/Logo';
import {Text} from '../components';
import {useUser} from '../core/account';
import {fullName} from '../domain/account/user';
import {useSignOut} from '../hooks/account/useSignOut';
import {useHomeClub} from '../hooks/clubs/useClubs';
import {useUnreadCount} from '../hooks/notifications/useNotifications';
import {usePalette} from '../utils/palette';
import {radius, space} from '../utils/spacing';
import MenuItem from './MenuItem';
import {isSection, SECTIONS} from './sections';

const Menu = ({state, navigation}: DrawerContentComponentProps) => {
  const palette = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';
  const user = useUser();
  const homeClub = useHomeClub();
  const unread = useUnreadCount();
  const {signOut, isPending} = useSignOut();

  return (
    <View aria-hidden={isClosed} style={styles.menu}>
      <View
        style={[
          styles.member,
          {backgroundColor: palette.header, paddingTop: top + space.md},
        ]}>
        <Logo size={40} />
        <View style={styles.names}>
          <Text variant="title" tone="onHero" numberOfLines={2}>
            {fullName(user)}
          </Text>
          <Text variant="caption" tone="onHero" numberOfLines={1}>
            {homeClub.name}
          </Text>
        </View>
      </View>
      <ScrollView
        aria-label="Menu"
        contentContainerStyle={[
          styles.items,
          {paddingBottom: bottom + space.sm},
        ]}>
        {state.routeNames.filter(isSection).map(section => (
          <MenuItem
            key={section}
            {...SECTIONS[section]}
            count={section === 'Notifications' ? unread : 0}
            selected={section === state.routeNames[state.index]}
            onPress={() => {
              navigation.navigate(section);
              navigation.closeDrawer();
            }}
          />
        ))}
        <MenuItem
          label="Sign out"
          icon="logout"
          disabled={isPending}
          onPress={signOut}
        />
      </ScrollView>
    </View>
  );
};

export default Menu;

const styles = StyleSheet.create({
  menu: {flex: 1},
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderBottomRightRadius: radius.header,
  },
  names: {flex: 1},
  items: {padding: space.sm},
});
