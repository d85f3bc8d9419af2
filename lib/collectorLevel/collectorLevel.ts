import type { Localized } from '@/lib/i18n/language';

export type CollectorLevel = {
  level: number;
  title: Localized<string>;
  minimumEntryCount: number;
  /** Null at the highest level. */
  nextLevelEntryCount: number | null;
};

const LEVEL_DEFINITIONS = [
  { minimumEntryCount: 0, title: { ko: '새싹 수집가', en: 'Budding Collector' } },
  { minimumEntryCount: 3, title: { ko: '방구석 탐험가', en: 'Armchair Explorer' } },
  { minimumEntryCount: 15, title: { ko: '동네 수집가', en: 'Local Collector' } },
  { minimumEntryCount: 30, title: { ko: '골목 탐정', en: 'Alley Detective' } },
  { minimumEntryCount: 50, title: { ko: '보물 사냥꾼', en: 'Treasure Hunter' } },
  { minimumEntryCount: 75, title: { ko: '캡슐 명사수', en: 'Capsule Ace' } },
  { minimumEntryCount: 100, title: { ko: '만물상 주인', en: 'Curio Shopkeeper' } },
  { minimumEntryCount: 140, title: { ko: '팔도 유람가', en: 'Cross-Country Rambler' } },
  { minimumEntryCount: 180, title: { ko: '척척박사', en: 'Walking Encyclopedia' } },
  { minimumEntryCount: 230, title: { ko: '박물관장', en: 'Museum Director' } },
  { minimumEntryCount: 300, title: { ko: '전설의 수집가', en: 'Legendary Collector' } },
];

export const COLLECTOR_LEVELS: readonly CollectorLevel[] = LEVEL_DEFINITIONS.map((definition, index) => ({
  ...definition,
  level: index + 1,
  nextLevelEntryCount: LEVEL_DEFINITIONS[index + 1]?.minimumEntryCount ?? null,
}));

export function getCollectorLevel(entryCount: number): CollectorLevel {
  const collectorLevel = COLLECTOR_LEVELS.find(
    ({ minimumEntryCount, nextLevelEntryCount }) =>
      entryCount >= minimumEntryCount && entryCount < (nextLevelEntryCount ?? Infinity),
  );
  if (collectorLevel === undefined) {
    throw new RangeError(`entryCount is ${entryCount}, expected a finite number of at least 0`);
  }
  return collectorLevel;
}
