import type { AppCore } from '@tableside/core/appCore';
import type { Art } from '@tableside/core/art';
import type { Campaign } from '@tableside/core/campaign';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { addLoot, type LootDraft } from '@tableside/core/loot';
import { addNpc, type NpcDraft } from '@tableside/core/npcs';
import type { PlayerCharacter } from '@tableside/core/party';

type SampleNpc = Omit<NpcDraft, 'art'> & Pick<Art, 'figure' | 'palette' | 'backdrop'>;
type SampleLoot = Pick<LootDraft, 'name' | 'qty' | 'value' | 'source'> & {
  notes?: string;
  ownerIndex?: number;
};

const SAMPLE_NPCS: Record<GameSystemId, SampleNpc[]> = {
  dnd5e: [
    {
      name: 'Abbess Ysolde',
      role: 'Keeper of the tide shrine',
      notes:
        'Speaks softly and never blinks.\nWants the crown left where it lies.\nShe opened the sluices that drowned the old king.',
      figure: 'nun-face',
      palette: 'frost',
      backdrop: 'city',
    },
    {
      name: 'Garrick Thorne',
      role: 'Ferryman',
      notes: 'Owes the goblins 40 gp, and tells them who crosses.',
      figure: 'viking-head',
      palette: 'copper',
      backdrop: 'swamp',
    },
    {
      name: 'King Aldric',
      role: 'Ghost of the drowned keep',
      notes: 'Does not know that he is dead.',
      figure: 'old-king',
      palette: 'teal',
      backdrop: 'crypt',
    },
    {
      name: 'The Magpie',
      role: 'Fence',
      notes: 'Pays half, asks nothing, remembers everything.',
      figure: 'hooded-assassin',
      palette: 'crimson',
      backdrop: 'city',
    },
  ],
  pirateborg: [
    {
      name: 'Captain Marrow',
      role: 'Master of the Widow’s Grin',
      notes: 'Coughs up seawater when he lies.\nSold his crew to the bell, one toll at a time.',
      figure: 'pirate-captain',
      palette: 'teal',
      backdrop: 'sea',
    },
    {
      name: 'One-Eyed Perpetua',
      role: 'Harbour pilot',
      notes: 'Knows the only channel through the reef.',
      figure: 'eyepatch',
      palette: 'ember',
      backdrop: 'shore',
    },
  ],
};

const SAMPLE_LOOT: Record<GameSystemId, SampleLoot[]> = {
  dnd5e: [
    { name: 'Gold pieces', qty: 250, value: '1 gp', source: 'table' },
    { name: 'River pearl', qty: 3, value: '100 gp', source: 'table' },
    { name: 'Potion of healing', qty: 2, value: '50 gp', source: 'manual', ownerIndex: 1 },
    {
      name: 'The king’s signet',
      qty: 1,
      value: 'Priceless',
      source: 'manual',
      notes: 'Opens the vault under the Guard Hall.',
      ownerIndex: 0,
    },
  ],
  pirateborg: [
    { name: 'Silver', qty: 175, value: '1 silver', source: 'table' },
    { name: 'Cask of black rum', qty: 2, value: '30 silver', source: 'table' },
    {
      name: 'Barnacled pistol',
      qty: 1,
      value: '50 silver',
      source: 'manual',
      notes: 'Fires underwater, and nowhere else.',
      ownerIndex: 0,
    },
  ],
};

export async function addSampleNpcs(core: AppCore, campaign: Campaign): Promise<void> {
  for (const [seed, npc] of SAMPLE_NPCS[campaign.system].entries()) {
    const { figure, palette, backdrop, ...fields } = npc;
    const art = { figure, palette, backdrop, seed, imagePath: null };
    await core.runCommand(addNpc, { campaignId: campaign.id, draft: { ...fields, art } });
  }
}

export async function addSampleLoot(
  core: AppCore,
  campaign: Campaign,
  party: readonly PlayerCharacter[],
): Promise<void> {
  const drafts = SAMPLE_LOOT[campaign.system].map(({ ownerIndex, notes = '', ...fields }) => ({
    ...fields,
    notes,
    claimedBy: party.find((_character, index) => index === ownerIndex)?.id ?? null,
  }));
  await core.runCommand(addLoot, { campaignId: campaign.id, drafts });
}
