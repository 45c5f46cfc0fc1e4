import type { Art } from '../art/index.ts';
import type { CombatantStats } from '../gameSystems/index.ts';
import type { HitPoints } from './hitPoints.ts';

export interface Combatant extends HitPoints {
  id: string;
  refType: 'pc' | 'monster';
  /** Null for a combatant that was added by name and HP. */
  refId: string | null;
  name: string;
  /** Distinguishes combatants with the same `name`. It never changes. */
  number: number | null;
  art: Art;
  stats: CombatantStats;
  initiative: number;
  revealed: boolean;
}

export interface Turn {
  round: number;
  activeCombatantId: string | null;
}

export interface Combat extends Turn {
  /** In turn order. */
  combatants: readonly Combatant[];
  /** The most recent turn of a revealed combatant. Players see it in place of a hidden turn. */
  playerTurn: Turn;
}

/** Round 0 means that the fight has not started. */
export const EMPTY_COMBAT: Combat = {
  round: 0,
  activeCombatantId: null,
  combatants: [],
  playerTurn: { round: 0, activeCombatantId: null },
};

export function formatCombatantName({ name, number }: Pick<Combatant, 'name' | 'number'>): string {
  return number === null ? name : `${name} ${number}`;
}
