import { EMPTY_SCENE_CONTENT, findLiveScene } from '../canvas/index.ts';
import { EMPTY_COMBAT, getCombatRevision } from '../combat/index.ts';
import type { ChangeTopic, WrittenRecords } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { DEFAULT_GAME_SYSTEM_ID } from '../gameSystems/index.ts';
import { findShownHandout } from '../handouts/index.ts';
import { listCharacters } from '../party/index.ts';
import { getWorkspace } from '../settings/index.ts';
import { getTableSession, listDevices } from '../tableSession/index.ts';
import { EMPTY_SESSION_RECORDS, SESSION_LOADERS } from './sessionLoaders.ts';
import type { TableState } from './tableState.ts';

export const INITIAL_TABLE_STATE: TableState = {
  ...EMPTY_SESSION_RECORDS,
  system: DEFAULT_GAME_SYSTEM_ID,
  campaign: null,
  isBlanked: false,
  sessionCode: '',
  devices: [],
  characters: [],
  combat: EMPTY_COMBAT,
  handout: null,
  sharedRoll: null,
  liveScene: null,
  liveSceneContent: EMPTY_SCENE_CONTENT,
  cutTiles: new Map(),
};

export interface TableLoader {
  topic: ChangeTopic;
  load(
    reader: Reader,
    campaignId: string | undefined,
    written: WrittenRecords,
    previousState: TableState,
  ): Promise<Partial<TableState>>;
}

const TABLE_LOADERS: readonly TableLoader[] = [
  ...SESSION_LOADERS,
  {
    topic: 'combat',
    async load(reader, campaignId, { fight }) {
      if (!campaignId) return { combat: EMPTY_COMBAT };
      const { combat } =
        fight?.campaignId === campaignId ? fight : await getCombatRevision(reader, campaignId);
      return { combat };
    },
  },
  {
    topic: 'devices',
    load: async (reader) => ({ devices: await listDevices(reader) }),
  },
  {
    topic: 'handout',
    load: async (reader, campaignId) => ({
      handout: campaignId ? await findShownHandout(reader, campaignId) : null,
    }),
  },
  {
    topic: 'party',
    load: async (reader, campaignId) => ({
      characters: campaignId ? await listCharacters(reader, campaignId) : [],
    }),
  },
  {
    topic: 'scenes',
    load: async (reader, campaignId) => ({
      liveScene: campaignId ? await findLiveScene(reader, campaignId) : null,
    }),
  },
  {
    topic: 'tableSession',
    load: async (reader) => ({ sessionCode: (await getTableSession(reader)).sessionCode }),
  },
];

async function loadActiveCampaign(reader: Reader): Promise<Partial<TableState>> {
  const { campaign, system } = await getWorkspace(reader);
  return { campaign, system };
}

/** Reads the parts of `state` that a change to `topics` has made stale. */
export async function loadTableChanges(
  reader: Reader,
  state: TableState,
  topics: readonly ChangeTopic[],
  written: WrittenRecords,
): Promise<Partial<TableState>> {
  const isCampaignStale = topics.includes('settings');
  const changes = isCampaignStale ? await loadActiveCampaign(reader) : {};
  const { campaign } = { ...state, ...changes };

  for (const loader of TABLE_LOADERS) {
    if (isCampaignStale || topics.includes(loader.topic)) {
      Object.assign(changes, await loader.load(reader, campaign?.id, written, state));
    }
  }
  return changes;
}
