import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { DEFAULT_GAME_SYSTEM_ID, type GameSystemId } from '../gameSystems/index.ts';
import { settingsTable } from './tables.ts';

export type Role = 'gm' | 'player';

export interface Settings {
  /** Null until the first run is complete. */
  role: Role | null;
  defaultSystem: GameSystemId;
  activeCampaignId: string | null;
}

const DEFAULT_SETTINGS: Settings = {
  role: null,
  defaultSystem: DEFAULT_GAME_SYSTEM_ID,
  activeCampaignId: null,
};

export async function getSettings(reader: Reader): Promise<Settings> {
  const [settings] = await reader.select().from(settingsTable);
  return settings ?? DEFAULT_SETTINGS;
}

export const updateSettings = defineCommand({
  topics: ['settings'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, changes: Partial<Settings>): Promise<void> {
    await transaction
      .insert(settingsTable)
      .values({ ...DEFAULT_SETTINGS, ...changes })
      .onConflictDoUpdate({ target: settingsTable.id, set: changes });
  },
});
