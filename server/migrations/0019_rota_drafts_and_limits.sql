CREATE TABLE `named_shifts` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`items` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `named_shifts_company_id` PRIMARY KEY(`company_id`)
);
--> statement-breakpoint
CREATE TABLE `rota_drafts` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`blocks` mediumtext character set utf8mb4 collate utf8mb4_bin,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`date`)
);
--> statement-breakpoint
CREATE TABLE `work_limits` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`min_rest_minutes` smallint,
	`max_day_minutes` smallint,
	`max_week_minutes` smallint,
	`max_days_in_row` smallint,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `work_limits_company_id` PRIMARY KEY(`company_id`)
);
--> statement-breakpoint
CREATE INDEX `by_date` ON `rota_drafts` (`company_id`,`date`);