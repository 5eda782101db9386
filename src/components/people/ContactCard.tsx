import {StyleSheet, View} from 'react-native';
import {useMembership} from '../../core/account';
import type {Person} from '../../domain/desk/person';
import {formatPhone} from '../../domain/phone';
import {space} from '../../utils/spacing';
import Icon, {type IconName} from '../basics/Icon';
import Text from '../basics/Text';
import Card from '../content/Card';

interface DetailProps {
  icon: IconName;
  text: string;
}

const Detail = ({icon, text}: DetailProps) => (
  <View style={styles.detail}>
    <Icon name={icon} tone="primary" size={20} />
    <Text selectable style={styles.text}>
      {text}
    </Text>
  </View>
);

interface ContactCardProps {
  person: Person;
}

const ContactCard = ({person}: ContactCardProps) => {
  const homeClub = useMembership().clubs.find(
    ({id}) => id === person.homeClubId,
  );
  return (
    <Card title={person.name}>
      <Detail icon="email-outline" text={person.email} />
      <Detail icon="phone-outline" text={formatPhone(person.phone)} />
      <Detail
        icon="home-outline"
        text={homeClub ? `Home club: ${homeClub.name}` : 'No home club yet'}
      />
    </Card>
  );
};

export default ContactCard;

const styles = StyleSheet.create({
  detail: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  text: {flex: 1},
});
