import {
  getFontSize,
  TEXT_LINE_HEIGHT,
  type Frame,
  type MapTokenView,
  type TextElement,
} from '@tableside/core/drawing';
import type { SceneOverlay } from '@tableside/core/playerView';
import { memo, type ReactNode } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import { Portrait } from '../art/index.ts';
import { applyOpacity, createStyleHook } from '../theme/index.ts';

// Items are laid out at a fixed size and then scaled, so their resolution does not depend on the grid.
const LAYOUT_FONT_SIZE = 64;
const LAYOUT_TOKEN_SIZE = 96;
const TOKEN_CELL_RATIO = 0.9;

const useStyles = createStyleHook(({ colors, titleFontFamily }) => ({
  text: {
    fontFamily: titleFontFamily,
    fontSize: LAYOUT_FONT_SIZE,
    lineHeight: LAYOUT_FONT_SIZE * TEXT_LINE_HEIGHT,
    textAlign: 'center',
    userSelect: 'none',
  },
  token: {
    borderRadius: LAYOUT_TOKEN_SIZE / 2,
    boxShadow: `0 2px 6px ${applyOpacity(colors.scrim, 0.4)}`,
  },
  activeToken: { boxShadow: `0 0 0 5px ${colors.accent}, 0 0 30px 16px ${colors.accent}` },
  downToken: { backgroundColor: colors.scrim },
  concealed: { opacity: 0.55 },
}));

/** Lays a view out at `width` × `height`, then scales it by `scale` around the centre of `frame`. */
function createPlacementStyle(
  frame: Frame,
  width: number,
  height: number,
  scale: number,
): ViewStyle {
  return {
    position: 'absolute',
    width,
    height,
    transform: [
      { translateX: frame.center.x - width / 2 },
      { translateY: frame.center.y - height / 2 },
      { rotate: `${frame.rotation}rad` },
      { scale },
    ],
  };
}

interface ItemProps<Item> {
  item: Item;
  isConcealed: boolean;
}

function SceneText({ item, isConcealed }: ItemProps<TextElement>): ReactNode {
  const styles = useStyles();
  const { frame, text, color } = item;
  const scale = getFontSize(item) / LAYOUT_FONT_SIZE;
  // The frame's width is an estimate. The extra room keeps a line from wrapping.
  const width = frame.width / scale + 2 * LAYOUT_FONT_SIZE;

  return (
    <View
      style={[
        createPlacementStyle(frame, width, frame.height / scale, scale),
        isConcealed && styles.concealed,
      ]}
    >
      <Text allowFontScaling={false} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

function MapToken({ item, isConcealed }: ItemProps<MapTokenView>): ReactNode {
  const styles = useStyles();
  const { frame, name, art, number, isActive, isDown } = item;
  const scale = (frame.width * TOKEN_CELL_RATIO) / LAYOUT_TOKEN_SIZE;

  return (
    <View
      accessible
      aria-label={`${name} token`}
      style={[
        createPlacementStyle(frame, LAYOUT_TOKEN_SIZE, LAYOUT_TOKEN_SIZE, scale),
        styles.token,
        isActive && styles.activeToken,
        isDown && styles.downToken,
        isConcealed && styles.concealed,
      ]}
    >
      <Portrait art={art} size={LAYOUT_TOKEN_SIZE} number={number} isDimmed={isDown} />
    </View>
  );
}

interface SceneOverlayItemsProps extends SceneOverlay {
  /** On the GM's canvas, the items that players cannot see. They are translucent. */
  concealedIds?: ReadonlySet<string>;
}

/** Positions texts and map tokens in scene units. The parent applies the view's transform. */
export const SceneOverlayItems = memo(function SceneOverlayItems({
  texts,
  mapTokens,
  concealedIds,
}: SceneOverlayItemsProps): ReactNode {
  const isConcealed = (id: string): boolean => concealedIds?.has(id) ?? false;
  return (
    <>
      {texts.map((text) => (
        <SceneText key={text.id} item={text} isConcealed={isConcealed(text.id)} />
      ))}
      {mapTokens.map((token) => (
        <MapToken key={token.id} item={token} isConcealed={isConcealed(token.id)} />
      ))}
    </>
  );
});
