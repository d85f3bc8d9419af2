import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type RefObject, useRef } from 'react';

import { usePageContentStyle } from '@/hooks/usePageContentStyle';

// With anchoring on, an item inserted at index 0 or a new sort order moves the list away from the top.
const SCROLL_ANCHORING = { disabled: true };

type Props<Item> = FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> };

/** A virtualised list that fills a Page, with the page margins and room for the tab bar. */
export function PageList<Item>({ ref, contentContainerStyle, ...listProps }: Props<Item>) {
  const pageContentStyle = usePageContentStyle();
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={[pageContentStyle, contentContainerStyle]}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
