import { COLLECTOR_LEVELS, getCollectorLevel } from '@/lib/collectorLevel/collectorLevel';

describe('getCollectorLevel', () => {
  it.each([
    [0, 1],
    [2, 1],
    [3, 2],
  ])('maps %i entries to level %i', (entryCount, expectedLevel) => {
    expect(getCollectorLevel(entryCount).level).toBe(expectedLevel);
  });

  it('returns the title and both thresholds of the level', () => {
    expect(getCollectorLevel(23)).toEqual({
      level: 3,
      title: { ko: '동네 수집가', en: 'Local Collector' },
      minimumEntryCount: 15,
      nextLevelEntryCount: 30,
    });
  });

  it.each(COLLECTOR_LEVELS.slice(1))(
    'starts level $level at exactly $minimumEntryCount entries',
    ({ level, minimumEntryCount }) => {
      expect(getCollectorLevel(minimumEntryCount - 1).level).toBe(level - 1);
      expect(getCollectorLevel(minimumEntryCount).level).toBe(level);
    },
  );

  it.each([300, 1000])('returns the highest level, with no next threshold, for %i entries', (entryCount) => {
    expect(getCollectorLevel(entryCount)).toMatchObject({ level: 11, nextLevelEntryCount: null });
  });

  it.each([-1, NaN])('throws a RangeError for %p', (entryCount) => {
    expect(() => getCollectorLevel(entryCount)).toThrow(RangeError);
  });
});
