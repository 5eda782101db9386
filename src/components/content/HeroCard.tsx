import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/spacing';
import Text from '../basics/Text';
import Card from './Card';
import Ring, {type RingProps} from './Ring';

const OVERLAP = 46;
/** A word has to fit beside the ring. */
const MOST_TEXT_GROWTH = 1.3;

interface SideFigureProps {
  figure: string;
  caption: string;
}

const SideFigure = ({figure, caption}: SideFigureProps) => (
  <View accessible aria-label={`${figure} ${caption}`} style={styles.side}>
    <Text
      variant="header"
      tone="onHero"
      centered
      maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
      {figure}
    </Text>
    <Text
      variant="caption"
      tone="onHero"
      centered
      maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
      {caption}
    </Text>
  </View>
);

interface HeroCardProps {
  ring: RingProps;
  left: SideFigureProps;
  right: SideFigureProps;
  children: ReactNode;
}

/** A screen's first card, with a ring over its edge and a figure on each side. */
const HeroCard = ({ring, left, right, children}: HeroCardProps) => (
  <View>
    <View style={styles.hero}>
      <SideFigure {...left} />
      <Ring {...ring} />
      <SideFigure {...right} />
    </View>
    <Card style={styles.card}>{children}</Card>
  </View>
);

export default HeroCard;

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    marginBottom: -OVERLAP,
    zIndex: 1,
  },
  side: {flex: 1, alignSelf: 'center', paddingBottom: OVERLAP + space.sm},
  card: {paddingTop: OVERLAP + space.md},
});
