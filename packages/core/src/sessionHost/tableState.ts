import type { Campaign } from '../campaign/index.ts';
import type { CutTiles, Scene } from '../canvas/index.ts';
import type { Combat } from '../combat/index.ts';
import type { RollResult } from '../dice/index.ts';
import type { SceneContent } from '../drawing/index.ts';
import type { GameSystemId } from '../gameSystems/index.ts';
import type { PlayerHandout } from '../handouts/index.ts';
import type { PlayerCharacter } from '../party/index.ts';
import type { PairedDevice } from '../tableSession/index.ts';
import type { SessionRecords } from './sessionLoaders.ts';

/** The GM's state from which every `PlayerView` is derived. It includes secrets. */
export interface TableState extends SessionRecords {
  system: GameSystemId;
  campaign: Campaign | null;
  isBlanked: boolean;
  sessionCode: string;
  devices: readonly PairedDevice[];
  characters: readonly PlayerCharacter[];
  combat: Combat;
  handout: PlayerHandout | null;
  sharedRoll: RollResult | null;
  liveScene: Scene | null;
  liveSceneContent: SceneContent;
  cutTiles: CutTiles;
}
