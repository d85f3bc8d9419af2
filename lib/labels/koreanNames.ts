import koreanNames from '@/assets/data/korean-names.json';

// A Map, because an object lookup would also return inherited properties such as "constructor".
const KOREAN_NAMES = new Map<string, string>(Object.entries(koreanNames));

export function findKoreanName(nameEn: string): string | null {
  return KOREAN_NAMES.get(nameEn) ?? null;
}
