CREATE TABLE `alert_reads` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`through_alert_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`)
);
--> statement-breakpoint
CREATE TABLE `alerts` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`shift_id` varchar(26) character set ascii collate ascii_bin,
	`at` bigint NOT NULL,
	`raised_at` bigint NOT NULL,
	`details` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`for_managers` boolean NOT NULL,
	`needs_review` boolean NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `locked_attendance` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`late_arrivals` tinyint NOT NULL,
	`early_leaves` tinyint NOT NULL,
	`absences` tinyint NOT NULL,
	`leave_days` tinyint NOT NULL,
	`sick_days` tinyint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`date`,`member_id`)
);
--> statement-breakpoint
CREATE TABLE `allowances` (
	`key` varchar(128) character set ascii collate ascii_bin NOT NULL,
	`spent` int NOT NULL,
	`resets_at` bigint NOT NULL,
	CONSTRAINT `allowances_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `session_revocations` (
	`id` tinyint NOT NULL,
	`count` bigint NOT NULL,
	CONSTRAINT `session_revocations_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`expires_at` bigint NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`address_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`code_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`tries_left` tinyint NOT NULL,
	`expires_at` bigint NOT NULL,
	CONSTRAINT `sign_in_codes_address_hash` PRIMARY KEY(`address_hash`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`email` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`display_name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`language` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`location_consent` boolean NOT NULL DEFAULT false,
	`consent_changed_at` bigint,
	`created_at` bigint NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
CREATE TABLE `companies` (
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`time_zone` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`currency` varchar(3) character set ascii collate ascii_bin NOT NULL,
	`invite_code` varchar(6) character set ascii collate ascii_bin,
	`invite_expires_at` bigint,
	`qr_mode` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`qr_secret` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`static_qr_token` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`allow_qr_without_location` boolean NOT NULL DEFAULT false,
	`allow_breaks` boolean NOT NULL DEFAULT false,
	`locked_through` date,
	`created_at` bigint NOT NULL,
	CONSTRAINT `companies_id` PRIMARY KEY(`id`),
	CONSTRAINT `by_invite_code` UNIQUE(`invite_code`)
);
--> statement-breakpoint
CREATE TABLE `deleted_companies` (
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`deleted_at` bigint NOT NULL,
	CONSTRAINT `deleted_companies_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `displays` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`zone_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`kiosk` boolean NOT NULL,
	`pairing_code_hash` varchar(64) character set ascii collate ascii_bin,
	`pairing_expires_at` bigint,
	`token_hash` varchar(64) character set ascii collate ascii_bin,
	`paired_at` bigint,
	`last_seen_at` bigint,
	`in_contact_until` bigint NOT NULL,
	`outages` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`),
	CONSTRAINT `by_pairing_code` UNIQUE(`pairing_code_hash`),
	CONSTRAINT `by_token` UNIQUE(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `kiosk_pins` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`salt` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`pin_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`set_at` bigint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`)
);
--> statement-breakpoint
CREATE TABLE `lock_changes` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`at` bigint NOT NULL,
	`manager_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`previous_through` date,
	`through` date,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `locked_figures` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`to` date NOT NULL,
	`display_name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`payroll_id` varchar(64) character set utf8mb4 collate utf8mb4_bin,
	`days` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`from`)
);
--> statement-breakpoint
CREATE TABLE `employments` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`start_at` bigint NOT NULL,
	`end_at` bigint,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`start_at`)
);
--> statement-breakpoint
CREATE TABLE `members` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(26) character set ascii collate ascii_bin,
	`display_name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`email` varchar(254) character set utf8mb4 collate utf8mb4_bin,
	`claimed_at` bigint,
	`linked_to` varchar(26) character set ascii collate ascii_bin,
	`is_erased` boolean NOT NULL DEFAULT false,
	`payroll_id` varchar(64) character set utf8mb4 collate utf8mb4_bin,
	`role` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`status` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`is_active` tinyint GENERATED ALWAYS AS (if(status = 'active', 1, null)) STORED,
	`joined_at` bigint NOT NULL,
	`locked_until` bigint,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`),
	CONSTRAINT `one_active_membership` UNIQUE(`user_id`,`is_active`)
);
--> statement-breakpoint
CREATE TABLE `announcement_reads` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`announcement_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`read_at` bigint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`announcement_id`)
);
--> statement-breakpoint
CREATE TABLE `announcements` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`author_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`title` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`body` varchar(4000) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`created_at` bigint NOT NULL,
	`read_count` int NOT NULL DEFAULT 0,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `issues` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`author_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`title` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`body` varchar(1000) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`created_at` bigint NOT NULL,
	`status` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`updated_at` bigint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `holidays` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`name` varchar(120) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`starts_at` varchar(5) character set ascii collate ascii_bin,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`date`)
);
--> statement-breakpoint
CREATE TABLE `pay_policies` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`week_start` tinyint NOT NULL,
	`overnight` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`grace_minutes` smallint NOT NULL,
	`round_to_minutes` tinyint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`from`)
);
--> statement-breakpoint
CREATE TABLE `pay_rules` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`position` tinyint NOT NULL,
	`kind` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`mult` decimal(3,2) NOT NULL,
	`after_minutes` smallint,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`from`,`position`)
);
--> statement-breakpoint
CREATE TABLE `rates` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`hourly_rate` decimal(14,4) NOT NULL,
	`entry_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`from`)
);
--> statement-breakpoint
CREATE TABLE `push_devices` (
	`session_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`user_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`platform` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`service` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`token` varchar(4096) character set ascii collate ascii_bin NOT NULL,
	`token_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `push_devices_session_hash` PRIMARY KEY(`session_hash`),
	CONSTRAINT `by_token` UNIQUE(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `pushes` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`topic` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`subject_ids` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`subject_count` int NOT NULL,
	`audience` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin,
	`group_key` varchar(64) character set ascii collate ascii_bin,
	`service` varchar(32) character set ascii collate ascii_bin,
	`session_hash` varchar(64) character set ascii collate ascii_bin,
	`attempts` tinyint NOT NULL DEFAULT 0,
	`due_at` bigint NOT NULL DEFAULT 0,
	`expires_at` bigint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `reminder_choices` (
	`user_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`kind` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`is_on` boolean NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`user_id`,`kind`)
);
--> statement-breakpoint
CREATE TABLE `reminder_rounds` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`done_through` bigint NOT NULL,
	`next_at` bigint NOT NULL,
	CONSTRAINT `reminder_rounds_company_id` PRIMARY KEY(`company_id`)
);
--> statement-breakpoint
CREATE TABLE `shift_requests` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`client_key` varchar(64) character set ascii collate ascii_bin,
	`kind` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`status` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`shift_id` varchar(26) character set ascii collate ascii_bin,
	`at` bigint NOT NULL,
	`start_at` bigint,
	`end_at` bigint,
	`punch_edge` varchar(32) character set ascii collate ascii_bin,
	`punch_at` bigint,
	`zone_id` varchar(26) character set ascii collate ascii_bin,
	`reason` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`created_at` bigint NOT NULL,
	`decided_at` bigint,
	`decider_id` varchar(26) character set ascii collate ascii_bin,
	`note` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`shift_revision` int,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`),
	CONSTRAINT `once` UNIQUE(`company_id`,`client_key`,`member_id`)
);
--> statement-breakpoint
CREATE TABLE `schedule_exceptions` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`date` date NOT NULL,
	`blocks` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`absence` varchar(32) character set ascii collate ascii_bin,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`date`)
);
--> statement-breakpoint
CREATE TABLE `schedule_patterns` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`archived` boolean NOT NULL DEFAULT false,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `schedule_plans` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`scope` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`owner_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`from` date NOT NULL,
	`to` date NOT NULL,
	`cycle` mediumtext character set utf8mb4 collate utf8mb4_bin,
	`pattern_id` varchar(26) character set ascii collate ascii_bin,
	`first_day` date,
	`is_first` boolean NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`scope`,`owner_id`,`from`)
);
--> statement-breakpoint
CREATE TABLE `presence_pings` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`shift_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`inside_zone` boolean NOT NULL,
	`at` bigint NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`shift_id`)
);
--> statement-breakpoint
CREATE TABLE `punches` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`arrived_at` bigint NOT NULL,
	`outcome` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`,`member_id`)
);
--> statement-breakpoint
CREATE TABLE `shift_history` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`shift_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`revision` int NOT NULL,
	`recorded_at` bigint NOT NULL,
	`action` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`actor_kind` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`actor_id` varchar(26) character set ascii collate ascii_bin,
	`reason` varchar(500) character set utf8mb4 collate utf8mb4_bin,
	`start_at` bigint NOT NULL,
	`end_at` bigint,
	`start_method` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`end_method` varchar(32) character set ascii collate ascii_bin,
	`flags` int NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`shift_id`,`revision`)
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`zone_id` varchar(26) character set ascii collate ascii_bin,
	`start_at` bigint NOT NULL,
	`end_at` bigint,
	`start_method` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`end_method` varchar(32) character set ascii collate ascii_bin,
	`flags` int NOT NULL,
	`needs_review` boolean NOT NULL,
	`voided` boolean NOT NULL,
	`revision` int NOT NULL,
	`is_open` tinyint GENERATED ALWAYS AS (if(end_at is null and voided = 0, 1, null)) STORED,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`,`start_at`,`id`),
	CONSTRAINT `by_id` UNIQUE(`company_id`,`id`),
	CONSTRAINT `one_open_shift` UNIQUE(`company_id`,`is_open`,`member_id`)
);
--> statement-breakpoint
CREATE TABLE `zones` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`lat` double NOT NULL,
	`lng` double NOT NULL,
	`radius_m` smallint NOT NULL,
	`archived` boolean NOT NULL DEFAULT false,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`id`)
);
--> statement-breakpoint
CREATE INDEX `by_member` ON `alerts` (`company_id`,`member_id`,`id`);--> statement-breakpoint
CREATE INDEX `for_managers` ON `alerts` (`company_id`,`for_managers`,`id`);--> statement-breakpoint
CREATE INDEX `by_review` ON `alerts` (`company_id`,`needs_review`);--> statement-breakpoint
CREATE INDEX `by_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE INDEX `by_expiry` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE INDEX `by_date` ON `locked_figures` (`company_id`,`from`,`to`,`display_name`,`payroll_id`);--> statement-breakpoint
CREATE INDEX `by_email` ON `members` (`email`);--> statement-breakpoint
CREATE INDEX `by_announcement` ON `announcement_reads` (`company_id`,`announcement_id`);--> statement-breakpoint
CREATE INDEX `by_author` ON `issues` (`company_id`,`author_id`,`id`);--> statement-breakpoint
CREATE INDEX `by_status` ON `issues` (`company_id`,`status`,`id`);--> statement-breakpoint
CREATE INDEX `by_user` ON `push_devices` (`user_id`);--> statement-breakpoint
CREATE INDEX `by_due` ON `pushes` (`service`,`due_at`,`id`);--> statement-breakpoint
CREATE INDEX `by_member` ON `shift_requests` (`company_id`,`member_id`,`id`);--> statement-breakpoint
CREATE INDEX `by_status` ON `shift_requests` (`company_id`,`status`,`at`);--> statement-breakpoint
CREATE INDEX `by_shift` ON `shift_requests` (`company_id`,`shift_id`);--> statement-breakpoint
CREATE INDEX `by_date` ON `schedule_exceptions` (`company_id`,`date`);--> statement-breakpoint
CREATE INDEX `by_end` ON `schedule_plans` (`company_id`,`scope`,`to`);--> statement-breakpoint
CREATE INDEX `by_arrival` ON `punches` (`company_id`,`arrived_at`);--> statement-breakpoint
CREATE INDEX `by_start` ON `shifts` (`company_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `by_review` ON `shifts` (`company_id`,`needs_review`);