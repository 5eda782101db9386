import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {space} from '../../utils/spacing';

interface RowsProps<Item> {
  items: Item[];
  renderItem(item: Item, index: number): ReactNode;
}

/** A short, bounded list inside a card. A long one belongs in a ListFrame. */
const Rows = <Item extends {id: string}>({
  items,
  renderItem,
}: RowsProps<Item>) => (
  <View style={styles.rows}>
    {items.map((item, index) => (
      <Fragment key={item.id}>
        {index > 0 && <Divider bold />}
        {renderItem(item, index)}
      </Fragment>
    ))}
  </View>
);

export default Rows;

const styles = StyleSheet.create({
  rows: {marginTop: -space.xs, marginBottom: -space.sm},
});
