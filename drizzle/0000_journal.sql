CREATE TABLE `day_summaries` (
	`local_day` text PRIMARY KEY NOT NULL,
	`entry_count` integer NOT NULL,
	`word_count` integer NOT NULL,
	`photo_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`sort_key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`created_at` integer NOT NULL,
	`time_zone` text NOT NULL,
	`local_day` text NOT NULL,
	`updated_at` integer NOT NULL,
	`starred` integer NOT NULL,
	`deleted` integer NOT NULL,
	`deleted_at` integer,
	`has_conflict` integer NOT NULL,
	`source` text NOT NULL,
	`lat` real,
	`lng` real,
	`place_name` text,
	`place_id` text,
	`temp_c` real,
	`weather_code` text,
	`weather_source` text,
	`steps` integer,
	`activity` text,
	`music_title` text,
	`music_artist` text,
	`photo_count` integer NOT NULL,
	`cover_photo_id` text,
	`preview` text,
	`word_count` integer NOT NULL,
	`tags` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `entries_id_unique` ON `entries` (`id`);--> statement-breakpoint
CREATE INDEX `entries_starred` ON `entries` (`sort_key`) WHERE starred;--> statement-breakpoint
CREATE INDEX `entries_deleted` ON `entries` (`deleted_at`) WHERE deleted;--> statement-breakpoint
CREATE INDEX `entries_conflict` ON `entries` (`sort_key`) WHERE has_conflict;--> statement-breakpoint
CREATE INDEX `entries_unindexed` ON `entries` (`sort_key`) WHERE preview is null and not deleted;--> statement-breakpoint
CREATE TABLE `entry_revisions` (
	`id` integer PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`replaced_at` integer NOT NULL,
	`reason` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entry_revisions_entry` ON `entry_revisions` (`entry_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text NOT NULL,
	`entry_id` text NOT NULL,
	`sort_key` integer NOT NULL,
	`position` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`exif` text NOT NULL,
	PRIMARY KEY(`sort_key`, `position`)
);
--> statement-breakpoint
CREATE INDEX `photos_id` ON `photos` (`id`);--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`base_updated_at` integer,
	`is_pending` integer NOT NULL,
	`is_draft` integer NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_pending` ON `records` (`id`) WHERE is_pending;--> statement-breakpoint
CREATE INDEX `records_draft` ON `records` (`id`) WHERE is_draft;--> statement-breakpoint
CREATE INDEX `records_kind` ON `records` (`kind`);--> statement-breakpoint
CREATE TABLE `entry_plain_texts` (
	`sort_key` integer PRIMARY KEY NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entry_tags` (
	`tag` text NOT NULL,
	`sort_key` integer NOT NULL,
	PRIMARY KEY(`tag`, `sort_key`)
);
--> statement-breakpoint
CREATE INDEX `entry_tags_entry` ON `entry_tags` (`sort_key`);--> statement-breakpoint
CREATE TABLE `tag_counts` (
	`tag` text PRIMARY KEY NOT NULL,
	`entry_count` integer NOT NULL
);
