CREATE TABLE `dog_totals` (
	`dog_id` text PRIMARY KEY NOT NULL,
	`walk_count` integer NOT NULL,
	`found_count` integer NOT NULL,
	`broken_off_count` integer NOT NULL,
	`scored_count` integer NOT NULL,
	`held_pct_sum` real NOT NULL,
	`max_dev_m_sum` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dogs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`breed` text,
	`birth_date` text,
	`photo_url` text,
	`archived` integer NOT NULL,
	`line_length_m` real,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `track_paths` (
	`track_id` text PRIMARY KEY NOT NULL,
	`path` text NOT NULL,
	`markers` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`blood_ml` integer,
	`laid_start` integer NOT NULL,
	`laid_end` integer NOT NULL,
	`length_m` real NOT NULL,
	`outline` text NOT NULL,
	`hidden` integer NOT NULL,
	`copied_from_id` text,
	`origin_id` text,
	`lay_weather` text,
	`notes` text,
	`start_note` text,
	`dog_id` text,
	`target_age_h` real,
	`template_id` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tracks_by_laid_start` ON `tracks` (`laid_start`,`id`);--> statement-breakpoint
CREATE INDEX `tracks_by_type` ON `tracks` (`type`,`laid_start`,`id`);--> statement-breakpoint
CREATE INDEX `tracks_by_origin` ON `tracks` (`origin_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text,
	`friend_code` text NOT NULL,
	`units` text NOT NULL,
	`default_corridor_m` real NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `walk_paths` (
	`walk_id` text PRIMARY KEY NOT NULL,
	`path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `walks` (
	`id` text PRIMARY KEY NOT NULL,
	`track_id` text NOT NULL,
	`dog_id` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`state` text NOT NULL,
	`corridor_m` real NOT NULL,
	`voice_every_m` real,
	`auto_end` integer NOT NULL,
	`auto_ended` integer NOT NULL,
	`line_length_m` real NOT NULL,
	`was_hidden` integer NOT NULL,
	`revealed_at` integer,
	`relaid_at` integer,
	`trim` text,
	`outline` text NOT NULL,
	`metrics` text NOT NULL,
	`outcome` text,
	`notes` text,
	`shared` integer NOT NULL,
	`events` text NOT NULL,
	`marker_overrides` text NOT NULL,
	`walk_weather` text,
	`ageing_weather` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `walks_by_start` ON `walks` (`start`,`id`);--> statement-breakpoint
CREATE INDEX `walks_by_track` ON `walks` (`track_id`,`start`,`id`);--> statement-breakpoint
CREATE INDEX `walks_by_dog` ON `walks` (`dog_id`,`start`,`id`);--> statement-breakpoint
CREATE INDEX `walks_by_state` ON `walks` (`state`,`start`,`id`);--> statement-breakpoint
CREATE INDEX `walks_by_track_and_dog` ON `walks` (`track_id`,`dog_id`);--> statement-breakpoint
CREATE TABLE `active_recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`start` integer NOT NULL,
	`track_id` text,
	`dog_id` text,
	`settings` text NOT NULL,
	`stop` text,
	`announced_m` real NOT NULL,
	`revealed_at` integer
);
--> statement-breakpoint
CREATE TABLE `recording_events` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`t` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recording_fixes` (
	`t` integer PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`acc_m` real NOT NULL,
	`alt` real,
	`speed_mps` real
);
--> statement-breakpoint
CREATE TABLE `recording_markers` (
	`id` text PRIMARY KEY NOT NULL,
	`seq` integer NOT NULL,
	`kind` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`t` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE TABLE `cached_photos` (
	`url` text PRIMARY KEY NOT NULL,
	`cached_at` integer NOT NULL,
	`jpeg_base64` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cached_responses` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deferred_tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`track_id` text,
	`dog_id` text,
	`size_bytes` integer NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_by_record` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE TABLE `pull_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`is_first_sync_complete` integer NOT NULL,
	`pulled_count` integer NOT NULL
);
