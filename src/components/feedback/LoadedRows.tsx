import type {ReactNode} from 'react';
import type {Loadable} from '../../utils/loadable';
import Rows from '../content/Rows';
import Loaded from './Loaded';

interface LoadedRowsProps<Item> {
  source: Loadable<Item[]>;
  empty: ReactNode;
  renderItem(item: Item): ReactNode;
}

/** A short list inside a card, with its skeleton, error and empty state. */
const LoadedRows = <Item extends {id: string}>({
  source,
  empty,
  renderItem,
}: LoadedRowsProps<Item>) => (
  <Loaded source={source}>
    {items =>
      items.length === 0 ? (
        empty
      ) : (
        <Rows items={items} renderItem={renderItem} />
      )
    }
  </Loaded>
);

export default LoadedRows;
