import { countUnreadMessages, type UploadImage } from '@tableside/core/chat';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge, createDraftStore, ImageViewer } from '../chat/index.ts';
import { PersonalView, type PersonalDeviceProps } from '../playerView/index.ts';
import { Button, commonStyles, Header, IconButton, Row } from '../primitives/index.ts';
import { createStyleHook, SCREEN_PADDING } from '../theme/index.ts';
import { PlayerChat } from './PlayerChat.tsx';
import { PlayerNotices } from './PlayerNotices.tsx';
import { HandoutList, OpenedHandout } from './ReceivedHandouts.tsx';
import { useAttentionHaptics } from './useAttentionHaptics.ts';
import { useXCard } from './useXCard.ts';

/** What differs between Player Mode and a browser. */
interface PlatformProps {
  pickImage: () => Promise<UploadImage | null>;
  /** Handles the system's back action for as long as it is mounted. */
  BackHandler: ComponentType<{ onBack: () => void }>;
}

type Page =
  | { kind: 'chat' }
  | { kind: 'image'; uri: string }
  | { kind: 'handoutList' }
  | { kind: 'handout'; handoutId: string };

const PAGE_TITLES: Record<Page['kind'], string> = {
  chat: 'The GM',
  image: 'Picture',
  handoutList: 'Handouts',
  handout: 'Handout',
};

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 10 },
  badge: { position: 'absolute', top: -6, right: 6 },
}));

/** Every page of a player's own device. Each of them has the X-card button. */
export function PersonalDevice(props: PersonalDeviceProps & PlatformProps): ReactNode {
  const { client, view, isConnected, menu, onOpenMenu, pickImage, BackHandler } = props;
  const styles = useStyles();
  const [pageStack, setPageStack] = useState<Page[]>([]);
  const [draftStore] = useState(createDraftStore<UploadImage>);
  const { receipt, sendXCard } = useXCard(client);
  useAttentionHaptics(view);

  const [page] = pageStack;
  const openPage = (nextPage: Page): void => setPageStack([nextPage, ...pageStack]);
  const closePage = (): void => setPageStack(pageStack.slice(1));
  const openHandout = (handoutId: string): void => openPage({ kind: 'handout', handoutId });
  const xCardButton = <Button label="X-card" icon={X} onPress={sendXCard} />;
  const notices = (
    <PlayerNotices client={client} view={view} isConnected={isConnected} xCardReceipt={receipt} />
  );

  if (page) {
    const isColumn = page.kind === 'chat' || page.kind === 'handoutList';
    return (
      <View style={styles.container}>
        <View style={[commonStyles.fill, isColumn && styles.column]}>
          <BackHandler key={pageStack.length} onBack={closePage} />
          <Header
            title={PAGE_TITLES[page.kind]}
            leading={<IconButton label="Back" icon={ChevronLeft} onPress={closePage} />}
          >
            {xCardButton}
          </Header>
          {notices}
          {page.kind === 'image' && <ImageViewer uri={page.uri} />}
          {page.kind === 'handoutList' && (
            <HandoutList handouts={view.receivedHandouts} onOpen={openHandout} />
          )}
          {page.kind === 'handout' && (
            <OpenedHandout
              received={view.receivedHandouts.find(({ id }) => id === page.handoutId)}
            />
          )}
          {page.kind === 'chat' && (
            <PlayerChat
              client={client}
              messages={view.messages}
              handouts={view.receivedHandouts}
              draftStore={draftStore}
              pickImage={pickImage}
              onOpenImage={(uri) => openPage({ kind: 'image', uri })}
              onOpenHandout={openHandout}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <View style={commonStyles.fill}>
        <PersonalView
          view={view}
          actions={
            <>
              <IconButton
                label="Handouts"
                icon={ScrollText}
                onPress={() => openPage({ kind: 'handoutList' })}
              />
              <IconButton label="Menu" icon={Ellipsis} onPress={onOpenMenu} />
            </>
          }
        />
        {notices}
        {menu}
      </View>
      <Row style={styles.footer}>
        <View style={commonStyles.fill}>
          <Button
            label="Message the GM"
            icon={MessageCircle}
            onPress={() => openPage({ kind: 'chat' })}
          />
          <CountBadge count={countUnreadMessages(view.messages, 'player')} style={styles.badge} />
        </View>
        {xCardButton}
      </Row>
    </View>
  );
}
