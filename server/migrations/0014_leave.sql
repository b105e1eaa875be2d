CREATE TABLE `leave_types` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`code` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`pay` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`counts` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`accrual` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`sgk_code` varchar(2) character set ascii collate ascii_bin,
	`archived` boolean NOT NULL DEFAULT false,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);--> statement-breakpoint
CREATE TABLE `own_yearly_days` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`type_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`days` decimal(5,2),
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`type_id`,`from`)
);--> statement-breakpoint
CREATE TABLE `leave_records` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`status` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`reason` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`created_at` bigint NOT NULL,
	`decided_at` bigint,
	`decider_id` varchar(26) character set ascii collate ascii_bin,
	`note` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`type_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`to` date NOT NULL,
	`minutes` smallint,
	`assumed` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`was_asked` boolean NOT NULL DEFAULT false,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);--> statement-breakpoint
CREATE TABLE `balance_settings` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`type_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`on` date NOT NULL,
	`balance` decimal(9,2) NOT NULL,
	`reason` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`adjustment_id` varchar(26) character set ascii collate ascii_bin,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`type_id`,`on`)
);--> statement-breakpoint
CREATE TABLE `locked_balances` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`by_type` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`date`,`member_id`)
);--> statement-breakpoint
CREATE TABLE `excused_no_shows` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`date`,`member_id`)
);--> statement-breakpoint
ALTER TABLE `locked_attendance` MODIFY COLUMN `absences` decimal(2,1) NOT NULL;--> statement-breakpoint
ALTER TABLE `locked_attendance` MODIFY COLUMN `leave_days` decimal(2,1) NOT NULL;--> statement-breakpoint
ALTER TABLE `locked_attendance` MODIFY COLUMN `sick_days` decimal(2,1) NOT NULL;--> statement-breakpoint
CREATE INDEX `by_member` ON `leave_records` (`company_id`,`member_id`,`to`);--> statement-breakpoint
CREATE INDEX `by_end` ON `leave_records` (`company_id`,`status`,`to`,`from`);--> statement-breakpoint
CREATE INDEX `by_asker` ON `leave_records` (`company_id`,`member_id`,`was_asked`,`id`);--> statement-breakpoint
INSERT INTO `leave_records` (`company_id`, `id`, `member_id`, `status`, `created_at`, `type_id`, `from`, `to`)
SELECT `company_id`, CONCAT('00', UPPER(LEFT(SHA2(CONCAT(`member_id`, MIN(`date`)), 256), 24))), `member_id`,
	'approved', DATEDIFF(MIN(`date`), '1970-01-01') * 86400000, `absence`, MIN(`date`), MAX(`date`)
FROM (
	SELECT `company_id`, `member_id`, `absence`, `date`,
		TO_DAYS(`date`) - ROW_NUMBER() OVER (PARTITION BY `company_id`, `member_id`, `absence` ORDER BY `date`) AS `spell`
	FROM `schedule_exceptions` WHERE `absence` IS NOT NULL
) AS `marks`
GROUP BY `company_id`, `member_id`, `absence`, `spell`;--> statement-breakpoint
DELETE FROM `schedule_exceptions` WHERE `blocks` IS NULL;--> statement-breakpoint
ALTER TABLE `schedule_exceptions` MODIFY COLUMN `blocks` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL;--> statement-breakpoint
ALTER TABLE `schedule_exceptions` DROP COLUMN `absence`;