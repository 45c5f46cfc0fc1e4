import type { MessageStatus } from '@tableside/core/chat';
import type { PlayerView } from '@tableside/core/playerView';
import type { SessionClient } from '@tableside/core/sessionClient';
import Swords from 'lucide-react-native/icons/swords';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { DisplayScaleContext, LiveAlert, PHONE_ALERT_SCALE } from '../playerView/index.ts';
import { commonStyles, Entrance, Icon, Notice, Text } from '../primitives/index.ts';
import { createStyleHook, SCREEN_PADDING } from '../theme/index.ts';
import { InitiativePrompt } from './InitiativePrompt.tsx';
import { ReadyCheck } from './ReadyCheck.tsx';

const X_CARD_RECEIPTS: Record<MessageStatus, string> = {
  sending: 'Sending to the GM…',
  delivered: 'Delivered. Only the GM knows.',
  read: 'The GM has seen it.',
};

/** By the number of turns until the player's own. */
const TURN_TITLES = ['Your turn', 'You’re next'];

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  notices: { flexGrow: 0, maxHeight: '55%' },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
  turn: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius,
    backgroundColor: colors.accent,
  },
  receipt: { textAlign: 'right' },
}));

interface PlayerNoticesProps {
  client: SessionClient;
  view: PlayerView;
  isConnected: boolean;
  xCardReceipt: MessageStatus | null;
}

/** Whatever needs the player's attention, on whichever page is open. */
export function PlayerNotices({
  client,
  view,
  isConnected,
  xCardReceipt,
}: PlayerNoticesProps): ReactNode {
  const { alert, tableBreak, character } = view;
  const styles = useStyles();
  const turnTitle = TURN_TITLES[character?.turnsUntilActive ?? -1];
  const requestId = character?.initiativeRequestId;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.notices}
      contentContainerStyle={styles.content}
    >
      {alert && (
        <DisplayScaleContext value={PHONE_ALERT_SCALE}>
          <LiveAlert alert={alert} system={view.system} />
        </DisplayScaleContext>
      )}
      {tableBreak && <ReadyCheck client={client} tableBreak={tableBreak} />}
      {requestId ? (
        <InitiativePrompt key={requestId} client={client} requestId={requestId} />
      ) : null}
      {turnTitle !== undefined && tableBreak === null && (
        <Entrance
          key={turnTitle}
          accessible
          role="alert"
          effect="slideUp"
          style={[commonStyles.center, styles.turn]}
        >
          <Icon icon={Swords} color="onAccent" />
          <Text variant="heading" color="onAccent">
            {turnTitle}
          </Text>
        </Entrance>
      )}
      {!isConnected && (
        <Notice
          level="warning"
          icon={WifiOff}
          message="Reconnecting. What you send will wait here. If the GM has a new address, scan the code again."
        />
      )}
      {xCardReceipt !== null && (
        <Text role="status" variant="caption" color="textMuted" style={styles.receipt}>
          {X_CARD_RECEIPTS[xCardReceipt]}
        </Text>
      )}
    </ScrollView>
  );
}
