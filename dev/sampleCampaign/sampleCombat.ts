import type { AppCore } from '@tableside/core/appCore';
import { findMonster } from '@tableside/core/bestiary';
import type { Campaign } from '@tableside/core/campaign';
import {
  addCondition,
  advanceTurn,
  applyDamage,
  formatCombatantName,
  getCombatRevision,
  listCombatantIds,
  runEncounter,
  setRevealed,
  setTurnOrder,
  type SideInitiative,
} from '@tableside/core/combat';
import {
  createRoster,
  listRosterTemplates,
  saveEncounter,
  type EncounterInput,
} from '@tableside/core/encounters';
import type { GameSystemId } from '@tableside/core/gameSystems';
import type { PlayerCharacter } from '@tableside/core/party';

interface SampleFight {
  /** Its last monster stays hidden. */
  encounter: EncounterInput;
  laterEncounters: EncounterInput[];
  /** The party's, then the monsters'. */
  initiatives: number[];
  sideInitiative: SideInitiative | null;
  turnCount: number;
  damage: Record<string, number>;
  conditions: Record<string, { name: string; duration?: { roundCount: number } }>;
}

function createEncounter(name: string, counts: Record<string, number>): EncounterInput {
  return {
    name,
    entries: Object.entries(counts).map(([monsterId, count]) => ({ monsterId, count })),
  };
}

const SAMPLE_FIGHTS: Record<GameSystemId, SampleFight> = {
  dnd5e: {
    encounter: createEncounter('Ambush at the Guard Hall', { 'dnd5e:goblin': 2, 'dnd5e:ogre': 1 }),
    laterEncounters: [
      createEncounter('The Crypt Wakes', { 'dnd5e:skeleton': 3, 'dnd5e:specter': 1 }),
      createEncounter('Keeper of the Crown', { 'dnd5e:adult-red-dragon': 1, 'dnd5e:kobold': 2 }),
    ],
    initiatives: [21, 14, 11, 17, 17, 8],
    sideInitiative: null,
    turnCount: 14,
    damage: { 'Goblin 2': 4, Borin: 19 },
    conditions: {
      'Goblin 2': { name: 'Prone' },
      Borin: { name: 'Poisoned', duration: { roundCount: 2 } },
      Elowen: { name: 'Concentrating' },
    },
  },
  pirateborg: {
    encounter: createEncounter('Boarding at Dusk', {
      'pirateborg:flogging-bosun': 1,
      'pirateborg:mismatched-skeleton': 2,
      'pirateborg:tavern-light-angler': 1,
    }),
    laterEncounters: [
      createEncounter('The Press Gang', {
        'pirateborg:press-gang-bruiser': 1,
        'pirateborg:pressed-farmhand': 2,
      }),
      createEncounter('Sails to Windward', {
        'pirateborg:privateer-schooner': 1,
        'pirateborg:borrowed-sloop': 1,
      }),
    ],
    initiatives: [],
    sideInitiative: { roll: 2, firstSide: 'enemies' },
    turnCount: 7,
    damage: { 'Mismatched Skeleton 2': 3, 'Old Tobias': 8 },
    conditions: { 'Salt Annie': { name: 'Reloading', duration: { roundCount: 2 } } },
  },
};

/** Saves three encounters, and plays the first of them into a later round. */
export async function addSampleCombat(
  core: AppCore,
  campaign: Campaign,
  party: PlayerCharacter[],
): Promise<void> {
  const campaignId = campaign.id;
  const { encounter, laterEncounters, sideInitiative, ...fight } = SAMPLE_FIGHTS[campaign.system];
  for (const draft of [...laterEncounters, encounter]) {
    await core.runCommand(saveEncounter, { campaignId, draft });
  }

  const monsters = await Promise.all(
    encounter.entries.map(({ monsterId }) => findMonster(core, monsterId)),
  );
  const roster = createRoster(
    encounter,
    monsters.filter((monster) => monster !== null),
    party,
  );
  const templates = listRosterTemplates(roster).map((template, index) => ({
    ...template,
    initiative: fight.initiatives[index],
  }));
  await core.runCommand(runEncounter, {
    campaignId,
    name: encounter.name,
    templates,
    isReplacing: false,
  });
  await core.runCommand(setTurnOrder, { campaignId, sideInitiative, initiatives: {} });

  const { combatants } = (await getCombatRevision(core.reader, campaignId)).combat;
  const revealedIds = listCombatantIds(
    combatants.filter(({ refId }) => refId !== monsters.at(-1)?.id),
  );
  await core.runCommand(setRevealed, { campaignId, combatantIds: revealedIds, revealed: true });
  for (let turn = 0; turn < fight.turnCount; turn++)
    await core.runCommand(advanceTurn, { campaignId });

  function selectTarget(name: string): { campaignId: string; combatantIds: string[] } {
    const rows = combatants.filter((row) => formatCombatantName(row) === name);
    return { campaignId, combatantIds: listCombatantIds(rows) };
  }

  for (const [name, amount] of Object.entries(fight.damage)) {
    await core.runCommand(applyDamage, { ...selectTarget(name), amount });
  }
  for (const [name, condition] of Object.entries(fight.conditions)) {
    await core.runCommand(addCondition, { ...selectTarget(name), ...condition });
  }
}
