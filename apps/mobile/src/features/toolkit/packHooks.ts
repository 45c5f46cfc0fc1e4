import {
  findPackGenerator,
  listPackConditions,
  listPackEntries,
  type ConditionRules,
  type EntryKind,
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

/** Lists the active system's bundled entries of `kind`, or of every kind if it is omitted. */
export function usePackEntries(kind?: EntryKind): EntrySummary[] | undefined {
  const { system } = useWorkspace();
  return useTopicQuery(['contentPack', system, 'entries', kind], ({ contentPacks }) =>
    listPackEntries(contentPacks[system], kind),
  );
}

/** Returns undefined while it loads, and null if the active system has no such generator. */
export function useGenerator(key: RecordGeneratorKey): Generator | null | undefined {
  const { system } = useWorkspace();
  return useTopicQuery(['contentPack', system, 'generator', key], ({ contentPacks }) =>
    findPackGenerator(contentPacks[system], system, key),
  );
}
