import type { FigurePaths } from '@tableside/core/art';
import { createContext, use, useMemo, type ReactNode } from 'react';

export interface ArtSources {
  figurePaths: FigurePaths;
  getImageUri: (imagePath: string) => string;
}

const ArtContext = createContext<ArtSources | null>(null);

interface ArtProviderProps extends ArtSources {
  children: ReactNode;
}

export function ArtProvider({ figurePaths, getImageUri, children }: ArtProviderProps): ReactNode {
  const sources = useMemo(() => ({ figurePaths, getImageUri }), [figurePaths, getImageUri]);
  return <ArtContext value={sources}>{children}</ArtContext>;
}

export function useArtSources(): ArtSources {
  const sources = use(ArtContext);
  if (sources === null) throw new Error('useArtSources requires an ArtProvider ancestor');
  return sources;
}
