export const GAME_SYSTEM_IDS = ['dnd5e', 'pirateborg'] as const;
export type GameSystemId = (typeof GAME_SYSTEM_IDS)[number];

export const DEFAULT_GAME_SYSTEM_ID: GameSystemId = 'dnd5e';

export function isGameSystemId(value: unknown): value is GameSystemId {
  return GAME_SYSTEM_IDS.some((systemId) => systemId === value);
}
