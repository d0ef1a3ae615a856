ALTER TABLE `lost_copies` ADD `is_acknowledged` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `lost_copies_by_project` ON `lost_copies` (`project_id`,`is_acknowledged`);--> statement-breakpoint
ALTER TABLE `members` ADD `is_invitation_undeliverable` integer DEFAULT false NOT NULL;