import type { PlayerView } from '@tableside/core/playerView';
import type { PairedDevice } from '@tableside/core/tableSession';
import { formatCount } from '@tableside/core/text';
import { formatHandoutTitle } from '../handouts/handoutTitle.ts';

export function formatAudience(devices: readonly PairedDevice[]): string {
  const displayCount = devices.filter(({ kind }) => kind === 'display').length;
  const playerCount = devices.length - displayCount;

  const parts: string[] = [];
  if (displayCount > 0) parts.push(displayCount === 1 ? 'TV' : formatCount(displayCount, 'TV'));
  if (playerCount > 0) parts.push(formatCount(playerCount, 'player'));
  return parts.length > 0 ? parts.join(' + ') : 'No devices';
}

/** Names the front-most layer of `view`. */
export function formatDisplayTitle(view: PlayerView, liveSceneName: string | undefined): string {
  if (view.isBlanked) return 'Blanked';
  if (view.alert) return `Alert: ${view.alert.text}`;
  if (view.tableBreak) return 'Break';
  if (view.handout) return formatHandoutTitle(view.handout);
  if (liveSceneName !== undefined) return liveSceneName;
  return view.combat.rows.length > 0 ? 'Turn order' : 'Cover art';
}
