import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { usePageContentStyle } from '@/hooks/usePageContentStyle';

// With anchoring on, an item inserted at index 0 or a new sort order moves the list away from the top.
const SCROLL_ANCHORING = { disabled: true };

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualised list that fills a Page, with the page margins and room for the tab bar. */
export function PageList<Item>({ contentContainerStyle, ...listProps }: Props<Item>) {
  const pageContentStyle = usePageContentStyle();

  return (
    <FlashList
      contentContainerStyle={[pageContentStyle, contentContainerStyle]}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
