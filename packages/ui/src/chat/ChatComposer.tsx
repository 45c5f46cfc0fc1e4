import { MAX_MESSAGE_LENGTH } from '@tableside/core/chat';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Image, Platform } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import {
  Column,
  commonStyles,
  IconButton,
  Notice,
  Row,
  Text,
  TextBox,
} from '../primitives/index.ts';
import { createStyleHook, SCREEN_PADDING } from '../theme/index.ts';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 50;
const BUTTON_SIZE = 48;

// A native input grows with its text. A browser's text area does not, so it has a single line there.
const IS_MULTILINE = Platform.OS !== 'web';

export interface ChatDraft<DraftImage> {
  text: string;
  image: DraftImage | null;
}

const EMPTY_DRAFT = { text: '', image: null };

/** The owner of the store keeps the draft while its composer is closed. */
export function createDraftStore<DraftImage>(): StoreApi<ChatDraft<DraftImage>> {
  return createStore<ChatDraft<DraftImage>>(() => EMPTY_DRAFT);
}

const useStyles = createStyleHook(({ borderRadius }) => ({
  composer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 10 },
  inputRow: { alignItems: 'flex-end' },
  input: { minHeight: 46, maxHeight: 120 },
  thumbnail: { width: 64, height: 64, borderRadius: borderRadius / 2 },
}));

interface ChatComposerProps<DraftImage> {
  draftStore: StoreApi<ChatDraft<DraftImage>>;
  /** Resolves to null if no picture was chosen. */
  pickImage: () => Promise<DraftImage | null>;
  getImageUri: (image: DraftImage) => string;
  /** If it resolves to false, the draft is restored. */
  onSend: (draft: ChatDraft<DraftImage>) => Promise<boolean>;
}

export function ChatComposer<DraftImage>(props: ChatComposerProps<DraftImage>): ReactNode {
  const { draftStore, pickImage, getImageUri, onSend } = props;
  const styles = useStyles();
  const { text, image } = useStore(draftStore);
  const [hasPickFailed, setHasPickFailed] = useState(false);
  const canSend = text.trim() !== '' || image !== null;

  function attachImage(): void {
    setHasPickFailed(false);
    pickImage().then(
      (pickedImage) => draftStore.setState((draft) => ({ image: pickedImage ?? draft.image })),
      () => setHasPickFailed(true),
    );
  }

  async function sendDraft(): Promise<void> {
    if (!canSend) return;
    setHasPickFailed(false);
    draftStore.setState(EMPTY_DRAFT);
    if (await onSend({ text: text.trim(), image })) return;
    draftStore.setState({ text, image });
  }

  return (
    <Column style={styles.composer}>
      {hasPickFailed && (
        <Notice
          level="danger"
          message="That picture could not be attached. Try a JPEG or PNG file."
        />
      )}
      {image !== null && (
        <Row>
          <Image
            accessible
            aria-label="Attached picture"
            source={{ uri: getImageUri(image) }}
            style={styles.thumbnail}
          />
          <IconButton
            label="Remove picture"
            icon={X}
            variant="secondary"
            onPress={() => draftStore.setState({ image: null })}
          />
        </Row>
      )}
      <Row style={styles.inputRow}>
        <IconButton
          label="Attach a picture"
          icon={ImagePlus}
          variant="secondary"
          size={BUTTON_SIZE}
          onPress={attachImage}
        />
        <Column gap={2} style={commonStyles.fill}>
          {text.length > COUNTER_THRESHOLD && (
            <Text variant="caption" color="warning">
              {text.length} of {MAX_MESSAGE_LENGTH} characters
            </Text>
          )}
          <TextBox
            aria-label="Message"
            placeholder="Message"
            enterKeyHint={IS_MULTILINE ? 'enter' : 'send'}
            blurOnSubmit={false}
            multiline={IS_MULTILINE}
            maxLength={MAX_MESSAGE_LENGTH}
            value={text}
            style={styles.input}
            onChangeText={(nextText) => draftStore.setState({ text: nextText })}
            onSubmitEditing={() => void sendDraft()}
          />
        </Column>
        <IconButton
          label="Send"
          icon={SendHorizontal}
          variant="primary"
          size={BUTTON_SIZE}
          disabled={!canSend}
          onPress={() => void sendDraft()}
        />
      </Row>
    </Column>
  );
}
