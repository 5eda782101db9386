import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

/** A tab's word has to fit in its share of the screen. */
const MOST_TEXT_GROWTH = 1.5;

interface TabsProps<Label> {
  labels: readonly Label[];
  selected: Label;
  onSelect(label: NoInfer<Label>): void;
}

/** Two or three views of one screen. Sits on the backdrop, above the first card. */
const Tabs = <Label extends string>({
  labels,
  selected,
  onSelect,
}: TabsProps<Label>) => {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.tabs, {backgroundColor: palette.heroInset}]}>
      {labels.map(label => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={label === selected}
          onDark
          onPress={() => onSelect(label)}
          style={[
            styles.tab,
            label === selected && {backgroundColor: palette.onHero},
          ]}>
          <Text
            variant="bodyStrong"
            tone={label === selected ? 'header' : 'onHero'}
            maxFontSizeMultiplier={MOST_TEXT_GROWTH}
            centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

export default Tabs;

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', borderRadius: radius.pill},
  tab: {flex: 1, paddingHorizontal: space.xs, borderRadius: radius.pill},
});
