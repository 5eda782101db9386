import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Card, Text, TextButton} from '../../components';
import {useUser} from '../../core/account';

/** Profile needs a home club, and deleting an account must not. */
const SignedInCard = () => {
  const navigation = useNavigation();
  const {email} = useUser();
  return (
    <Card>
      <View>
        <Text variant="caption" tone="muted" centered>
          Signed in as {email}
        </Text>
        <TextButton
          label="Delete account"
          tone="error"
          onPress={() => navigation.navigate('DeleteAccountWithoutClub')}
        />
      </View>
    </Card>
  );
};

export default SignedInCard;
