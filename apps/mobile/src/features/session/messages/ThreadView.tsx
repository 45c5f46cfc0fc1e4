import { listUnreadMessages, type MessageImage } from '@tableside/core/chat';
import { importImage } from '@tableside/core/images';
import { markMessages, sendGmMessage } from '@tableside/core/messages';
import type { PairedDevice } from '@tableside/core/tableSession';
import {
  ChatComposer,
  createThreadItem,
  ImageViewer,
  MessageList,
  type ChatDraft,
} from '@tableside/ui/chat';
import { Sheet, useForegroundChange } from '@tableside/ui/layout';
import { Button, LoadingState } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAppCore,
  useCommand,
  useErrorHandler,
  useServices,
  useUnlockPromptStore,
} from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { useAccessStatus } from '../../unlock/accessStatus.ts';
import { DeleteThreadButton } from './DeleteThreadButton.tsx';
import type { DraftStore } from './useDraftStores.ts';
import { usePhotoPicker } from './usePhotoPicker.ts';
import { useThreadMessages } from './useThreadMessages.ts';

const styles = StyleSheet.create({ unlockButton: { margin: SCREEN_PADDING } });

function GmComposer({
  deviceId,
  draftStore,
}: {
  deviceId: string;
  draftStore: DraftStore;
}): ReactNode {
  const services = useServices();
  const { runCommand } = useAppCore();
  const handleError = useErrorHandler();
  const pickPhoto = usePhotoPicker();
  const unlockPromptStore = useUnlockPromptStore();

  if (useAccessStatus().kind === 'expired') {
    return (
      <Button
        label="Unlock to send messages"
        icon={Lock}
        style={styles.unlockButton}
        onPress={() => unlockPromptStore.setState({ isOpen: true })}
      />
    );
  }

  async function pickImage(): Promise<MessageImage | null> {
    const uri = await pickPhoto();
    return uri === null ? null : importImage(services, uri, 'art');
  }

  async function sendDraft(draft: ChatDraft<MessageImage>): Promise<boolean> {
    try {
      await runCommand(sendGmMessage, { ...draft, deviceId });
      return true;
    } catch (error) {
      handleError(error);
      return false;
    }
  }

  return (
    <ChatComposer
      draftStore={draftStore}
      pickImage={pickImage}
      getImageUri={({ imagePath }) => services.fileStore.getUri(imagePath)}
      onSend={sendDraft}
    />
  );
}

interface ThreadViewProps {
  device: PairedDevice;
  draftStore: DraftStore;
}

/** One player's thread. Its messages count as read while it is mounted in the foreground. */
export function ThreadView({ device, draftStore }: ThreadViewProps): ReactNode {
  const getImageUri = useServices().fileStore.getUri;
  const handouts = useTableState((state) => state.sharedHandouts);
  const { messages, hasEarlierMessages, loadEarlierMessages } = useThreadMessages(device.id);
  const runMark = useCommand(markMessages);
  const [openedImageUri, setOpenedImageUri] = useState<string | null>(null);
  const [isInForeground, setIsInForeground] = useState(true);
  useForegroundChange(setIsInForeground);

  const lastMessageId = listUnreadMessages(messages ?? [], 'gm').at(-1)?.id;
  useEffect(() => {
    if (lastMessageId === undefined || !isInForeground) return;
    runMark({ deviceId: device.id, sender: 'player', lastMessageId, status: 'read' });
  }, [runMark, device.id, lastMessageId, isInForeground]);

  if (!messages) return <LoadingState />;
  return (
    <>
      <MessageList
        items={messages.map((message) =>
          createThreadItem(message, { viewer: 'gm', handouts, getImageUri }),
        )}
        emptyMessage={`Only ${device.displayName} can read this.`}
        header={
          hasEarlierMessages && (
            <Button label="Show earlier messages" onPress={loadEarlierMessages} />
          )
        }
        onOpenImage={setOpenedImageUri}
      />
      {device.removedAt === null ? (
        <GmComposer deviceId={device.id} draftStore={draftStore} />
      ) : (
        <DeleteThreadButton device={device} />
      )}
      {openedImageUri !== null && (
        <Sheet isFullHeight title="Picture" onClose={() => setOpenedImageUri(null)}>
          <ImageViewer uri={openedImageUri} />
        </Sheet>
      )}
    </>
  );
}
