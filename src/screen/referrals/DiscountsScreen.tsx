import {useNavigation} from '@react-navigation/native';
import {PeopleFinder} from '../../components';

const DiscountsScreen = () => {
  const navigation = useNavigation();
  return (
    <PeopleFinder
      title="Discounts"
      onPick={member => navigation.navigate('MemberDiscounts', {member})}
    />
  );
};

export default DiscountsScreen;
