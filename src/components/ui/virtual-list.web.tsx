import type { ReactElement, Ref } from 'react';
import { FlatList } from 'react-native';

import type { VirtualListProps } from './virtual-list-props';

const INITIAL_ROW_COUNT = 14;
/** In viewport heights. */
const WINDOW_SIZE = 3;

/** Not a FlashList, whose recycled rows the Tab key and screen readers reach out of order. */
export function VirtualList<Item>({
  ref,
  getItemType: _getItemType,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  return (
    <FlatList
      ref={ref as Ref<FlatList<Item>>}
      keyExtractor={(_item, index) => String(index)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      {...listProps}
    />
  );
}
