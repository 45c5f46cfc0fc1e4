import { listUnreadMessages, type UploadImage } from '@tableside/core/chat';
import { formatCount } from '@tableside/core/text';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createDraftStore, ImageViewer } from '../chat/index.ts';
import type { PersonalDeviceProps } from '../playerView/index.ts';
import { Button, IconButton } from '../primitives/index.ts';
import { createStyleHook } from '../theme/index.ts';
import { PageFrame } from './PageFrame.tsx';
import { PlayerChat } from './PlayerChat.tsx';
import { PlayerMenu } from './PlayerMenu.tsx';
import { PlayerNotices } from './PlayerNotices.tsx';
import { HandoutList, OpenedHandout } from './ReceivedHandouts.tsx';
import { TablePage } from './TablePage.tsx';
import { useAnnouncements } from './useAnnouncements.ts';
import { useAttentionHaptics } from './useAttentionHaptics.ts';
import { useXCard } from './useXCard.ts';

/** What differs between Player Mode and a browser. */
interface PlatformProps {
  pickImage: () => Promise<UploadImage | null>;
}

type Page =
  | { kind: 'chat' | 'handoutList' | 'menu' }
  | { kind: 'image'; uri: string }
  | { kind: 'handout'; handoutId: string };

const PAGE_TITLES: Record<Page['kind'], string> = {
  chat: 'The GM',
  handoutList: 'Handouts',
  menu: 'Menu',
  image: 'Picture',
  handout: 'Handout',
};

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  chatButton: { flexGrow: 1, flexShrink: 1 },
}));

function ChatButton({
  unreadCount,
  onPress,
}: {
  unreadCount: number;
  onPress: () => void;
}): ReactNode {
  const buttonProps = { icon: MessageCircle, style: useStyles().chatButton, onPress };
  if (unreadCount === 0) return <Button label="Message the GM" {...buttonProps} />;
  return (
    <Button label={formatCount(unreadCount, 'new message')} variant="primary" {...buttonProps} />
  );
}

/** Every page of a player's own device. Each of them has the X-card button. */
export function PersonalDevice(props: PersonalDeviceProps & PlatformProps): ReactNode {
  const { client, view, isConnected, menuItems, pickImage, BackHandler } = props;
  const styles = useStyles();
  const [pageStack, setPageStack] = useState<Page[]>([]);
  const [draftStore] = useState(createDraftStore<UploadImage>);
  const { receipt, sendXCard } = useXCard(client);
  useAttentionHaptics(view);
  useAnnouncements(view);

  const [topPage] = pageStack;
  const openPage = (page: Page): void => setPageStack([page, ...pageStack]);
  const closePage = (): void => setPageStack(pageStack.slice(1));
  const openHandout = (handoutId: string): void => openPage({ kind: 'handout', handoutId });
  const xCardButton = <Button label="X-card" icon={X} onPress={sendXCard} />;
  const notices = <PlayerNotices client={client} view={view} isConnected={isConnected} />;

  function renderPage(page: Page): ReactNode {
    switch (page.kind) {
      case 'chat':
        return (
          <PlayerChat
            client={client}
            messages={view.messages}
            handouts={view.receivedHandouts}
            draftStore={draftStore}
            pickImage={pickImage}
            onOpenImage={(uri) => openPage({ kind: 'image', uri })}
            onOpenHandout={openHandout}
          />
        );
      case 'handoutList':
        return <HandoutList handouts={view.receivedHandouts} onOpen={openHandout} />;
      case 'menu':
        return (
          <PlayerMenu view={view} onLeave={client.leave}>
            {menuItems}
          </PlayerMenu>
        );
      case 'image':
        return <ImageViewer uri={page.uri} />;
      case 'handout':
        return (
          <OpenedHandout received={view.receivedHandouts.find(({ id }) => id === page.handoutId)} />
        );
    }
  }

  if (topPage) {
    return (
      <View style={styles.container}>
        <BackHandler key={pageStack.length} onBack={closePage} />
        <PageFrame
          title={PAGE_TITLES[topPage.kind]}
          isFullWidth={topPage.kind === 'image' || topPage.kind === 'handout'}
          xCardButton={xCardButton}
          xCardReceipt={receipt}
          notices={notices}
          onBack={closePage}
        >
          {renderPage(topPage)}
        </PageFrame>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <TablePage
        view={view}
        xCardReceipt={receipt}
        notices={notices}
        headerActions={
          <>
            <IconButton
              label="Handouts"
              icon={ScrollText}
              onPress={() => openPage({ kind: 'handoutList' })}
            />
            <IconButton label="Menu" icon={Ellipsis} onPress={() => openPage({ kind: 'menu' })} />
          </>
        }
        mainActions={
          <>
            <ChatButton
              unreadCount={listUnreadMessages(view.messages, 'player').length}
              onPress={() => openPage({ kind: 'chat' })}
            />
            {xCardButton}
          </>
        }
      />
    </View>
  );
}
