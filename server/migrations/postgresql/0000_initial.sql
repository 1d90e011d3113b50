CREATE TABLE "account_codes" (
	"hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"purpose" text COLLATE "C" NOT NULL,
	"sent_to" text COLLATE "C",
	"expires_at" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_policies" (
	"name" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "familiar_clients" (
	"user_id" text COLLATE "C" NOT NULL,
	"hash" text COLLATE "C" NOT NULL,
	"expires_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "familiar_clients_user_id_hash_pk" PRIMARY KEY("user_id","hash")
);
--> statement-breakpoint
CREATE TABLE "second_factors" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"is_on" boolean NOT NULL,
	"begun_in_session" text COLLATE "C" NOT NULL,
	"last_step" bigint NOT NULL,
	"recovery_hashes" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"device_name" text COLLATE "C" NOT NULL,
	"passed_second_factor" boolean NOT NULL,
	"created_at" text COLLATE "C" NOT NULL,
	"last_seen_at" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"password_hash" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"phone" text COLLATE "C",
	"role" text COLLATE "C" DEFAULT 'member' NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"state" text COLLATE "C" NOT NULL,
	"flips_completed" bigint NOT NULL,
	"muted_topics" text NOT NULL,
	"created_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_role" CHECK (role in ('member', 'expert', 'admin'))
);
--> statement-breakpoint
CREATE TABLE "community_blocks" (
	"user_id" text COLLATE "C" NOT NULL,
	"blocked_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "community_blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "community_members" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"display_name" text COLLATE "C" NOT NULL,
	"terms_accepted_at" text COLLATE "C" NOT NULL,
	"is_suspended" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_entries" (
	"position" bigserial PRIMARY KEY NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"post_id" text COLLATE "C",
	"author_id" text COLLATE "C" NOT NULL,
	"state" text COLLATE "C" DEFAULT '' NOT NULL,
	"title" text COLLATE "C" DEFAULT '' NOT NULL,
	"body" text COLLATE "C" NOT NULL,
	"deal" text,
	"hidden_address" text COLLATE "C",
	"arv" bigint,
	"is_sample" boolean DEFAULT false NOT NULL,
	"created_at" text COLLATE "C" NOT NULL,
	"edited_at" text COLLATE "C",
	CONSTRAINT "community_entries_id_unique" UNIQUE("id"),
	CONSTRAINT "community_entries_kind" CHECK ((post_id is null) = (title <> ''))
);
--> statement-breakpoint
CREATE TABLE "community_helpful_marks" (
	"entry_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "community_helpful_marks_entry_id_user_id_pk" PRIMARY KEY("entry_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "community_reports" (
	"entry_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"reason" text COLLATE "C" NOT NULL,
	"note" text COLLATE "C" NOT NULL,
	"reported_text" text COLLATE "C" NOT NULL,
	"is_open" boolean NOT NULL,
	"created_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "community_reports_entry_id_user_id_pk" PRIMARY KEY("entry_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "deal_photos" (
	"deal_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"file_key" text COLLATE "C" NOT NULL,
	"added_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "deal_photos_deal_id_id_pk" PRIMARY KEY("deal_id","id")
);
--> statement-breakpoint
CREATE TABLE "deal_records" (
	"deal_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"notes" text COLLATE "C" NOT NULL,
	"actual_rehab" bigint,
	"actual_months" bigint,
	"actual_sale_price" bigint
);
--> statement-breakpoint
CREATE TABLE "deal_worksheets" (
	"deal_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"worksheet" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deals" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"version" bigint NOT NULL,
	"status" text COLLATE "C" NOT NULL,
	"property_id" text COLLATE "C",
	"label" text COLLATE "C" NOT NULL,
	"is_sample" boolean NOT NULL,
	"dated_as_of" text COLLATE "C",
	"purchase_price" bigint,
	"rehab_total" bigint NOT NULL,
	"arv_computed" bigint,
	"arv" bigint,
	"profit" bigint,
	"roi_pct" double precision,
	"updated_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "deals_status" CHECK (status in ('draft', 'saved', 'archived'))
);
--> statement-breakpoint
CREATE TABLE "member_assumptions" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"buy_closing_pct" double precision NOT NULL,
	"holding_pct" double precision NOT NULL,
	"selling_pct" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rehab_templates" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"items" text NOT NULL,
	"contingency_pct" double precision NOT NULL,
	"sized_for" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "remembered_mappings" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"owner_id" text COLLATE "C",
	"mapping" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"is_shared" boolean NOT NULL,
	"file_name" text COLLATE "C" NOT NULL,
	"size" bigint NOT NULL,
	"part_keys" text NOT NULL,
	"choices" text NOT NULL,
	"status" text COLLATE "C" NOT NULL,
	"run" bigint DEFAULT 0 NOT NULL,
	"starts" bigint DEFAULT 0 NOT NULL,
	"progress" double precision DEFAULT 0 NOT NULL,
	"preview" text,
	"error" text COLLATE "C",
	"was_already_imported" boolean DEFAULT false NOT NULL,
	"created_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "uploads_status" CHECK ("uploads"."status" in ('reading', 'previewed', 'importing', 'imported', 'failed'))
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"actor_id" text COLLATE "C",
	"action" text COLLATE "C" NOT NULL,
	"subject_id" text COLLATE "C",
	"details" text NOT NULL,
	"at" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"name" text COLLATE "C" NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"input" text,
	"due_at" text COLLATE "C" NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"failures" bigint DEFAULT 0 NOT NULL,
	"lease_id" text COLLATE "C",
	"leased_until" text COLLATE "C",
	CONSTRAINT "jobs_name_key_pk" PRIMARY KEY("name","key")
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C",
	"recipient" text COLLATE "C" NOT NULL,
	"subject" text COLLATE "C" NOT NULL,
	"text_body" text COLLATE "C" NOT NULL,
	"html_body" text COLLATE "C" NOT NULL,
	"unsubscribe_url" text COLLATE "C",
	"attempts" bigint DEFAULT 0 NOT NULL,
	"last_error" text COLLATE "C",
	"failed_at" text COLLATE "C",
	"created_at" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text COLLATE "C" PRIMARY KEY NOT NULL,
	"value" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"count" bigint NOT NULL,
	"resets_at" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "buy_boxes" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"criteria" text NOT NULL,
	"alerts_on" boolean NOT NULL,
	"unsubscribe_token" text COLLATE "C" NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"scanned_stamp" text COLLATE "C",
	"updated_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "buy_boxes_unsubscribeToken_unique" UNIQUE("unsubscribe_token")
);
--> statement-breakpoint
CREATE TABLE "lead_runs" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"trigger" text COLLATE "C" NOT NULL,
	"status" text COLLATE "C" NOT NULL,
	"listings_valued" bigint DEFAULT 0 NOT NULL,
	"boxes_scanned" bigint DEFAULT 0 NOT NULL,
	"leads_found" bigint DEFAULT 0 NOT NULL,
	"digests_queued" bigint DEFAULT 0 NOT NULL,
	"started_at" text COLLATE "C" NOT NULL,
	"ended_at" text COLLATE "C"
);
--> statement-breakpoint
CREATE TABLE "lead_scopes" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"owner_id" text COLLATE "C",
	"stamp" text COLLATE "C",
	"zips" text NOT NULL,
	CONSTRAINT "lead_scopes_ownerId_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "leads" (
	"user_id" text COLLATE "C" NOT NULL,
	"property_id" text COLLATE "C" NOT NULL,
	"found_at" text COLLATE "C",
	"dismissed_at" text COLLATE "C",
	"dismissed_home" text,
	"deal_id" text COLLATE "C",
	CONSTRAINT "leads_user_id_property_id_pk" PRIMARY KEY("user_id","property_id")
);
--> statement-breakpoint
CREATE TABLE "listing_values" (
	"scope_key" text COLLATE "C" NOT NULL,
	"property_id" text COLLATE "C" NOT NULL,
	"zip" text COLLATE "C",
	"cell" bigint,
	"home" text,
	"renovated" bigint,
	"checked_stamp" text COLLATE "C",
	CONSTRAINT "listing_values_scope_key_property_id_pk" PRIMARY KEY("scope_key","property_id")
);
--> statement-breakpoint
CREATE TABLE "application_conditions" (
	"application_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"text" text COLLATE "C" NOT NULL,
	"document_kind" text COLLATE "C",
	"state" text COLLATE "C" NOT NULL,
	"created_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "application_conditions_application_id_id_pk" PRIMARY KEY("application_id","id")
);
--> statement-breakpoint
CREATE TABLE "application_documents" (
	"application_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"kind" text COLLATE "C" NOT NULL,
	"file_key" text COLLATE "C" NOT NULL,
	"file_name" text COLLATE "C" NOT NULL,
	"content_type" text COLLATE "C" NOT NULL,
	"byte_count" bigint NOT NULL,
	"side" text COLLATE "C" NOT NULL,
	"uploaded_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "application_documents_application_id_id_pk" PRIMARY KEY("application_id","id")
);
--> statement-breakpoint
CREATE TABLE "application_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"application_id" text COLLATE "C" NOT NULL,
	"kind" text COLLATE "C" NOT NULL,
	"status" text COLLATE "C" NOT NULL,
	"person_id" text COLLATE "C",
	"at" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "application_messages" (
	"application_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"number" bigint NOT NULL,
	"side" text COLLATE "C" NOT NULL,
	"sender_id" text COLLATE "C",
	"body" text COLLATE "C" NOT NULL,
	"sent_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "application_messages_application_id_id_pk" PRIMARY KEY("application_id","id")
);
--> statement-breakpoint
CREATE TABLE "application_notes" (
	"application_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"author_id" text COLLATE "C",
	"body" text COLLATE "C" NOT NULL,
	"written_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "application_notes_application_id_id_pk" PRIMARY KEY("application_id","id")
);
--> statement-breakpoint
CREATE TABLE "application_snapshots" (
	"application_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"valuation" text NOT NULL,
	"worksheet" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "application_terms" (
	"application_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"version" bigint NOT NULL,
	"product_id" text COLLATE "C",
	"product_name" text COLLATE "C",
	"loan_amount" bigint NOT NULL,
	"rate_pct" double precision NOT NULL,
	"points" double precision NOT NULL,
	"fees" bigint NOT NULL,
	"term_months" bigint NOT NULL,
	"note" text COLLATE "C" NOT NULL,
	"is_sample" boolean NOT NULL,
	"issued_at" text COLLATE "C" NOT NULL,
	"valid_through" text COLLATE "C" NOT NULL,
	CONSTRAINT "application_terms_application_id_id_pk" PRIMARY KEY("application_id","id")
);
--> statement-breakpoint
CREATE TABLE "application_words" (
	"application_id" text COLLATE "C" NOT NULL,
	"word" text COLLATE "C" NOT NULL,
	CONSTRAINT "application_words_application_id_word_pk" PRIMARY KEY("application_id","word")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"reference" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C",
	"deal_id" text COLLATE "C",
	"expert_id" text COLLATE "C",
	"kind" text COLLATE "C" NOT NULL,
	"status" text COLLATE "C" NOT NULL,
	"borrower_name" text COLLATE "C" NOT NULL,
	"address" text COLLATE "C" NOT NULL,
	"loan_amount" bigint,
	"closing_date" text COLLATE "C" NOT NULL,
	"buy_closing_pct" double precision DEFAULT 2 NOT NULL,
	"is_sample_home" boolean NOT NULL,
	"is_sample_product" boolean DEFAULT false NOT NULL,
	"borrower_unread" bigint DEFAULT 0 NOT NULL,
	"staff_unread" bigint DEFAULT 0 NOT NULL,
	"created_at" text COLLATE "C" NOT NULL,
	"submitted_at" text COLLATE "C",
	"updated_at" text COLLATE "C" NOT NULL,
	"closed_at" text COLLATE "C",
	"answers" text NOT NULL,
	"consent" text,
	"pricing" text,
	"decline" text,
	CONSTRAINT "applications_status" CHECK (status in ('draft', 'submitted', 'in_review', 'pre_approved', 'conditionally_approved', 'funded', 'declined', 'withdrawn')),
	CONSTRAINT "applications_submitted" CHECK ((status = 'draft') = (submitted_at is null)),
	CONSTRAINT "applications_not_own_file" CHECK (expert_id <> user_id),
	CONSTRAINT "applications_decline_on_record" CHECK (status <> 'declined' or decline is not null),
	CONSTRAINT "applications_kept_only_when_closed" CHECK (user_id is not null or closed_at is not null)
);
--> statement-breakpoint
CREATE TABLE "expert_turns" (
	"expert_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"turn" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lender_details" (
	"id" bigint PRIMARY KEY NOT NULL,
	"details" text NOT NULL,
	CONSTRAINT "lender_details_single" CHECK (id = 1)
);
--> statement-breakpoint
CREATE TABLE "loan_products" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"max_ltc_pct" double precision NOT NULL,
	"max_arv_pct" double precision NOT NULL,
	"rate_pct" double precision NOT NULL,
	"points" double precision NOT NULL,
	"fixed_fees" bigint NOT NULL,
	"min_flips" bigint NOT NULL,
	"min_credit_band" text COLLATE "C" NOT NULL,
	"term_months" bigint NOT NULL,
	"min_loan" bigint NOT NULL,
	"max_loan" bigint,
	"states" text NOT NULL,
	"active" boolean NOT NULL,
	"is_sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_terms" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"dataset_id" bigint NOT NULL,
	"term" text COLLATE "C" NOT NULL,
	"key_prefix" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cell_counts" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"dataset_id" bigint NOT NULL,
	"cell" bigint NOT NULL,
	"sale_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "datasets" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"owner_id" text COLLATE "C",
	"status" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"fingerprint" text COLLATE "C" NOT NULL,
	"is_sample" boolean NOT NULL,
	"homes_from_id" bigint,
	"points_from_id" bigint,
	"imported_at" text COLLATE "C" NOT NULL,
	"touched_at" text COLLATE "C" NOT NULL,
	"first_sale_date" text COLLATE "C",
	"last_sale_date" text COLLATE "C",
	"made_from" text COLLATE "C",
	"made_until" text COLLATE "C",
	"places" text NOT NULL,
	"counts" text NOT NULL,
	"unplaced_count" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "datasets_status" CHECK (status in ('importing', 'ready', 'removed', 'retired', 'discarded'))
);
--> statement-breakpoint
CREATE TABLE "home_records" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"dataset_id" bigint NOT NULL,
	"property_id" text COLLATE "C" NOT NULL,
	"is_linked" boolean NOT NULL,
	"parcel_key" text COLLATE "C",
	"address_key" text COLLATE "C",
	"address" text COLLATE "C" NOT NULL,
	"city" text COLLATE "C",
	"state" text COLLATE "C",
	"zip" text COLLATE "C",
	"lat" double precision,
	"lng" double precision,
	"beds" bigint,
	"baths" double precision,
	"sqft" bigint,
	"lot_sqft" bigint,
	"year_built" bigint,
	"home_type" text COLLATE "C",
	"source" text COLLATE "C" NOT NULL,
	"sale_price" bigint,
	"sale_date" text COLLATE "C",
	"is_non_market" boolean NOT NULL,
	"has_sibling" boolean NOT NULL,
	"cell" bigint,
	"list_price" bigint,
	"listing_status" text COLLATE "C",
	"listed_on" text COLLATE "C",
	"original_price" bigint
);
--> statement-breakpoint
CREATE TABLE "parcel_points" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"dataset_id" bigint NOT NULL,
	"parcel_key" text COLLATE "C" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zip_centers" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"dataset_id" bigint NOT NULL,
	"zip" text COLLATE "C" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"home_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"token_hash" text COLLATE "C" NOT NULL,
	"email" text COLLATE "C",
	"role" text COLLATE "C" NOT NULL,
	"invited_by" text COLLATE "C",
	"expires_at" text COLLATE "C" NOT NULL,
	CONSTRAINT "invitations_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "invitations_email_unique" UNIQUE("email"),
	CONSTRAINT "invitations_role" CHECK (role in ('expert', 'admin'))
);
--> statement-breakpoint
CREATE TABLE "valuation_models" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"owner_id" text COLLATE "C",
	"version" bigint NOT NULL,
	"model" text,
	"is_tested" boolean NOT NULL,
	"accuracy" text,
	"fitted_at" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "familiar_clients" ADD CONSTRAINT "familiar_clients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "second_factors" ADD CONSTRAINT "second_factors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_blocks" ADD CONSTRAINT "community_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_blocks" ADD CONSTRAINT "community_blocks_blocked_id_community_members_user_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."community_members"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_members" ADD CONSTRAINT "community_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_entries" ADD CONSTRAINT "community_entries_post_id_community_entries_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."community_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_entries" ADD CONSTRAINT "community_entries_author_id_community_members_user_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."community_members"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_helpful_marks" ADD CONSTRAINT "community_helpful_marks_entry_id_community_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."community_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_helpful_marks" ADD CONSTRAINT "community_helpful_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_reports" ADD CONSTRAINT "community_reports_entry_id_community_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."community_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "community_reports" ADD CONSTRAINT "community_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_photos" ADD CONSTRAINT "deal_photos_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_records" ADD CONSTRAINT "deal_records_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_worksheets" ADD CONSTRAINT "deal_worksheets_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_assumptions" ADD CONSTRAINT "member_assumptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rehab_templates" ADD CONSTRAINT "rehab_templates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remembered_mappings" ADD CONSTRAINT "remembered_mappings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buy_boxes" ADD CONSTRAINT "buy_boxes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_scopes" ADD CONSTRAINT "lead_scopes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_values" ADD CONSTRAINT "listing_values_scope_key_lead_scopes_key_fk" FOREIGN KEY ("scope_key") REFERENCES "public"."lead_scopes"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_conditions" ADD CONSTRAINT "application_conditions_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_documents" ADD CONSTRAINT "application_documents_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_events" ADD CONSTRAINT "application_events_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_events" ADD CONSTRAINT "application_events_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_messages" ADD CONSTRAINT "application_messages_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_messages" ADD CONSTRAINT "application_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_notes" ADD CONSTRAINT "application_notes_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_notes" ADD CONSTRAINT "application_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_snapshots" ADD CONSTRAINT "application_snapshots_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_terms" ADD CONSTRAINT "application_terms_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_words" ADD CONSTRAINT "application_words_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_expert_id_users_id_fk" FOREIGN KEY ("expert_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expert_turns" ADD CONSTRAINT "expert_turns_expert_id_users_id_fk" FOREIGN KEY ("expert_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "datasets" ADD CONSTRAINT "datasets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "valuation_models" ADD CONSTRAINT "valuation_models_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_codes_by_user" ON "account_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_role" ON "users" USING btree ("role");--> statement-breakpoint
CREATE INDEX "community_blocks_by_blocked" ON "community_blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "community_entries_by_post" ON "community_entries" USING btree ("post_id","position");--> statement-breakpoint
CREATE INDEX "community_entries_by_state" ON "community_entries" USING btree ("state","post_id","position");--> statement-breakpoint
CREATE INDEX "community_entries_by_author" ON "community_entries" USING btree ("author_id","post_id","position");--> statement-breakpoint
CREATE INDEX "community_marks_by_user" ON "community_helpful_marks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "community_reports_by_user" ON "community_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "community_reports_open" ON "community_reports" USING btree ("is_open","created_at");--> statement-breakpoint
CREATE INDEX "deals_by_user" ON "deals" USING btree ("user_id","updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "rehab_templates_by_name" ON "rehab_templates" USING btree ("user_id","name");--> statement-breakpoint
CREATE INDEX "remembered_mappings_by_owner" ON "remembered_mappings" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_by_user" ON "uploads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "audit_log_by_subject" ON "audit_log" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "audit_log_by_action" ON "audit_log" USING btree ("action","id");--> statement-breakpoint
CREATE INDEX "jobs_by_due" ON "jobs" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "outbox_by_user" ON "outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "throttles_by_reset" ON "throttles" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "leads_by_deal" ON "leads" USING btree ("deal_id") WHERE deal_id is not null;--> statement-breakpoint
CREATE INDEX "listing_values_by_zip" ON "listing_values" USING btree ("scope_key","zip");--> statement-breakpoint
CREATE INDEX "listing_values_by_cell" ON "listing_values" USING btree ("scope_key","cell");--> statement-breakpoint
CREATE INDEX "events_by_application" ON "application_events" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "events_by_person" ON "application_events" USING btree ("person_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_by_number" ON "application_messages" USING btree ("application_id","number");--> statement-breakpoint
CREATE INDEX "messages_by_sender" ON "application_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "notes_by_author" ON "application_notes" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "terms_by_version" ON "application_terms" USING btree ("application_id","version");--> statement-breakpoint
CREATE INDEX "application_words_by_word" ON "application_words" USING btree ("word","application_id");--> statement-breakpoint
CREATE INDEX "applications_by_user" ON "applications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "applications_by_deal" ON "applications" USING btree ("deal_id");--> statement-breakpoint
CREATE INDEX "applications_by_closed" ON "applications" USING btree ("closed_at");--> statement-breakpoint
CREATE INDEX "queue_by_age" ON "applications" USING btree ("status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "queue_by_closing" ON "applications" USING btree ("status","closing_date","id");--> statement-breakpoint
CREATE INDEX "expert_queue_by_age" ON "applications" USING btree ("expert_id","status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "expert_queue_by_closing" ON "applications" USING btree ("expert_id","status","closing_date","id");--> statement-breakpoint
CREATE INDEX "queue_unread" ON "applications" USING btree ("status","submitted_at","id") WHERE staff_unread > 0;--> statement-breakpoint
CREATE INDEX "expert_queue_unread" ON "applications" USING btree ("expert_id","status","submitted_at","id") WHERE staff_unread > 0;--> statement-breakpoint
CREATE INDEX "address_terms_by_term" ON "address_terms" USING btree ("term","key_prefix","dataset_id");--> statement-breakpoint
CREATE INDEX "address_terms_by_dataset" ON "address_terms" USING btree ("dataset_id");--> statement-breakpoint
CREATE INDEX "cell_counts_by_dataset" ON "cell_counts" USING btree ("dataset_id");--> statement-breakpoint
CREATE INDEX "datasets_by_owner" ON "datasets" USING btree ("owner_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "datasets_once_per_owner" ON "datasets" USING btree ("owner_id","fingerprint") WHERE status = 'ready';--> statement-breakpoint
CREATE UNIQUE INDEX "datasets_shared_once" ON "datasets" USING btree ("fingerprint") WHERE status = 'ready' and owner_id is null;--> statement-breakpoint
CREATE INDEX "home_records_comps" ON "home_records" USING btree ("cell","home_type","sale_date","dataset_id","lat","lng","beds","baths","sqft","sale_price","has_sibling","lot_sqft","year_built","property_id","address") WHERE cell is not null;--> statement-breakpoint
CREATE INDEX "home_records_by_property" ON "home_records" USING btree ("property_id","sale_date","dataset_id","sale_price");--> statement-breakpoint
CREATE INDEX "home_records_by_dataset" ON "home_records" USING btree ("dataset_id","id");--> statement-breakpoint
CREATE INDEX "home_records_by_address" ON "home_records" USING btree ("address_key") WHERE address_key is not null;--> statement-breakpoint
CREATE INDEX "home_records_by_parcel" ON "home_records" USING btree ("parcel_key") WHERE parcel_key is not null;--> statement-breakpoint
CREATE INDEX "home_records_listings" ON "home_records" USING btree ("dataset_id","id") WHERE listing_status is not null;--> statement-breakpoint
CREATE INDEX "parcel_points_by_parcel" ON "parcel_points" USING btree ("dataset_id","parcel_key");--> statement-breakpoint
CREATE INDEX "zip_centers_by_zip" ON "zip_centers" USING btree ("zip");--> statement-breakpoint
CREATE INDEX "zip_centers_by_dataset" ON "zip_centers" USING btree ("dataset_id");--> statement-breakpoint
CREATE INDEX "valuation_models_by_owner" ON "valuation_models" USING btree ("owner_id");