import type { PlayerHandout } from '@tableside/core/handouts';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { Illustration, useArtSources } from '../art/index.ts';
import { commonStyles } from '../primitives/index.ts';

/** Fills its parent with the handout's illustration, or with its image, which is never cropped. */
export function HandoutPicture({ handout }: { handout: PlayerHandout }): ReactNode {
  const { getImageUri } = useArtSources();
  const { art, title } = handout;
  const imagePath = handout.imagePath ?? art?.imagePath;
  if (!imagePath) return art && <Illustration art={art} style={commonStyles.fill} />;

  return (
    <Image
      accessible
      aria-label={title === '' ? 'Shared picture' : title}
      source={{ uri: getImageUri(imagePath) }}
      resizeMode="contain"
      style={commonStyles.fill}
    />
  );
}
