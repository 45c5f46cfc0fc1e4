import type { GameSystemId } from '@tableside/core/gameSystems';
import { DND5E_MONSTERS } from './dnd5e/monsters/index.ts';
import type { PackSource } from './packSource.ts';
import { PIRATE_BORG_MONSTERS } from './pirateBorg/index.ts';

export const PACK_SOURCES: Readonly<Record<GameSystemId, PackSource>> = {
  dnd5e: { monsters: DND5E_MONSTERS },
  pirateborg: { monsters: PIRATE_BORG_MONSTERS },
};
