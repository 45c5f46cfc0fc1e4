import { findPackMonster, type Monster } from '@tableside/core/content';
import { useTopicQuery, useWorkspace } from '../../hooks/index.ts';

/** Returns undefined while it loads, and null if `monsterId` does not exist. */
export function useMonster(monsterId: string): Monster | null | undefined {
  const { system } = useWorkspace();
  return useTopicQuery(['contentPack', system, 'monster', monsterId], ({ contentPacks }) =>
    findPackMonster(contentPacks[system], monsterId),
  );
}
