import { useState } from 'react';

import type { Rarity } from '@/constants/game';
import { useQuery } from '@/hooks/useQuery';
import { type CollectionSort, getCollectionLabelIds } from '@/lib/collection/collectionQueries';

export type CollectionFilter = ReturnType<typeof useCollectionFilter>;

export function useCollectionFilter() {
  const [rarity, setRarity] = useState<Rarity | null>(null);
  const [sort, setSort] = useState<CollectionSort>('newest');
  const [searchText, setSearchText] = useState('');
  const labelIds = useQuery(getCollectionLabelIds, rarity, sort, searchText);

  function clearFilters() {
    setRarity(null);
    setSearchText('');
  }

  return { labelIds, rarity, setRarity, sort, setSort, searchText, setSearchText, clearFilters };
}
