import { useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, Entrance, MaxFontScaleContext } from '@tableside/ui/primitives';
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
/** Above the display bar, and below a toast. */
const BOTTOM_OFFSETS = { withTabBar: 122, withRail: 72 };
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
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 6,
    paddingLeft: 12,
    borderRadius,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.background,
    boxShadow: `0 6px 20px ${applyOpacity(colors.scrim, 0.5)}`,
  },
}));

/** Closes the banner on any touch in `children`, so that it never covers another screen's controls. */
export function HandoutBannerDismissArea({ children }: { children: ReactNode }): ReactNode {
  const store = useHandoutBannerStore();

  /** Returns false, which leaves the touch to its target. */
  function handleTouchStart(): boolean {
    if (store.getState().isOpen) store.setState({ isOpen: false });
    return false;
  }

  return (
    <View style={commonStyles.fill} onStartShouldSetResponderCapture={handleTouchStart}>
      {children}
    </View>
  );
}

/** Offers a handout's buttons for a few seconds after it is sent, or after a page is turned. */
export function HandoutBanner(): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const bottomOffset = BOTTOM_OFFSETS[useWindowLayout().hasRail ? 'withRail' : 'withTabBar'];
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
          <View style={commonStyles.fill}>
            <HandoutStatus handout={handout} />
          </View>
          <HandoutButtons isCompact handout={handout} />
        </MaxFontScaleContext>
      </Entrance>
    </View>
  );
}
