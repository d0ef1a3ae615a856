CREATE TABLE `cached_files` (
	`file_name` text PRIMARY KEY NOT NULL,
	`attachment_id` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`last_used_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`values` text NOT NULL,
	`base_version` integer,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `lost_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entity` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`project_id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`title` text NOT NULL,
	`payload` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at_ms` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`saved_version` integer,
	`uploaded_file_ids` text DEFAULT '[]' NOT NULL,
	`has_pulled_change` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE TABLE `pull_states` (
	`project_id` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`received_count` integer NOT NULL,
	`remaining_count` integer NOT NULL,
	`completed_at` text,
	`pending_reset` text
);
--> statement-breakpoint
CREATE TABLE `unverified_writes` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entity` text NOT NULL,
	`data` text NOT NULL,
	`outbox_item_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `approved_ranges` (
	`work_item_id` text NOT NULL,
	`bucket_index` integer NOT NULL,
	`project_id` text NOT NULL,
	`from_meters` integer NOT NULL,
	`to_meters` integer NOT NULL,
	PRIMARY KEY(`work_item_id`, `bucket_index`)
);
--> statement-breakpoint
CREATE TABLE `briefed_workers` (
	`project_id` text NOT NULL,
	`process_key` text NOT NULL,
	`team_key` text NOT NULL,
	`worker_key` text NOT NULL,
	PRIMARY KEY(`project_id`, `process_key`, `team_key`, `worker_key`)
);
--> statement-breakpoint
CREATE TABLE `record_actions` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`record_id` text NOT NULL,
	`actor_id` text NOT NULL,
	`action` text NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `record_actions_by_actor` ON `record_actions` (`project_id`,`actor_id`,`at`);--> statement-breakpoint
CREATE TABLE `record_documents` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`serial_no` text,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`work_item_id` text NOT NULL,
	`alignment` text NOT NULL,
	`from_meters` integer NOT NULL,
	`to_meters` integer NOT NULL,
	`occurred_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`due_at` text,
	`requested_for` text,
	`status_changed_at` text NOT NULL,
	`last_actor_id` text NOT NULL,
	`return_count` integer NOT NULL,
	`created_by` text NOT NULL,
	`version` integer NOT NULL,
	`process_name` text NOT NULL,
	`process_key` text NOT NULL,
	`team_name` text NOT NULL,
	`team_key` text NOT NULL,
	`source_record_id` text,
	`cover_photo_id` text,
	`attachment_count` integer NOT NULL,
	`signature_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `record_summaries_by_type` ON `record_summaries` (`project_id`,`type`,`occurred_at`,`search_text`,`status`,`work_item_id`,`created_by`);--> statement-breakpoint
CREATE INDEX `record_summaries_by_status` ON `record_summaries` (`project_id`,`status`,`type`,`return_count`);--> statement-breakpoint
CREATE INDEX `record_summaries_by_work_item` ON `record_summaries` (`work_item_id`,`status`,`type`);--> statement-breakpoint
CREATE INDEX `record_summaries_by_process` ON `record_summaries` (`project_id`,`type`,`process_key`,`team_key`,`status`,`status_changed_at`,`signature_count`,`attachment_count`);--> statement-breakpoint
CREATE INDEX `record_summaries_by_status_time` ON `record_summaries` (`project_id`,`status`,`status_changed_at`,`type`,`return_count`);--> statement-breakpoint
CREATE INDEX `record_summaries_by_stake` ON `record_summaries` (`project_id`,`from_meters`,`to_meters`);--> statement-breakpoint
CREATE INDEX `record_summaries_by_time` ON `record_summaries` (`project_id`,`occurred_at`,`search_text`);--> statement-breakpoint
CREATE INDEX `record_summaries_by_source` ON `record_summaries` (`source_record_id`);--> statement-breakpoint
CREATE TABLE `drawings` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`folder` text NOT NULL,
	`number` text NOT NULL,
	`title` text NOT NULL,
	`revision` text NOT NULL,
	`status` text NOT NULL,
	`file_attachment_id` text NOT NULL,
	`file_size_bytes` integer NOT NULL,
	`supersedes_drawing_id` text,
	`created_by` text NOT NULL,
	`created_by_name` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drawings_by_number` ON `drawings` (`project_id`,`number`);--> statement-breakpoint
CREATE TABLE `log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`author_id` text NOT NULL,
	`author_name` text NOT NULL,
	`date` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`weather` text NOT NULL,
	`temperature_c` real,
	`activities` text NOT NULL,
	`problems` text NOT NULL,
	`actions` text NOT NULL,
	`updated_at` text NOT NULL,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `log_entries_by_date` ON `log_entries` (`project_id`,`date`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`user_id` text,
	`invite_email` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`display_name` text NOT NULL,
	`organisation` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `members_by_user` ON `members` (`project_id`,`user_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`code` text NOT NULL,
	`start_stake` text NOT NULL,
	`end_stake` text NOT NULL,
	`contractor_org` text NOT NULL,
	`supervisor_org` text NOT NULL,
	`created_by` text NOT NULL,
	`archived` integer NOT NULL,
	`version` integer NOT NULL,
	`role` text NOT NULL,
	`is_listed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `work_items` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`parent_id` text,
	`level` text NOT NULL,
	`name` text NOT NULL,
	`stake_from` text NOT NULL,
	`stake_to` text NOT NULL,
	`code` text NOT NULL,
	`alignment` text NOT NULL,
	`work_process` text NOT NULL,
	`archived` integer NOT NULL,
	`version` integer NOT NULL,
	`from_meters` integer NOT NULL,
	`to_meters` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `work_items_by_stake` ON `work_items` (`project_id`,`alignment`,`from_meters`,`to_meters`);--> statement-breakpoint
CREATE INDEX `work_items_by_parent` ON `work_items` (`project_id`,`parent_id`,`id`,`level`,`alignment`);--> statement-breakpoint
CREATE INDEX `work_items_by_code` ON `work_items` (`project_id`,`code`,`from_meters`,`name`,`parent_id`);--> statement-breakpoint
CREATE INDEX `archived_work_items` ON `work_items` (`project_id`) WHERE archived = 1;--> statement-breakpoint
CREATE TABLE `work_processes` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`method` text NOT NULL,
	`quality_requirements` text NOT NULL,
	`safety_measures` text NOT NULL,
	`checkpoints` text NOT NULL,
	`measurements` text NOT NULL,
	`parameter_names` text NOT NULL,
	`archived` integer NOT NULL,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `work_teams` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`leader` text NOT NULL,
	`work_processes` text NOT NULL,
	`roster` text NOT NULL,
	`archived` integer NOT NULL,
	`version` integer NOT NULL
);
