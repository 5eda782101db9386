import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import Text from '../basics/Text';
import TextButton, {type TextButtonProps} from '../basics/TextButton';

interface CardHeadingProps {
  title: string;
  action?: TextButtonProps;
}

const CardHeading = ({title, action}: CardHeadingProps) => (
  <View style={[styles.heading, action && styles.withAction]}>
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
    {action && <TextButton {...action} />}
  </View>
);

export default CardHeading;

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center'},
  // The button's touch target reaches into the card's padding.
  withAction: {
    marginTop: -space.md,
    marginBottom: -space.sm,
    marginRight: -space.sm,
  },
  title: {flex: 1},
});
