import { createDieRoller } from '@tableside/core/random';
import {
  createEntryHandout,
  createGeneratorHandout,
  createTableHandout,
  findPackEntry,
  getEntrySystemId,
  listCustomTables,
  listPinnedIds,
  rerollAll,
  rollOnTable,
  type Entry,
  type EntrySummary,
  type TableEntry,
} from '@tableside/core/toolkit';
import type { AppCore } from '@tableside/core/appCore';
import { useMemo } from 'react';
import {
  useActiveCampaign,
  useAppCore,
  useErrorHandler,
  useServices,
  useTopicQuery,
  useWorkspace,
} from '../../hooks/index.ts';
import { useShowHandout } from '../handouts/useShowHandout.ts';
import { usePackEntries } from './packHooks.ts';
import { useToolkitStore } from './toolkitContext.tsx';

export function useCustomTables(): TableEntry[] | undefined {
  const campaignId = useActiveCampaign().id;
  return useTopicQuery(['toolkit', 'tables', campaignId], ({ reader }) =>
    listCustomTables(reader, campaignId),
  );
}

/** Returns the campaign's own tables, then the bundled entries. */
export function useEntries(): EntrySummary[] | undefined {
  const customTables = useCustomTables();
  const packEntries = usePackEntries();
  return useMemo(
    () => customTables && packEntries && [...customTables, ...packEntries],
    [customTables, packEntries],
  );
}

export function usePinnedIds(): string[] | undefined {
  const { system } = useWorkspace();
  return useTopicQuery(['toolkit', 'pins', system], ({ reader, contentPacks }) =>
    listPinnedIds(reader, contentPacks[system], system),
  );
}

async function findBundledEntry({ contentPacks }: AppCore, entryId: string): Promise<Entry | null> {
  const systemId = getEntrySystemId(entryId);
  return systemId && findPackEntry(contentPacks[systemId], entryId);
}

/** Returns undefined while it loads, and null if `entryId` does not exist. */
export function useEntry(entryId: string): Entry | null | undefined {
  const customTables = useCustomTables();
  const bundledEntry = useTopicQuery(['contentPack', 'entry', entryId], (core) =>
    findBundledEntry(core, entryId),
  );
  if (bundledEntry !== null) return bundledEntry;
  return customTables && (customTables.find(({ id }) => id === entryId) ?? null);
}

/**
 * The returned function sends an entry to the display. A table or generator is rolled first, and
 * then passed to `openEntry`, so that the GM sees the result too.
 */
export function useSendEntry(openEntry: (entryId: string) => void): (entryId: string) => void {
  const core = useAppCore();
  const rollDie = createDieRoller(useServices().random);
  const customTables = useCustomTables();
  const store = useToolkitStore();
  const showHandout = useShowHandout();
  const handleError = useErrorHandler();

  async function sendEntry(entryId: string): Promise<void> {
    const entry =
      customTables?.find(({ id }) => id === entryId) ?? (await findBundledEntry(core, entryId));
    if (entry === null) throw new RangeError(`entryId ${entryId} does not exist`);

    if (entry.kind === 'table') {
      const roll = rollOnTable(entry.content, rollDie);
      store.getState().setTableTotal(entryId, roll.total);
      showHandout(createTableHandout(entry, roll));
      openEntry(entryId);
    } else if (entry.kind === 'generator') {
      const result = rerollAll(entry.content, store.getState().generatorResults[entryId], rollDie);
      store.getState().setGeneratorResult(entryId, result);
      showHandout(createGeneratorHandout(entry, result));
      openEntry(entryId);
    } else {
      showHandout(createEntryHandout(entry));
    }
  }

  return (entryId) => void sendEntry(entryId).catch(handleError);
}
