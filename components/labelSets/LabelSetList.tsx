import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';

import { LabelSetCard } from '@/components/labelSets/LabelSetCard';
import { SlotHintSheet } from '@/components/labelSets/SlotHintSheet';
import { PageList } from '@/components/ui/PageList';
import { LABEL_SETS, type LabelSet, type LabelSetSlot } from '@/lib/labelSets/labelSets';

export function LabelSetList() {
  const [hintSlot, setHintSlot] = useState<LabelSetSlot | null>(null);
  const renderCard = useCallback<ListRenderItem<LabelSet>>(
    ({ item }) => <LabelSetCard labelSet={item} onShowHint={setHintSlot} />,
    [],
  );

  return (
    <>
      <PageList
        data={LABEL_SETS}
        renderItem={renderCard}
        keyExtractor={(labelSet) => labelSet.id}
        getItemType={(labelSet) => labelSet.slots.length}
      />
      {hintSlot && <SlotHintSheet slot={hintSlot} onClose={() => setHintSlot(null)} />}
    </>
  );
}
