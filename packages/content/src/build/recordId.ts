import type { GameSystemId } from '@tableside/core/gameSystems';
import type { EntryKind } from '@tableside/core/toolkit';

/** Returns an id such as "dnd5e:goblin". Campaigns store these ids, so the format is fixed. */
export function createRecordId(systemId: GameSystemId, name: string): string {
  const words = name
    .normalize('NFKD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  if (words === null) throw new RangeError(`name "${name}" contains no ASCII letter or digit`);
  return `${systemId}:${words.join('-')}`;
}

/** Returns an id such as "dnd5e:spell-shield". */
export function createEntryId(systemId: GameSystemId, kind: EntryKind, name: string): string {
  return createRecordId(systemId, `${kind} ${name}`);
}
