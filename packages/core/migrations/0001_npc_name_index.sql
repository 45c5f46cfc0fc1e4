DROP INDEX `npcs_campaign_id`;--> statement-breakpoint
CREATE INDEX `npcs_campaign_id_name` ON `npcs` (`campaign_id`,"name" COLLATE NOCASE);