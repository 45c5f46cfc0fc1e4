import { dequal } from 'dequal/lite';
import type { PlayerHandout } from '../handouts/index.ts';
import type { ViewMessage } from './hostMessages.ts';

export function getNextHandoutMessage(
  sent: PlayerHandout | null,
  target: PlayerHandout | null,
): ViewMessage | null {
  if (dequal(sent, target)) return null;
  if (target === null) return { t: 'handout.close' };

  const { pageIndex } = target;
  const isPageTurn = dequal({ ...sent, pageIndex }, target);
  return isPageTurn ? { t: 'handout.page', pageIndex } : { t: 'handout', ...target };
}
