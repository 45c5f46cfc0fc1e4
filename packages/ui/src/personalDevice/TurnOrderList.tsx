import type { PlayerView } from '@tableside/core/playerView';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { PersonalInitiative } from '../playerView/PersonalInitiative.tsx';
import { MaxFontScaleContext, useMeasuredSize } from '../primitives/index.ts';
import { SCREEN_PADDING } from '../theme/index.ts';

/** An estimate that includes the padding. */
const HEADING_HEIGHT = 44;
/** With larger text, a name and its health band do not fit side by side. */
const MAX_ROW_FONT_SCALE = 1.5;

const styles = StyleSheet.create({ content: { padding: SCREEN_PADDING, paddingTop: 8 } });

interface TurnOrderListProps extends Pick<ViewProps, 'style'> {
  view: PlayerView;
}

/** The revealed combatants. It scrolls to show the active row and, if it fits, the next one. */
export function TurnOrderList({
  view: { combat, character },
  style,
}: TurnOrderListProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, handleLayout] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const activeIndex = combat.rows.findIndex(({ id }) => id === combat.activeRowId);
  const meanRowHeight = (contentHeight - HEADING_HEIGHT) / combat.rows.length;
  const activeRowTop = HEADING_HEIGHT + meanRowHeight * activeIndex - SCREEN_PADDING;
  const nextRowBottom =
    HEADING_HEIGHT + meanRowHeight * Math.min(activeIndex + 2, combat.rows.length);
  const scrollOffset = size ? Math.max(0, Math.min(activeRowTop, nextRowBottom - size.height)) : 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={style}
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <MaxFontScaleContext value={MAX_ROW_FONT_SCALE}>
        <PersonalInitiative
          combat={combat}
          turnsUntilActive={character?.turnsUntilActive ?? null}
        />
      </MaxFontScaleContext>
    </ScrollView>
  );
}
