import { renameEntry } from '@/lib/captures/renameEntry';
import {
  type CollectionSort,
  getCollectedLabelIds,
  getCollectionLabelIds,
} from '@/lib/collection/collectionQueries';
import { getLabel } from '@/lib/labels/labels';
import { seedCaptures } from '@/test/support/captures';
import { BANANA_LABEL_ID, MUG_LABEL_ID, PANDA_LABEL_ID } from '@/test/support/labelIds';
import { createTestAppServices, type TestAppServices } from '@/test/support/services';

let services: TestAppServices;

beforeEach(async () => {
  services = await createTestAppServices();
  await seedCaptures(services, [
    { labelId: BANANA_LABEL_ID, nameKo: '바나나', capturedAt: '2027-01-01T09:00:00.000+09:00' },
    { labelId: PANDA_LABEL_ID, nameKo: '판다', capturedAt: '2027-01-02T09:00:00.000+09:00' },
    { labelId: MUG_LABEL_ID, nameKo: '머그잔', capturedAt: '2027-01-03T09:00:00.000+09:00' },
    { labelId: BANANA_LABEL_ID, nameKo: '바나나', capturedAt: '2027-01-04T09:00:00.000+09:00' },
  ]);
});

function searchCollection(searchText: string): number[] {
  return getCollectionLabelIds(services.database, null, 'name', searchText);
}

it.each<{ sort: CollectionSort; expected: number[] }>([
  { sort: 'newest', expected: [BANANA_LABEL_ID, MUG_LABEL_ID, PANDA_LABEL_ID] },
  { sort: 'rarity', expected: [PANDA_LABEL_ID, BANANA_LABEL_ID, MUG_LABEL_ID] },
  { sort: 'name', expected: [MUG_LABEL_ID, BANANA_LABEL_ID, PANDA_LABEL_ID] },
])('lists each label once, sorted by $sort', ({ sort, expected }) => {
  expect(getCollectionLabelIds(services.database, null, sort, '')).toEqual(expected);
});

it('sorts a renamed entry by its custom name', () => {
  renameEntry(services, PANDA_LABEL_ID, '곰돌이');

  expect(searchCollection('')).toEqual([PANDA_LABEL_ID, MUG_LABEL_ID, BANANA_LABEL_ID]);
});

it('applies the rarity filter together with the search', () => {
  const { rarity } = getLabel(PANDA_LABEL_ID);

  expect(getCollectionLabelIds(services.database, rarity, 'name', 'an')).toEqual([PANDA_LABEL_ID]);
});

it('returns the collected label ids', () => {
  expect(getCollectedLabelIds(services.database)).toEqual(
    new Set([BANANA_LABEL_ID, PANDA_LABEL_ID, MUG_LABEL_ID]),
  );
});

describe('search', () => {
  it.each(['머', '먹', '머그', '머긎', '머그자', '머그잔', 'ㅁㆍ'])(
    'matches 머그잔 while %s is typed',
    (text) => {
      expect(searchCollection(text)).toEqual([MUG_LABEL_ID]);
    },
  );

  it.each(['ㅁㄱㅈ', 'ㄱㅈ', '그잔', ' 머 그 ', 'COFFEEMUG', 'fee m', '머그'.normalize('NFD')])(
    'finds the mug by "%s"',
    (text) => {
      expect(searchCollection(text)).toEqual([MUG_LABEL_ID]);
    },
  );

  it('does not treat a final consonant as an initial', () => {
    expect(searchCollection('ㄴ')).toEqual([BANANA_LABEL_ID]);
  });

  it('splits a consonant cluster that the keyboard joined', () => {
    renameEntry(services, PANDA_LABEL_ID, '보송이');

    expect(searchCollection('ㅄ')).toEqual([PANDA_LABEL_ID]);
  });

  it.each(['아침컵', 'ㅇㅊㅋ', 'CAFÉ', '머그잔'])('finds a renamed entry by "%s"', (text) => {
    renameEntry(services, MUG_LABEL_ID, '아침 컵 Café');

    expect(searchCollection(text)).toEqual([MUG_LABEL_ID]);
  });

  it.each(['%', '_'])('treats %s as plain text', (text) => {
    renameEntry(services, PANDA_LABEL_ID, '100%_곰');

    expect(searchCollection(text)).toEqual([PANDA_LABEL_ID]);
  });

  it('does not match across two names of an entry', () => {
    expect(searchCollection('잔coffee')).toEqual([]);
  });
});
