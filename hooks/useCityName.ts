import { useLanguage, useStrings } from '@/hooks/useStrings';
import { entryStrings } from '@/lib/i18n/strings/entry';
import { formatCity } from '@/lib/location/cities';

export function useCityName(city: string | null): string {
  const language = useLanguage();
  const strings = useStrings(entryStrings);
  return city === null ? strings.unknownPlace : formatCity(city, language);
}
