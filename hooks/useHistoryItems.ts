import { useState } from 'react';

import { useQuery } from '@/hooks/useQuery';
import { getHistoryItems, HISTORY_PAGE_DAY_COUNT } from '@/lib/history/historyQueries';

export function useHistoryItems() {
  const [dayLimit, setDayLimit] = useState(HISTORY_PAGE_DAY_COUNT);
  const { items, headerIndexes, hasMore } = useQuery(getHistoryItems, dayLimit);

  function loadNextPage() {
    if (hasMore) setDayLimit(dayLimit + HISTORY_PAGE_DAY_COUNT);
  }

  return { items, headerIndexes, loadNextPage };
}
