import type { GameSystemId, Statblock } from '@tableside/core/gameSystems';
import type { AskModel } from '../modes/common.ts';
import { generateDnd5eMonster } from './dnd5eMonster.ts';
import { generatePirateBorgMonster } from './pirateBorgMonster.ts';

export const MONSTER_GENERATORS: Record<
  GameSystemId,
  (prompt: string, askModel: AskModel) => Promise<Statblock>
> = { dnd5e: generateDnd5eMonster, pirateborg: generatePirateBorgMonster };
