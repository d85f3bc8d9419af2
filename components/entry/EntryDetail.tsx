import { useState } from 'react';

import { CaptureImageModal } from '@/components/entry/CaptureImageModal';
import { CaptureList } from '@/components/entry/CaptureList';
import { DeleteCaptureDialog } from '@/components/entry/DeleteCaptureDialog';
import { EntryHero } from '@/components/entry/EntryHero';
import { RenameDialog } from '@/components/entry/RenameDialog';
import { ShareSheet } from '@/components/entry/ShareSheet';
import { StackHeader } from '@/components/navigation/StackHeader';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEntryCityLookup } from '@/hooks/useEntryCityLookup';
import { useStrings } from '@/hooks/useStrings';
import type { Capture } from '@/lib/captures/capture';
import type { CollectionEntry } from '@/lib/collection/entryQueries';
import { entryStrings } from '@/lib/i18n/strings/entry';
import { getEntryNumber } from '@/lib/labels/labels';

type Overlay =
  | { type: 'rename' }
  | { type: 'share' }
  | { type: 'image'; initialIndex: number }
  | { type: 'delete'; capture: Capture; isLastCapture: boolean };

type Props = { entry: CollectionEntry; highlightedCaptureId?: string };

export function EntryDetail({ entry, highlightedCaptureId }: Props) {
  const strings = useStrings(entryStrings);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);
  useEntryCityLookup(entry.labelId);

  return (
    <>
      <StackHeader
        title={strings.entryNumber(getEntryNumber(entry.labelId))}
        trailing={
          <IconButton
            icon="share-outline"
            label={strings.shareTitle}
            onPress={() => setOverlay({ type: 'share' })}
          />
        }
      />
      <CaptureList
        entry={entry}
        highlightedCaptureId={highlightedCaptureId}
        header={
          <>
            <EntryHero entry={entry} onRename={() => setOverlay({ type: 'rename' })} />
            <SectionHeader title={strings.captures(entry.captureCount)} />
          </>
        }
        onView={(initialIndex) => setOverlay({ type: 'image', initialIndex })}
        onDelete={(capture) =>
          setOverlay({ type: 'delete', capture, isLastCapture: entry.captureCount === 1 })
        }
      />
      {overlay?.type === 'rename' && <RenameDialog entry={entry} onClose={closeOverlay} />}
      {overlay?.type === 'share' && <ShareSheet entry={entry} onClose={closeOverlay} />}
      {overlay?.type === 'image' && (
        <CaptureImageModal entry={entry} initialIndex={overlay.initialIndex} onClose={closeOverlay} />
      )}
      {overlay?.type === 'delete' && (
        <DeleteCaptureDialog
          capture={overlay.capture}
          isLastCapture={overlay.isLastCapture}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
