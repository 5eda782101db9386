import {useNavigation} from '@react-navigation/native';
import {Card, FactPairs} from '../../components';
import {useUser} from '../../core/account';
import {formatPhone} from '../../domain/phone';
import {longDate} from '../../utils/dateWording';

const AboutCard = () => {
  const navigation = useNavigation();
  const {firstName, lastName, phone, birthDate} = useUser();

  return (
    <Card
      title="About you"
      action={{
        label: 'Edit',
        spokenLabel: 'Edit profile',
        onPress: () => navigation.navigate('EditProfile'),
      }}>
      <FactPairs
        pairs={[
          [
            {label: 'First name', value: firstName},
            {label: 'Last name', value: lastName},
          ],
          [
            {label: 'Phone', value: formatPhone(phone)},
            {
              label: 'Birth date',
              value: birthDate ? longDate(birthDate) : 'Not given',
            },
          ],
        ]}
      />
    </Card>
  );
};

export default AboutCard;
