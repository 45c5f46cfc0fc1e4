import type { Combatant } from '../../../combat/index.ts';
import type { CombatantChanges } from '../../combatRules.ts';

export type MoraleTrigger = 'leaderDown' | 'halfDown' | 'badlyHurt';

export interface BrokenState {
  /** The face of the Broken roll. */
  face: number;
  /** The turns that it has yet to miss, or null if it does not return during a fight. */
  roundCount: number | null;
}

export interface PirateBorgStats {
  system: 'pirateborg';
  /** The hull tier of a ship. */
  armorTier: number;
  agility: number;
  morale: number | null;
  luck: number | null;
  isShip: boolean;
  isLeader: boolean;
  /** Why a morale test is due, if one is. */
  moraleTrigger: MoraleTrigger | null;
  broken: BrokenState | null;
}

export interface PirateBorgHit {
  /** A natural 20 to attack or a natural 1 to defend: double damage, and one armor tier lost. */
  isCritical: boolean;
  ignoresArmor: boolean;
  /** A ship's weapon hits a creature, or a creature's weapon hits a ship. */
  isCrossScale: boolean;
  /** Spends one Devil's Luck to take d6 less. */
  spendsLuck: boolean;
}

export type PirateBorgCombatAction =
  | { type: 'rollDamage'; name: string; dice: string; note?: string }
  | { type: 'fireBattery'; name: string; dice: string; count: number; crewSkill: number }
  | { type: 'repairShip'; crewSkill: number }
  | { type: 'showDefence'; dr: number }
  | { type: 'rollDefence' }
  | { type: 'rollMorale' }
  | { type: 'skipMorale' }
  | { type: 'rejoinFight' }
  | { type: 'rollReaction' }
  /** Without `face`, the app rolls the d6. */
  | { type: 'rollBroken'; face?: number }
  | { type: 'setLuck'; luck: number }
  | { type: 'setArmorTier'; armorTier: number }
  | { type: 'setLeader'; isLeader: boolean };

export type PirateBorgCombatant = Combatant<PirateBorgStats>;
export type PirateBorgChanges = CombatantChanges<PirateBorgStats, PirateBorgCombatAction>;
