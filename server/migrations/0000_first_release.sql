CREATE TABLE `apple_identities` (
	`subject` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`refresh_token` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `apple_identities_user` ON `apple_identities` (`user_id`);--> statement-breakpoint
CREATE TABLE `apple_nonces` (
	`nonce_hash` text PRIMARY KEY NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `purchases_user` ON `purchases` (`user_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` text PRIMARY KEY NOT NULL,
	`salt` text NOT NULL,
	`code_hash` text NOT NULL,
	`failed_attempt_count` integer NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`units` text NOT NULL,
	`volume_unit` text NOT NULL,
	`economy_unit` text NOT NULL,
	`currency` text NOT NULL,
	`auto_trips` integer DEFAULT false NOT NULL,
	`ai_consent_at` text,
	`premium_until` text,
	`trip_revision` integer DEFAULT 0 NOT NULL,
	`field_times` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE TABLE `chat_exchange_vehicles` (
	`exchange_sequence` integer NOT NULL,
	`vehicle_id` text NOT NULL,
	PRIMARY KEY(`exchange_sequence`, `vehicle_id`),
	FOREIGN KEY (`exchange_sequence`) REFERENCES `chat_exchanges`(`sequence`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chat_exchange_vehicles_vehicle` ON `chat_exchange_vehicles` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `chat_exchanges` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`vehicle_id` text,
	`question_id` text NOT NULL,
	`question` text NOT NULL,
	`query` text NOT NULL,
	`answer_id` text NOT NULL,
	`answer` text NOT NULL,
	`cited_record_ids` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `chat_exchanges_question` ON `chat_exchanges` (`user_id`,`question_id`);--> statement-breakpoint
CREATE INDEX `chat_exchanges_vehicle` ON `chat_exchanges` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text NOT NULL,
	`revision` integer NOT NULL,
	`record_id` text,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`page_count` integer,
	`storage_path` text NOT NULL,
	`thumbnail_path` text,
	`uploaded_at` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `documents_revision` ON `documents` (`vehicle_id`,`revision`);--> statement-breakpoint
CREATE INDEX `documents_author` ON `documents` (`author_id`);--> statement-breakpoint
CREATE INDEX `documents_record` ON `documents` (`vehicle_id`,`record_id`);--> statement-breakpoint
CREATE INDEX `documents_storage_path` ON `documents` (`storage_path`);--> statement-breakpoint
CREATE INDEX `documents_thumbnail_path` ON `documents` (`thumbnail_path`);--> statement-breakpoint
CREATE TABLE `scan_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`document_id` text NOT NULL,
	`target` text NOT NULL,
	`status` text NOT NULL,
	`fields` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scan_jobs_user` ON `scan_jobs` (`user_id`,`status`);--> statement-breakpoint
CREATE INDEX `scan_jobs_document` ON `scan_jobs` (`document_id`);--> statement-breakpoint
CREATE INDEX `scan_jobs_queue` ON `scan_jobs` (`status`,`created_at`);--> statement-breakpoint
CREATE TABLE `file_deletions` (
	`storage_path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `professional_imports` (
	`source` text PRIMARY KEY NOT NULL,
	`imported_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `professionals` (
	`source` text NOT NULL,
	`id` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`name` text,
	`professions` text NOT NULL,
	`specialties` text NOT NULL,
	`services` text NOT NULL,
	`mobile_service` integer,
	`phone` text,
	`email` text,
	`website` text,
	`address` text,
	`opening_hours` text,
	PRIMARY KEY(`source`, `id`)
);
--> statement-breakpoint
CREATE INDEX `professionals_position` ON `professionals` (`lat`,`lng`);--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text NOT NULL,
	`revision` integer NOT NULL,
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
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `records_revision` ON `records` (`vehicle_id`,`revision`);--> statement-breakpoint
CREATE INDEX `records_author` ON `records` (`author_id`);--> statement-breakpoint
CREATE INDEX `records_kind_date` ON `records` (`vehicle_id`,`kind`,`date`,`currency`,`category`,`amount_minor`);--> statement-breakpoint
CREATE INDEX `records_odometer` ON `records` (`vehicle_id`,`odometer`,`recorded_at`);--> statement-breakpoint
CREATE INDEX `records_reading_time` ON `records` (`vehicle_id`,`recorded_at`) WHERE odometer is not null;--> statement-breakpoint
CREATE INDEX `records_services` ON `records` (`vehicle_id`) WHERE (reminder_ids <> '[]' or part_ids <> '[]');--> statement-breakpoint
CREATE INDEX `records_limited` ON `records` (`vehicle_id`,`created_at`,`id`) WHERE kind in ('fuel', 'maintenance', 'expense');--> statement-breakpoint
CREATE TABLE `recurring_expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text NOT NULL,
	`revision` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`interval_months` integer NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`category` text,
	`title` text NOT NULL,
	`vendor` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `recurring_expenses_revision` ON `recurring_expenses` (`vehicle_id`,`revision`);--> statement-breakpoint
CREATE INDEX `recurring_expenses_author` ON `recurring_expenses` (`author_id`);--> statement-breakpoint
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text NOT NULL,
	`revision` integer NOT NULL,
	`key` text NOT NULL,
	`life_km` real,
	`life_months` integer,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `parts_revision` ON `parts` (`vehicle_id`,`revision`);--> statement-breakpoint
CREATE INDEX `parts_author` ON `parts` (`author_id`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`author_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text NOT NULL,
	`revision` integer NOT NULL,
	`title` text NOT NULL,
	`part_id` text,
	`due_date` text,
	`due_odometer` real,
	`interval_months` integer,
	`interval_km` real,
	`has_fixed_date` integer NOT NULL,
	`applied_record_ids` text NOT NULL,
	`unrecorded_completions` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reminders_revision` ON `reminders` (`vehicle_id`,`revision`);--> statement-breakpoint
CREATE INDEX `reminders_author` ON `reminders` (`author_id`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`user_id` text,
	`invited_email` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`code_hash` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `memberships_codeHash_unique` ON `memberships` (`code_hash`);--> statement-breakpoint
CREATE UNIQUE INDEX `memberships_vehicle_email` ON `memberships` (`vehicle_id`,`invited_email`);--> statement-breakpoint
CREATE INDEX `memberships_user` ON `memberships` (`user_id`);--> statement-breakpoint
CREATE INDEX `memberships_email` ON `memberships` (`invited_email`);--> statement-breakpoint
CREATE TABLE `transfers` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`from_user_id` text NOT NULL,
	`to_email` text NOT NULL,
	`to_user_id` text,
	`status` text NOT NULL,
	`code_hash` text NOT NULL,
	`created_at` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`from_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`to_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `transfers_codeHash_unique` ON `transfers` (`code_hash`);--> statement-breakpoint
CREATE UNIQUE INDEX `transfers_pending_vehicle` ON `transfers` (`vehicle_id`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `transfers_vehicle` ON `transfers` (`vehicle_id`);--> statement-breakpoint
CREATE INDEX `transfers_sender` ON `transfers` (`from_user_id`);--> statement-breakpoint
CREATE INDEX `transfers_recipient` ON `transfers` (`to_user_id`);--> statement-breakpoint
CREATE INDEX `transfers_email` ON `transfers` (`to_email`);--> statement-breakpoint
CREATE TABLE `server_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`resource` text NOT NULL,
	`id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`excluded_user_id` text,
	`revision` integer NOT NULL,
	PRIMARY KEY(`resource`, `id`, `vehicle_id`),
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`excluded_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `tombstones_revision` ON `tombstones` (`vehicle_id`,`revision`);--> statement-breakpoint
CREATE INDEX `tombstones_excluded_user` ON `tombstones` (`excluded_user_id`);--> statement-breakpoint
CREATE TABLE `trip_summaries` (
	`trip_id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`vehicle_id` text,
	`date` text NOT NULL,
	`start_at` text NOT NULL,
	`end_at` text NOT NULL,
	`distance_km` real NOT NULL,
	`category` text NOT NULL,
	`vehicle_name` text NOT NULL,
	`vehicle_plate` text NOT NULL,
	`vehicle_type` text NOT NULL,
	`vehicle_fuel_type` text NOT NULL,
	`fiscal_power` integer,
	`updated_at` text NOT NULL,
	`field_times` text NOT NULL,
	`vehicle_revision` integer,
	`user_revision` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `trip_summaries_vehicle_revision` ON `trip_summaries` (`vehicle_id`,`vehicle_revision`);--> statement-breakpoint
CREATE INDEX `trip_summaries_user_revision` ON `trip_summaries` (`user_id`,`user_revision`);--> statement-breakpoint
CREATE INDEX `trip_summaries_end` ON `trip_summaries` (`vehicle_id`,`end_at`);--> statement-breakpoint
CREATE TABLE `trip_tombstones` (
	`user_id` text NOT NULL,
	`trip_id` text NOT NULL,
	`revision` integer NOT NULL,
	PRIMARY KEY(`user_id`, `trip_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trip_tombstones_revision` ON `trip_tombstones` (`user_id`,`revision`);--> statement-breakpoint
CREATE TABLE `vehicle_tombstones` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`type` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`year` integer,
	`plate` text NOT NULL,
	`vin` text,
	`fuel_type` text NOT NULL,
	`fiscal_power` integer,
	`initial_odometer` real NOT NULL,
	`initial_odometer_at` text NOT NULL,
	`photo_doc_id` text,
	`registration_doc_id` text,
	`owned_since` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`field_times` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `vehicles_owner` ON `vehicles` (`owner_id`);