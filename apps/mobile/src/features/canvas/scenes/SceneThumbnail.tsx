import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useServices, useTopicQuery } from '../../../hooks/index.ts';
import { getThumbnailUri } from '../rendering/sceneThumbnail.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  thumbnail: {
    width: 96,
    height: 54,
    borderRadius: borderRadius / 2,
    backgroundColor: colors.background,
  },
}));

export function SceneThumbnail({ sceneId }: { sceneId: string }): ReactNode {
  const styles = useStyles();
  const { fileStore } = useServices();
  const uri = useTopicQuery(['scenes', 'thumbnail', sceneId], async ({ openSceneEditor }) => {
    const editor = await openSceneEditor(sceneId);
    // The canvas reports a damaged picture when the scene is opened.
    return getThumbnailUri(fileStore, editor.getElements()).catch(() => null);
  });

  return uri ? (
    <Image aria-hidden source={{ uri }} style={styles.thumbnail} />
  ) : (
    <View style={styles.thumbnail} />
  );
}
