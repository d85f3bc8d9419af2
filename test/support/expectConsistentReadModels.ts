import { RARITIES } from '@/constants/game';
import type { Achievement } from '@/lib/achievements/achievements';
import { getAchievements } from '@/lib/achievements/achievementStates';
import type { Capture } from '@/lib/captures/capture';
import { getCollectionLabelIds } from '@/lib/collection/collectionQueries';
import { getEntry, getEntryCapture } from '@/lib/collection/entryQueries';
import type { Database } from '@/lib/database/database';
import { addDays } from '@/lib/dates/localDates';
import { getHistoryCapture, getHistoryItems } from '@/lib/history/historyQueries';
import { getStats } from '@/lib/stats/statsQueries';
import { getLongestStreak } from '@/lib/stats/streaks';
import { readCaptureRows } from '@/test/support/captures';

// The expected values come from the capture rows alone, by the simplest computation, never from a summary table.

function getDistinctValues<Value>(rows: Capture[], getValue: (row: Capture) => Value): Value[] {
  return [...new Set(rows.map(getValue))].filter((value) => value !== null);
}

function countTotals(rows: Capture[]) {
  return { captureCount: rows.length, entryCount: getDistinctValues(rows, (row) => row.labelId).length };
}

function calculateLongestStreak(rows: Capture[]): number {
  const dates = getDistinctValues(rows, (row) => row.localDate);
  const countDaysFrom = (date: string): number =>
    dates.includes(date) ? 1 + countDaysFrom(addDays(date, 1)) : 0;
  return Math.max(0, ...dates.map(countDaysFrom));
}

function calculateMetric(rows: Capture[], { metric, rarityParam }: Achievement): number {
  return {
    totalCaptures: () => rows.length,
    distinctEntries: () => countTotals(rows).entryCount,
    rarityCount: () => rows.filter((row) => row.rarity === rarityParam).length,
    cities: () => getDistinctValues(rows, (row) => row.city).length,
    streakDays: () => calculateLongestStreak(rows),
  }[metric]();
}

function rankImage({ cutOutPath, imagePath, confidence }: Capture): number {
  return (cutOutPath ? 4 : 0) + (imagePath ? 2 : 0) + confidence;
}

function expectEntry(database: Database, labelId: number, entryRows: Capture[]): void {
  const [bestRow] = [...entryRows].sort((first, second) => rankImage(second) - rankImage(first));

  expect(getEntry(database, labelId)).toEqual({
    labelId,
    nameEn: entryRows[0]?.nameEn,
    nameKo: entryRows[0]?.nameKo,
    customName: entryRows[0]?.customName,
    rarity: entryRows[0]?.rarity,
    captureCount: entryRows.length,
    firstLocalDate: entryRows.at(-1)?.localDate,
    imagePath: bestRow?.imagePath,
    thumbPath: bestRow?.thumbPath,
    cutOutPath: bestRow?.cutOutPath,
  });
  expect(entryRows.map((_row, index) => getEntryCapture(database, labelId, index))).toEqual(entryRows);
  expect(new Set(entryRows.map((row) => row.customName)).size).toBe(1);
}

function expectCollection(database: Database, rows: Capture[]): void {
  const labelIds = getDistinctValues(rows, (row) => row.labelId);

  expect(getCollectionLabelIds(database, null, 'newest', '').sort()).toEqual(labelIds.sort());
  for (const labelId of labelIds) {
    const entryRows = rows.filter((row) => row.labelId === labelId);
    expectEntry(database, labelId, entryRows);
  }
}

function expectHistory(database: Database, rows: Capture[]): void {
  const dates = getDistinctValues(rows, (row) => row.localDate);
  const expectedItems = dates
    .sort()
    .reverse()
    .flatMap((localDate) => {
      const dayRows = rows.filter((row) => row.localDate === localDate);
      return [{ type: 'day', localDate, captureCount: dayRows.length }, ...dayRows];
    });

  const items = getHistoryItems(database, dates.length + 1).items.map((item) =>
    item.type === 'day' ? item : getHistoryCapture(database, item.localDate, item.index),
  );
  expect(items).toEqual(expectedItems);
}

function expectStats(database: Database, rows: Capture[]): void {
  const totalsByRarity = RARITIES.map((rarity) => [
    rarity,
    countTotals(rows.filter((row) => row.rarity === rarity)),
  ]);

  expect(getStats(database)).toEqual({
    ...countTotals(rows),
    cityCount: getDistinctValues(rows, (row) => row.city).length,
    byRarity: Object.fromEntries(totalsByRarity),
  });
  expect(getLongestStreak(database)).toBe(calculateLongestStreak(rows));
}

function expectAchievements(database: Database, rows: Capture[]): void {
  for (const achievement of getAchievements(database)) {
    const { id, target, progress, unlockedAt } = achievement;
    expect({ id, progress }).toEqual({ id, progress: Math.min(target, calculateMetric(rows, achievement)) });
    if (progress === target) expect({ id, unlockedAt }).toEqual({ id, unlockedAt: expect.any(String) });
  }
}

/** Asserts that the book, the history, the stats and the achievements agree with the capture rows. */
export function expectConsistentReadModels(database: Database): void {
  const rows = readCaptureRows(database);
  expectCollection(database, rows);
  expectHistory(database, rows);
  expectStats(database, rows);
  expectAchievements(database, rows);
}
