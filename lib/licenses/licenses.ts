import licenses from '@/assets/data/licenses.json';

const SECTIONS = ['models', 'artwork', 'libraries'] as const;

export type LicenseNotice = { type: 'notice'; name: string; license: string; text: string };

export type LicenseItem = { type: 'section'; name: (typeof SECTIONS)[number] } | LicenseNotice;

/** Each section's heading, followed by its notices. `npm run licenses:generate` writes the data. */
export const LICENSE_ITEMS: readonly LicenseItem[] = SECTIONS.flatMap((section) => [
  { type: 'section', name: section },
  ...licenses[section].map(({ name, license, textIndex }): LicenseNotice => ({
    type: 'notice',
    name,
    license,
    text: licenses.texts[textIndex] ?? license,
  })),
]);
