CREATE TABLE `api_keys` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin,
	`role` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`maker_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`token_hash` varchar(64) character set ascii collate ascii_bin,
	`created_at` bigint NOT NULL,
	`last_used_at` bigint,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`),
	CONSTRAINT `by_token` UNIQUE(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `audit_entries` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`at` bigint NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`actor_id` varchar(26) character set ascii collate ascii_bin,
	`api_key_id` varchar(26) character set ascii collate ascii_bin,
	`subject` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`verb` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin,
	`record_id` varchar(26) character set ascii collate ascii_bin,
	`format` tinyint NOT NULL DEFAULT 1,
	`values` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`personal` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`names` mediumtext character set utf8mb4 collate utf8mb4_bin,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`at`,`id`)
);
--> statement-breakpoint
CREATE INDEX `by_member` ON `audit_entries` (`company_id`,`member_id`,`at`,`id`);--> statement-breakpoint
CREATE INDEX `by_actor` ON `audit_entries` (`company_id`,`actor_id`,`at`,`id`);