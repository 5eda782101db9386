import type {ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {LoadableList} from '../../utils/loadable';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import type {TextButtonProps} from '../basics/TextButton';
import Card from '../content/Card';
import EmptyState, {type EmptyStateProps} from '../feedback/EmptyState';
import Loaded from '../feedback/Loaded';
import Frame, {type FrameOptions} from './Frame';
import {useScrollProps} from './useScrollProps';

interface ListFrameProps<Item> extends FrameOptions {
  source: LoadableList<Item>;
  renderItem(item: Item): ReactNode;
  empty: EmptyStateProps;
  /** Controls and cards that come before the list and scroll with it. */
  above?: ReactNode;
  below?: ReactNode;
  heading?: string;
  headingAction?: TextButtonProps;
}

/** A screen whose last card is a virtualised list, with all of its states. */
const ListFrame = <Item extends {id: string}>({
  source,
  renderItem,
  empty,
  above,
  below,
  heading,
  headingAction,
  ...frame
}: ListFrameProps<Item>) => {
  const scrollProps = useScrollProps(source.refetch);
  const onCard = {backgroundColor: usePalette().card};

  return (
    <Frame {...frame}>
      <FlatList
        {...scrollProps}
        data={source.data}
        keyExtractor={item => item.id}
        keyboardDismissMode="on-drag"
        initialNumToRender={12}
        onEndReached={source.loadMore}
        onEndReachedThreshold={0.3}
        ListHeaderComponent={
          <View style={styles.cards}>
            {above}
            <Card title={heading} action={headingAction} style={styles.cardTop}>
              <Loaded source={source}>
                {items => items.length === 0 && <EmptyState {...empty} />}
              </Loaded>
            </Card>
          </View>
        }
        renderItem={({item, index}) => (
          <View style={[styles.item, onCard]}>
            {index > 0 && <Divider bold />}
            {renderItem(item)}
          </View>
        )}
        ListFooterComponent={
          <View style={styles.cards}>
            <View style={[styles.cardBottom, onCard]} />
            {below}
          </View>
        }
      />
    </Frame>
  );
};

export default ListFrame;

const styles = StyleSheet.create({
  cards: {gap: space.md},
  cardTop: {
    minHeight: radius.card,
    paddingBottom: space.xs,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  item: {paddingHorizontal: space.lg},
  cardBottom: {
    height: radius.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
