ALTER TABLE `members` ADD `follows_all_teams` boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `alerts` ADD `team_id` varchar(26) character set ascii collate ascii_bin;--> statement-breakpoint
CREATE INDEX `by_team` ON `alerts` (`company_id`,`for_managers`,`team_id`,`id`);