ALTER TABLE `lead_scopes` ADD `revision` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE leads RENAME COLUMN dismissed_home TO home;
