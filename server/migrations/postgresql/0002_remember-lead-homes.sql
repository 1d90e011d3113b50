ALTER TABLE "lead_scopes" ADD COLUMN "revision" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE leads RENAME COLUMN dismissed_home TO home;
