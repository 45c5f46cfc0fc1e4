import type { PlayerHandout } from '@tableside/core/handouts';
import { getHandoutName } from '@tableside/core/playerView';

/** Names a handout for the GM. The page comes first, because a long title is truncated. */
export function formatHandoutTitle(handout: PlayerHandout): string {
  const { pageIndex, pageCount } = handout;
  const name = getHandoutName(handout);
  return pageCount > 1 ? `${pageIndex + 1}/${pageCount} · ${name}` : name;
}
