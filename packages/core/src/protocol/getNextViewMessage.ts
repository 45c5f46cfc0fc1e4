import { dequal } from 'dequal/lite';
import type { FigurePaths } from '../art/index.ts';
import { EMPTY_SESSION_CONTENT, listViewArt, type PlayerView } from '../playerView/index.ts';
import { MAX_INSERTED_ELEMENT_COUNT } from './canvasOperations.ts';
import { getNextHandoutMessage } from './getNextHandoutMessage.ts';
import type { ViewMessage, ViewReplica } from './hostMessages.ts';
import { createEmptyScene, getNextSceneMessage } from './sceneMessages.ts';
import { getNextReceivedHandoutsMessage, getNextSessionMessage } from './sessionMessages.ts';

/** About twice the number of view parts that one message replaces. */
const MAX_FIXED_MESSAGE_COUNT = 32;

function pickMissingFigures(
  view: PlayerView,
  sentPaths: FigurePaths,
  bundledPaths: FigurePaths,
): FigurePaths {
  const missingPaths: Record<string, string> = {};
  for (const { figure } of listViewArt(view)) {
    const path = bundledPaths[figure];
    if (path !== undefined && sentPaths[figure] === undefined) missingPaths[figure] = path;
  }
  return missingPaths;
}

/** Returns the replica that a connection starts with. Scene and session content follow it. */
export function createSnapshot(view: PlayerView, bundledPaths: FigurePaths): ViewReplica {
  return {
    view: {
      ...view,
      ...EMPTY_SESSION_CONTENT,
      scene: view.scene && createEmptyScene(view.scene.properties),
    },
    figurePaths: pickMissingFigures(view, {}, bundledPaths),
  };
}

/**
 * Returns the most urgent message that moves `replica` towards `target`, or null if they are equal.
 * Parts are compared by value, so a change to hidden state causes no message.
 */
export function getNextViewMessage(
  replica: ViewReplica,
  target: PlayerView,
  bundledPaths: FigurePaths,
): ViewMessage | null {
  const sent = replica.view;
  if (target.isBlanked && !sent.isBlanked) return { t: 'blank', on: true };

  const figurePaths = pickMissingFigures(target, replica.figurePaths, bundledPaths);
  if (Object.keys(figurePaths).length > 0) return { t: 'figures', figurePaths };

  if (!dequal(sent.device, target.device)) return { t: 'device', device: target.device };

  if (sent.system !== target.system || !dequal(sent.campaign, target.campaign)) {
    return { t: 'campaign', system: target.system, campaign: target.campaign };
  }

  if (!dequal(sent.combat, target.combat)) return { t: 'combat', ...target.combat };

  if (!dequal(sent.roll, target.roll)) return { t: 'roll', roll: target.roll };

  const handoutMessage = getNextHandoutMessage(sent.handout, target.handout);
  if (handoutMessage) return handoutMessage;

  const sessionMessage = getNextSessionMessage(sent, target);
  if (sessionMessage) return sessionMessage;

  const sceneMessage = getNextSceneMessage(sent.scene, target.scene);
  if (sceneMessage) return sceneMessage;

  // Blank ends after the shared content, so the display never shows a partly restored view.
  if (sent.isBlanked && !target.isBlanked) return { t: 'blank', on: false };

  return getNextReceivedHandoutsMessage(sent, target);
}

/** Returns an upper bound on the messages that move any replica to this view. */
export function getMaxViewMessageCount({ scene, receivedHandouts }: PlayerView): number {
  const deltaCount = Math.ceil((scene?.content.elements.length ?? 0) / MAX_INSERTED_ELEMENT_COUNT);
  const tileCount = scene?.properties.tileKeys.length ?? 0;
  return MAX_FIXED_MESSAGE_COUNT + deltaCount + tileCount + receivedHandouts.length;
}
