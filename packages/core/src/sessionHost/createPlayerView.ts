import { createPlayerScene } from '../canvas/index.ts';
import { createPlayerCombat } from '../combat/index.ts';
import { createPlayerRoll } from '../dice/index.ts';
import { DEFAULT_DISPLAY_PROFILE, type DeviceProfile } from '../pairing/index.ts';
import { EMPTY_SHARED_CONTENT, type PlayerView, type SharedContent } from '../playerView/index.ts';
import { createSessionContent } from './createSessionContent.ts';
import type { TableState } from './tableState.ts';

export interface Recipient extends DeviceProfile {
  id: string;
}

/** The recipient whose view the GM's preview shows. */
export const PREVIEW_RECIPIENT: Recipient = { id: 'preview', ...DEFAULT_DISPLAY_PROFILE };

function createSharedContent(state: TableState): SharedContent {
  const { campaign, liveScene } = state;
  return {
    campaign: campaign && { name: campaign.name, cover: campaign.cover },
    scene: liveScene && createPlayerScene(liveScene.id, state),
    combat: createPlayerCombat(state.combat),
    handout: state.handout,
    roll: state.sharedRoll && createPlayerRoll(state.sharedRoll),
  };
}

/**
 * The only path from the GM's state to another device. It copies field by field and never spreads
 * a record, so a field that is added to a record stays private.
 */
export function createPlayerView(state: TableState, recipient: Recipient): PlayerView {
  return {
    system: state.system,
    device: { kind: recipient.kind, displayName: recipient.displayName },
    isBlanked: state.isBlanked,
    ...(state.isBlanked ? EMPTY_SHARED_CONTENT : createSharedContent(state)),
    ...createSessionContent(state, recipient),
  };
}
