import type { AppCore } from '@tableside/core/appCore';
import type { Art } from '@tableside/core/art';
import type { Campaign } from '@tableside/core/campaign';
import type { CharacterSheet, GameSystemId } from '@tableside/core/gameSystems';
import { addCharacter, type PlayerCharacter } from '@tableside/core/party';

type SampleCharacter = Pick<Art, 'figure' | 'palette'> & { sheet: CharacterSheet };

const SAMPLE_PARTIES: Record<GameSystemId, SampleCharacter[]> = {
  dnd5e: [
    {
      figure: 'rogue',
      palette: 'violet',
      sheet: {
        system: 'dnd5e',
        name: 'Mara Vell',
        class: 'Rogue',
        level: 3,
        maxHp: 21,
        ac: 14,
        initMod: 3,
        passivePerception: 15,
        saves: { str: -1, dex: 5, con: 1, int: 3, wis: 1, cha: 2 },
      },
    },
    {
      figure: 'dwarf-face',
      palette: 'azure',
      sheet: {
        system: 'dnd5e',
        name: 'Borin',
        class: 'Fighter',
        level: 3,
        maxHp: 31,
        ac: 18,
        initMod: 0,
        passivePerception: 11,
        saves: { str: 5, dex: 0, con: 5, int: -1, wis: 1, cha: 0 },
      },
    },
    {
      figure: 'wizard-face',
      palette: 'teal',
      sheet: {
        system: 'dnd5e',
        name: 'Elowen',
        class: 'Wizard',
        level: 3,
        maxHp: 17,
        ac: 12,
        initMod: 2,
        passivePerception: 12,
        saves: { str: -1, dex: 2, con: 1, int: 5, wis: 4, cha: 0 },
      },
    },
  ],
  pirateborg: [
    {
      figure: 'pirate-captain',
      palette: 'crimson',
      sheet: {
        system: 'pirateborg',
        name: 'Salt Annie',
        class: 'Swashbuckler',
        maxHp: 8,
        armorTier: 1,
        luck: 2,
        luckDie: 2,
        abilities: { strength: 1, agility: 2, presence: 0, toughness: 0, spirit: -1 },
      },
    },
    {
      figure: 'eyepatch',
      palette: 'azure',
      sheet: {
        system: 'pirateborg',
        name: 'Old Tobias',
        class: 'Brute',
        maxHp: 11,
        armorTier: 2,
        luck: 0,
        luckDie: 2,
        abilities: { strength: 3, agility: -1, presence: -1, toughness: 2, spirit: 0 },
      },
    },
  ],
};

export async function addSampleParty(
  core: AppCore,
  campaign: Campaign,
): Promise<PlayerCharacter[]> {
  const party: PlayerCharacter[] = [];
  for (const { sheet, figure, palette } of SAMPLE_PARTIES[campaign.system]) {
    const art = { ...campaign.cover, figure, palette, seed: party.length };
    const draft = { sheet, art, source: 'manual' } as const;
    party.push(await core.runCommand(addCharacter, { campaignId: campaign.id, draft }));
  }
  return party;
}
