import { z } from 'zod';
import { artSchema } from '../art/index.ts';
import type { Monster, MonsterSummary } from '../content/index.ts';
import { statblockSchema, type GameSystemId } from '../gameSystems/index.ts';

/** A bundled or custom monster, as a list shows it. */
export interface BestiaryEntry extends MonsterSummary {
  system: GameSystemId;
  isCustom: boolean;
}

export type BestiaryMonster = BestiaryEntry & Monster;

export const customMonsterSchema = z.object({ statblock: statblockSchema, art: artSchema });
export type CustomMonsterValues = z.infer<typeof customMonsterSchema>;
