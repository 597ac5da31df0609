CREATE TABLE `document_uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`document` text NOT NULL,
	`is_file_sent` integer NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`record_id` text,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`page_count` integer
);
--> statement-breakpoint
CREATE INDEX `documents_by_vehicle` ON `documents` (`vehicle_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `documents_by_record` ON `documents` (`record_id`);--> statement-breakpoint
CREATE TABLE `profile` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`display_name` text,
	`units` text NOT NULL,
	`volume_unit` text NOT NULL,
	`economy_unit` text NOT NULL,
	`currency` text NOT NULL,
	`auto_trips` integer NOT NULL,
	`ai_consent_at` text,
	`premium_until` text
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`author_name` text,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`recorded_at` text NOT NULL,
	`odometer` real,
	`amount_minor` integer,
	`currency` text,
	`quantity` real,
	`energy_type` text,
	`full_tank` integer,
	`missed_fill` integer NOT NULL,
	`category` text,
	`title` text NOT NULL,
	`vendor` text NOT NULL,
	`notes` text NOT NULL,
	`part_ids` text NOT NULL,
	`series_id` text,
	`reminder_ids` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_by_date` ON `records` (`vehicle_id`,`date`);--> statement-breakpoint
CREATE INDEX `records_by_kind` ON `records` (`vehicle_id`,`kind`,`date`);--> statement-breakpoint
CREATE INDEX `records_by_odometer` ON `records` (`vehicle_id`,`odometer`,`recorded_at`,`date`);--> statement-breakpoint
CREATE INDEX `service_records` ON `records` (`vehicle_id`) WHERE (reminder_ids <> '[]' or part_ids <> '[]');--> statement-breakpoint
CREATE TABLE `recurring_expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`interval_months` integer NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`vendor` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trip_summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`vehicle_id` text,
	`date` text NOT NULL,
	`start_at` text NOT NULL,
	`end_at` text NOT NULL,
	`distance_km` real NOT NULL,
	`category` text NOT NULL,
	`vehicle_name` text,
	`vehicle_plate` text,
	`vehicle_type` text,
	`vehicle_fuel_type` text,
	`fiscal_power` integer,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trip_summaries_by_vehicle` ON `trip_summaries` (`vehicle_id`,`end_at`);--> statement-breakpoint
CREATE INDEX `trip_summaries_by_user` ON `trip_summaries` (`user_id`,`start_at`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`owner_name` text,
	`owner_is_premium` integer DEFAULT false NOT NULL,
	`owned_since` text NOT NULL,
	`role` text NOT NULL,
	`is_read_only` integer DEFAULT false NOT NULL,
	`is_shared` integer DEFAULT false NOT NULL,
	`type` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`year` integer,
	`plate` text DEFAULT '' NOT NULL,
	`vin` text,
	`fuel_type` text NOT NULL,
	`fiscal_power` integer,
	`initial_odometer` real NOT NULL,
	`initial_odometer_at` text NOT NULL,
	`photo_doc_id` text,
	`registration_doc_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`key` text NOT NULL,
	`life_km` real,
	`life_months` integer
);
--> statement-breakpoint
CREATE INDEX `parts_by_vehicle` ON `parts` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`part_id` text,
	`due_date` text,
	`due_odometer` real,
	`interval_months` integer,
	`interval_km` real,
	`has_fixed_date` integer NOT NULL,
	`applied_record_ids` text NOT NULL,
	`unrecorded_completions` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_by_vehicle` ON `reminders` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `feed_cursors` (
	`feed_id` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`resource` text NOT NULL,
	`entity_id` text NOT NULL,
	`vehicle_id` text,
	`operation` text NOT NULL,
	`payload` text NOT NULL,
	`edited_at` text NOT NULL,
	`undo` text
);
--> statement-breakpoint
CREATE INDEX `outbox_by_entity` ON `outbox` (`entity_id`);--> statement-breakpoint
CREATE TABLE `rejected_edits` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`resource` text NOT NULL,
	`entity_id` text NOT NULL,
	`vehicle_id` text,
	`operation` text NOT NULL,
	`payload` text NOT NULL,
	`edited_at` text NOT NULL,
	`error_code` text NOT NULL,
	`entity` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`entity_id` text PRIMARY KEY NOT NULL,
	`resource` text NOT NULL,
	`vehicle_id` text,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `named_locations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_trips` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text,
	`date` text NOT NULL,
	`start_at` text NOT NULL,
	`end_at` text NOT NULL,
	`distance_km` real NOT NULL,
	`category` text NOT NULL,
	`is_announced` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pending_trips_by_start` ON `pending_trips` (`start_at`);--> statement-breakpoint
CREATE TABLE `route_points` (
	`time_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `route_points_by_time` ON `route_points` (`time_ms`);--> statement-breakpoint
CREATE TABLE `trip_details` (
	`id` text PRIMARY KEY NOT NULL,
	`purpose` text NOT NULL,
	`destination` text NOT NULL,
	`ends` text,
	`route` text
);
