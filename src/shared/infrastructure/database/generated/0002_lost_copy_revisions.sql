CREATE TABLE `__new_lost_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`data` text NOT NULL,
	`is_acknowledged` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_lost_copies` (`id`, `project_id`, `entity`, `entity_id`, `data`, `is_acknowledged`)
SELECT `id`, `project_id`, `entity`, `id`, `data`, `is_acknowledged` FROM `lost_copies`;
--> statement-breakpoint
DROP TABLE `lost_copies`;--> statement-breakpoint
ALTER TABLE `__new_lost_copies` RENAME TO `lost_copies`;--> statement-breakpoint
CREATE INDEX `lost_copies_by_project` ON `lost_copies` (`project_id`,`is_acknowledged`);--> statement-breakpoint
CREATE INDEX `lost_copies_by_entity` ON `lost_copies` (`entity_id`);
