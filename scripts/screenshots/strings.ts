import type { Language } from '@/lib/i18n/language';
import { announcementStrings } from '@/lib/i18n/strings/announcements';
import { backupStrings } from '@/lib/i18n/strings/backup';
import { cameraStrings } from '@/lib/i18n/strings/camera';
import { captureStrings } from '@/lib/i18n/strings/capture';
import { collectionStrings } from '@/lib/i18n/strings/collection';
import { commonStrings } from '@/lib/i18n/strings/common';
import { entryStrings } from '@/lib/i18n/strings/entry';
import { onboardingStrings } from '@/lib/i18n/strings/onboarding';
import { restoreStrings } from '@/lib/i18n/strings/restore';
import { restoreFailureStrings } from '@/lib/i18n/strings/restoreFailures';
import { settingsStrings } from '@/lib/i18n/strings/settings';
import { startupStrings } from '@/lib/i18n/strings/startup';
import { translationStrings } from '@/lib/i18n/strings/translation';

export function getStrings(language: Language) {
  return {
    announcements: announcementStrings[language],
    backup: backupStrings[language],
    camera: cameraStrings[language],
    capture: captureStrings[language],
    collection: collectionStrings[language],
    common: commonStrings[language],
    entry: entryStrings[language],
    onboarding: onboardingStrings[language],
    restore: restoreStrings[language],
    restoreFailures: restoreFailureStrings[language],
    settings: settingsStrings[language],
    startup: startupStrings[language],
    translation: translationStrings[language],
  };
}

export type Strings = ReturnType<typeof getStrings>;
