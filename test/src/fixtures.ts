import type { AppCore } from '@tableside/core/appCore';
import { createCampaign, type Campaign } from '@tableside/core/campaign';
import { createScene, setLiveScene, type SceneEditor } from '@tableside/core/canvas';
import {
  addCombatants,
  createMonsterTemplate,
  getCombatRevision,
  type Combatant,
} from '@tableside/core/combat';
import { findPackMonster } from '@tableside/core/content';
import type { Stroke } from '@tableside/core/drawing';
import { getGameSystem, type GameSystemId } from '@tableside/core/gameSystems';
import { addCharacter, type PlayerCharacter } from '@tableside/core/party';
import { updateSettings } from '@tableside/core/settings';

/** Creates a campaign named "Test Campaign" and selects it as the GM. */
export async function createActiveCampaign(
  core: AppCore,
  system: GameSystemId = 'dnd5e',
): Promise<Campaign> {
  const cover = getGameSystem(system).emblem;
  const campaign = await core.runCommand(createCampaign, { name: 'Test Campaign', system, cover });
  await core.runCommand(updateSettings, { role: 'gm', activeCampaignId: campaign.id });
  return campaign;
}

export function addTestCharacter(
  core: AppCore,
  campaign: Campaign,
  name: string,
): Promise<PlayerCharacter> {
  const sheet = { ...getGameSystem(campaign.system).emptyCharacter, name };
  return core.runCommand(addCharacter, {
    campaignId: campaign.id,
    draft: { sheet, art: campaign.cover, source: 'manual' },
  });
}

/** Adds one hidden combatant for each of `monsterIds`, and returns all combatants in turn order. */
export async function addTestMonsters(
  core: AppCore,
  campaign: Campaign,
  monsterIds: readonly string[],
): Promise<readonly Combatant[]> {
  const templates = [];
  for (const monsterId of monsterIds) {
    const monster = await findPackMonster(core.contentPacks[campaign.system], monsterId);
    if (!monster) throw new RangeError(`monsterId ${monsterId} is not in the content pack`);
    templates.push(createMonsterTemplate(monster));
  }
  await core.runCommand(addCombatants, { campaignId: campaign.id, templates });
  return (await getCombatRevision(core.reader, campaign.id)).combat.combatants;
}

export async function createTestScene(
  core: AppCore,
  campaign: Campaign,
  { live }: { live: boolean },
): Promise<SceneEditor> {
  const scene = await core.runCommand(createScene, { campaignId: campaign.id, name: 'Test Scene' });
  if (live) await core.runCommand(setLiveScene, { campaignId: campaign.id, sceneId: scene.id });
  return core.openSceneEditor(scene.id);
}

export function createTestStroke(id: string, overrides: Partial<Stroke> = {}): Stroke {
  return {
    type: 'stroke',
    id,
    tool: 'pen',
    color: '#000000',
    width: 10,
    points: [
      [100, 100, 0.5],
      [200, 100, 0.5],
    ],
    ...overrides,
  };
}
