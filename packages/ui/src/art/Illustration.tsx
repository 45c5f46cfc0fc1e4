import type { Art } from '@tableside/core/art';
import { memo, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { CoverImage } from './CoverImage.tsx';
import { Landscape } from './Landscape.tsx';
import { PALETTES } from './palettes.ts';
import { Scrim } from './Scrim.tsx';
import { getViewBounds, type FigurePosition } from './viewBounds.ts';

interface IllustrationProps {
  art: Art;
  figurePosition?: FigurePosition;
  /** Darkens the bottom, so that `text` on the lowest third has a contrast of 4.5:1 or more. */
  hasScrim?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills the box that `style` gives it, at any aspect ratio. */
export const Illustration = memo(function Illustration({
  art,
  figurePosition = 'center',
  hasScrim = false,
  style,
}: IllustrationProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const { imagePath, ...drawnArt } = art;
  const palette = PALETTES[art.palette];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setAspectRatio(layout.width / layout.height);
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.container, { backgroundColor: palette.near }, style]}
    >
      {imagePath !== null && <CoverImage imagePath={imagePath} />}
      {imagePath === null && aspectRatio !== null && (
        <Landscape {...drawnArt} {...getViewBounds(aspectRatio, figurePosition, hasScrim)} />
      )}
      {hasScrim && <Scrim color={palette.ink} fadeLength={imagePath === null ? 0.1 : 0.35} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
