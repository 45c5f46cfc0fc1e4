// Local stand-ins for D&D Beyond and Roll20. Playwright fulfils each request without a connection.
import type { BrowserContext, Route } from '@playwright/test';
import {
  createDndBeyondCharacter,
  createRoll20Sheet,
  DND_BEYOND_MONSTER_HTML_2014,
  ROLL20_2014_CHARACTER_VALUES,
  ROLL20_2014_NPC_VALUES,
  ROLL20_2024_CHARACTER_STORE,
  ROLL20_2024_NPC_STORE,
  ROLL20_PIRATE_NPC_VALUES,
} from '@tableside/test';

const DND_BEYOND_ORIGIN = 'https://www.dndbeyond.com';
const ROLL20_GAME_URL = 'https://app.roll20.net/editor/';
const ACCESS_TOKEN = 'account-access-token';

export const SERVICE_URLS = {
  character: `${DND_BEYOND_ORIGIN}/characters/4100`,
  privateCharacter: `${DND_BEYOND_ORIGIN}/characters/403`,
  failingCharacter: `${DND_BEYOND_ORIGIN}/characters/500`,
  pendingCharacter: `${DND_BEYOND_ORIGIN}/characters/408`,
  monster: `${DND_BEYOND_ORIGIN}/monsters/77-reed-stalker`,
  unownedMonster: `${DND_BEYOND_ORIGIN}/monsters/78-lantern-widow`,
  otherPage: `${DND_BEYOND_ORIGIN}/spells`,
  roll20Game: ROLL20_GAME_URL,
  loadingGame: `${ROLL20_GAME_URL}loading`,
  emptyGame: `${ROLL20_GAME_URL}empty`,
};

const GAME_CHARACTERS = [
  { ...createRoll20Sheet('Bell Ringer', ROLL20_2014_NPC_VALUES), charactersheetname: 'ogl5e' },
  { ...createRoll20Sheet('Brother Odo', ROLL20_2014_CHARACTER_VALUES), controlledby: 'account-7' },
  {
    ...createRoll20Sheet('Pip Quickstep', {
      appState: 'sheet',
      store: ROLL20_2024_CHARACTER_STORE,
      ac: 10,
    }),
    charactersheetname: 'dnd2024byroll20',
    controlledby: 'account-8',
    computed: { hp_max: 17, ac: { current: 14 } },
  },
  {
    ...createRoll20Sheet('Thistle Imp', {
      appState: 'npc',
      store: JSON.stringify(ROLL20_2024_NPC_STORE),
    }),
    charactersheetname: 'dnd2024byroll20',
  },
  createRoll20Sheet('Tide Warden', ROLL20_PIRATE_NPC_VALUES),
  createRoll20Sheet('Macros', {}),
];

/** As in Roll20, a character has no attributes until its collection is connected. */
const GAME_HTML = `<script>
  const records = ${JSON.stringify(GAME_CHARACTERS)};
  window.BackboneFirebase = class {
    constructor(collection) {
      const loading = new Promise((resolve) => setTimeout(resolve, 20)).then(() => {
        collection.models = collection.record.attribs.map((attributes) => ({ attributes }));
      });
      this.reference = { once: () => loading };
    }
  };
  const models = records.map((record, index) => ({
    id: 'character' + index,
    get: (key) => record[key],
    attribs: { record, models: [] },
    characterSheet: record.computed && {
      headlessRelay: { getComputed: async ({ property }) => record.computed[property] },
    },
  }));
  window.Campaign = { characters: { models } };
</script>`;

const EMPTY_GAME_HTML = '<script>window.Campaign = { characters: { models: [] } };</script>';

function fulfillJson(route: Route, status: number, json: object): Promise<void> {
  const headers = {
    'access-control-allow-origin': DND_BEYOND_ORIGIN,
    'access-control-allow-credentials': 'true',
  };
  return route.fulfill({ status, headers, json });
}

async function fulfillCharacter(route: Route): Promise<void> {
  const characterId = new URL(route.request().url()).pathname.split('/').at(-1);
  const isAuthorized = route.request().headers().authorization === `Bearer ${ACCESS_TOKEN}`;
  if (characterId === '408') return;
  if (characterId === '500') return fulfillJson(route, 500, {});
  if (characterId === '403' || !isAuthorized) return fulfillJson(route, 403, { success: false });

  const data = createDndBeyondCharacter({
    username: 'account-name',
    campaign: { dmUsername: 'account-dm' },
  });
  return fulfillJson(route, 200, { success: true, data });
}

export async function serveServicePages(
  context: BrowserContext,
  { isSignedIn } = { isSignedIn: true },
): Promise<void> {
  const servePage = (url: string, body: string): Promise<unknown> =>
    context.route(url, (route) => route.fulfill({ contentType: 'text/html; charset=utf-8', body }));

  // The route that was added last applies.
  await servePage(`${DND_BEYOND_ORIGIN}/**`, '<h1>Page</h1>');
  await servePage(SERVICE_URLS.monster, `<nav>account-name</nav>${DND_BEYOND_MONSTER_HTML_2014}`);
  await servePage(SERVICE_URLS.roll20Game, GAME_HTML);
  await servePage(SERVICE_URLS.loadingGame, '<h1>Loading</h1>');
  await servePage(SERVICE_URLS.emptyGame, EMPTY_GAME_HTML);
  await context.route(
    'https://character-service.dndbeyond.com/character/v5/character/*',
    fulfillCharacter,
  );
  await context.route('https://auth-service.dndbeyond.com/v1/cobalt-token', (route) =>
    isSignedIn ? fulfillJson(route, 200, { token: ACCESS_TOKEN }) : fulfillJson(route, 401, {}),
  );
}
