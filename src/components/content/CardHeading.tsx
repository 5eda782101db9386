import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import {useHasHugeText} from '../../utils/useHasHugeText';
import Text from '../basics/Text';
import TextButton, {type TextButtonProps} from '../basics/TextButton';

interface CardHeadingProps {
  title: string;
  action?: TextButtonProps;
}

const CardHeading = ({title, action}: CardHeadingProps) => {
  const wraps = useHasHugeText();
  return (
    <View
      style={[
        styles.heading,
        action && styles.withAction,
        wraps && styles.wrapping,
      ]}>
      <Text
        role="heading"
        variant="title"
        style={[styles.title, action && styles.besideAction]}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
};

export default CardHeading;

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center'},
  // The button's touch target reaches into the card's padding.
  withAction: {
    marginTop: -space.md,
    marginBottom: -space.sm,
    marginRight: -space.sm,
  },
  besideAction: {paddingVertical: space.md},
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  title: {flexGrow: 1, flexShrink: 1},
});
