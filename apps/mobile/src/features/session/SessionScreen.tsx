import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { formatElapsedTime } from '@tableside/core/text';
import { Screen, useWindowLayout } from '@tableside/ui/layout';
import { MAX_HEADER_FONT_SCALE, MaxFontScaleContext, SegmentBar } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenErrorBoundary } from '../../components/ScreenErrorBoundary.tsx';
import { useCurrentTime } from '../../hooks/index.ts';
import type { TabRoutes } from '../../navigation/routes.ts';
import { useConnectedDevices } from '../displayBar/tableHooks.ts';
import { AlertsSegment } from './alerts/AlertsSegment.tsx';
import { BreakButton } from './breaks/BreakButton.tsx';
import { MessagesSegment } from './messages/MessagesSegment.tsx';
import { useDraftStores } from './messages/useDraftStores.ts';
import { PairingSegment } from './pairing/PairingSegment.tsx';
import { RELATIVE_TIME_INTERVAL_MS, useTableSession, useUnreadCount } from './sessionHooks.ts';
import { ShareImageButton } from './sharing/ShareImageButton.tsx';
import { XCardSegment } from './xCard/XCardSegment.tsx';

const styles = StyleSheet.create({ headerSegments: { maxWidth: '52%', paddingTop: 8 } });

export function SessionScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Session'>): ReactNode {
  const segment = route.params?.segment ?? 'pairing';
  const now = useCurrentTime(RELATIVE_TIME_INTERVAL_MS);
  const startedAt = useTableSession()?.startedAt ?? now;
  const isAnyDeviceConnected = useConnectedDevices().length > 0;
  const unreadCount = useUnreadCount();
  const getDraftStore = useDraftStores();
  const { isShort } = useWindowLayout();

  const segmentBar = (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <SegmentBar
        segments={[
          { value: 'pairing', label: 'Pairing' },
          {
            value: 'messages',
            label: 'Messages',
            detail: unreadCount > 0 ? String(unreadCount) : undefined,
          },
          { value: 'alerts', label: 'Alerts' },
          { value: 'xCard', label: 'X-card' },
        ]}
        value={segment}
        onChange={(nextSegment) => navigation.setParams({ segment: nextSegment })}
      />
    </MaxFontScaleContext>
  );

  return (
    <Screen
      title="Session"
      subtitle={
        isAnyDeviceConnected
          ? `Started ${formatElapsedTime(startedAt, now)}`
          : 'No devices connected'
      }
      actions={
        <>
          {isShort && <View style={styles.headerSegments}>{segmentBar}</View>}
          <ShareImageButton />
          <BreakButton />
        </>
      }
    >
      {!isShort && segmentBar}
      <ScreenErrorBoundary segment={segment}>
        {segment === 'pairing' && <PairingSegment />}
        {segment === 'messages' && <MessagesSegment getDraftStore={getDraftStore} />}
        {segment === 'alerts' && <AlertsSegment />}
        {segment === 'xCard' && <XCardSegment />}
      </ScreenErrorBoundary>
    </Screen>
  );
}
