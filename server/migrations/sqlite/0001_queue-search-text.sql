DROP INDEX `queue_by_age`;--> statement-breakpoint
DROP INDEX `queue_by_closing`;--> statement-breakpoint
DROP INDEX `expert_queue_by_age`;--> statement-breakpoint
DROP INDEX `expert_queue_by_closing`;--> statement-breakpoint
DROP INDEX `queue_unread`;--> statement-breakpoint
DROP INDEX `expert_queue_unread`;--> statement-breakpoint
ALTER TABLE `applications` ADD `search_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE applications SET search_text = (SELECT coalesce(substr(string_agg(' ' || word, ''), 1, 600), '') FROM application_words WHERE application_id = applications.id);--> statement-breakpoint
CREATE INDEX `queue_by_age` ON `applications` (`status`,`submitted_at`,`id`,`user_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `queue_by_closing` ON `applications` (`status`,`closing_date`,`id`,`user_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `expert_queue_by_age` ON `applications` (`expert_id`,`status`,`submitted_at`,`id`,`user_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `expert_queue_by_closing` ON `applications` (`expert_id`,`status`,`closing_date`,`id`,`user_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `queue_unread` ON `applications` (`status`,`submitted_at`,`id`,`user_id`,`search_text`) WHERE staff_unread > 0;--> statement-breakpoint
CREATE INDEX `expert_queue_unread` ON `applications` (`expert_id`,`status`,`submitted_at`,`id`,`user_id`,`search_text`) WHERE staff_unread > 0;