CREATE TABLE `team_supervisors` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`team_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`team_id`)
);
--> statement-breakpoint
CREATE TABLE `teams` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
ALTER TABLE `members` ADD `team_id` varchar(26) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `announcements` ADD `team_id` varchar(26) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `pushes` ADD `team_id` varchar(26) character set ascii collate ascii_bin;--> statement-breakpoint
CREATE INDEX `by_team` ON `team_supervisors` (`company_id`,`team_id`);--> statement-breakpoint
CREATE INDEX `by_team` ON `members` (`company_id`,`team_id`);