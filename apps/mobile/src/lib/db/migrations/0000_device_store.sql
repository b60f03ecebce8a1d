CREATE TABLE `account` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`link_id` text,
	`user_id` text,
	`email` text,
	`last_user_id` text,
	`cursor` text,
	`last_sync_at` text,
	`settings_server_stamp` text,
	`clock_offset_ms` real DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `anatomy_quiz_results` (
	`id` text PRIMARY KEY NOT NULL,
	`system_id` text NOT NULL,
	`language` text NOT NULL,
	`score` integer NOT NULL,
	`total` integer NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `card_states` (
	`term_id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`ease_factor` real NOT NULL,
	`interval_days` real NOT NULL,
	`repetitions` integer NOT NULL,
	`lapses` integer NOT NULL,
	`due_at` text NOT NULL,
	`last_reviewed_at` text,
	`updated_at` text NOT NULL,
	`server_stamp` text
);
--> statement-breakpoint
CREATE INDEX `card_states_unsent` ON `card_states` (`updated_at`) WHERE server_stamp is not updated_at;--> statement-breakpoint
CREATE TABLE `content` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`version` integer NOT NULL,
	`reviewed_terms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `disputable_answer` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`log_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `error_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`term_id` text NOT NULL,
	`field` text NOT NULL,
	`comment` text NOT NULL,
	`created_at` text NOT NULL,
	`sent` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `retrain_list` (
	`term_id` text PRIMARY KEY NOT NULL,
	`missed_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `review_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`term_id` text NOT NULL,
	`mode` text NOT NULL,
	`rating` text,
	`correct` integer NOT NULL,
	`at` text NOT NULL,
	`sent` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `review_logs_history` ON `review_logs` (`at`,`correct`);--> statement-breakpoint
CREATE INDEX `review_logs_unsent` ON `review_logs` (`at`) WHERE not sent;--> statement-breakpoint
CREATE TABLE `terms` (
	`id` text PRIMARY KEY NOT NULL,
	`position` integer,
	`specialty_id` text NOT NULL,
	`type` text NOT NULL,
	`high_yield` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `terms_outline` ON `terms` (`position`,`id`,`specialty_id`,`type`,`high_yield`);--> statement-breakpoint
CREATE TABLE `test_rounds` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`started_at` text NOT NULL,
	`question_term_ids` text NOT NULL,
	`answers` text NOT NULL,
	`score` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `test_rounds_recent` ON `test_rounds` (`started_at`);--> statement-breakpoint
CREATE TABLE `undoable_rating` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`log_id` text NOT NULL,
	`term_id` text NOT NULL,
	`card_before` text,
	`missed_at` text
);
