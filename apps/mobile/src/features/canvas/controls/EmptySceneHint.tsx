import { getContrastingPenColor } from '@tableside/core/canvas';
import { commonStyles, Text } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSceneLayer, type EditingProps } from '../sceneHooks.ts';

const styles = StyleSheet.create({
  container: { gap: 4, paddingHorizontal: 32, opacity: 0.75, pointerEvents: 'none' },
});

/** Explains the canvas until the GM starts to draw on it. */
export function EmptySceneHint({ editor, toolStore }: EditingProps): ReactNode {
  const { background } = useSceneLayer(editor, 'settings');
  const isEmpty = useStore(
    editor.store,
    ({ content }) =>
      content.activeStroke === null && content.elements.every(({ type }) => type === 'settings'),
  );
  const hasDraft = useStore(toolStore, ({ draftElements }) => draftElements.length > 0);
  if (!isEmpty || hasDraft) return null;

  const textStyle = { color: getContrastingPenColor(background) };
  return (
    <View style={[StyleSheet.absoluteFill, commonStyles.center, styles.container]}>
      <Text isCentered variant="heading" style={textStyle}>
        Draw, or add a map
      </Text>
      <Text isCentered variant="caption" style={textStyle}>
        {'Two fingers pan and zoom.\nPlayers see inside the dashed outline.'}
      </Text>
    </View>
  );
}
