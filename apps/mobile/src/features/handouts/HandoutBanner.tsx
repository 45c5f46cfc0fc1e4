import { useWindowLayout } from '@tableside/ui/layout';
import { Entrance, MaxFontScaleContext } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/index.ts';
import { useTableState } from '../displayBar/tableHooks.ts';
import { useHandoutBannerStore } from './handoutBannerContext.tsx';
import { HandoutButtons } from './HandoutControls.tsx';
import { HandoutStatus } from './HandoutStatus.tsx';

const SINGLE_PAGE_DURATION_MS = 5_000;
const PAGED_DURATION_MS = 12_000;
// Clears the tabs, the display bar and a screen's footer.
const BOTTOM_OFFSET = 180;
// In landscape, the tabs are in a rail.
const SHORT_WINDOW_BOTTOM_OFFSET = 72;
const MAX_FONT_SCALE = 1.3;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  layer: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: 8,
    padding: 10,
    borderRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 6px 20px ${applyOpacity(colors.scrim, 0.5)}`,
  },
}));

/** Offers a handout's buttons for a few seconds after it is sent, or after a page is turned. */
export function HandoutBanner(): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const bottomOffset = useWindowLayout().isShort ? SHORT_WINDOW_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const store = useHandoutBannerStore();
  const { isOpen } = useStore(store);
  const handout = useTableState((state) => state.handout);

  useEffect(() => {
    if (!isOpen) return;
    const closeBanner = (): void => store.setState({ isOpen: false });
    if (handout === null) return closeBanner();
    const isPaged = handout.pageCount > 1;
    return clock.setTimer(closeBanner, isPaged ? PAGED_DURATION_MS : SINGLE_PAGE_DURATION_MS);
  }, [clock, store, isOpen, handout]);
  if (!isOpen || handout === null) return null;

  return (
    <View style={[styles.layer, { bottom: insets.bottom + bottomOffset }]}>
      <Entrance effect="slideUp" style={styles.card}>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <HandoutStatus handout={handout} />
          <HandoutButtons handout={handout} />
        </MaxFontScaleContext>
      </Entrance>
    </View>
  );
}
