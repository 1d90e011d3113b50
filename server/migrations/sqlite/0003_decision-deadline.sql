ALTER TABLE `applications` ADD `decide_by` text;--> statement-breakpoint
CREATE INDEX `queue_due` ON `applications` (`decide_by`,`user_id`) WHERE decide_by is not null;--> statement-breakpoint
CREATE INDEX `expert_queue_due` ON `applications` (`expert_id`,`decide_by`,`user_id`) WHERE decide_by is not null;--> statement-breakpoint
UPDATE applications SET decide_by = date(submitted_at, '+30 days') WHERE status IN ('submitted', 'in_review');
