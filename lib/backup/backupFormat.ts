import { z } from 'zod';

import { RARITIES } from '@/constants/game';
import { validateCustomName } from '@/lib/captures/renameEntry';
import { isLabelId } from '@/lib/labels/labels';

export const BACKUP_FORMAT = 'collect-backup';
export const BACKUP_VERSION = 1;

export const MAX_CAPTURE_COUNT = 50_000;
export const MAX_VALUE_MEGABYTES = 8;
/** The limit for one base64 image, and for any other value that the parser must hold at once. */
export const MAX_VALUE_LENGTH = MAX_VALUE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_EDGE = 4096;
export const MAX_NESTING_DEPTH = 8;

const MAX_TEXT_LENGTH = 200;
/** With any offset, an earlier time still has a year of four digits. */
const MAX_TIME = Date.parse('9999-01-01T00:00:00Z');

export const captureIdSchema = z.guid();

const textSchema = z.string().max(MAX_TEXT_LENGTH);

const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (text) => Date.parse(text) >= 0 && Date.parse(text) < MAX_TIME,
    'expected a year from 1970 to 9998',
  );

const customNameSchema = z
  .string()
  .transform(validateCustomName)
  .pipe(z.string('expected 1 to 30 code points'));

/** imagePath and thumbPath are absent because they name files on another phone. */
export const captureSchema = z
  .object({
    id: captureIdSchema,
    labelId: z.number().refine(isLabelId, 'expected an integer from 0 to 999'),
    nameEn: textSchema,
    nameKo: textSchema,
    customName: customNameSchema.nullable().default(null),
    rarity: z.literal(RARITIES),
    confidence: z.number().min(0).max(1),
    capturedAt: timestampSchema,
    lat: z.number().min(-90).max(90).nullable().default(null),
    lng: z.number().min(-180).max(180).nullable().default(null),
    city: textSchema.nullable().default(null),
    retryUsed: z.boolean(),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), 'expected both lat and lng, or neither');

/** progress is absent because a restore recomputes it. */
export const achievementSchema = z.object({
  achievementId: z.string(),
  unlockedAt: timestampSchema.nullable().default(null),
});

/** onboardingDone is absent because it belongs to the installation. */
export const settingsSchema = z.object({
  locationEnabled: z.boolean(),
  cityLookupEnabled: z.boolean(),
  analyticsEnabled: z.boolean(),
});

/** The top level of the file, with every array and object empty. Their items are validated as they arrive. */
export const outlineSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  captures: z.tuple([]),
  achievements: z.tuple([]),
  settings: z.object({}),
  images: z.object({}),
  cutOuts: z.object({}).nullish(),
});

export type BackupCapture = z.infer<typeof captureSchema>;
export type BackupAchievement = z.infer<typeof achievementSchema>;
export type BackupSettings = z.infer<typeof settingsSchema>;

/** The two maps from a capture's id to a base64 image. */
export type ImageSection = 'images' | 'cutOuts';
