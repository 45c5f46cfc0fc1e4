import { useWindowLayout } from '@tableside/ui/layout';

/** The window is too low to stack the tracker's parts, and too narrow for separate panes. */
export function useIsPhoneLandscape(): boolean {
  const { isWide, hasRail } = useWindowLayout();
  return hasRail && !isWide;
}
