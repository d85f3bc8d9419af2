import { DEMO_LABEL_ILLUSTRATIONS } from '@/dev/demo/demoLabels';
import type { CaptureSeed } from '@/dev/demo/seedCaptures';
import type { CollectionName } from '@/dev/settings';
import { formatTimestamp } from '@/lib/dates/timestamps';
import { LABEL_COUNT } from '@/lib/labels/labels';
import type { Clock } from '@/lib/services/device';

export type DemoSeed = CaptureSeed & { labelId: number; hasCutOut?: boolean; hasFiles?: boolean };

const MS_PER_MINUTE = 60_000;
const REPEATED_LABEL_IDS = [504, 850, 954, 504, 738, 850, 963, 504, 620, 414, 954, 770];
const LARGE_CAPTURE_COUNT = 10_000;

const LOCATIONS = [
  { lat: 37.5665, lng: 126.978, city: '서울특별시' },
  { lat: 37.4563, lng: 126.7052, city: '인천광역시' },
  { lat: 35.1796, lng: 129.0756, city: '부산광역시' },
  { lat: null, lng: null, city: null },
  { lat: 36.3504, lng: 127.3845, city: '대전광역시' },
];

/** The longest English name, the longest Korean name, a 30-character name, a centre crop and a missing image. */
const EDGE_CASE_SEEDS: DemoSeed[] = [
  { labelId: 209 },
  { labelId: 229 },
  { labelId: 850, customName: '할머니가 생일에 선물해 주신 세상에서 제일 포근한 곰돌' },
  { labelId: 504, hasCutOut: false },
  { labelId: 954, hasFiles: false },
];

function createLargeSeeds(): DemoSeed[] {
  const demoLabelIds = [...DEMO_LABEL_ILLUSTRATIONS.keys()];
  return Array.from({ length: LARGE_CAPTURE_COUNT }, (_, index) => ({
    labelId: demoLabelIds[index] ?? index % LABEL_COUNT,
  }));
}

/** Spreads `seeds` backwards from now, `intervalMinutes` apart, and over several cities. */
function addTimeAndLocation(seeds: DemoSeed[], clock: Clock, intervalMinutes: number): DemoSeed[] {
  return seeds.map((seed, index) => {
    const time = clock.getTime() - index * intervalMinutes * MS_PER_MINUTE;
    return {
      ...seed,
      ...LOCATIONS[Math.floor(index / 4) % LOCATIONS.length],
      capturedAt: formatTimestamp(time, clock.getUtcOffsetMinutes(time)),
      confidence: 0.96 - (index % 9) * 0.06,
    };
  });
}

export function createCollectionSeeds(name: CollectionName, clock: Clock): DemoSeed[] {
  switch (name) {
    case 'firstLaunch':
    case 'empty':
      return [];
    case 'demo': {
      const seeds = [...DEMO_LABEL_ILLUSTRATIONS.keys(), ...REPEATED_LABEL_IDS].map((labelId) => ({
        labelId,
      }));
      return addTimeAndLocation(seeds, clock, 227);
    }
    case 'large':
      return addTimeAndLocation(createLargeSeeds(), clock, 97);
    case 'edgeCases':
      return addTimeAndLocation(EDGE_CASE_SEEDS, clock, 7);
  }
}
