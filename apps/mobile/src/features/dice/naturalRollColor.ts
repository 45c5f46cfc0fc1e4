import type { ThemeColor } from '@tableside/ui/theme';

/** Returns the colour of a natural 20 or a natural 1, and undefined for any other `d20Face`. */
export function getNaturalRollColor(d20Face: number | null): ThemeColor | undefined {
  if (d20Face === 20) return 'success';
  return d20Face === 1 ? 'danger' : undefined;
}
