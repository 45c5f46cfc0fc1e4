import type { AppCore } from '@tableside/core/appCore';
import type { Campaign } from '@tableside/core/campaign';
import { createScene, setLiveScene } from '@tableside/core/canvas';
import { getCombatRevision, isCreature, type Combatant } from '@tableside/core/combat';
import type { MapTokenElement } from '@tableside/core/drawing';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { GUARD_HALL } from './maps/guardHall.ts';
import { createCellFrame, type SampleMap } from './maps/mapParts.ts';
import { SHIP_DECK } from './maps/shipDeck.ts';

const SAMPLE_MAPS: Record<GameSystemId, SampleMap> = { dnd5e: GUARD_HALL, pirateborg: SHIP_DECK };

function createMapTokens(map: SampleMap, combatants: readonly Combatant[]): MapTokenElement[] {
  return Object.entries(map.tokenPositions).flatMap(([group, positions]) =>
    combatants
      .filter(({ revealed, side }) => (revealed ? side : 'hidden') === group)
      .flatMap(({ id, refType, refId }, index): MapTokenElement[] => {
        const position = positions[index];
        const combatantId = refType === 'pc' && refId !== null ? refId : id;
        return position
          ? [{ type: 'mapToken', id, combatantId, frame: createCellFrame(position, 1) }]
          : [];
      }),
  );
}

/** Adds a live map, partly explored, with a token for each combatant of the current fight. */
export async function addSampleScene(core: AppCore, campaign: Campaign): Promise<void> {
  const campaignId = campaign.id;
  const map = SAMPLE_MAPS[campaign.system];
  const { combatants } = (await getCombatRevision(core.reader, campaignId)).combat;
  const elements = [...map.elements, ...createMapTokens(map, combatants.filter(isCreature))].map(
    (element, index) =>
      element.type === 'settings' ? element : { ...element, id: `sample-${index}` },
  );

  const scene = await core.runCommand(createScene, { campaignId, name: map.name });
  const editor = await core.openSceneEditor(scene.id);
  await editor.beginEdit().commit(elements);
  await core.runCommand(setLiveScene, { campaignId, sceneId: scene.id });
}
