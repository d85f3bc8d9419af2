import { Directory, Paths } from 'expo-file-system';

import { logError } from '@/lib/utilities/logError';

/** expo-sqlite keeps the database in the sibling directory "SQLite", out of reach of the image store. */
export const IMAGE_DIRECTORY = new Directory(Paths.document, 'images');
export const TEMPORARY_DIRECTORY = new Directory(Paths.cache, 'temporary');

// The packages choose these two names, and never delete what they write there.
export const MANIPULATOR_DIRECTORY = new Directory(Paths.cache, 'ImageManipulator');
const PICKER_DIRECTORY = new Directory(Paths.cache, 'DocumentPicker');

/** Deletes the photos and backup copies left by a process that exited before its own clean-up. */
export function deletePackageCaches(): void {
  for (const directory of [MANIPULATOR_DIRECTORY, PICKER_DIRECTORY]) {
    try {
      if (directory.exists) directory.delete();
    } catch (error) {
      logError(error);
    }
  }
}
