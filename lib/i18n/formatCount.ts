const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Korean and English group digits the same way: 12,345. */
export function formatCount(count: number): string {
  return NUMBER_FORMAT.format(count);
}

/** Hermes has no Intl.PluralRules. */
export function formatEnglishCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}
