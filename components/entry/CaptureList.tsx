import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';

import { CaptureRow } from '@/components/entry/CaptureRow';
import { PageList } from '@/components/ui/PageList';
import { useCaptureIndexes } from '@/hooks/useCaptureIndexes';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import type { Capture } from '@/lib/captures/capture';
import { type CollectionEntry, getEntryCapture, getEntryCaptureIndex } from '@/lib/collection/entryQueries';

/** Low in the viewport, so that the header stays visible when the row is one of the first. */
const HIGHLIGHT_VIEW_POSITION = 0.8;

type CellProps = {
  entry: CollectionEntry;
  highlightedCaptureId?: string;
  onView: (index: number) => void;
  onDelete: (capture: Capture) => void;
};

type Props = CellProps & { header: ReactElement };

function CaptureCell({
  entry,
  index,
  highlightedCaptureId,
  onView,
  onDelete,
}: CellProps & { index: number }) {
  const capture = useQuery(getEntryCapture, entry.labelId, index);
  if (capture === null) return null;

  return (
    <CaptureRow
      capture={capture}
      isHighlighted={capture.id === highlightedCaptureId}
      onView={() => onView(index)}
      onDelete={() => onDelete(capture)}
    />
  );
}

export function CaptureList({ header, ...cellProps }: Props) {
  const { entry, highlightedCaptureId } = cellProps;
  const { database } = useServices();
  const listRef = useRef<FlashListRef<number>>(null);
  const indexes = useCaptureIndexes(entry.captureCount);

  function scrollToHighlightedCapture() {
    if (highlightedCaptureId === undefined) return;
    const index = getEntryCaptureIndex(database, entry.labelId, highlightedCaptureId);
    if (index === null) return;
    // scrollToIndex ignores the bottom padding, which would leave the last row under the home indicator.
    if (index === entry.captureCount - 1) void listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index, viewPosition: HIGHLIGHT_VIEW_POSITION });
  }

  return (
    <PageList
      ref={listRef}
      data={indexes}
      renderItem={({ item }) => <CaptureCell index={item} {...cellProps} />}
      ListHeaderComponent={header}
      onLoad={scrollToHighlightedCapture}
    />
  );
}
