import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import type {TextButtonProps} from '../basics/TextButton';
import CardHeading from './CardHeading';

interface CardProps {
  title?: string;
  action?: TextButtonProps;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const Card = ({title, action, style, children}: CardProps) => {
  const palette = usePalette();
  return (
    <View style={[styles.card, {backgroundColor: palette.card}, style]}>
      {title !== undefined && <CardHeading title={title} action={action} />}
      {children}
    </View>
  );
};

export default Card;

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, padding: space.lg, gap: space.md},
});
