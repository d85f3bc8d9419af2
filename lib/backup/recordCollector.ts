import { ACHIEVEMENTS } from '@/lib/achievements/achievements';
import {
  achievementSchema,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupAchievement,
  type BackupCapture,
  type BackupSettings,
  captureIdSchema,
  captureSchema,
  type ImageSection,
  MAX_CAPTURE_COUNT,
  outlineSchema,
  settingsSchema,
} from '@/lib/backup/backupFormat';
import { InvalidBackupError, parseRecord } from '@/lib/backup/invalidBackupError';
import type { JsonListener } from '@/lib/backup/jsonStream';

const MEMBER_NAMES = new Set(Object.keys(outlineSchema.shape));
const SETTING_NAMES = new Set(Object.keys(settingsSchema.shape));
const ACHIEVEMENT_IDS = new Set(ACHIEVEMENTS.map(({ id }) => id));

/** Everything in a backup except its images. */
export type BackupRecords = {
  exportedAt: string;
  captures: BackupCapture[];
  achievements: BackupAchievement[];
  settings: BackupSettings;
};

export type EncodedImage = { section: ImageSection; captureId: string; base64: string };

/** Throws as soon as the members read so far show another format or a newer version. */
export function assertSupportedFormat(members: ReadonlyMap<string, unknown>): void {
  if (!members.has('format')) return;
  if (members.get('format') !== BACKUP_FORMAT) {
    throw new InvalidBackupError('notABackup', `format is not "${BACKUP_FORMAT}"`);
  }
  const version = members.get('version');
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new InvalidBackupError('newerVersion', `version is ${version}, expected ${BACKUP_VERSION}`);
  }
}

/** A repeated key is refused, because either value could be the user's real record. */
function addUnique<Value>(map: Map<string, Value>, key: string, value: Value, path: string): void {
  if (map.has(key)) throw new InvalidBackupError('damagedRecord', `${path} contains ${key} twice`);
  if (map.size === MAX_CAPTURE_COUNT) {
    throw new InvalidBackupError('tooManyCaptures', `${path} has more than ${MAX_CAPTURE_COUNT} items`);
  }
  map.set(key, value);
}

/** Validates the members of a backup in any order, and ignores unknown ones. Images go to `onImage`. */
export function createRecordCollector(
  onImage: (image: EncodedImage) => void,
): JsonListener & { getRecords: () => BackupRecords } {
  const members = new Map<string, unknown>();
  const captures = new Map<string, BackupCapture>();
  const achievements = new Map<string, BackupAchievement>();
  const settings = new Map<string, unknown>();
  const imageIds = { images: new Map<string, true>(), cutOuts: new Map<string, true>() };

  function addAchievement(achievement: BackupAchievement): void {
    const { achievementId } = achievement;
    if (ACHIEVEMENT_IDS.has(achievementId))
      addUnique(achievements, achievementId, achievement, 'achievements');
  }

  function addImage(section: ImageSection, captureId: string, base64: unknown): void {
    if (!captureIdSchema.safeParse(captureId).success) return;
    if (typeof base64 !== 'string') {
      throw new InvalidBackupError('damagedImage', `${section}.${captureId} is not a string`);
    }
    addUnique(imageIds[section], captureId, true, section);
    onImage({ section, captureId, base64 });
  }

  return {
    onMember(name, value) {
      if (MEMBER_NAMES.has(name)) addUnique(members, name, value, 'backup');
      assertSupportedFormat(members);
    },
    onItem(memberName, key, value) {
      if (memberName === 'captures') {
        const capture = parseRecord(captureSchema, value, `captures.${key}`);
        addUnique(captures, capture.id, capture, memberName);
      } else if (memberName === 'achievements') {
        addAchievement(parseRecord(achievementSchema, value, `achievements.${key}`));
      } else if (memberName === 'settings' && SETTING_NAMES.has(key)) {
        addUnique(settings, key, value, memberName);
      } else if (memberName === 'images' || memberName === 'cutOuts') {
        addImage(memberName, key, value);
      }
    },
    getRecords: () => ({
      exportedAt: parseRecord(outlineSchema, Object.fromEntries(members), 'backup').exportedAt,
      captures: [...captures.values()],
      achievements: [...achievements.values()],
      settings: parseRecord(settingsSchema, Object.fromEntries(settings), 'settings'),
    }),
  };
}
