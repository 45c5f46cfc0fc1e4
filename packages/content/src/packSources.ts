import type { GameSystemId } from '@tableside/core/gameSystems';
import { DND5E_MONSTERS } from './dnd5e/monsters/index.ts';
import { DND5E_TOOLKIT } from './dnd5e/toolkit.ts';
import type { PackSource } from './packSource.ts';
import { PIRATE_BORG_MONSTERS } from './pirateBorg/index.ts';
import { PIRATE_BORG_TOOLKIT } from './pirateBorg/toolkit.ts';

export const PACK_SOURCES: Readonly<Record<GameSystemId, PackSource>> = {
  dnd5e: { monsters: DND5E_MONSTERS, toolkit: DND5E_TOOLKIT },
  pirateborg: { monsters: PIRATE_BORG_MONSTERS, toolkit: PIRATE_BORG_TOOLKIT },
};
