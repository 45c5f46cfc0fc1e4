import type { GameSystemId } from '@tableside/core/gameSystems';

export const CHALLENGE_LABELS: Record<GameSystemId, string> = {
  dnd5e: 'Challenge',
  pirateborg: 'Threat',
};
