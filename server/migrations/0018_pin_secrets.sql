CREATE TABLE `pin_secrets` (
	`id` tinyint NOT NULL,
	`sealed` text NOT NULL,
	CONSTRAINT `pin_secrets_id` PRIMARY KEY(`id`)
);
