import type { Combatant, CombatantStatus, Side } from '../combat/index.ts';
import type { DiceRoll } from '../dice/index.ts';
import type { RollDie } from '../random/index.ts';
import type { TypedDamage } from './typedDamage.ts';

export interface LabelledValue {
  label: string;
  value: string;
}

/** A button that performs one of a game system's actions. */
export interface ActionChip<Action> {
  label: string;
  detail?: string;
  /** The feature has no use left. */
  isSpent?: boolean;
  action: Action;
}

/** A button that shows further chips. */
export interface ChipGroup<Action> {
  label: string;
  chips: ActionChip<Action>[];
}

export type QuickRollChip<Action> = ActionChip<Action> | ChipGroup<Action>;

/** One number of a roll: `formula` "d20 (14) + 4", `total` 18 and `label` "to hit". */
export interface RollPart {
  formula: string;
  total: number;
  label: string;
  isDamage?: boolean;
  /** Absent for a number that was entered or calculated. */
  roll?: DiceRoll;
}

export interface RolledDamage extends TypedDamage {
  isCritical: boolean;
  /** The saving throw that reduces it. */
  save?: { ability: string; dc: number; isHalfOnSuccess: boolean };
}

/** A result that players do not see unless the GM shows it. */
export interface Roll<Action> {
  title: string;
  parts: RollPart[];
  outcome?: string;
  /** The GM has already seen it, so the tracker does not show it again. */
  isLogOnly?: boolean;
  /** What the damage sheet offers to enter. */
  damage?: RolledDamage;
  /** Ways to roll it again, such as with advantage. */
  rerolls?: ActionChip<Action>[];
}

export interface CombatantChanges<Stats, Action> extends Partial<Combatant<Stats>> {
  rolls?: Roll<Action>[];
}

export interface Prompt<Action> {
  title: string;
  choices: ActionChip<Action>[];
  /** One answer applies to every combatant whose prompt has the same `title`. */
  isShared?: boolean;
}

export interface CombatantTag {
  label: string;
  color: 'condition' | 'danger' | 'warning' | 'info' | 'accent';
}

export interface ConditionDefinition {
  name: string;
  rules: readonly string[];
}

/** A state at 0 HP that outlasts a fight. The party stores `name` among a character's conditions. */
export interface ZeroHpCondition<Stats> {
  name: string;
  appliesTo(combatant: Combatant<Stats>): boolean;
  /** With `stats`, what the character has when it joins the next fight. */
  status?: CombatantStatus;
  stats: Partial<Stats>;
}

export interface SideInitiativeRule {
  dieSideCount: number;
  getFirstSide(roll: number): Side;
  describeRoll(roll: number): string;
}

/**
 * A game system's part of a fight. Every method is pure, given its `rollDie`. A `Hit` holds the
 * circumstances in which one target takes damage.
 */
export interface CombatRules<Sheet, Statblock, Stats, Action, Hit> {
  readonly sideLabels: Record<Side, string>;
  /** Names the individual roll: "d6 + Agility". */
  readonly initiativeLabel: string;
  readonly sideInitiative: SideInitiativeRule | null;
  readonly hasLairActions: boolean;
  /** Conditions that the tracker offers besides those of the content pack. */
  readonly extraConditions: readonly ConditionDefinition[];
  /** Returns the fields of `target` without the effects that end when it gains `conditionName`. */
  endInterruptedEffects(
    target: Combatant<Stats>,
    conditionName: string,
  ): Pick<Combatant<Stats>, 'conditions' | 'stats'>;
  isImmuneToCondition(stats: Stats, conditionName: string): boolean;
  rollsInitiativeEachRound(stats: Stats): boolean;
  getHitDice(statblock: Statblock): string | null;

  readonly defaultHit: Hit;
  /** Returns the damage that remains of `amount` after saves, defences or armor. */
  adjustDamage(
    target: Combatant<Stats>,
    amount: number,
    hit: Hit,
    rollDie: RollDie,
  ): { amount: number; rolls: Roll<Action>[] };
  /** Returns what an adjusted `amount` changes besides HP. `target` has not lost them yet. */
  takeDamage(target: Combatant<Stats>, amount: number, hit: Hit): CombatantChanges<Stats, Action>;
  /** Returns `combatants` with their reactions to the damage dealt since `previousCombatants`. */
  reactToLosses(
    previousCombatants: readonly Combatant<Stats>[],
    combatants: readonly Combatant<Stats>[],
  ): readonly Combatant<Stats>[];
  clearZeroHpStats(stats: Stats): Stats;
  readonly zeroHpConditions: readonly ZeroHpCondition<Stats>[];

  startTurn(combatant: Combatant<Stats>, rollDie: RollDie): CombatantChanges<Stats, Action>;
  performAction(
    combatant: Combatant<Stats>,
    action: Action,
    rollDie: RollDie,
  ): CombatantChanges<Stats, Action>;
  findPrompt(combatant: Combatant<Stats>, isActive: boolean): Prompt<Action> | null;
  listTags(combatant: Combatant<Stats>): CombatantTag[];
  listChips(combatant: Combatant<Stats>, statblock: Statblock | null): QuickRollChip<Action>[];
  /** Names the chips of `listOffTurnChips`. */
  readonly offTurnTitle?: string;
  /** Lists what `combatant` can do during the turns of others. */
  listOffTurnChips(
    combatant: Combatant<Stats>,
    statblock: Statblock | null,
  ): QuickRollChip<Action>[];

  listRewards(
    defeatedEnemies: readonly Combatant<Stats>[],
    characterCount: number,
  ): LabelledValue[];
  /** Returns the index of the treasure table that suits `enemies`, if the tables have tiers. */
  getTreasureTierIndex?(enemies: readonly Combatant<Stats>[]): number;
  /** Copies the statistics that outlast a fight to `sheet`. */
  updateSheet(sheet: Sheet, stats: Stats): Sheet;
}
