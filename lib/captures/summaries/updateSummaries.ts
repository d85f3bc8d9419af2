import type { Capture } from '@/lib/captures/capture';
import { updateCity } from '@/lib/captures/summaries/updateCity';
import { updateDay } from '@/lib/captures/summaries/updateDay';
import { updateEntry } from '@/lib/captures/summaries/updateEntry';
import type { Database } from '@/lib/database/database';

/** Call inside the transaction that has just inserted or deleted `changedCaptures`. */
export function updateSummaries(
  database: Database,
  changedCaptures: readonly Capture[],
  change: 'inserted' | 'deleted',
): void {
  function sumDeltasBy<Key>(getKey: (capture: Capture) => Key): Map<Key, number> {
    const deltas = new Map<Key, number>();
    for (const key of changedCaptures.map(getKey)) {
      deltas.set(key, (deltas.get(key) ?? 0) + (change === 'inserted' ? 1 : -1));
    }
    return deltas;
  }

  for (const [labelId, countDelta] of sumDeltasBy((capture) => capture.labelId)) {
    updateEntry(database, labelId, countDelta);
  }
  for (const [localDate, countDelta] of sumDeltasBy((capture) => capture.localDate)) {
    updateDay(database, localDate, countDelta);
  }
  for (const [city, countDelta] of sumDeltasBy((capture) => capture.city)) {
    if (city !== null) updateCity(database, city, countDelta);
  }
}
