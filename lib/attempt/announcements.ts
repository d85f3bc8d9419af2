import type { Achievement } from '@/lib/achievements/achievements';
import type { SavedCapture } from '@/lib/captures/saveCapture';
import { getCollectedLabelIds } from '@/lib/collection/collectionQueries';
import { type CollectorLevel, getCollectorLevel } from '@/lib/collectorLevel/collectorLevel';
import type { DailyTarget } from '@/lib/dailyTargets/dailyTargets';
import { getDailyTargetStates } from '@/lib/dailyTargets/dailyTargetStates';
import type { Database } from '@/lib/database/database';
import {
  calculateLabelSetProgress,
  findLabelSetsByLabel,
  type LabelSetProgress,
} from '@/lib/labelSets/labelSetProgress';
import type { LabelSet } from '@/lib/labelSets/labelSets';

export type Announcement =
  | { type: 'collectorLevel'; collectorLevel: CollectorLevel }
  | { type: 'labelSet'; labelSet: LabelSet; progress: LabelSetProgress }
  | { type: 'achievement'; achievement: Achievement }
  | { type: 'dailyTarget'; target: DailyTarget; foundCount: number; targetCount: number };

type LabelSetAnnouncement = Extract<Announcement, { type: 'labelSet' }>;

/** What a saved capture earned, the least frequent kind first. */
export function listAnnouncements(database: Database, saved: SavedCapture): Announcement[] {
  const labelSetAnnouncements = listLabelSetAnnouncements(database, saved);
  return [
    ...listLevelAnnouncements(saved),
    ...labelSetAnnouncements.filter(({ progress }) => progress.isComplete),
    ...saved.unlockedAchievements.map((achievement): Announcement => ({ type: 'achievement', achievement })),
    ...listDailyTargetAnnouncements(database, saved),
    ...labelSetAnnouncements.filter(({ progress }) => !progress.isComplete),
  ];
}

function listLevelAnnouncements({ isNewEntry, entryCount }: SavedCapture): Announcement[] {
  const collectorLevel = getCollectorLevel(entryCount);
  const isLevelReached = isNewEntry && entryCount === collectorLevel.minimumEntryCount;
  return isLevelReached ? [{ type: 'collectorLevel', collectorLevel }] : [];
}

function listLabelSetAnnouncements(
  database: Database,
  { isNewEntry, capture }: SavedCapture,
): LabelSetAnnouncement[] {
  if (!isNewEntry) return [];
  const collectedLabelIds = getCollectedLabelIds(database);
  return findLabelSetsByLabel(capture.labelId).map((labelSet) => ({
    type: 'labelSet',
    labelSet,
    progress: calculateLabelSetProgress(labelSet, collectedLabelIds),
  }));
}

function listDailyTargetAnnouncements(
  database: Database,
  { isFirstOfDay, capture }: SavedCapture,
): Announcement[] {
  const targets = getDailyTargetStates(database, capture.localDate);
  const target = targets.find(({ labelId }) => labelId === capture.labelId);
  if (!target || !isFirstOfDay) return [];
  const foundCount = targets.filter(({ isFound }) => isFound).length;
  return [{ type: 'dailyTarget', target, foundCount, targetCount: targets.length }];
}
