RENAME TABLE `allowances` TO `rate_limits`;
--> statement-breakpoint
ALTER TABLE `lock_changes` ADD `alphabet` varchar(32) character set ascii collate ascii_bin DEFAULT 'en' NOT NULL;
--> statement-breakpoint
RENAME TABLE `punches` TO `punch_replies`;
--> statement-breakpoint
CREATE TABLE `punches` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`client_id` varchar(36) character set ascii collate ascii_bin,
	`kind` varchar(32) character set ascii collate ascii_bin,
	`method` varchar(32) character set ascii collate ascii_bin,
	`display_id` varchar(26) character set ascii collate ascii_bin,
	`happened_at` bigint NOT NULL,
	`arrived_at` bigint NOT NULL,
	`verdict` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`shift_id` varchar(26) character set ascii collate ascii_bin,
	`shift_revision` int,
	`review` varchar(32) character set ascii collate ascii_bin,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`id`),
	CONSTRAINT `once` UNIQUE(`company_id`,`client_id`,`member_id`)
);
--> statement-breakpoint
CREATE INDEX `by_review` ON `punches` (`company_id`,`review`,`member_id`);
--> statement-breakpoint
-- A refusal that raised an alert keeps the alert's id, by which Review has listed it.
INSERT INTO `punches` (company_id, member_id, id, client_id, kind, happened_at, arrived_at, verdict, review)
SELECT company_id, member_id, id,
	nullif(convert(json_unquote(json_extract(details, '$.punchId')) using ascii) collate ascii_bin, 'null'),
	nullif(convert(json_unquote(json_extract(details, '$.punch')) using ascii) collate ascii_bin, 'null'),
	at, raised_at,
	nullif(convert(json_unquote(json_extract(details, '$.refusal')) using ascii) collate ascii_bin, 'null'),
	if(needs_review, 'open', 'closed')
FROM `alerts` WHERE alerts.kind = 'punch_refused'
ON DUPLICATE KEY UPDATE review = greatest(review, values(review));
--> statement-breakpoint
-- A punch that counted is tied to the first entry that it could have made in its shift's history.
INSERT INTO `punches` (company_id, member_id, id, client_id, kind, method, display_id, happened_at, arrived_at, verdict, shift_id, shift_revision)
SELECT p.company_id, p.member_id, concat('00', p.arrived_at, upper(left(sha2(concat(p.id, p.member_id), 256), 11))), p.id,
	CASE WHEN h.action = 'started' THEN 'start' WHEN h.end_method = 'auto_exit' THEN 'exit' WHEN h.end_method = 'break' THEN 'break' WHEN h.action = 'ended' THEN 'end' END,
	coalesce(h.end_method, h.start_method),
	if(h.actor_kind = 'display', h.actor_id, null),
	coalesce(h.end_at, h.start_at, p.arrived_at), p.arrived_at,
	coalesce(nullif(convert(json_unquote(json_extract(p.outcome, '$.refusal')) using ascii) collate ascii_bin, 'null'), if(p.outcome LIKE '%"needsReview":true%', 'flagged', 'accepted')),
	h.shift_id, h.revision
FROM `punch_replies` p
LEFT JOIN `shift_history` h ON h.company_id = p.company_id AND h.member_id = p.member_id
	AND h.shift_id = nullif(convert(json_unquote(json_extract(p.outcome, '$.shift.id')) using ascii) collate ascii_bin, 'null')
	AND h.action IN ('started', 'ended')
	AND h.end_method <=> nullif(convert(json_unquote(json_extract(p.outcome, '$.shift.endMethod')) using ascii) collate ascii_bin, 'null')
ORDER BY h.revision
ON DUPLICATE KEY UPDATE verdict = values(verdict);
--> statement-breakpoint
DROP TABLE `punch_replies`;
--> statement-breakpoint
DROP INDEX `by_review` ON `alerts`;
--> statement-breakpoint
ALTER TABLE `alerts` DROP COLUMN `needs_review`;
