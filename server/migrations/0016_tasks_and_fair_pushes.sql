CREATE TABLE `task_parts` (
	`task_id` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`position` int NOT NULL,
	`sealed` mediumblob NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`task_id`,`position`)
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`route` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`is_running` boolean NOT NULL,
	`records` int NOT NULL,
	`beat_at` bigint NOT NULL,
	`asked_at` bigint NOT NULL,
	`ending` mediumtext character set utf8mb4 collate utf8mb4_bin,
	CONSTRAINT `tasks_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
DROP INDEX `by_due` ON `pushes`;--> statement-breakpoint
ALTER TABLE `pushes` ADD `addressed_through` varchar(26) character set ascii collate ascii_bin;--> statement-breakpoint
CREATE INDEX `by_beat` ON `tasks` (`beat_at`);--> statement-breakpoint
CREATE INDEX `by_due` ON `pushes` (`service`,`company_id`,`due_at`,`id`);