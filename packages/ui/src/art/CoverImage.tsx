import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useArtSources } from './ArtProvider.tsx';

interface CoverImageProps {
  imagePath: string;
  borderRadius?: number;
}

/** Fills its parent with an imported image. */
export function CoverImage({ imagePath, borderRadius }: CoverImageProps): ReactNode {
  const { getImageUri } = useArtSources();
  return (
    <Image
      source={{ uri: getImageUri(imagePath) }}
      resizeMode="cover"
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
