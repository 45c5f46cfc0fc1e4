import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useArtSources } from './ArtProvider.tsx';

const SOURCE_SIZE = 512;

interface FigurePathProps {
  name: string;
  /** In the units of the enclosing view box. */
  size: number;
  color: string;
}

/** Draws a figure centred on the origin, or nothing when `figurePaths` lacks `name`. */
export function FigurePath({ name, size, color }: FigurePathProps): ReactNode {
  const { figurePaths } = useArtSources();
  if (!Object.hasOwn(figurePaths, name)) return null;

  const transform = `translate(${-size / 2} ${-size / 2}) scale(${size / SOURCE_SIZE})`;
  return <Path d={figurePaths[name]} fill={color} transform={transform} />;
}
