import type { CollectorLevel } from '@/lib/collectorLevel/collectorLevel';
import type { Language } from '@/lib/i18n/language';

export function formatCollectorLevel({ level, title }: CollectorLevel, language: Language): string {
  return `Lv.${level} ${title[language]}`;
}
