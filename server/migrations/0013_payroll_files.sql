CREATE TABLE `payroll_names` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`member_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`first_name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`last_name` varchar(80) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `pk` PRIMARY KEY(`company_id`,`member_id`)
);
--> statement-breakpoint
CREATE TABLE `payroll_settings` (
	`company_id` varchar(26) character set ascii collate ascii_bin NOT NULL,
	`layout` varchar(32) character set ascii collate ascii_bin,
	`company_code` varchar(3) character set ascii collate ascii_bin,
	`consultant_no` varchar(7) character set ascii collate ascii_bin,
	`client_no` varchar(5) character set ascii collate ascii_bin,
	`codes` mediumtext character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`revision` int NOT NULL DEFAULT 1,
	CONSTRAINT `payroll_settings_company_id` PRIMARY KEY(`company_id`)
);
