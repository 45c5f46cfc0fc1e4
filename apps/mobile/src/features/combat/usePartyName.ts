import { useGameSystem } from '../../hooks/index.ts';

/** Returns the game system's lower-case word for the characters: "party" or "crew". */
export function usePartyName(): string {
  return useGameSystem().combat.sideLabels.party.toLowerCase();
}
