import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {useUser} from '../../core/account';
import {fullName} from '../../domain/account/user';
import {formatInstant} from '../../domain/time';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {usePalette} from '../../utils/palette';
import {space} from '../../utils/spacing';
import {useHasHugeText} from '../../utils/useHasHugeText';

const DISC = 72;

/** Whose profile this is. Sits on the backdrop, above the first card. */
const Identity = () => {
  const palette = usePalette();
  const user = useUser();
  const {timeZone} = useHomeClub();
  const stacked = useHasHugeText();
  const initials = [user.firstName, user.lastName]
    .map(name => [...name][0])
    .join('');

  return (
    <View style={[styles.identity, !stacked && styles.row]}>
      <View
        aria-hidden
        style={[
          styles.disc,
          {backgroundColor: palette.header, borderColor: palette.onHero},
        ]}>
        <Text variant="figure" tone="onHero" allowFontScaling={false}>
          {initials.toUpperCase()}
        </Text>
      </View>
      <View style={!stacked && styles.words}>
        <Text variant="header" tone="onHero">
          {fullName(user)}
        </Text>
        <Text variant="caption" tone="onHero">
          {user.email}
        </Text>
        <Text variant="caption" tone="onHero">
          Joined in {formatInstant(user.createdAt, timeZone, 'MMMM YYYY')}
        </Text>
      </View>
    </View>
  );
};

export default Identity;

const styles = StyleSheet.create({
  identity: {gap: space.md, padding: space.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC / 2,
    borderWidth: 4,
  },
  words: {flex: 1},
});
