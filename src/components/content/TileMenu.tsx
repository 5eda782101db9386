import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import {useIsCramped} from '../../utils/useIsCramped';
import Badge, {withCount} from '../basics/Badge';
import Icon, {type IconName} from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

const HALF_GAP = 5;

interface Tile {
  label: string;
  icon: IconName;
  count?: number;
  onPress(): void;
}

interface TileMenuProps {
  tiles: Tile[];
}

const TileMenu = ({tiles}: TileMenuProps) => {
  const palette = usePalette();
  const cellWidth = useIsCramped() ? styles.half : styles.third;
  return (
    <View style={styles.grid}>
      {tiles.map(({label, icon, count = 0, onPress}) => (
        <View key={label} style={[styles.cell, cellWidth]}>
          <Touchable
            aria-label={withCount(label, count)}
            onPress={onPress}
            style={[styles.tile, {backgroundColor: palette.inset}]}>
            <Icon name={icon} tone="primary" size={28} />
            <Text variant="captionStrong" centered>
              {label}
            </Text>
            <Badge count={count} style={styles.badge} />
          </Touchable>
        </View>
      ))}
    </View>
  );
};

export default TileMenu;

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP},
  cell: {padding: HALF_GAP},
  third: {width: '33.33%'},
  half: {width: '50%'},
  tile: {
    flexGrow: 1,
    minHeight: 100,
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.tile,
  },
  badge: {position: 'absolute', top: space.sm, right: space.sm},
});
