import { dequal } from 'dequal/lite';
import { EMPTY_SHARED_CONTENT, type PlayerCombat, type PlayerView } from '../playerView/index.ts';
import type { ViewMessage, ViewReplica } from './hostMessages.ts';
import { applySceneMessage } from './sceneMessages.ts';
import { getSessionChanges } from './sessionMessages.ts';

/** Keeps the object of each unchanged row, so that its component does not render again. */
function reuseEqualRows(
  previousRows: PlayerCombat['rows'],
  rows: PlayerCombat['rows'],
): PlayerCombat['rows'] {
  return rows.map((row, index) => {
    const previousRow = previousRows[index];
    return previousRow && dequal(previousRow, row) ? previousRow : row;
  });
}

function getViewChanges(
  view: PlayerView,
  message: Exclude<ViewMessage, { t: 'figures' }>,
): Partial<PlayerView> {
  const { scene, combat, handout } = view;
  switch (message.t) {
    case 'blank':
      return message.on ? { isBlanked: true, ...EMPTY_SHARED_CONTENT } : { isBlanked: false };
    case 'device':
      return { device: message.device };
    case 'campaign':
      return { system: message.system, campaign: message.campaign };
    case 'combat':
      return {
        combat: {
          round: message.round,
          activeRowId: message.activeRowId,
          rows: reuseEqualRows(combat.rows, message.rows),
        },
      };
    case 'handout': {
      const { kind, title, html, art, imagePath, pageIndex, pageCount } = message;
      return { handout: { kind, title, html, art, imagePath, pageIndex, pageCount } };
    }
    case 'handout.page':
      return { handout: handout && { ...handout, pageIndex: message.pageIndex } };
    case 'handout.close':
      return { handout: null };
    case 'roll':
      return { roll: message.roll };
    case 'scene':
    case 'canvas.overlay':
    case 'canvas.pointer':
    case 'canvas.delta':
    case 'canvas.tile':
      return { scene: applySceneMessage(scene, message) };
    default:
      return getSessionChanges(view, message);
  }
}

export function applyViewMessage(replica: ViewReplica, message: ViewMessage): ViewReplica {
  if (message.t === 'figures') {
    return { ...replica, figurePaths: { ...replica.figurePaths, ...message.figurePaths } };
  }
  return { ...replica, view: { ...replica.view, ...getViewChanges(replica.view, message) } };
}
