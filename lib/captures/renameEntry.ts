import { eq } from 'drizzle-orm';

import { MAX_CUSTOM_NAME_LENGTH } from '@/constants/game';
import { trackEvent } from '@/lib/analytics/trackEvent';
import { updateEntry } from '@/lib/captures/summaries/updateEntry';
import { runInTransaction } from '@/lib/database/database';
import { captures } from '@/lib/database/schema';
import type { AppServices } from '@/lib/services/services';
import { toWriteFailure, type WriteFailure } from '@/lib/storage/writeFailure';

type RenameResult = { status: 'renamed' } | { status: 'invalid' } | WriteFailure;

// Zero-width characters and the Hangul filler U+3164 survive trim() and draw nothing.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Returns the trimmed NFC name, or null when it is invisible or not 1 to MAX_CUSTOM_NAME_LENGTH code points long. */
export function validateCustomName(text: string): string | null {
  const name = text.trim().normalize('NFC');
  return VISIBLE_CHARACTER_PATTERN.test(name) && [...name].length <= MAX_CUSTOM_NAME_LENGTH ? name : null;
}

/** Names every capture of `labelId`. A null `text` restores the original name. */
export function renameEntry(
  services: Pick<AppServices, 'database' | 'imageStore' | 'analytics'>,
  labelId: number,
  text: string | null,
): RenameResult {
  const { database, imageStore } = services;
  const customName = text === null ? null : validateCustomName(text);
  if (text !== null && customName === null) return { status: 'invalid' };

  try {
    runInTransaction(database, () => {
      database.sql.update(captures).set({ customName }).where(eq(captures.labelId, labelId)).run();
      updateEntry(database, labelId);
    });
  } catch (error) {
    return toWriteFailure(error, imageStore);
  }
  trackEvent(services, { name: 'entry_renamed' });
  return { status: 'renamed' };
}
