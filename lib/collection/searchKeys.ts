import { disassemble, getChoseong } from 'es-hangul';

import { type EntryNames, getDisplayName } from '@/lib/captures/capture';

// Whitespace, and the dots that a Cheonjiin keypad shows while a vowel is half typed.
const IGNORED_CHARACTERS = /[\s\u318D\u119E\u11A2]/g;
const VOWEL_JAMO = /[ㅏ-ㅣ]/;

type SearchPattern = { text: string; isInitialsOnly: boolean };

function normalizeText(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** Computed when an entry is written, so that a keystroke costs one substring scan in SQL. */
export function createSearchKeys(names: EntryNames) {
  // A pattern has no whitespace, so it cannot match across the line break between two names.
  const text = [names.nameKo, names.nameEn, names.customName ?? ''].map(normalizeText).join('\n');
  return {
    // Precomposed Hangul is encoded in dictionary order, so binary collation needs no Intl.Collator.
    sortKey: normalizeText(getDisplayName(names)),
    jamoSearchKey: disassemble(text),
    initialsSearchKey: getChoseong(text, { keepNonHangul: true }).normalize('NFC'),
  };
}

/** As jamo, a half-typed 먹 (ㅁㅓㄱ) is a prefix of 머그잔. Text with no vowel, like ㅁㄱㅈ, means initials. */
export function createSearchPattern(searchText: string): SearchPattern {
  const text = disassemble(normalizeText(searchText));
  return { text, isInitialsOnly: !VOWEL_JAMO.test(text) };
}
