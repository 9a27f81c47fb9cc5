import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import type { VirtualListProps } from './virtual-list-props';

/** A list that renders only the rows near the viewport. */
export function VirtualList<Item>({ ref, ...listProps }: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      // Otherwise a new first row is added out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
