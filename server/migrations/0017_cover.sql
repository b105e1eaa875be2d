CREATE TABLE `cover_requests` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`status` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`reason` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`created_at` bigint NOT NULL,
	`decided_at` bigint,
	`decider_id` varchar(26) character set ascii collate ascii_bin,
	`note` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`kind` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`blocks` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`open_shift_id` varchar(26) character set ascii collate ascii_bin,
	`with_member_id` varchar(26) character set ascii collate ascii_bin,
	`with_date` date,
	`with_blocks` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`accepted_at` bigint,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `open_shifts` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`block` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`team_id` varchar(26) character set ascii collate ascii_bin,
	`needs_approval` boolean NOT NULL,
	`status` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`taker_id` varchar(26) character set ascii collate ascii_bin,
	`claim_id` varchar(26) character set ascii collate ascii_bin,
	`absentee_id` varchar(26) character set ascii collate ascii_bin,
	`absent_from` varchar(32) character set ascii collate ascii_bin,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `calendar_addresses` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`token_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`created_at` bigint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`),
	CONSTRAINT `by_token` UNIQUE(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `unavailability` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`to` date NOT NULL,
	`weekdays` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`start` varchar(5) character set ascii collate ascii_bin,
	`end` varchar(5) character set ascii collate ascii_bin,
	`note` varchar(80) character set utf8mb4 collate utf8mb4_bin,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE INDEX `by_asker` ON `cover_requests` (`company_id`,`member_id`,`id`);--> statement-breakpoint
CREATE INDEX `by_colleague` ON `cover_requests` (`company_id`,`with_member_id`,`id`);--> statement-breakpoint
CREATE INDEX `by_status` ON `cover_requests` (`status`,`company_id`);--> statement-breakpoint
CREATE INDEX `by_date` ON `open_shifts` (`company_id`,`date`);--> statement-breakpoint
CREATE INDEX `by_member` ON `unavailability` (`company_id`,`member_id`,`to`);--> statement-breakpoint
CREATE INDEX `by_end` ON `unavailability` (`company_id`,`to`);