CREATE TABLE `writes` (
	`user_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`key` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`record_id` varchar(26) character set ascii collate ascii_bin,
	`expires_at` bigint,
	CONSTRAINT `pk` PRIMARY KEY(`user_id`,`key`)
);
--> statement-breakpoint
CREATE TABLE `term_revisions` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`subject` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`owner_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`subject`,`owner_id`)
);
--> statement-breakpoint
ALTER TABLE `companies` ADD `revision` int DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `displays` ADD `revision` int DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `issues` ADD `revision` int DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `members` ADD `revision` int DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `schedule_patterns` ADD `revision` int DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `zones` ADD `revision` int DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX `by_expiry` ON `writes` (`expires_at`);--> statement-breakpoint
CREATE INDEX `by_owner` ON `term_revisions` (`company_id`,`owner_id`);
--> statement-breakpoint
-- A request's own id was kept on the request.
INSERT IGNORE INTO `writes` (user_id, `key`, record_id)
SELECT m.user_id, sha2(concat('POST /requests ', substring_index(r.client_key, ':', -1)), 256), r.id
FROM `shift_requests` r JOIN `members` m ON m.company_id = r.company_id AND m.id = r.member_id
WHERE r.kind IN ('correction', 'missing_shift') AND r.client_key IS NOT NULL AND m.user_id IS NOT NULL;
