ALTER TABLE `companies` ADD `deleted_at` bigint;--> statement-breakpoint
ALTER TABLE `companies` ADD `retention_years` tinyint;--> statement-breakpoint
ALTER TABLE `companies` ADD `retention_set_at` bigint;--> statement-breakpoint
ALTER TABLE `members` ADD `earlier_spells` mediumtext character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `members` ADD `inactive_because` varchar(32) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `members` ADD `notice_due_at` bigint;--> statement-breakpoint
ALTER TABLE `members` ADD `works_shifts` boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `members` ADD `works_shifts_from` date;--> statement-breakpoint
ALTER TABLE `members` ADD `payroll_changes` mediumtext character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
CREATE INDEX `by_last_day` ON `members` (`left_on`,`is_active`);--> statement-breakpoint
CREATE INDEX `by_notice` ON `members` (`notice_due_at`);--> statement-breakpoint
UPDATE `members` SET `works_shifts` = false WHERE `role` IN ('manager', 'accountant');
