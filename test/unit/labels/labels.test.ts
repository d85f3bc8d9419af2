import { getEntryNumber, getLabel, isLabelId, LABEL_COUNT, LABELS } from '@/lib/labels/labels';
import { WEAPON_LABEL_IDS } from '@/test/support/excludedLabels';

function getDistinctRarities(labelIds: number[]): number[] {
  return [...new Set(labelIds.map((labelId) => getLabel(labelId).rarity))];
}

describe('LABELS', () => {
  it('has 1,000 labels, each at the index of its labelId', () => {
    expect(LABEL_COUNT).toBe(1000);
    expect(LABELS.filter((label, index) => label.labelId !== index)).toEqual([]);
  });

  it.each([
    [1, 500],
    [2, 250],
    [3, 150],
    [4, 70],
    [5, 30],
  ])('assigns rarity %i to %i labels', (rarity, expectedLabelCount) => {
    expect(LABELS.filter((label) => label.rarity === rarity)).toHaveLength(expectedLabelCount);
  });

  it('has English names that are unique ignoring case', () => {
    expect(new Set(LABELS.map((label) => label.nameEn.toLowerCase())).size).toBe(LABEL_COUNT);
  });

  it('has trimmed English names of at most 24 characters', () => {
    expect(LABELS.filter(({ nameEn }) => !/^\S.{0,22}\S$/.test(nameEn))).toEqual([]);
  });

  it.each([
    ['mugs and cups', [504, 967, 968]],
    ['clocks', [409, 426, 530, 892]],
    ['bottles', [440, 720, 737, 898, 899, 907]],
    ['short-haired cats', [281, 282, 285]],
    ['corgis', [263, 264]],
    ['poodles', [265, 266, 267]],
    ['schnauzers', [196, 197, 198]],
    ['sled dogs', [248, 249, 250]],
    ['collies', [230, 231, 232]],
    ['spotted big cats', [288, 289, 290, 293]],
    ['elephants', [101, 385, 386]],
    ['rabbits', [330, 331, 332]],
    ['butterflies', [321, 322, 323, 324, 325, 326]],
    ['guitars', [402, 546]],
    ['palaces and castles', [483, 698]],
  ])('assigns one rarity to all %s', (_, labelIds) => {
    expect(getDistinctRarities(labelIds)).toHaveLength(1);
  });

  it('assigns Legendary to the palace, stupa, giant panda and steam locomotive', () => {
    expect(getDistinctRarities([698, 832, 388, 820])).toEqual([5]);
  });

  it('assigns Common to every weapon', () => {
    expect(getDistinctRarities(WEAPON_LABEL_IDS)).toEqual([1]);
  });
});

describe('getLabel', () => {
  it.each([
    { labelId: 0, nameEn: 'tench', rarity: 1 },
    { labelId: 504, nameEn: 'coffee mug', rarity: 1 },
    { labelId: 850, nameEn: 'teddy bear', rarity: 3 },
    { labelId: 954, nameEn: 'banana', rarity: 1 },
    { labelId: 999, nameEn: 'toilet paper', rarity: 1 },
  ])('returns $nameEn for ImageNet index $labelId', (expectedLabel) => {
    expect(getLabel(expectedLabel.labelId)).toEqual(expectedLabel);
  });

  it.each([-1, 1000, 1.5, NaN])('throws a RangeError for %p', (labelId) => {
    expect(() => getLabel(labelId)).toThrow(RangeError);
  });
});

describe('isLabelId', () => {
  it.each([0, 999])('accepts %p', (value) => {
    expect(isLabelId(value)).toBe(true);
  });

  it.each([-1, 1000, 1.5, NaN, Infinity])('rejects %p', (value) => {
    expect(isLabelId(value)).toBe(false);
  });
});

describe('getEntryNumber', () => {
  it('numbers entries from 1', () => {
    expect([0, 850].map(getEntryNumber)).toEqual([1, 851]);
  });
});
