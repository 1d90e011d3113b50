CREATE TABLE `account_codes` (
	`hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`purpose` text NOT NULL,
	`sent_to` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `account_codes_by_user` ON `account_codes` (`user_id`);--> statement-breakpoint
CREATE TABLE `account_policies` (
	`name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `familiar_clients` (
	`user_id` text NOT NULL,
	`hash` text NOT NULL,
	`expires_at` text NOT NULL,
	PRIMARY KEY(`user_id`, `hash`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `second_factors` (
	`user_id` text PRIMARY KEY NOT NULL,
	`key` text NOT NULL,
	`is_on` integer NOT NULL,
	`begun_in_session` text NOT NULL,
	`last_step` integer NOT NULL,
	`recovery_hashes` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`device_name` text NOT NULL,
	`passed_second_factor` integer NOT NULL,
	`created_at` text NOT NULL,
	`last_seen_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`email_confirmed` integer DEFAULT false NOT NULL,
	`password_hash` text NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`role` text DEFAULT 'member' NOT NULL,
	`is_active` integer DEFAULT true NOT NULL,
	`state` text NOT NULL,
	`flips_completed` integer NOT NULL,
	`muted_topics` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "users_role" CHECK(role in ('member', 'expert', 'admin'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE INDEX `users_by_role` ON `users` (`role`);--> statement-breakpoint
CREATE TABLE `community_blocks` (
	`user_id` text NOT NULL,
	`blocked_id` text NOT NULL,
	PRIMARY KEY(`user_id`, `blocked_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`blocked_id`) REFERENCES `community_members`(`user_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `community_blocks_by_blocked` ON `community_blocks` (`blocked_id`);--> statement-breakpoint
CREATE TABLE `community_members` (
	`user_id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`terms_accepted_at` text NOT NULL,
	`is_suspended` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `community_entries` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`post_id` text,
	`author_id` text NOT NULL,
	`state` text DEFAULT '' NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`body` text NOT NULL,
	`deal` text,
	`hidden_address` text,
	`arv` integer,
	`is_sample` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`edited_at` text,
	FOREIGN KEY (`post_id`) REFERENCES `community_entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `community_members`(`user_id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "community_entries_kind" CHECK((post_id is null) = (title <> ''))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `community_entries_id_unique` ON `community_entries` (`id`);--> statement-breakpoint
CREATE INDEX `community_entries_by_post` ON `community_entries` (`post_id`,`position`);--> statement-breakpoint
CREATE INDEX `community_entries_by_state` ON `community_entries` (`state`,`post_id`,`position`);--> statement-breakpoint
CREATE INDEX `community_entries_by_author` ON `community_entries` (`author_id`,`post_id`,`position`);--> statement-breakpoint
CREATE TABLE `community_helpful_marks` (
	`entry_id` text NOT NULL,
	`user_id` text NOT NULL,
	PRIMARY KEY(`entry_id`, `user_id`),
	FOREIGN KEY (`entry_id`) REFERENCES `community_entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `community_marks_by_user` ON `community_helpful_marks` (`user_id`);--> statement-breakpoint
CREATE TABLE `community_reports` (
	`entry_id` text NOT NULL,
	`user_id` text NOT NULL,
	`reason` text NOT NULL,
	`note` text NOT NULL,
	`reported_text` text NOT NULL,
	`is_open` integer NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`entry_id`, `user_id`),
	FOREIGN KEY (`entry_id`) REFERENCES `community_entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `community_reports_by_user` ON `community_reports` (`user_id`);--> statement-breakpoint
CREATE INDEX `community_reports_open` ON `community_reports` (`is_open`,`created_at`);--> statement-breakpoint
CREATE TABLE `deal_photos` (
	`deal_id` text NOT NULL,
	`id` text NOT NULL,
	`file_key` text NOT NULL,
	`added_at` text NOT NULL,
	PRIMARY KEY(`deal_id`, `id`),
	FOREIGN KEY (`deal_id`) REFERENCES `deals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deal_records` (
	`deal_id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`notes` text NOT NULL,
	`actual_rehab` integer,
	`actual_months` integer,
	`actual_sale_price` integer,
	FOREIGN KEY (`deal_id`) REFERENCES `deals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deal_worksheets` (
	`deal_id` text PRIMARY KEY NOT NULL,
	`worksheet` text NOT NULL,
	FOREIGN KEY (`deal_id`) REFERENCES `deals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deals` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`version` integer NOT NULL,
	`status` text NOT NULL,
	`property_id` text,
	`label` text NOT NULL,
	`is_sample` integer NOT NULL,
	`dated_as_of` text,
	`purchase_price` integer,
	`rehab_total` integer NOT NULL,
	`arv_computed` integer,
	`arv` integer,
	`profit` integer,
	`roi_pct` real,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "deals_status" CHECK(status in ('draft', 'saved', 'archived'))
);
--> statement-breakpoint
CREATE INDEX `deals_by_user` ON `deals` (`user_id`,`updated_at`);--> statement-breakpoint
CREATE TABLE `member_assumptions` (
	`user_id` text PRIMARY KEY NOT NULL,
	`buy_closing_pct` real NOT NULL,
	`holding_pct` real NOT NULL,
	`selling_pct` real NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `rehab_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`name` text NOT NULL,
	`items` text NOT NULL,
	`contingency_pct` real NOT NULL,
	`sized_for` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rehab_templates_by_name` ON `rehab_templates` (`user_id`,`name`);--> statement-breakpoint
CREATE TABLE `remembered_mappings` (
	`key` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`mapping` text NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `remembered_mappings_by_owner` ON `remembered_mappings` (`owner_id`);--> statement-breakpoint
CREATE TABLE `uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`is_shared` integer NOT NULL,
	`file_name` text NOT NULL,
	`size` integer NOT NULL,
	`part_keys` text NOT NULL,
	`choices` text NOT NULL,
	`status` text NOT NULL,
	`run` integer DEFAULT 0 NOT NULL,
	`starts` integer DEFAULT 0 NOT NULL,
	`progress` real DEFAULT 0 NOT NULL,
	`preview` text,
	`error` text,
	`was_already_imported` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "uploads_status" CHECK("uploads"."status" in ('reading', 'previewed', 'importing', 'imported', 'failed'))
);
--> statement-breakpoint
CREATE INDEX `uploads_by_user` ON `uploads` (`user_id`);--> statement-breakpoint
CREATE TABLE `audit_log` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`actor_id` text,
	`action` text NOT NULL,
	`subject_id` text,
	`details` text NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audit_log_by_subject` ON `audit_log` (`subject_id`);--> statement-breakpoint
CREATE INDEX `audit_log_by_action` ON `audit_log` (`action`,`id`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`name` text NOT NULL,
	`key` text NOT NULL,
	`input` text,
	`due_at` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`failures` integer DEFAULT 0 NOT NULL,
	`lease_id` text,
	`leased_until` text,
	PRIMARY KEY(`name`, `key`)
);
--> statement-breakpoint
CREATE INDEX `jobs_by_due` ON `jobs` (`due_at`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`recipient` text NOT NULL,
	`subject` text NOT NULL,
	`text_body` text NOT NULL,
	`html_body` text NOT NULL,
	`unsubscribe_url` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`failed_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_by_user` ON `outbox` (`user_id`);--> statement-breakpoint
CREATE TABLE `secrets` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `throttles` (
	`key` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL,
	`resets_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `throttles_by_reset` ON `throttles` (`resets_at`);--> statement-breakpoint
CREATE TABLE `buy_boxes` (
	`user_id` text PRIMARY KEY NOT NULL,
	`criteria` text NOT NULL,
	`alerts_on` integer NOT NULL,
	`unsubscribe_token` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`scanned_stamp` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `buy_boxes_unsubscribeToken_unique` ON `buy_boxes` (`unsubscribe_token`);--> statement-breakpoint
CREATE TABLE `lead_runs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`trigger` text NOT NULL,
	`status` text NOT NULL,
	`listings_valued` integer DEFAULT 0 NOT NULL,
	`boxes_scanned` integer DEFAULT 0 NOT NULL,
	`leads_found` integer DEFAULT 0 NOT NULL,
	`digests_queued` integer DEFAULT 0 NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text
);
--> statement-breakpoint
CREATE TABLE `lead_scopes` (
	`key` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`stamp` text,
	`zips` text NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `lead_scopes_ownerId_unique` ON `lead_scopes` (`owner_id`);--> statement-breakpoint
CREATE TABLE `leads` (
	`user_id` text NOT NULL,
	`property_id` text NOT NULL,
	`found_at` text,
	`dismissed_at` text,
	`dismissed_home` text,
	`deal_id` text,
	PRIMARY KEY(`user_id`, `property_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`deal_id`) REFERENCES `deals`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `leads_by_deal` ON `leads` (`deal_id`) WHERE deal_id is not null;--> statement-breakpoint
CREATE TABLE `listing_values` (
	`scope_key` text NOT NULL,
	`property_id` text NOT NULL,
	`zip` text,
	`cell` integer,
	`home` text,
	`renovated` integer,
	`checked_stamp` text,
	PRIMARY KEY(`scope_key`, `property_id`),
	FOREIGN KEY (`scope_key`) REFERENCES `lead_scopes`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `listing_values_by_zip` ON `listing_values` (`scope_key`,`zip`);--> statement-breakpoint
CREATE INDEX `listing_values_by_cell` ON `listing_values` (`scope_key`,`cell`);--> statement-breakpoint
CREATE TABLE `application_conditions` (
	`application_id` text NOT NULL,
	`id` text NOT NULL,
	`text` text NOT NULL,
	`document_kind` text,
	`state` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`application_id`, `id`),
	FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `application_documents` (
	`application_id` text NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`file_key` text NOT NULL,
	`file_name` text NOT NULL,
	`content_type` text NOT NULL,
	`byte_count` integer NOT NULL,
	`side` text NOT NULL,
	`uploaded_at` text NOT NULL,
	PRIMARY KEY(`application_id`, `id`),
	FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `application_events` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`application_id` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`person_id` text,
	`at` text NOT NULL,
	FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `events_by_application` ON `application_events` (`application_id`);--> statement-breakpoint
CREATE INDEX `events_by_person` ON `application_events` (`person_id`);--> statement-breakpoint
CREATE TABLE `application_messages` (
	`application_id` text NOT NULL,
	`id` text NOT NULL,
	`number` integer NOT NULL,
	`side` text NOT NULL,
	`sender_id` text,
	`body` text NOT NULL,
	`sent_at` text NOT NULL,
	PRIMARY KEY(`application_id`, `id`),
	FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sender_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_by_number` ON `application_messages` (`application_id`,`number`);--> statement-breakpoint
CREATE INDEX `messages_by_sender` ON `application_messages` (`sender_id`);--> statement-breakpoint
CREATE TABLE `application_notes` (
	`application_id` text NOT NULL,
	`id` text NOT NULL,
	`author_id` text,
	`body` text NOT NULL,
	`written_at` text NOT NULL,
	PRIMARY KEY(`application_id`, `id`),
	FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `notes_by_author` ON `application_notes` (`author_id`);--> statement-breakpoint
CREATE TABLE `application_snapshots` (
	`application_id` text PRIMARY KEY NOT NULL,
	`valuation` text NOT NULL,
	`worksheet` text NOT NULL,
	FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `application_terms` (
	`application_id` text NOT NULL,
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`product_id` text,
	`product_name` text,
	`loan_amount` integer NOT NULL,
	`rate_pct` real NOT NULL,
	`points` real NOT NULL,
	`fees` integer NOT NULL,
	`term_months` integer NOT NULL,
	`note` text NOT NULL,
	`is_sample` integer NOT NULL,
	`issued_at` text NOT NULL,
	`valid_through` text NOT NULL,
	PRIMARY KEY(`application_id`, `id`),
	FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `terms_by_version` ON `application_terms` (`application_id`,`version`);--> statement-breakpoint
CREATE TABLE `application_words` (
	`application_id` text NOT NULL,
	`word` text NOT NULL,
	PRIMARY KEY(`application_id`, `word`),
	FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `application_words_by_word` ON `application_words` (`word`,`application_id`);--> statement-breakpoint
CREATE TABLE `applications` (
	`id` text PRIMARY KEY NOT NULL,
	`reference` text NOT NULL,
	`user_id` text,
	`deal_id` text,
	`expert_id` text,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`borrower_name` text NOT NULL,
	`address` text NOT NULL,
	`loan_amount` integer,
	`closing_date` text NOT NULL,
	`buy_closing_pct` real DEFAULT 2 NOT NULL,
	`is_sample_home` integer NOT NULL,
	`is_sample_product` integer DEFAULT false NOT NULL,
	`borrower_unread` integer DEFAULT 0 NOT NULL,
	`staff_unread` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	`submitted_at` text,
	`updated_at` text NOT NULL,
	`closed_at` text,
	`answers` text NOT NULL,
	`consent` text,
	`pricing` text,
	`decline` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`deal_id`) REFERENCES `deals`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`expert_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "applications_status" CHECK(status in ('draft', 'submitted', 'in_review', 'pre_approved', 'conditionally_approved', 'funded', 'declined', 'withdrawn')),
	CONSTRAINT "applications_submitted" CHECK((status = 'draft') = (submitted_at is null)),
	CONSTRAINT "applications_not_own_file" CHECK(expert_id <> user_id),
	CONSTRAINT "applications_decline_on_record" CHECK(status <> 'declined' or decline is not null),
	CONSTRAINT "applications_kept_only_when_closed" CHECK(user_id is not null or closed_at is not null)
);
--> statement-breakpoint
CREATE INDEX `applications_by_user` ON `applications` (`user_id`);--> statement-breakpoint
CREATE INDEX `applications_by_deal` ON `applications` (`deal_id`);--> statement-breakpoint
CREATE INDEX `applications_by_closed` ON `applications` (`closed_at`);--> statement-breakpoint
CREATE INDEX `queue_by_age` ON `applications` (`status`,`submitted_at`,`id`);--> statement-breakpoint
CREATE INDEX `queue_by_closing` ON `applications` (`status`,`closing_date`,`id`);--> statement-breakpoint
CREATE INDEX `expert_queue_by_age` ON `applications` (`expert_id`,`status`,`submitted_at`,`id`);--> statement-breakpoint
CREATE INDEX `expert_queue_by_closing` ON `applications` (`expert_id`,`status`,`closing_date`,`id`);--> statement-breakpoint
CREATE INDEX `queue_unread` ON `applications` (`status`,`submitted_at`,`id`) WHERE staff_unread > 0;--> statement-breakpoint
CREATE INDEX `expert_queue_unread` ON `applications` (`expert_id`,`status`,`submitted_at`,`id`) WHERE staff_unread > 0;--> statement-breakpoint
CREATE TABLE `expert_turns` (
	`expert_id` text PRIMARY KEY NOT NULL,
	`turn` integer NOT NULL,
	FOREIGN KEY (`expert_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `lender_details` (
	`id` integer PRIMARY KEY NOT NULL,
	`details` text NOT NULL,
	CONSTRAINT "lender_details_single" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `loan_products` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`name` text NOT NULL,
	`max_ltc_pct` real NOT NULL,
	`max_arv_pct` real NOT NULL,
	`rate_pct` real NOT NULL,
	`points` real NOT NULL,
	`fixed_fees` integer NOT NULL,
	`min_flips` integer NOT NULL,
	`min_credit_band` text NOT NULL,
	`term_months` integer NOT NULL,
	`min_loan` integer NOT NULL,
	`max_loan` integer,
	`states` text NOT NULL,
	`active` integer NOT NULL,
	`is_sample` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `address_terms` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`dataset_id` integer NOT NULL,
	`term` text NOT NULL,
	`key_prefix` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `address_terms_by_term` ON `address_terms` (`term`,`key_prefix`,`dataset_id`);--> statement-breakpoint
CREATE INDEX `address_terms_by_dataset` ON `address_terms` (`dataset_id`);--> statement-breakpoint
CREATE TABLE `cell_counts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`dataset_id` integer NOT NULL,
	`cell` integer NOT NULL,
	`sale_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `cell_counts_by_dataset` ON `cell_counts` (`dataset_id`);--> statement-breakpoint
CREATE TABLE `datasets` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`owner_id` text,
	`status` text NOT NULL,
	`name` text NOT NULL,
	`fingerprint` text NOT NULL,
	`is_sample` integer NOT NULL,
	`homes_from_id` integer,
	`points_from_id` integer,
	`imported_at` text NOT NULL,
	`touched_at` text NOT NULL,
	`first_sale_date` text,
	`last_sale_date` text,
	`made_from` text,
	`made_until` text,
	`places` text NOT NULL,
	`counts` text NOT NULL,
	`unplaced_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "datasets_status" CHECK(status in ('importing', 'ready', 'removed', 'retired', 'discarded'))
);
--> statement-breakpoint
CREATE INDEX `datasets_by_owner` ON `datasets` (`owner_id`,`status`);--> statement-breakpoint
CREATE UNIQUE INDEX `datasets_once_per_owner` ON `datasets` (`owner_id`,`fingerprint`) WHERE status = 'ready';--> statement-breakpoint
CREATE UNIQUE INDEX `datasets_shared_once` ON `datasets` (`fingerprint`) WHERE status = 'ready' and owner_id is null;--> statement-breakpoint
CREATE TABLE `home_records` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`dataset_id` integer NOT NULL,
	`property_id` text NOT NULL,
	`is_linked` integer NOT NULL,
	`parcel_key` text,
	`address_key` text,
	`address` text NOT NULL,
	`city` text,
	`state` text,
	`zip` text,
	`lat` real,
	`lng` real,
	`beds` integer,
	`baths` real,
	`sqft` integer,
	`lot_sqft` integer,
	`year_built` integer,
	`home_type` text,
	`source` text NOT NULL,
	`sale_price` integer,
	`sale_date` text,
	`is_non_market` integer NOT NULL,
	`has_sibling` integer NOT NULL,
	`cell` integer,
	`list_price` integer,
	`listing_status` text,
	`listed_on` text,
	`original_price` integer
);
--> statement-breakpoint
CREATE INDEX `home_records_comps` ON `home_records` (`cell`,`home_type`,`sale_date`,`dataset_id`,`lat`,`lng`,`beds`,`baths`,`sqft`,`sale_price`,`has_sibling`,`lot_sqft`,`year_built`,`property_id`,`address`) WHERE cell is not null;--> statement-breakpoint
CREATE INDEX `home_records_by_property` ON `home_records` (`property_id`,`sale_date`,`dataset_id`,`sale_price`);--> statement-breakpoint
CREATE INDEX `home_records_by_dataset` ON `home_records` (`dataset_id`,`id`);--> statement-breakpoint
CREATE INDEX `home_records_by_address` ON `home_records` (`address_key`) WHERE address_key is not null;--> statement-breakpoint
CREATE INDEX `home_records_by_parcel` ON `home_records` (`parcel_key`) WHERE parcel_key is not null;--> statement-breakpoint
CREATE INDEX `home_records_listings` ON `home_records` (`dataset_id`,`id`) WHERE listing_status is not null;--> statement-breakpoint
CREATE TABLE `parcel_points` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`dataset_id` integer NOT NULL,
	`parcel_key` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `parcel_points_by_parcel` ON `parcel_points` (`dataset_id`,`parcel_key`);--> statement-breakpoint
CREATE TABLE `zip_centers` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`dataset_id` integer NOT NULL,
	`zip` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`home_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `zip_centers_by_zip` ON `zip_centers` (`zip`);--> statement-breakpoint
CREATE INDEX `zip_centers_by_dataset` ON `zip_centers` (`dataset_id`);--> statement-breakpoint
CREATE TABLE `invitations` (
	`id` text PRIMARY KEY NOT NULL,
	`token_hash` text NOT NULL,
	`email` text,
	`role` text NOT NULL,
	`invited_by` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`invited_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "invitations_role" CHECK(role in ('expert', 'admin'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invitations_tokenHash_unique` ON `invitations` (`token_hash`);--> statement-breakpoint
CREATE UNIQUE INDEX `invitations_email_unique` ON `invitations` (`email`);--> statement-breakpoint
CREATE TABLE `valuation_models` (
	`key` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`version` integer NOT NULL,
	`model` text,
	`is_tested` integer NOT NULL,
	`accuracy` text,
	`fitted_at` text NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `valuation_models_by_owner` ON `valuation_models` (`owner_id`);