import { anonymizeParty, type AssistantExchange } from '@tableside/core/assistant';
import { MAX_PROMPT_LENGTH, type AiRequest } from '@tableside/core/backendApi';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  Column,
  commonStyles,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  Notice,
  Row,
  TextBox,
} from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useActiveCampaign } from '../../hooks/index.ts';
import { useParty } from '../party/useParty.ts';
import { CHAT_MODE_DETAILS, type ChatMode } from './chatModes.ts';
import type { RequestedDifficulty } from './DifficultyField.tsx';
import { ScanButtons } from './scan/ScanButtons.tsx';
import { useAiAccess } from './useAiAccess.tsx';

// A native input grows with its text, and a browser's text area does not.
const IS_MULTILINE = Platform.OS !== 'web';

const useStyles = createStyleHook(({ colors }) => ({
  composer: { paddingTop: 8, paddingBottom: 10 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  controls: { paddingHorizontal: SCREEN_PADDING },
  inputRow: { alignItems: 'flex-end' },
  input: { minHeight: 46, maxHeight: 96 },
}));

interface PromptFormProps {
  mode: Exclude<ChatMode, 'scan'>;
  difficulty: RequestedDifficulty;
  text: string;
  isBusy: boolean;
  previousExchange: AssistantExchange | undefined;
  onChangeText: (text: string) => void;
  onSend: (request: AiRequest) => void;
}

function PromptForm({
  mode,
  difficulty,
  text,
  isBusy,
  previousExchange,
  onChangeText,
  onSend,
}: PromptFormProps): ReactNode {
  const styles = useStyles();
  const { system } = useActiveCampaign();
  const party = useParty();
  const access = useAiAccess(mode, { isInAssistant: true });
  const prompt = text.trim();
  const isTooLong = prompt.length > MAX_PROMPT_LENGTH;
  const isComplete = mode === 'encounter' ? Boolean(party?.length) : prompt !== '';
  const canSend = isComplete && !isTooLong && !isBusy && !access.isDisabled;

  function createRequest(): AiRequest {
    if (mode === 'encounter')
      return { mode, system, prompt, difficulty, party: anonymizeParty(party ?? []) };
    if (mode === 'rules' && previousExchange?.result.kind === 'rules') {
      return { mode, system, prompt, previousPrompt: previousExchange.requestText };
    }
    return { mode, system, prompt };
  }

  function sendPrompt(): void {
    if (!canSend) return;
    access.guardAction(() => {
      Keyboard.dismiss();
      onSend(createRequest());
      onChangeText('');
    });
  }

  return (
    <>
      {access.notice}
      {isTooLong && (
        <Notice level="danger" message={`Use ${MAX_PROMPT_LENGTH} characters or fewer.`} />
      )}
      <Row style={styles.inputRow}>
        <View style={commonStyles.fill}>
          <TextBox
            aria-label="Message"
            placeholder={CHAT_MODE_DETAILS[mode].title}
            value={text}
            isInvalid={isTooLong}
            multiline={IS_MULTILINE}
            returnKeyType="send"
            submitBehavior="blurAndSubmit"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.input}
            onChangeText={onChangeText}
            onSubmitEditing={sendPrompt}
          />
        </View>
        <Button
          label={access.costLabel}
          aria-label={`Send for ${access.costLabel}`}
          variant="primary"
          trailingIcon={SendHorizontal}
          disabled={!canSend}
          onPress={sendPrompt}
        />
      </Row>
      {access.prompt}
    </>
  );
}

export interface ComposerProps extends Omit<PromptFormProps, 'mode'> {
  mode: ChatMode;
  /** Both are shown above the message field, unless the screen has a side pane for them. */
  modeBar: ReactNode;
  difficultyField: ReactNode;
}

/** It does not scroll with the chat, so its font scale is limited. */
export function Composer({
  mode,
  modeBar,
  difficultyField,
  ...formProps
}: ComposerProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <View style={[styles.composer, !isWide && styles.divider]}>
        {modeBar}
        <Column style={styles.controls}>
          {difficultyField}
          {mode === 'scan' ? (
            <Row wraps>
              <ScanButtons isInAssistant subjects={['statblock', 'character']} />
            </Row>
          ) : (
            <PromptForm mode={mode} {...formProps} />
          )}
        </Column>
      </View>
    </MaxFontScaleContext>
  );
}
