CREATE TABLE `achievement_states` (
	`achievement_id` text PRIMARY KEY NOT NULL,
	`progress` integer NOT NULL,
	`unlocked_at` text
);
--> statement-breakpoint
CREATE TABLE `captures` (
	`id` text PRIMARY KEY NOT NULL,
	`label_id` integer NOT NULL,
	`name_en` text NOT NULL,
	`name_ko` text NOT NULL,
	`custom_name` text,
	`rarity` integer NOT NULL,
	`confidence` real NOT NULL,
	`image_path` text,
	`thumb_path` text,
	`cut_out_path` text,
	`captured_at` text NOT NULL,
	`local_date` text NOT NULL,
	`captured_time` integer NOT NULL,
	`lat` real,
	`lng` real,
	`city` text,
	`retry_used` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `captures_by_time` ON `captures` (`captured_time`,`id`);--> statement-breakpoint
CREATE INDEX `captures_by_date` ON `captures` (`local_date`,`captured_time`,`id`);--> statement-breakpoint
CREATE INDEX `captures_by_date_and_label` ON `captures` (`local_date`,`label_id`);--> statement-breakpoint
CREATE INDEX `captures_by_label` ON `captures` (`label_id`,`captured_time`,`id`);--> statement-breakpoint
CREATE INDEX `captures_by_image_rank` ON `captures` (`label_id`,cut_out_path is not null,image_path is not null,`confidence`,`captured_time`,`id`);--> statement-breakpoint
CREATE INDEX `captures_without_city` ON `captures` (`label_id`,`captured_time`) WHERE city is null and lat is not null;--> statement-breakpoint
CREATE INDEX `captures_without_translation` ON `captures` (`label_id`) WHERE name_ko = name_en;--> statement-breakpoint
CREATE TABLE `cities` (
	`name` text PRIMARY KEY NOT NULL,
	`capture_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `days` (
	`local_date` text PRIMARY KEY NOT NULL,
	`capture_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `days_by_date` ON `days` (`local_date`,`capture_count`);--> statement-breakpoint
CREATE TABLE `entries` (
	`label_id` integer PRIMARY KEY NOT NULL,
	`name_en` text NOT NULL,
	`name_ko` text NOT NULL,
	`custom_name` text,
	`rarity` integer NOT NULL,
	`capture_count` integer NOT NULL,
	`first_local_date` text NOT NULL,
	`latest_time` integer NOT NULL,
	`image_path` text,
	`thumb_path` text,
	`cut_out_path` text,
	`sort_key` text NOT NULL,
	`jamo_search_key` text NOT NULL,
	`initials_search_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_by_rarity` ON `entries` (`rarity`,`capture_count`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`location_enabled` integer NOT NULL,
	`city_lookup_enabled` integer NOT NULL,
	`analytics_enabled` integer NOT NULL,
	`last_backup_at` text,
	`backup_reminder_dismissed_at` text,
	CONSTRAINT "settings_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `streaks` (
	`last_day_number` integer PRIMARY KEY NOT NULL,
	`day_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `streaks_by_day_count` ON `streaks` (`day_count`);--> statement-breakpoint
CREATE TABLE `translations` (
	`name_en` text PRIMARY KEY NOT NULL,
	`name_ko` text NOT NULL,
	`cached_at` text NOT NULL
);
