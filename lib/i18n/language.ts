export type Language = 'ko' | 'en';

export type Localized<Value> = Record<Language, Value>;

export function resolveLanguage(languageCode: string | null): Language {
  return languageCode === 'ko' ? 'ko' : 'en';
}

/** The Korean table defines the type, so a key missing from the English one fails the type check. */
export function defineStrings<Table>(tables: { ko: Table; en: NoInfer<Table> }): Localized<Table> {
  return tables;
}
