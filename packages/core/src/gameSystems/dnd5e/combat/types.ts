import type { Combatant } from '../../../combat/index.ts';
import type { CombatantChanges } from '../../combatRules.ts';
import type { TypedDamage } from '../../typedDamage.ts';
import type { Dnd5eAbility } from '../abilities.ts';
import type { Dnd5eDamageType, Dnd5eQuickRolls, Dnd5eSavingThrow } from '../quickRolls.ts';

export const DND5E_DEFENSE_LEVELS = ['normal', 'resistant', 'immune', 'vulnerable'] as const;
export type Dnd5eDefenseLevel = (typeof DND5E_DEFENSE_LEVELS)[number];

export interface Dnd5eDefense {
  level: Dnd5eDefenseLevel;
  types: Dnd5eDamageType[];
  /** A `special` defence depends on something that only the GM can judge, and is not applied. */
  scope: 'always' | 'nonmagical' | 'special';
}

/** A feature with limited uses. */
export interface Dnd5eResource {
  name: string;
  maxCount: number;
  remainingCount: number;
  /** At the start of its owner's turn it refills always, on a d6 of this face or more, or never. */
  recharge: 'turn' | number | null;
}

export interface Dnd5eStats {
  system: 'dnd5e';
  ac: number | null;
  initMod: number;
  xp: number;
  saves: Record<Dnd5eAbility, number>;
  defenses: readonly Dnd5eDefense[];
  /** In lower case. */
  conditionImmunities: readonly string[];
  resources: readonly Dnd5eResource[];
  deathSuccesses: number;
  deathFailures: number;
  /** Set from the start of a dying character's turn until its death save is recorded. */
  isDeathSaveDue: boolean;
  /** The DC of each concentration save that has yet to be made, oldest first. */
  concentrationDcs: readonly number[];
}

export interface Dnd5eHit extends Omit<TypedDamage, 'amount'> {
  isMagical: boolean;
  /** It counts as two failed death saves at 0 HP. The amount already includes the extra dice. */
  isCritical: boolean;
  /** `saved` takes half damage, and `evaded` takes none. */
  save: 'failed' | 'saved' | 'evaded' | null;
  /** The total of the save, if the app rolled it. */
  saveTotal?: number;
  /** The save succeeded by spending a Legendary Resistance. */
  usesLegendaryResistance: boolean;
  /** Replaces the level that the target's defences give against a type. */
  defenseOverrides: Partial<Record<Dnd5eDamageType | 'untyped', Dnd5eDefenseLevel>>;
}

/** A save that every target of an effect makes. `success` is what passing it gives. */
export interface Dnd5eAreaSave extends Dnd5eSavingThrow {
  success: 'saved' | 'evaded';
}

export type Dnd5eRollMode = 'normal' | 'advantage' | 'disadvantage' | 'critical';

export interface Dnd5eFeatureAction {
  type: 'useFeature';
  name: string;
  rolls: Pick<Dnd5eQuickRolls, 'attackBonus' | 'damage' | 'savingThrows' | 'isHalfDamageOnSave'>;
  mode: Dnd5eRollMode;
  cost: { resourceName: string; count: number } | null;
}

export interface Dnd5eSaveAction {
  type: 'rollSave';
  ability: Dnd5eAbility;
  mode: Dnd5eRollMode;
}

export type Dnd5eAction =
  | Dnd5eFeatureAction
  | Dnd5eSaveAction
  /** Without `face`, the app rolls the d20. */
  | { type: 'rollDeathSave'; face?: number }
  | { type: 'addDeathSave'; isSuccess: boolean }
  | { type: 'setDeathSaves'; successCount: number; failureCount: number }
  | { type: 'resolveConcentration'; result: 'kept' | 'lost' | 'roll' }
  | { type: 'setResource'; name: string; remainingCount: number };

export type Dnd5eCombatant = Combatant<Dnd5eStats>;
export type Dnd5eChanges = CombatantChanges<Dnd5eStats, Dnd5eAction>;
