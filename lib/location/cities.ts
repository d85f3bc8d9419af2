import type { Language, Localized } from '@/lib/i18n/language';
import type { Address } from '@/lib/services/location';

/** Geocoders answer in the phone's language. Each of these is stored under `ko`, so that it counts once. */
const METROPOLITAN_CITIES: readonly Localized<string>[] = [
  { ko: '서울', en: 'Seoul' },
  { ko: '부산', en: 'Busan' },
  { ko: '대구', en: 'Daegu' },
  { ko: '인천', en: 'Incheon' },
  { ko: '광주', en: 'Gwangju' },
  { ko: '대전', en: 'Daejeon' },
  { ko: '울산', en: 'Ulsan' },
  { ko: '세종', en: 'Sejong' },
];

const METROPOLITAN_SUFFIX =
  /(특별시|광역시|특별자치시|시|-si|( special| metropolitan| self-governing)* city)$/i;

// Gyeonggi Province has a Gwangju of its own, which is not the metropolitan city.
const PROVINCIAL_GWANGJU = '광주시';
const PROVINCIAL_GWANGJU_PATTERN = /^(광주시|gwangju-si)$/i;
const GYEONGGI_PATTERN = /^(경기|gyeonggi)/i;

// The first word of "성남시 분당구", "가평군" or "Seongnam-si".
const MUNICIPALITY_PATTERN = /^\S+(시|군|-si|-gun)(?=[\s,]|$)/;

function findMetropolitanCity(name: string | null): Localized<string> | undefined {
  if (name === null || PROVINCIAL_GWANGJU_PATTERN.test(name)) return undefined;
  const baseName = name.replace(METROPOLITAN_SUFFIX, '').toLowerCase();
  return METROPOLITAN_CITIES.find(({ ko, en }) => baseName === ko || baseName === en.toLowerCase());
}

/** The stored form of a city's name. A blank name is no city. */
export function normalizeCityName(name: string | null): string | null {
  const trimmedName = name?.trim() || null;
  return findMetropolitanCity(trimmedName)?.ko ?? trimmedName;
}

/** Picks the 시/군 level of `address`. Android reports a metropolitan city only as `region`. */
export function getCityName({ city, subregion, region }: Address): string | null {
  const metropolitanCity = findMetropolitanCity(region);
  if (metropolitanCity) return metropolitanCity.ko;

  const municipality = city?.match(MUNICIPALITY_PATTERN) ?? subregion?.match(MUNICIPALITY_PATTERN);
  const name = normalizeCityName(municipality?.[0] ?? (city || subregion || region));
  return name === '광주' && GYEONGGI_PATTERN.test(region ?? '') ? PROVINCIAL_GWANGJU : name;
}

/** A metropolitan city shows in the interface language, any other as the geocoder named it. */
export function formatCity(city: string, language: Language): string {
  return findMetropolitanCity(city)?.[language] ?? city;
}
