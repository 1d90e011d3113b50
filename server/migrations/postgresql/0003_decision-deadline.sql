ALTER TABLE "applications" ADD COLUMN "decide_by" text COLLATE "C";--> statement-breakpoint
CREATE INDEX "queue_due" ON "applications" USING btree ("decide_by","user_id") WHERE decide_by is not null;--> statement-breakpoint
CREATE INDEX "expert_queue_due" ON "applications" USING btree ("expert_id","decide_by","user_id") WHERE decide_by is not null;--> statement-breakpoint
UPDATE applications SET decide_by = to_char(substr(submitted_at, 1, 10)::date + 30, 'YYYY-MM-DD') WHERE status IN ('submitted', 'in_review');
