import type { Art } from '../art/index.ts';
import type { HealthBand } from '../combat/index.ts';
import type { PlayerRoll } from '../dice/index.ts';
import type { GameSystemId } from '../gameSystems/index.ts';
import type { PlayerHandout } from '../handouts/index.ts';
import type { DeviceProfile } from '../pairing/index.ts';
import type { PlayerScene } from './playerScene.ts';
import type { SessionContent } from './sessionContent.ts';

export interface PlayerCampaign {
  name: string;
  cover: Art;
}

export interface PlayerCombatRow {
  id: string;
  name: string;
  number: number | null;
  art: Art;
  healthBand: HealthBand;
}

export interface PlayerCombat {
  /** 0 until a revealed combatant has had a turn. */
  round: number;
  activeRowId: string | null;
  rows: readonly PlayerCombatRow[];
}

/** The part of the view that Blank removes. */
export interface SharedContent {
  campaign: PlayerCampaign | null;
  scene: PlayerScene | null;
  combat: PlayerCombat;
  handout: PlayerHandout | null;
  roll: PlayerRoll | null;
}

/** Everything that one device may know. The host transmits nothing else. */
export interface PlayerView extends SharedContent, SessionContent {
  system: GameSystemId;
  device: DeviceProfile;
  isBlanked: boolean;
}

export const EMPTY_PLAYER_COMBAT: PlayerCombat = { round: 0, activeRowId: null, rows: [] };

export const EMPTY_SHARED_CONTENT: SharedContent = {
  campaign: null,
  scene: null,
  combat: EMPTY_PLAYER_COMBAT,
  handout: null,
  roll: null,
};

/** Lists the art in `view`. The host sends these figures, and no others. */
export function listViewArt(view: PlayerView): Art[] {
  const rowArt = view.combat.rows.map((row) => row.art);
  const tokenArt = view.scene?.overlay.mapTokens.map((token) => token.art) ?? [];
  const receivedArt = view.receivedHandouts.map(({ handout }) => handout.art);
  return [view.campaign?.cover, view.handout?.art, ...receivedArt, ...rowArt, ...tokenArt].flatMap(
    (art) => art ?? [],
  );
}

/** Lists the images that the device with `view` may download. */
export function listViewImagePaths(view: PlayerView): string[] {
  const receivedHandouts = view.receivedHandouts.map(({ handout }) => handout);
  const messageImages = view.messages.map(({ image }) => image);
  return [...listViewArt(view), ...receivedHandouts, ...messageImages, view.handout].flatMap(
    (part) => part?.imagePath ?? [],
  );
}
