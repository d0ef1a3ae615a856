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
INSERT INTO `approval_counts` (`project_id`, `approved_count`, `first_time_count`)
SELECT `project_id`, count(*), sum(`return_count` = 0) FROM `record_summaries`
WHERE `status` = 'approved' AND `type` NOT IN ('standby', 'patrol') GROUP BY `project_id`;
--> statement-breakpoint
INSERT INTO `approved_texts` (`work_item_id`, `project_id`, `search_text`)
SELECT `work_item_id`, `project_id`, group_concat(`search_text`, char(10)) FROM `record_summaries`
WHERE `status` = 'approved' GROUP BY `work_item_id`;
