import { Column, MaxFontScaleContext } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTableState } from '../displayBar/tableHooks.ts';
import { BreakResultBanner } from './breaks/BreakResultBanner.tsx';
import { AddressChangeBanner } from './pairing/AddressChangeBanner.tsx';
import { XCardBanner } from './xCard/XCardBanner.tsx';

// The banners do not scroll.
const MAX_BANNER_FONT_SCALE = 1.4;

const styles = StyleSheet.create({
  banners: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

/** What the GM must not miss. Render it after the `PortalHost`, so that it is above every sheet. */
export function SessionBanners(): ReactNode {
  const { top } = useSafeAreaInsets();
  const hasPairedDevices = useTableState((state) => state.devices.length > 0);
  return (
    <Column style={[styles.banners, { top: top + 6 }]}>
      <MaxFontScaleContext value={MAX_BANNER_FONT_SCALE}>
        <XCardBanner />
        <BreakResultBanner />
        {hasPairedDevices && <AddressChangeBanner />}
      </MaxFontScaleContext>
    </Column>
  );
}
