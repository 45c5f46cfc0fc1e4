import type { Scene } from '@tableside/core/canvas';
import {
  commonStyles,
  IconButton,
  MaxFontScaleContext,
  Tag,
  Text,
  Touchable,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useServices, useTopicQuery } from '../../../hooks/index.ts';
import { getThumbnailUri } from '../rendering/sceneThumbnail.ts';

/** Larger text would leave a name one word a line. */
const MAX_FONT_SCALE = 1.4;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.activeSurface },
  thumbnail: { aspectRatio: 16 / 9, backgroundColor: colors.background },
  name: { padding: 8 },
  liveTag: {
    position: 'absolute',
    top: 6,
    left: 6,
    borderRadius: borderRadius / 2,
    backgroundColor: colors.surface,
  },
  menuButton: { position: 'absolute', top: 5, right: 5 },
}));

function useThumbnailUri(sceneId: string): string | null | undefined {
  const { fileStore } = useServices();
  return useTopicQuery(['scenes', 'thumbnail', sceneId], async ({ openSceneEditor }) => {
    const editor = await openSceneEditor(sceneId);
    // The canvas reports a damaged picture when the scene is opened.
    return getThumbnailUri(fileStore, editor.getElements()).catch(() => null);
  });
}

interface SceneCardProps {
  scene: Scene;
  isSelected: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function SceneCard({ scene, isSelected, onPress, onOpenMenu }: SceneCardProps): ReactNode {
  const styles = useStyles();
  const uri = useThumbnailUri(scene.id);

  return (
    <View style={commonStyles.grow}>
      <Touchable
        aria-selected={isSelected}
        style={[styles.card, isSelected && styles.selectedCard]}
        onPress={onPress}
      >
        <View style={styles.thumbnail}>
          {uri ? <Image aria-hidden source={{ uri }} style={commonStyles.fill} /> : null}
        </View>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <Text variant="controlSmall" style={styles.name}>
            {scene.name}
          </Text>
          {scene.live && (
            <View style={styles.liveTag}>
              <Tag label="Live" color="success" />
            </View>
          )}
        </MaxFontScaleContext>
      </Touchable>
      <IconButton
        label={`Options for ${scene.name}`}
        icon={Ellipsis}
        style={styles.menuButton}
        onPress={onOpenMenu}
      />
    </View>
  );
}
