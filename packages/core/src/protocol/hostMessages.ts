import type { FigurePaths } from '../art/index.ts';
import type { PlayerRoll } from '../dice/index.ts';
import type { GameSystemId } from '../gameSystems/index.ts';
import type { PlayerHandout } from '../handouts/index.ts';
import type { DeviceProfile } from '../pairing/index.ts';
import type { PlayerCampaign, PlayerCombat, PlayerView } from '../playerView/index.ts';
import type { SceneMessage } from './sceneMessages.ts';
import type { SessionMessage } from './sessionMessages.ts';

/** What a client has received. The host keeps an identical copy for each connection. */
export interface ViewReplica {
  view: PlayerView;
  figurePaths: FigurePaths;
}

/** A change to a `ViewReplica`. */
export type ViewMessage =
  | SessionMessage
  | { t: 'blank'; on: boolean }
  | { t: 'figures'; figurePaths: FigurePaths }
  | { t: 'device'; device: DeviceProfile }
  | { t: 'campaign'; system: GameSystemId; campaign: PlayerCampaign | null }
  | ({ t: 'combat' } & PlayerCombat)
  | ({ t: 'handout' } & PlayerHandout)
  | { t: 'handout.page'; pageIndex: number }
  | { t: 'handout.close' }
  | { t: 'roll'; roll: PlayerRoll | null }
  | SceneMessage;

export type RefusalReason =
  'wrongCode' | 'tooManyAttempts' | 'tableFull' | 'versionMismatch' | 'notPaired';

/** After "retry" the client repeats the request later; after "rejected" it never does. */
export type RequestResult = 'accepted' | 'retry' | 'rejected';

export type HostMessage =
  | { t: 'welcome'; deviceToken: string }
  | { t: 'refused'; reason: RefusalReason }
  | ({ t: 'snapshot' } & ViewReplica)
  | { t: 'synced' }
  | { t: 'pong' }
  | { t: 'ack'; id: string; result: RequestResult }
  | { t: 'xcard.read'; id: string }
  | ViewMessage;

/** `seq` counts the messages on one connection, starting at 1. */
export type SequencedHostMessage = HostMessage & { seq: number };
