import { findActiveAlert, type ActiveAlert } from '../alerts/index.ts';
import { findBreak, type TableBreak } from '../breaks/index.ts';
import { listCharacterLinks, type CharacterLink } from '../characterLinks/index.ts';
import { getRecentThreads, type Threads } from '../messages/index.ts';
import { listSharedHandouts, type SharedHandout } from '../sharedHandouts/index.ts';
import type { TableLoader } from './tableLoaders.ts';

/** The part of `TableState` that the Session tab controls. */
export interface SessionRecords {
  alert: ActiveAlert | null;
  tableBreak: TableBreak | null;
  characterLinks: readonly CharacterLink[];
  threads: Threads;
  sharedHandouts: readonly SharedHandout[];
}

export const EMPTY_SESSION_RECORDS: SessionRecords = {
  alert: null,
  tableBreak: null,
  characterLinks: [],
  threads: new Map(),
  sharedHandouts: [],
};

const loadCharacterLinks: TableLoader['load'] = async (reader, campaignId) => ({
  characterLinks: campaignId ? await listCharacterLinks(reader, campaignId) : [],
});

export const SESSION_LOADERS: readonly TableLoader[] = [
  { topic: 'alerts', load: async (reader) => ({ alert: await findActiveAlert(reader) }) },
  { topic: 'breaks', load: async (reader) => ({ tableBreak: await findBreak(reader) }) },
  { topic: 'characterLinks', load: loadCharacterLinks },
  { topic: 'party', load: loadCharacterLinks },
  {
    topic: 'messages',
    load: async (reader, _campaignId, _written, { threads }) => ({
      threads: await getRecentThreads(reader, threads),
    }),
  },
  {
    topic: 'sharedHandouts',
    load: async (reader, campaignId) => ({
      sharedHandouts: campaignId ? await listSharedHandouts(reader, campaignId) : [],
    }),
  },
];
