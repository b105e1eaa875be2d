ALTER TABLE `members` ADD `admitted_at` bigint;--> statement-breakpoint
ALTER TABLE `members` ADD `removed_at` bigint;