import { findNpc, listNpcs, type Npc } from '@tableside/core/npcs';
import { useTopicQuery } from '../../hooks/index.ts';
import { useAllRecords } from '../campaigns/records/useRecords.ts';

export function useNpcs(isEnabled = true): Npc[] | undefined {
  return useAllRecords('npcs', listNpcs, isEnabled);
}

/** Returns the NPC with `npcId` from `loadedNpcs`, and reads it only if they lack it. */
export function useNpc(npcId: string | undefined, loadedNpcs: readonly Npc[] = []): Npc | null {
  const loadedNpc = loadedNpcs.find(({ id }) => id === npcId);
  const missingId = loadedNpc ? undefined : npcId;
  const storedNpc = useTopicQuery(['npcs', 'npc', missingId], async ({ reader }) =>
    missingId === undefined ? null : findNpc(reader, missingId),
  );
  return loadedNpc ?? storedNpc ?? null;
}
