import {
  DND5E_CHALLENGES,
  PIRATE_BORG_THREAT_BANDS,
  type GameSystemId,
  type Statblock,
} from '../../gameSystems/index.ts';
import type { RichTextBlock } from '../../richText/index.ts';
import { describeDnd5eStatblock } from './describeDnd5eStatblock.ts';
import { describePirateBorgStatblock } from './describePirateBorgStatblock.ts';

export * from './completeStatblock.ts';
export * from './monsterArt.ts';
export * from './monsterFormSchema.ts';

export const CHALLENGES_BY_SYSTEM: Record<GameSystemId, readonly string[]> = {
  dnd5e: DND5E_CHALLENGES,
  pirateborg: PIRATE_BORG_THREAT_BANDS,
};

/** Returns everything below the name, for both the GM's screen and the handout. */
export function describeStatblock(statblock: Statblock): RichTextBlock[] {
  return statblock.system === 'dnd5e'
    ? describeDnd5eStatblock(statblock)
    : describePirateBorgStatblock(statblock);
}
