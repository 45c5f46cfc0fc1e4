import { useWindowDimensions } from 'react-native';

/** The width of the notices and the turn order in landscape, where they are beside the content. */
export const SIDE_COLUMN_WIDTH = 340;

// In a browser, the keyboard can make the window of an upright phone wider than it is high.
const MIN_LANDSCAPE_WIDTH = 600;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= MIN_LANDSCAPE_WIDTH;
}
