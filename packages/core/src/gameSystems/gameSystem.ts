import type { z } from 'zod';
import type { Art, ArtOptions } from '../art/index.ts';
import type { RollDie } from '../random/index.ts';
import type { CombatRules } from './combatRules.ts';
import type { EncounterRating, MonsterGroup } from './encounterRating.ts';
import type { GameSystemId } from './gameSystemId.ts';
import type { PartyRules } from './partyRules.ts';

/** One input of a generated form. `path` is the dotted path of its value. */
export type FormField = { path: string; label: string } & (
  | { kind: 'text' }
  | { kind: 'multilineText' }
  | { kind: 'integer' }
  | { kind: 'modifier' }
  | { kind: 'choice'; options: readonly { value: string | number; label: string }[] }
);

export interface FormSection {
  title: string | null;
  fields: readonly FormField[];
}

/** A short statistic under a combatant's name. An `icon` replaces the label that `text` omits. */
export interface StatSummary {
  icon: 'shield' | null;
  text: string;
  accessibilityLabel: string;
  /** It is spent during play, so the tracker shows it as a tag. */
  isPool?: boolean;
}

/** Everything that differs between game systems. */
export interface GameSystemDefinition<Sheet, Statblock, Stats, Action, Hit> {
  readonly id: GameSystemId;
  readonly name: string;
  readonly tagline: string;
  readonly emblem: Art;
  readonly coverArtOptions: ArtOptions;
  readonly characterArtOptions: ArtOptions;

  readonly characterSchema: z.ZodType<Sheet, Sheet>;
  readonly characterForm: readonly FormSection[];
  readonly emptyCharacter: Sheet;
  readonly party: PartyRules<Sheet>;
  describeCharacter(sheet: Sheet): string;
  formatChallenge(challenge: string): string;

  /** The statistics of a combatant that was added by name and HP alone. */
  readonly defaultStats: Stats;
  createCharacterStats(sheet: Sheet): Stats;
  createMonsterStats(statblock: Statblock): Stats;
  summarizeStats(stats: Stats): StatSummary[];
  getInitiativeModifier(stats: Stats): number;
  rollInitiative(stats: Stats, rollDie: RollDie): number;
  readonly combat: CombatRules<Sheet, Statblock, Stats, Action, Hit>;
  /** `party` must not be empty. */
  rateEncounter(
    groups: readonly MonsterGroup<Statblock>[],
    party: readonly Sheet[],
  ): EncounterRating;
}
