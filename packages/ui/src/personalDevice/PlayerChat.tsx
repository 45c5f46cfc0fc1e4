import { getUploadUri, type ChatMessage, type UploadImage } from '@tableside/core/chat';
import type { ReceivedHandout } from '@tableside/core/playerView';
import {
  canQueueMessage,
  type OutboxEntry,
  type SessionClient,
} from '@tableside/core/sessionClient';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useArtSources } from '../art/index.ts';
import {
  ChatComposer,
  createThreadItem,
  MessageList,
  type ChatDraft,
  type ThreadItem,
} from '../chat/index.ts';
import { Notice } from '../primitives/index.ts';
import { SCREEN_PADDING } from '../theme/index.ts';

const styles = StyleSheet.create({ notice: { paddingHorizontal: SCREEN_PADDING } });

/** The host can list a message before its acknowledgement arrives. Such an entry is omitted. */
function listUnsentItems(
  entries: readonly OutboxEntry[],
  messages: readonly ChatMessage[],
): ThreadItem[] {
  return entries.flatMap(({ request, image, isRejected }) => {
    if (request.t !== 'msg' || messages.some(({ id }) => id === request.id)) return [];
    return {
      id: request.id,
      isOwn: true,
      text: request.text,
      image: image && { uri: getUploadUri(image), width: image.width, height: image.height },
      attachedHandout: null,
      sentAt: null,
      status: isRejected ? 'rejected' : 'sending',
    };
  });
}

interface PlayerChatProps {
  client: SessionClient;
  messages: readonly ChatMessage[];
  handouts: readonly ReceivedHandout[];
  draftStore: StoreApi<ChatDraft<UploadImage>>;
  pickImage: () => Promise<UploadImage | null>;
  onOpenImage: (uri: string) => void;
  onOpenHandout: (handoutId: string) => void;
}

export function PlayerChat({
  client,
  messages,
  handouts,
  draftStore,
  pickImage,
  ...actions
}: PlayerChatProps): ReactNode {
  const { getImageUri } = useArtSources();
  const entries = useStore(client.outboxStore);
  const canQueue = useStore(draftStore, ({ image }) => canQueueMessage(entries, image !== null));

  useEffect(() => {
    client.setThreadOpen(true);
    return () => client.setThreadOpen(false);
  }, [client]);

  async function sendDraft({ text, image }: ChatDraft<UploadImage>): Promise<boolean> {
    if (canQueue) client.sendMessage(text, image);
    return canQueue;
  }

  return (
    <>
      <MessageList
        items={[
          ...messages.map((message) =>
            createThreadItem(message, { viewer: 'player', handouts, getImageUri }),
          ),
          ...listUnsentItems(entries, messages),
        ]}
        emptyMessage="Only the GM can read this."
        onDiscard={client.discardMessage}
        {...actions}
      />
      {!canQueue && (
        <View style={styles.notice}>
          <Notice level="warning" message="Wait until your earlier messages have been delivered." />
        </View>
      )}
      <ChatComposer
        draftStore={draftStore}
        pickImage={pickImage}
        getImageUri={getUploadUri}
        onSend={sendDraft}
      />
    </>
  );
}
