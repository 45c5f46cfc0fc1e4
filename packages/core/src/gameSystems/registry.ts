import { z } from 'zod';
import { dnd5eCharacterSchema } from './dnd5e/character.ts';
import type { Dnd5eAction, Dnd5eHit, Dnd5eStats } from './dnd5e/combat/types.ts';
import type { Dnd5eDamageType } from './dnd5e/quickRolls.ts';
import { dnd5eStatblockSchema } from './dnd5e/statblock.ts';
import { dnd5e } from './dnd5e/system.ts';
import type { GameSystemDefinition } from './gameSystem.ts';
import type { GameSystemId } from './gameSystemId.ts';
import { pirateBorgCharacterSchema } from './pirateBorg/character.ts';
import type {
  PirateBorgCombatAction,
  PirateBorgHit,
  PirateBorgStats,
} from './pirateBorg/combat/types.ts';
import { pirateBorgStatblockSchema } from './pirateBorg/statblock.ts';
import { pirateBorg } from './pirateBorg/system.ts';

export const characterSheetSchema = z.discriminatedUnion('system', [
  dnd5eCharacterSchema,
  pirateBorgCharacterSchema,
]);
export type CharacterSheet = z.infer<typeof characterSheetSchema>;

export const statblockSchema = z.discriminatedUnion('system', [
  dnd5eStatblockSchema,
  pirateBorgStatblockSchema,
]);
export type Statblock = z.infer<typeof statblockSchema>;

export type CombatantStats = Dnd5eStats | PirateBorgStats;
export type CombatantAction = Dnd5eAction | PirateBorgCombatAction;
export type Hit = Dnd5eHit | PirateBorgHit;
/** Pirate Borg has no damage types. */
export type DamageType = Dnd5eDamageType;

/** Its methods accept only the sheets, statblocks and stats whose `system` is its `id`. */
export type GameSystem = GameSystemDefinition<
  CharacterSheet,
  Statblock,
  CombatantStats,
  CombatantAction,
  Hit
>;

const GAME_SYSTEMS: Record<GameSystemId, GameSystem> = { dnd5e, pirateborg: pirateBorg };

export function getGameSystem(systemId: GameSystemId): GameSystem {
  return GAME_SYSTEMS[systemId];
}

export function listGameSystems(): GameSystem[] {
  return Object.values(GAME_SYSTEMS);
}

/** Tells whether `conditionName` records a state that ends when the character regains HP. */
export function isZeroHpCondition(conditionName: string): boolean {
  return listGameSystems().some(({ combat }) =>
    combat.zeroHpConditions.some(({ name }) => name === conditionName),
  );
}
