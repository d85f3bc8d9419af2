import { useState } from 'react';

import { CollectionGrid } from '@/components/collection/CollectionGrid';
import { LabelSetList } from '@/components/labelSets/LabelSetList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useStrings } from '@/hooks/useStrings';
import { collectionStrings } from '@/lib/i18n/strings/collection';

const SEGMENTS = ['entries', 'labelSets'] as const;

export function CollectionBook() {
  const strings = useStrings(collectionStrings);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('entries');

  return (
    <>
      <SegmentedControl
        values={SEGMENTS}
        labels={strings.segments}
        selectedValue={segment}
        onSelect={setSegment}
      />
      {segment === 'entries' ? <CollectionGrid /> : <LabelSetList />}
    </>
  );
}
