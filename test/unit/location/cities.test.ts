import { formatCity, getCityName } from '@/lib/location/cities';

it.each([
  { city: null, subregion: null, region: '인천광역시', expected: '인천' },
  { city: null, subregion: null, region: '세종특별자치시', expected: '세종' },
  { city: '강남구', subregion: null, region: '서울특별시', expected: '서울' },
  { city: null, subregion: '기장군', region: '부산광역시', expected: '부산' },
  { city: 'Seoul', subregion: null, region: null, expected: '서울' },
  { city: null, subregion: null, region: 'Daegu Metropolitan City', expected: '대구' },
  { city: 'Sejong-si', subregion: null, region: 'Sejong City', expected: '세종' },
  { city: null, subregion: null, region: '광주광역시', expected: '광주' },
  { city: '광주시', subregion: null, region: '경기도', expected: '광주시' },
  { city: 'Gwangju', subregion: null, region: 'Gyeonggi-do', expected: '광주시' },
  { city: '성남시 분당구', subregion: null, region: '경기도', expected: '성남시' },
  { city: '가평읍', subregion: '가평군', region: '경기도', expected: '가평군' },
  { city: 'Suwon-si', subregion: null, region: 'Gyeonggi-do', expected: 'Suwon-si' },
  { city: 'Kansas City', subregion: 'Jackson County', region: 'MO', expected: 'Kansas City' },
  { city: '', subregion: 'Inyo County', region: 'CA', expected: 'Inyo County' },
  { city: null, subregion: null, region: 'Tokyo', expected: 'Tokyo' },
  { city: null, subregion: null, region: null, expected: null },
])('reads $city / $subregion / $region as $expected', ({ expected, ...address }) => {
  expect(getCityName(address)).toBe(expected);
});

it('shows a metropolitan city in the interface language', () => {
  expect([formatCity('서울', 'ko'), formatCity('서울', 'en')]).toEqual(['서울', 'Seoul']);
});

it('shows any other city as it is stored', () => {
  expect(formatCity('광주시', 'en')).toBe('광주시');
});
