import type { GameSystemId } from '@tableside/core/gameSystems';
import type { TextLink } from '@tableside/core/richText';
import {
  findPackGenerator,
  listPackConditions,
  listPackEntries,
  listTextLinks,
  type ConditionRules,
  type EntrySummary,
  type Generator,
  type RecordGeneratorKey,
} from '@tableside/core/toolkit';
import { useTopicQuery, useWorkspace } from '../../hooks/index.ts';

export function useConditions(): ConditionRules[] | undefined {
  const { system } = useWorkspace();
  return useTopicQuery(['contentPack', system, 'conditions'], ({ contentPacks }) =>
    listPackConditions(contentPacks[system]),
  );
}

export function usePackEntries(): EntrySummary[] | undefined {
  const { system } = useWorkspace();
  return useTopicQuery(['contentPack', system, 'entries'], ({ contentPacks }) =>
    listPackEntries(contentPacks[system]),
  );
}

export function useTextLinks(system: GameSystemId): TextLink[] | undefined {
  return useTopicQuery(['contentPack', system, 'textLinks'], ({ contentPacks }) =>
    listTextLinks(contentPacks[system]),
  );
}

/** Returns undefined while it loads, and null if the active system has no such generator. */
export function useGenerator(key: RecordGeneratorKey): Generator | null | undefined {
  const { system } = useWorkspace();
  return useTopicQuery(['contentPack', system, 'generator', key], ({ contentPacks }) =>
    findPackGenerator(contentPacks[system], system, key),
  );
}
