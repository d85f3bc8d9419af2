import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Rarity } from '@/constants/game';

export const captures = sqliteTable(
  'captures',
  {
    id: text('id').primaryKey(),
    labelId: integer('label_id').notNull(),
    nameEn: text('name_en').notNull(),
    nameKo: text('name_ko').notNull(),
    customName: text('custom_name'),
    rarity: integer('rarity').$type<Rarity>().notNull(),
    confidence: real('confidence').notNull(),
    // File names in the image store. imagePath and thumbPath are null when a backup had no image.
    imagePath: text('image_path'),
    thumbPath: text('thumb_path'),
    cutOutPath: text('cut_out_path'),
    capturedAt: text('captured_at').notNull(),
    // Both derive from capturedAt: localDate groups the history, capturedTime (epoch ms) orders it.
    localDate: text('local_date').notNull(),
    capturedTime: integer('captured_time').notNull(),
    lat: real('lat'),
    lng: real('lng'),
    city: text('city'),
    retryUsed: integer('retry_used', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('captures_by_time').on(table.capturedTime, table.id),
    index('captures_by_date').on(table.localDate, table.capturedTime, table.id),
    index('captures_by_date_and_label').on(table.localDate, table.labelId),
    index('captures_by_label').on(table.labelId, table.capturedTime, table.id),
    index('captures_by_image_rank').on(
      table.labelId,
      sql`cut_out_path is not null`,
      sql`image_path is not null`,
      table.confidence,
      table.capturedTime,
      table.id,
    ),
    index('captures_without_city')
      .on(table.labelId, table.capturedTime)
      .where(sql`city is null and lat is not null`),
    index('captures_without_translation')
      .on(table.labelId)
      .where(sql`name_ko = name_en`),
  ],
);

export const translations = sqliteTable('translations', {
  nameEn: text('name_en').primaryKey(),
  nameKo: text('name_ko').notNull(),
  cachedAt: text('cached_at').notNull(),
});

export const achievementStates = sqliteTable('achievement_states', {
  achievementId: text('achievement_id').primaryKey(),
  progress: integer('progress').notNull(),
  unlockedAt: text('unlocked_at'),
});

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    locationEnabled: integer('location_enabled', { mode: 'boolean' }).notNull(),
    cityLookupEnabled: integer('city_lookup_enabled', { mode: 'boolean' }).notNull(),
    analyticsEnabled: integer('analytics_enabled', { mode: 'boolean' }).notNull(),
    lastBackupAt: text('last_backup_at'),
    backupReminderDismissedAt: text('backup_reminder_dismissed_at'),
  },
  () => [check('settings_single_row', sql`id = 1`)],
);

// The tables below summarise captures, so that no screen scans them. Only lib/captures/summaries writes them.

export const entries = sqliteTable(
  'entries',
  {
    labelId: integer('label_id').primaryKey(),
    nameEn: text('name_en').notNull(),
    nameKo: text('name_ko').notNull(),
    customName: text('custom_name'),
    rarity: integer('rarity').$type<Rarity>().notNull(),
    captureCount: integer('capture_count').notNull(),
    firstLocalDate: text('first_local_date').notNull(),
    latestTime: integer('latest_time').notNull(),
    imagePath: text('image_path'),
    thumbPath: text('thumb_path'),
    cutOutPath: text('cut_out_path'),
    sortKey: text('sort_key').notNull(),
    jamoSearchKey: text('jamo_search_key').notNull(),
    initialsSearchKey: text('initials_search_key').notNull(),
  },
  (table) => [index('entries_by_rarity').on(table.rarity, table.captureCount)],
);

export const days = sqliteTable(
  'days',
  {
    localDate: text('local_date').primaryKey(),
    captureCount: integer('capture_count').notNull(),
  },
  (table) => [index('days_by_date').on(table.localDate, table.captureCount)],
);

/** Maximal runs of consecutive days with a capture. A day number counts days since 1970-01-01. */
export const streaks = sqliteTable(
  'streaks',
  {
    lastDayNumber: integer('last_day_number').primaryKey(),
    dayCount: integer('day_count').notNull(),
  },
  (table) => [index('streaks_by_day_count').on(table.dayCount)],
);

export const cities = sqliteTable('cities', {
  name: text('name').primaryKey(),
  captureCount: integer('capture_count').notNull(),
});
