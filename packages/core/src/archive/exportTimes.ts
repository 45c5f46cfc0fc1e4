import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { campaignExportTable } from './tables.ts';

export type CampaignExport = typeof campaignExportTable.$inferSelect;

export function listCampaignExports(reader: Reader): Promise<CampaignExport[]> {
  return reader.select().from(campaignExportTable);
}

export const markCampaignExported = defineCommand({
  topics: ['campaigns'],
  isAllowedWhenLocked: true,
  async execute({ transaction, now }, campaignId: string): Promise<void> {
    await transaction
      .insert(campaignExportTable)
      .values({ campaignId, exportedAt: now })
      .onConflictDoUpdate({ target: campaignExportTable.campaignId, set: { exportedAt: now } });
  },
});
