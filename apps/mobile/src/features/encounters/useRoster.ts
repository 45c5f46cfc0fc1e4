import { findMonster } from '@tableside/core/bestiary';
import { createRoster, type EncounterDraft, type Roster } from '@tableside/core/encounters';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAppCore } from '../../hooks/index.ts';
import { useParty } from '../party/useParty.ts';

/** Returns undefined until it has first loaded. A monster that is added appears when it has loaded. */
export function useRoster(draft: EncounterDraft): Roster | undefined {
  const core = useAppCore();
  const party = useParty();
  const monsterIds = draft.entries.map(({ monsterId }) => monsterId);
  const { data: monsters } = useQuery({
    queryKey: ['monsters', 'details', monsterIds],
    queryFn: () => Promise.all(monsterIds.map((monsterId) => findMonster(core, monsterId))),
    placeholderData: keepPreviousData,
  });
  if (!party || !monsters) return undefined;
  return createRoster(
    draft,
    monsters.filter((monster) => monster !== null),
    party,
  );
}
