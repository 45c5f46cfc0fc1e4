import type { Art } from '../art/index.ts';
import type { CombatantAction, CombatantStats, Roll } from '../gameSystems/index.ts';
import type { HitPoints } from './hitPoints.ts';

export type Side = 'party' | 'enemies';

/** What players see in place of a combatant's name, number and art. */
export interface Alias {
  name: string;
  art: Art;
}

/** Ends a condition at the `boundary` of a turn of the combatant with `combatantId`. */
export interface ConditionExpiry {
  combatantId: string;
  boundary: 'start' | 'end';
  /** The number of that combatant's turns that have yet to start. */
  turnCount: number;
}

export interface AppliedCondition {
  name: string;
  /** Null lasts until the GM removes it. */
  expiry: ConditionExpiry | null;
}

export type CombatantStatus = 'stable' | 'dead' | 'fled' | 'surrendered';

/** What a fight can change about a character, as the party stores it. */
export interface CharacterState {
  hp: number;
  conditions: string[];
  stats: CombatantStats;
}

export interface Combatant<Stats = CombatantStats> extends HitPoints {
  id: string;
  /** A lair row is a reminder in the turn order. It has no HP and is never revealed. */
  refType: 'pc' | 'monster' | 'lair';
  /** The id of the character or monster. Null for a combatant without a sheet or statblock. */
  refId: string | null;
  name: string;
  /** Distinguishes combatants with the same `name`. It never changes. */
  number: number | null;
  art: Art;
  stats: Stats;
  side: Side;
  initiative: number;
  conditions: readonly AppliedCondition[];
  status: CombatantStatus | null;
  revealed: boolean;
  /** Sets `revealed` when its next turn starts. */
  isRevealedOnTurn: boolean;
  alias: Alias | null;
  /** The state in which a character joined the fight. */
  initialState?: CharacterState;
}

export interface Turn {
  round: number;
  activeCombatantId: string | null;
}

export interface PlayerTurn extends Turn {
  /** The order of the rows during that turn, if a new round has changed it since. */
  combatantIds?: readonly string[];
}

export interface SideInitiative {
  roll: number;
  firstSide: Side;
}

export interface CombatRoll extends Roll<CombatantAction> {
  combatantId: string;
}

export interface Combat extends Turn {
  /** The name of the encounter that started the fight. */
  name: string | null;
  /** In turn order. */
  combatants: readonly Combatant[];
  /** Null while each combatant acts on its own initiative. */
  sideInitiative: SideInitiative | null;
  /** The most recent turn of a revealed combatant. Players see it in place of a hidden turn. */
  playerTurn: PlayerTurn;
  /** The rolls of the action that produced this state. */
  rolls: readonly CombatRoll[];
}

/** Round 0 means that the fight has not started. */
export const EMPTY_COMBAT: Combat = {
  name: null,
  round: 0,
  activeCombatantId: null,
  combatants: [],
  sideInitiative: null,
  playerTurn: { round: 0, activeCombatantId: null },
  rolls: [],
};

export function formatCombatantName({ name, number }: Pick<Combatant, 'name' | 'number'>): string {
  return number === null ? name : `${name} ${number}`;
}

export function findCombatant(combat: Combat, combatantId: string | null): Combatant | undefined {
  return combat.combatants.find(({ id }) => id === combatantId);
}

export function findActiveCombatant(combat: Combat): Combatant | undefined {
  return findCombatant(combat, combat.activeCombatantId);
}

export function isCreature({ refType }: Combatant): boolean {
  return refType !== 'lair';
}

/** A defeated combatant takes no more turns. A character at 0 HP takes them until it is dead. */
export function isDefeated({ refType, hp, status }: Combatant): boolean {
  return refType === 'monster' ? hp === 0 || status !== null : status === 'dead';
}
