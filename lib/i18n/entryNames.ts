import { type EntryNames, getDisplayName } from '@/lib/captures/capture';
import type { Language } from '@/lib/i18n/language';
import { findKoreanName } from '@/lib/labels/koreanNames';
import { getLabel } from '@/lib/labels/labels';

/** The bundled names, for a label that has no capture to read them from. */
export function getLabelNames(labelId: number): EntryNames {
  const { nameEn } = getLabel(labelId);
  return { nameEn, nameKo: findKoreanName(nameEn) ?? nameEn, customName: null };
}

/** The English interface adds nameEn to the display name, unless the two are equal. */
export function getSecondaryName(names: EntryNames, language: Language): string | null {
  return language === 'en' && names.nameEn !== getDisplayName(names) ? names.nameEn : null;
}

export function formatAccessibleName(names: EntryNames, language: Language): string {
  return joinLabelParts(getDisplayName(names), getSecondaryName(names, language));
}

/** Joins the non-null parts of one accessibility label. */
export function joinLabelParts(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(', ');
}
