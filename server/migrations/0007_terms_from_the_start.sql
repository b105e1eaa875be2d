INSERT IGNORE INTO `rates` (`company_id`, `member_id`, `from`, `hourly_rate`, `entry_id`)
SELECT `rates`.`company_id`, `rates`.`member_id`, '2000-01-01', `hourly_rate`, `entry_id`
FROM `rates`
JOIN (
	SELECT `company_id`, `member_id`, MIN(`entry_id`) AS `first_entered`, MIN(`from`) AS `earliest`
	FROM `rates` GROUP BY `company_id`, `member_id`
) AS `histories` USING (`company_id`, `member_id`)
WHERE `entry_id` = `first_entered` AND `from` > `earliest`;--> statement-breakpoint
INSERT IGNORE INTO `schedule_plans` (`company_id`, `scope`, `owner_id`, `from`, `to`, `cycle`, `is_first`)
SELECT `schedule_plans`.`company_id`, `scope`, `owner_id`, '2000-01-01', `earliest` - INTERVAL 1 DAY, `cycle`, false
FROM `schedule_plans`
JOIN (
	SELECT `company_id`, MIN(`from`) AS `earliest`
	FROM `schedule_plans` WHERE `scope` = 'company' GROUP BY `company_id`
) AS `histories` USING (`company_id`)
WHERE `scope` = 'company' AND `is_first` AND `from` > `earliest`;--> statement-breakpoint
ALTER TABLE `rates` DROP COLUMN `entry_id`;--> statement-breakpoint
ALTER TABLE `schedule_plans` DROP COLUMN `is_first`;