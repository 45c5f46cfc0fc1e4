import type { GameSystemId } from '@tableside/core/gameSystems';
import type { CharacterReader } from './characterReader.ts';
import { dnd5eCharacterReader } from './dnd5e.ts';
import { pirateBorgCharacterReader } from './pirateBorg.ts';

export const CHARACTER_READERS: Record<GameSystemId, CharacterReader> = {
  dnd5e: dnd5eCharacterReader,
  pirateborg: pirateBorgCharacterReader,
};
