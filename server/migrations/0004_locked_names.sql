ALTER TABLE `lock_changes` ADD `company_name` varchar(80) character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
ALTER TABLE `lock_changes` ADD `zone_names` mediumtext character set utf8mb4 collate utf8mb4_bin;--> statement-breakpoint
UPDATE `lock_changes` SET
	`company_name` = (SELECT `name` FROM `companies` WHERE `companies`.`id` = `lock_changes`.`company_id`),
	`zone_names` = (SELECT JSON_OBJECTAGG(CONVERT(`zones`.`id` USING utf8mb4), `zones`.`name`) FROM `zones` WHERE `zones`.`company_id` = `lock_changes`.`company_id`);
