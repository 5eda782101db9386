import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Logo from '../../assets/Logo';
import {Card, QrCode, ScrollFrame, Text} from '../../components';
import {useUser} from '../../core/account';
import {fullName} from '../../domain/account/user';
import {passCodeOf} from '../../domain/desk/pass';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {space} from '../../utils/spacing';

const WIDEST_CODE = 300;
const MARGINS = 2 * (space.md + space.lg);

const PassScreen = () => {
  const user = useUser();
  const club = useHomeClub();
  const {width} = useWindowDimensions();

  return (
    <ScrollFrame title="My pass" offlineNote="Your pass still works.">
      <View style={styles.brand}>
        <Logo size={32} />
        <Text variant="figure" tone="onHero">
          Spotwell
        </Text>
      </View>
      <Card style={styles.pass}>
        <View>
          <Text variant="header" centered>
            {fullName(user)}
          </Text>
          <Text tone="muted" centered>
            {club.name}
          </Text>
        </View>
        <QrCode
          text={passCodeOf(user.id)}
          label="QR code of your pass"
          width={Math.min(WIDEST_CODE, width - MARGINS)}
        />
        <Text tone="muted" centered>
          Show this at the desk to check in.
        </Text>
      </Card>
    </ScrollFrame>
  );
};

export default PassScreen;

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  pass: {alignItems: 'center', paddingVertical: space.xl},
});
