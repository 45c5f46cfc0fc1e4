import type { Art } from '@tableside/core/art';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../art/index.ts';
import { createTitleStyle, Text } from '../primitives/index.ts';
import { createDisplayStyleHook, DISPLAY_MARGIN } from './displayScale.ts';

const useStyles = createDisplayStyleHook((theme, scale) => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: DISPLAY_MARGIN.horizontal * scale,
    paddingBottom: DISPLAY_MARGIN.vertical * 1.4 * scale,
  },
  caption: createTitleStyle(theme, 84 * scale),
}));

/** An illustration that fills its part of the display, with a caption over its lower edge. */
export function DisplayArtwork({ art, caption }: { art: Art; caption: string | null }): ReactNode {
  const styles = useStyles();
  const [deferredArt, setDeferredArt] = useState<Art | null>(null);

  // Generating a backdrop takes longer than the rest of the frame, so it starts after that frame.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDeferredArt(art));
    return () => cancelAnimationFrame(frameId);
  }, [art]);

  return (
    <View style={styles.container}>
      {deferredArt && <Illustration art={deferredArt} hasScrim style={StyleSheet.absoluteFill} />}
      {caption !== null && (
        <Text role="heading" isCentered numberOfLines={3} style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}
