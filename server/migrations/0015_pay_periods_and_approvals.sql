CREATE TABLE `lock_differences` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`lock_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`days` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`lock_id`,`member_id`)
);
--> statement-breakpoint
CREATE TABLE `unlocked_figures` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`to` date NOT NULL,
	`days` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`to`)
);
--> statement-breakpoint
CREATE TABLE `sign_offs` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`to` date NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`signer_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`at` bigint NOT NULL,
	`stamps` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`from`,`id`)
);
--> statement-breakpoint
ALTER TABLE `companies` ADD `pay_cycles` mediumtext character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `companies` ADD `approvals` varchar(32) character set ascii collate ascii_bin DEFAULT 'off' NOT NULL;--> statement-breakpoint
ALTER TABLE `companies` ADD `asks_confirmation` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `companies` ADD `confirmation_asked_through` date;--> statement-breakpoint
CREATE INDEX `by_member` ON `sign_offs` (`company_id`,`member_id`,`from`);