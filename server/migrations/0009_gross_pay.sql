CREATE TABLE `job_rates` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`job_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`hourly_rate` decimal(14,4) NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`job_id`,`from`)
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`archived` boolean NOT NULL DEFAULT false,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `adjustments` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`reason` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`created_at` bigint NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`amount` decimal(12,2) NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`date`,`id`),
	CONSTRAINT `by_id` UNIQUE(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `meal_waivers` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`reason` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`created_at` bigint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`date`)
);
--> statement-breakpoint
ALTER TABLE `rates` MODIFY COLUMN `hourly_rate` decimal(14,4);--> statement-breakpoint
ALTER TABLE `members` ADD `hired_on` date;--> statement-breakpoint
ALTER TABLE `members` ADD `left_on` date;--> statement-breakpoint
ALTER TABLE `members` ADD `inactive_since` bigint;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `paid_break_minutes` smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `deduct_scheduled_breaks` boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `average_rate` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `paid_holidays` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `rest_day_minutes` smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `part_month` varchar(32) character set ascii collate ascii_bin DEFAULT 'calendar' NOT NULL;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `minimum_breaks` mediumtext character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `meals` mediumtext character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `pay_policies` ADD `premiums` mediumtext character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `pay_rules` ADD `weekdays` mediumtext character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `pay_rules` ADD `day_minutes` smallint;--> statement-breakpoint
ALTER TABLE `pay_rules` ADD `round_up_minutes` smallint;--> statement-breakpoint
ALTER TABLE `rates` ADD `monthly_salary` decimal(12,2);--> statement-breakpoint
ALTER TABLE `rates` ADD `monthly_hours` decimal(7,4);--> statement-breakpoint
ALTER TABLE `rates` ADD `exempt` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `shift_history` ADD `job_id` varchar(26) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `shifts` ADD `job_id` varchar(26) character set ascii collate ascii_bin;--> statement-breakpoint
CREATE INDEX `by_date` ON `adjustments` (`company_id`,`date`);--> statement-breakpoint
UPDATE `members` SET `inactive_since` = coalesce((SELECT max(`end_at`) FROM `employments` WHERE `employments`.`company_id` = `members`.`company_id` AND `employments`.`member_id` = `members`.`id`), `joined_at`) WHERE `status` = 'removed';
