import type { PlayerView } from '@tableside/core/playerView';
import type { SessionClient } from '@tableside/core/sessionClient';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  DisplayScaleContext,
  LiveAlert,
  MAX_ALERT_FONT_SCALE,
  PHONE_ALERT_SCALE,
} from '../playerView/index.ts';
import { MaxFontScaleContext, Notice } from '../primitives/index.ts';
import { SCREEN_PADDING } from '../theme/index.ts';
import { InitiativePrompt } from './InitiativePrompt.tsx';
import { SIDE_COLUMN_WIDTH, useIsLandscape } from './pageLayout.ts';
import { ReadyCheck } from './ReadyCheck.tsx';
import { getTurnTitle, TurnBanner } from './TurnBanner.tsx';

const styles = StyleSheet.create({
  notices: { flexGrow: 0 },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 6 },
});

interface PlayerNoticesProps {
  client: SessionClient;
  view: PlayerView;
  isConnected: boolean;
}

/** Whatever needs the player's attention, on any page. A long alert cannot hide a prompt above it. */
export function PlayerNotices({ client, view, isConnected }: PlayerNoticesProps): ReactNode {
  const { alert, tableBreak, character } = view;
  const isLandscape = useIsLandscape();
  const turnTitle = getTurnTitle(view);
  const requestId = character?.initiativeRequestId ?? null;
  if (isConnected && !alert && !tableBreak && requestId === null && turnTitle === null) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.notices, isLandscape && styles.sideColumn]}
      contentContainerStyle={styles.content}
    >
      <MaxFontScaleContext value={MAX_ALERT_FONT_SCALE}>
        {!isConnected && (
          <Notice
            level="warning"
            icon={WifiOff}
            message="Reconnecting. What you send will wait here. If the GM has a new address, scan the code again."
          />
        )}
        {tableBreak && <ReadyCheck client={client} tableBreak={tableBreak} />}
        {requestId !== null && (
          <InitiativePrompt key={requestId} client={client} requestId={requestId} />
        )}
        {turnTitle !== null && (
          <TurnBanner
            key={turnTitle}
            title={turnTitle}
            isOwnTurn={character?.turnsUntilActive === 0}
          />
        )}
        {alert && (
          <DisplayScaleContext value={PHONE_ALERT_SCALE}>
            <LiveAlert alert={alert} system={view.system} />
          </DisplayScaleContext>
        )}
      </MaxFontScaleContext>
    </ScrollView>
  );
}
