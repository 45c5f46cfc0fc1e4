CREATE TABLE `active_alert` (
	`id` text PRIMARY KEY NOT NULL,
	`level` text NOT NULL,
	`speaker` text NOT NULL,
	`text` text NOT NULL,
	`dismiss_seconds` integer NOT NULL,
	`pushed_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `alert_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`level` text NOT NULL,
	`speaker` text NOT NULL,
	`text` text NOT NULL,
	`dismiss_seconds` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `campaign_exports` (
	`campaign_id` text PRIMARY KEY NOT NULL,
	`exported_at` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `assistant_exchanges` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`request_text` text NOT NULL,
	`result` text NOT NULL,
	`saved_record_id` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `assistant_exchanges_campaign_id` ON `assistant_exchanges` (`campaign_id`);--> statement-breakpoint
CREATE TABLE `custom_monsters` (
	`id` text PRIMARY KEY NOT NULL,
	`system` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`challenge` text NOT NULL,
	`art` text NOT NULL,
	`statblock` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `monster_pictures` (
	`monster_id` text PRIMARY KEY NOT NULL,
	`image_path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `break_participants` (
	`device_id` text PRIMARY KEY NOT NULL,
	`break_id` text NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `paired_devices`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`break_id`) REFERENCES `table_break`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `table_break` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`ends_at` integer NOT NULL,
	`is_over` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `campaigns` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`system` text NOT NULL,
	`cover` text NOT NULL,
	`created_at` integer NOT NULL,
	`last_played_at` integer
);
--> statement-breakpoint
CREATE TABLE `canvas_elements` (
	`scene_id` text NOT NULL,
	`id` text NOT NULL,
	`z_index` integer NOT NULL,
	`element` text NOT NULL,
	PRIMARY KEY(`scene_id`, `id`),
	FOREIGN KEY (`scene_id`) REFERENCES `scenes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `scenes` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`name` text NOT NULL,
	`live` integer NOT NULL,
	`is_selected` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scenes_campaign_id` ON `scenes` (`campaign_id`);--> statement-breakpoint
CREATE TABLE `character_links` (
	`device_id` text NOT NULL,
	`character_id` text NOT NULL,
	`initiative_request` text,
	PRIMARY KEY(`device_id`, `character_id`),
	FOREIGN KEY (`device_id`) REFERENCES `paired_devices`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`character_id`) REFERENCES `characters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `combat_revisions` (
	`campaign_id` text NOT NULL,
	`revision` integer NOT NULL,
	`is_undone` integer NOT NULL,
	`log` text NOT NULL,
	`party_changes` text NOT NULL,
	`combat` text,
	PRIMARY KEY(`campaign_id`, `revision`),
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `encounters` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`name` text NOT NULL,
	`entries` text NOT NULL,
	`absent_character_ids` text NOT NULL,
	`is_group_initiative` integer NOT NULL,
	`is_hp_rolled` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `encounters_campaign_id` ON `encounters` (`campaign_id`);--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`trial_started_at` integer NOT NULL,
	`trial_elapsed_ms` integer NOT NULL,
	`last_observed_at` integer NOT NULL,
	`max_observed_at` integer NOT NULL,
	`unlocked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shown_handouts` (
	`campaign_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`html` text NOT NULL,
	`art` text,
	`image_path` text,
	`page_index` integer NOT NULL,
	`page_count` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`title` text NOT NULL,
	`updated_at` integer NOT NULL,
	`plain_text` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `journal_entries_campaign_id` ON `journal_entries` (`campaign_id`,`updated_at`);--> statement-breakpoint
CREATE TABLE `loot_items` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`name` text NOT NULL,
	`qty` integer NOT NULL,
	`value` text NOT NULL,
	`notes` text NOT NULL,
	`claimed_by` text,
	`source` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`claimed_by`) REFERENCES `characters`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `loot_items_campaign_id` ON `loot_items` (`campaign_id`);--> statement-breakpoint
CREATE INDEX `loot_items_claimed_by` ON `loot_items` (`claimed_by`);--> statement-breakpoint
CREATE TABLE `messages` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`device_id` text NOT NULL,
	`sender` text NOT NULL,
	`text` text NOT NULL,
	`image` text,
	`handout_id` text,
	`sent_at` integer NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `paired_devices`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`handout_id`) REFERENCES `shared_handouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `messages_device_id` ON `messages` (`device_id`);--> statement-breakpoint
CREATE INDEX `messages_handout_id` ON `messages` (`handout_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `messages_device_id_id` ON `messages` (`device_id`,`id`);--> statement-breakpoint
CREATE TABLE `npcs` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`art` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `npcs_campaign_id` ON `npcs` (`campaign_id`);--> statement-breakpoint
CREATE TABLE `characters` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`sheet` text NOT NULL,
	`art` text NOT NULL,
	`hp` integer NOT NULL,
	`conditions` text NOT NULL,
	`source` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `characters_campaign_id` ON `characters` (`campaign_id`);--> statement-breakpoint
CREATE TABLE `safety_signals` (
	`id` text PRIMARY KEY NOT NULL,
	`device_id` text NOT NULL,
	`sender_name` text NOT NULL,
	`sent_at` integer NOT NULL,
	`acknowledged` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`role` text,
	`default_system` text NOT NULL,
	`active_campaign_id` text,
	FOREIGN KEY (`active_campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `shared_handouts` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`handout` text NOT NULL,
	`is_private` integer NOT NULL,
	`shared_at` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shared_handouts_campaign_id` ON `shared_handouts` (`campaign_id`,`is_private`);--> statement-breakpoint
CREATE TABLE `paired_devices` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`display_name` text NOT NULL,
	`device_token_hash` text NOT NULL,
	`paired_at` integer NOT NULL,
	`last_seen_at` integer NOT NULL,
	`removed_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `paired_devices_device_token_hash` ON `paired_devices` (`device_token_hash`);--> statement-breakpoint
CREATE TABLE `table_session` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`session_code` text NOT NULL,
	`port` integer NOT NULL,
	`host_preference` text,
	`is_blanked` integer NOT NULL,
	`paired_address` text,
	`started_at` integer
);
--> statement-breakpoint
CREATE TABLE `custom_roll_tables` (
	`id` text PRIMARY KEY NOT NULL,
	`campaign_id` text NOT NULL,
	`name` text NOT NULL,
	`content` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `toolkit_pins` (
	`system` text NOT NULL,
	`entry_id` text NOT NULL,
	`is_pinned` integer NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`system`, `entry_id`)
);
