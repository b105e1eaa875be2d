ALTER TABLE `members` ADD `is_named_by_manager` boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- Only a manager makes a member with no account, an address, a payroll id or a name of its own.
UPDATE `members` m LEFT JOIN `users` u ON u.id = m.user_id SET m.is_named_by_manager = true
WHERE u.id IS NULL OR m.email IS NOT NULL OR m.payroll_id IS NOT NULL OR m.display_name <> u.display_name;
--> statement-breakpoint
-- A capital dotted I was stored as "i" and a combining dot. Where both spellings have an account, each keeps its own.
UPDATE IGNORE `users` SET email = replace(email, _utf8mb4 x'69CC87', 'i') WHERE instr(email, _utf8mb4 x'69CC87') > 0;
--> statement-breakpoint
UPDATE `members` SET email = replace(email, _utf8mb4 x'69CC87', 'i') WHERE instr(email, _utf8mb4 x'69CC87') > 0;
