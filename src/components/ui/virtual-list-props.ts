import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VirtualListHandle {
  scrollToOffset(options: { offset: number; animated: boolean }): void;
}

export interface VirtualListProps<Item> {
  data: Item[];
  renderItem(info: { item: Item }): ReactElement;
  keyExtractor?(item: Item): string;
  /** On phones, a row is recycled only for an item of the same type. */
  getItemType?(item: Item): string;
  onEndReached?(): void;
  onEndReachedThreshold?: number;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  contentContainerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<VirtualListHandle>;
}
