CREATE TABLE `approval_counts` (
	`project_id` text PRIMARY KEY NOT NULL,
	`approved_count` integer NOT NULL,
	`first_time_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `approved_texts` (
	`work_item_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `lost_copies` ADD `is_acknowledged` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `lost_copies_by_project` ON `lost_copies` (`project_id`,`is_acknowledged`);--> statement-breakpoint
ALTER TABLE `members` ADD `is_invitation_undeliverable` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `long_record_summaries` ON `record_summaries` (`project_id`) WHERE to_meters - from_meters > 1000;--> statement-breakpoint
INSERT INTO `approval_counts` (`project_id`, `approved_count`, `first_time_count`)
SELECT `project_id`, count(*), sum(`return_count` = 0) FROM `record_summaries`
WHERE `status` = 'approved' AND `type` NOT IN ('standby', 'patrol') GROUP BY `project_id`;
--> statement-breakpoint
INSERT INTO `approved_texts` (`work_item_id`, `project_id`, `search_text`)
SELECT `work_item_id`, `project_id`, group_concat(`search_text`, char(10)) FROM `record_summaries`
WHERE `status` = 'approved' GROUP BY `work_item_id`;
