import { createRandomArt } from '@tableside/core/art';
import type { NpcDraft } from '@tableside/core/npcs';
import { createDieRoller } from '@tableside/core/random';
import { generateNpc } from '@tableside/core/toolkit';
import { useGameSystem, useServices } from '../../hooks/index.ts';
import { useGenerator } from '../toolkit/packHooks.ts';

/** Returns a function that rolls an NPC with a portrait, or null while the generator loads. */
export function useNpcGenerator(): (() => NpcDraft) | null {
  const generator = useGenerator('npc');
  const { random } = useServices();
  const { characterArtOptions } = useGameSystem();
  if (!generator) return null;

  return () => ({
    ...generateNpc(generator, createDieRoller(random)),
    art: createRandomArt(random, characterArtOptions),
  });
}
