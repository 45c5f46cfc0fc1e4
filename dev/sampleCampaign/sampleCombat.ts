import type { AppCore } from '@tableside/core/appCore';
import type { Campaign } from '@tableside/core/campaign';
import {
  addCombatants,
  advanceTurn,
  applyDamage,
  createCharacterTemplate,
  createMonsterTemplate,
  getCombatRevision,
  setRevealed,
} from '@tableside/core/combat';
import { findPackMonster } from '@tableside/core/content';
import type { GameSystemId } from '@tableside/core/gameSystems';
import type { PlayerCharacter } from '@tableside/core/party';

const SAMPLE_ENEMIES: Record<GameSystemId, { minionId: string; hiddenId: string }> = {
  dnd5e: { minionId: 'dnd5e:goblin', hiddenId: 'dnd5e:ogre' },
  pirateborg: {
    minionId: 'pirateborg:mismatched-skeleton',
    hiddenId: 'pirateborg:tavern-light-angler',
  },
};

/** Starts a fight against two revealed minions, one of them bloodied, and one hidden monster. */
export async function addSampleCombat(
  core: AppCore,
  campaign: Campaign,
  party: PlayerCharacter[],
): Promise<void> {
  const campaignId = campaign.id;
  const { minionId, hiddenId } = SAMPLE_ENEMIES[campaign.system];
  const templates = party.map(createCharacterTemplate);
  for (const monsterId of [minionId, minionId, hiddenId]) {
    const monster = await findPackMonster(core.contentPacks[campaign.system], monsterId);
    if (!monster) throw new RangeError(`monsterId ${monsterId} is not in the content pack`);
    templates.push(createMonsterTemplate(monster));
  }
  await core.runCommand(addCombatants, { campaignId, templates });

  const { combatants } = (await getCombatRevision(core.reader, campaignId)).combat;
  const revealedIds = combatants.filter(({ refId }) => refId !== hiddenId).map(({ id }) => id);
  const woundedIds = combatants.filter(({ number }) => number === 2).map(({ id }) => id);
  await core.runCommand(setRevealed, { campaignId, combatantIds: revealedIds, revealed: true });
  await core.runCommand(applyDamage, { campaignId, combatantIds: woundedIds, amount: 4 });
  await core.runCommand(advanceTurn, { campaignId });
}
