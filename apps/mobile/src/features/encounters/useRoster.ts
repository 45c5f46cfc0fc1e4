import { findMonster } from '@tableside/core/bestiary';
import { createRoster, type EncounterDraft, type Roster } from '@tableside/core/encounters';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAppCore } from '../../hooks/index.ts';
import { useParty } from '../party/useParty.ts';

export interface LoadedRoster extends Roster {
  deletedMonsterCount: number;
}

/** Returns undefined until it has first loaded. A monster that is added appears when it has loaded. */
export function useRoster(draft: EncounterDraft): LoadedRoster | undefined {
  const core = useAppCore();
  const party = useParty();
  const monsterIds = draft.entries.map(({ monsterId }) => monsterId);
  const { data: monsters } = useQuery({
    queryKey: ['monsters', 'details', monsterIds],
    queryFn: () => Promise.all(monsterIds.map((monsterId) => findMonster(core, monsterId))),
    placeholderData: keepPreviousData,
  });
  if (!party || !monsters) return undefined;
  const foundMonsters = monsters.filter((monster) => monster !== null);
  const deletedMonsterCount = monsters.length - foundMonsters.length;
  return { ...createRoster(draft, foundMonsters, party), deletedMonsterCount };
}
