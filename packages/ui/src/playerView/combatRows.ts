import type { PlayerCombat, PlayerCombatRow } from '@tableside/core/playerView';
import { HEALTH_BANDS } from './HealthBandLabel.tsx';

export function formatRoundTitle(round: number): string {
  return round === 0 ? 'Initiative' : `Round ${round}`;
}

export function formatRowLabel(row: PlayerCombatRow, isActive: boolean): string {
  const label = `${row.name}, ${HEALTH_BANDS[row.healthBand].label}`;
  return isActive ? `${label}, active` : label;
}

/** Returns at most `maxRowCount` rows in turn order, starting with the one before the active row. */
export function selectVisibleRows(
  { rows, activeRowId }: PlayerCombat,
  maxRowCount: number,
): readonly PlayerCombatRow[] {
  if (rows.length <= maxRowCount) return rows;
  const startIndex = Math.max(0, rows.findIndex(({ id }) => id === activeRowId) - 1);
  return [...rows.slice(startIndex), ...rows.slice(0, startIndex)].slice(0, maxRowCount);
}
