import koreanNames from '@/assets/data/korean-names.json';
import { findKoreanName } from '@/lib/labels/koreanNames';
import { getLabel, LABEL_COUNT, LABELS } from '@/lib/labels/labels';

describe('the Korean dictionary', () => {
  it('has exactly the English label names as keys', () => {
    expect(Object.keys(koreanNames)).toEqual(LABELS.map((label) => label.nameEn));
  });

  it('has names that are unique ignoring spaces', () => {
    const namesWithoutSpaces = Object.values(koreanNames).map((name) => name.replaceAll(' ', ''));
    expect(new Set(namesWithoutSpaces).size).toBe(LABEL_COUNT);
  });

  it('has names of at most 12 characters that end in a Hangul syllable, which particle selection needs', () => {
    expect(Object.values(koreanNames).filter((name) => !/^.{0,11}[가-힣]$/.test(name))).toEqual([]);
  });
});

describe('findKoreanName', () => {
  it.each([
    [504, '머그잔'],
    [508, '키보드'],
    [770, '운동화'],
    [850, '곰 인형'],
    [954, '바나나'],
  ])('translates label %i as %s', (labelId, expectedName) => {
    expect(findKoreanName(getLabel(labelId).nameEn)).toBe(expectedName);
  });

  it.each([
    [21, '솔개'],
    [134, '두루미'],
    [264, '카디건 웰시 코기'],
    [474, '카디건'],
    [517, '기중기'],
    [673, '마우스'],
    [726, '대패'],
    [738, '화분'],
    [998, '이삭'],
  ])('translates ambiguous label %i in its ImageNet sense, %s', (labelId, expectedName) => {
    expect(findKoreanName(getLabel(labelId).nameEn)).toBe(expectedName);
  });

  it.each(['chopsticks', '', 'constructor'])('returns null for the unknown name %p', (nameEn) => {
    expect(findKoreanName(nameEn)).toBeNull();
  });
});
