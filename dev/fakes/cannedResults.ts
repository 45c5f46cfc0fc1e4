import type { AiRequest, AiResult } from '@tableside/core/backendApi';
import {
  EMPTY_DND5E_STATBLOCK,
  type Dnd5eStatblock,
  type GameSystemId,
  type PirateBorgStatblock,
} from '@tableside/core/gameSystems';

const BOG_LANTERN: Dnd5eStatblock = {
  ...EMPTY_DND5E_STATBLOCK,
  name: 'Bog Lantern',
  size: 'Large',
  type: 'Undead',
  alignment: 'neutral evil',
  challenge: '3',
  xp: 700,
  hp: 60,
  hitDice: '8d10 + 16',
  ac: 13,
  initMod: 1,
  speed: '30 ft., swim 30 ft.',
  abilities: { str: 16, dex: 12, con: 14, int: 6, wis: 12, cha: 8 },
  senses: 'darkvision 60 ft., passive Perception 11',
  traits: [{ name: 'False Light', text: 'From afar, it looks like a traveller with a lamp.' }],
  actions: [
    {
      name: 'Grasp',
      text: 'Melee Weapon Attack: +5 to hit, reach 5 ft., one target. Hit: 12 (2d8 + 3) necrotic damage.',
    },
  ],
};

const BILGE_SAINT: PirateBorgStatblock = {
  system: 'pirateborg',
  name: 'Bilge Saint',
  type: 'Undead',
  challenge: 'Dangerous',
  hp: 19,
  armorTier: 1,
  armorLabel: 'Barnacles',
  morale: 9,
  actions: [{ name: 'Anchor censer', damage: 'd8' }],
  specialRules: [{ name: 'Last rites', text: 'Test Spirit DR12 or kneel for a round.' }],
  description: 'A drowned chaplain who still takes confessions below the waterline.',
  ship: null,
};

type CannedResults = { [Kind in AiResult['kind']]: Extract<AiResult, { kind: Kind }> };

const CANNED_RESULTS: Record<GameSystemId, CannedResults> = {
  dnd5e: {
    rules: {
      kind: 'rules',
      answer:
        'A grappled creature has a speed of 0 until the grappler lets go or is incapacitated.',
      citations: [{ entryId: 'dnd5e:condition-grappled', name: 'Grappled' }],
    },
    encounter: {
      kind: 'encounter',
      name: 'Ambush at the Ford',
      description: 'They wait in the reeds and strike when the party is halfway across.',
      entries: [
        { monsterId: 'dnd5e:goblin', count: 4 },
        { monsterId: 'dnd5e:worg', count: 1 },
      ],
      difficulty: 'medium',
    },
    monster: { kind: 'monster', statblock: BOG_LANTERN },
    loot: {
      kind: 'loot',
      items: [
        { name: 'Silver reliquary', qty: 1, value: '60 gp', notes: 'Something inside it ticks.' },
        { name: 'Coins', qty: 1, value: '22 gp', notes: '' },
      ],
    },
    monsterDraft: {
      kind: 'monsterDraft',
      draft: { ...BOG_LANTERN, ac: undefined, unreadFields: ['ac'], unreadText: [] },
    },
    character: {
      kind: 'character',
      system: 'dnd5e',
      name: 'Mara Vell',
      class: 'Rogue',
      level: 3,
      maxHp: 21,
      ac: 14,
      passivePerception: 13,
      saves: { str: 0, dex: 5, con: 1, int: 3, wis: 1, cha: 2 },
    },
  },
  pirateborg: {
    rules: {
      kind: 'rules',
      answer: 'An infected pirate regains no HP from rest.',
      citations: [{ entryId: 'pirateborg:condition-infected', name: 'Infected' }],
    },
    encounter: {
      kind: 'encounter',
      name: 'Low Tide',
      description: 'They rise from the mud around the beached longboat.',
      entries: [
        { monsterId: 'pirateborg:mismatched-skeleton', count: 4 },
        { monsterId: 'pirateborg:gibbet-swinger', count: 1 },
      ],
      difficulty: 'medium',
    },
    monster: { kind: 'monster', statblock: BILGE_SAINT },
    loot: {
      kind: 'loot',
      items: [
        { name: 'Governor’s glass eye', qty: 1, value: '45 silver', notes: 'It still weeps.' },
        { name: 'Coins', qty: 1, value: '15 silver', notes: '' },
      ],
    },
    monsterDraft: {
      kind: 'monsterDraft',
      draft: { ...BILGE_SAINT, hp: undefined, unreadFields: ['hp'], unreadText: [] },
    },
    character: {
      kind: 'character',
      system: 'pirateborg',
      name: 'Salt Annie',
      class: 'Swashbuckler',
      maxHp: 9,
      armorTier: 1,
      luckDie: 2,
      abilities: { strength: 1, agility: 2, presence: 0, toughness: 1, spirit: -1 },
    },
  },
};

export function getCannedResult(request: AiRequest): AiResult {
  const results = CANNED_RESULTS[request.system];
  if (request.mode !== 'scan') return results[request.mode];
  return request.subject === 'character' ? results.character : results.monsterDraft;
}
