import { ACHIEVEMENTS } from '@/lib/achievements/achievements';

describe('ACHIEVEMENTS', () => {
  it('has 30 achievements with unique ids', () => {
    expect(ACHIEVEMENTS).toHaveLength(30);
    expect(new Set(ACHIEVEMENTS.map(({ id }) => id)).size).toBe(30);
  });

  it('uses all five metrics', () => {
    expect(new Set(ACHIEVEMENTS.map(({ metric }) => metric))).toEqual(
      new Set(['totalCaptures', 'distinctEntries', 'rarityCount', 'cities', 'streakDays']),
    );
  });

  it('sets rarityParam for the rarityCount metric and for no other', () => {
    expect(
      ACHIEVEMENTS.filter(({ metric, rarityParam }) => (metric === 'rarityCount') !== (rarityParam !== null)),
    ).toEqual([]);
  });

  it('defines "10 captures" as a totalCaptures target of 10', () => {
    expect(ACHIEVEMENTS.find(({ id }) => id === 'captures-10')).toMatchObject({
      title: { ko: '10번 잡기', en: '10 captures' },
      metric: 'totalCaptures',
      target: 10,
    });
  });

  it.each(['ko', 'en'] as const)('states every target above 1 in the %s title', (language) => {
    const mismatchedAchievements = ACHIEVEMENTS.filter(
      ({ target, title }) => target > 1 && Number(title[language].replace(/\D/g, '')) !== target,
    );
    expect(mismatchedAchievements).toEqual([]);
  });
});
