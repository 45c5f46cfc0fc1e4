import { anonymizeParty, type AssistantExchange } from '@tableside/core/assistant';
import {
  MAX_PROMPT_LENGTH,
  requestedDifficultySchema,
  type AiRequest,
  type ModeRequest,
} from '@tableside/core/backendApi';
import { capitalizeText } from '@tableside/core/text';
import { ChoiceField } from '@tableside/ui/forms';
import { Button, Column, commonStyles, Notice, Row, TextBox } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useActiveCampaign } from '../../hooks/index.ts';
import { useParty } from '../party/useParty.ts';
import { CHAT_MODE_DETAILS, type ChatMode } from './chatModes.ts';
import { ScanButtons } from './scan/ScanButtons.tsx';
import { useAiAccess } from './useAiAccess.tsx';

const DIFFICULTY_OPTIONS = requestedDifficultySchema.options.map((value) => ({
  value,
  label: capitalizeText(value),
}));

const useStyles = createStyleHook(({ colors }) => ({
  composer: { paddingTop: 6, paddingBottom: 10, borderTopWidth: 1, borderColor: colors.border },
  controls: { paddingHorizontal: SCREEN_PADDING },
}));

interface PromptFormProps {
  mode: Exclude<ChatMode, 'scan'>;
  text: string;
  isBusy: boolean;
  previousExchange: AssistantExchange | undefined;
  onChangeText: (text: string) => void;
  onSend: (request: AiRequest) => void;
}

function PromptForm({
  mode,
  text,
  isBusy,
  previousExchange,
  onChangeText,
  onSend,
}: PromptFormProps): ReactNode {
  const { system } = useActiveCampaign();
  const party = useParty();
  const access = useAiAccess(mode);
  const [difficulty, setDifficulty] = useState<ModeRequest<'encounter'>['difficulty']>('medium');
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
      {mode === 'encounter' && party?.length === 0 && (
        <Notice message="Add your party on the Campaign tab first, so the fight can be balanced." />
      )}
      {mode === 'encounter' && isComplete && (
        <ChoiceField
          label="Difficulty"
          options={DIFFICULTY_OPTIONS}
          value={difficulty}
          onChange={setDifficulty}
        />
      )}
      {isTooLong && (
        <Notice level="danger" message={`Use ${MAX_PROMPT_LENGTH} characters or fewer.`} />
      )}
      <Row>
        <View style={commonStyles.fill}>
          <TextBox
            aria-label="Message"
            placeholder={CHAT_MODE_DETAILS[mode].title}
            value={text}
            isInvalid={isTooLong}
            returnKeyType="send"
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

interface ComposerProps extends Omit<PromptFormProps, 'mode'> {
  mode: ChatMode;
  modeBar: ReactNode;
}

export function Composer({ mode, modeBar, ...formProps }: ComposerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.composer}>
      {modeBar}
      <Column style={styles.controls}>
        {mode === 'scan' ? (
          <Row wraps>
            <ScanButtons subjects={['statblock', 'character']} />
          </Row>
        ) : (
          <PromptForm mode={mode} {...formProps} />
        )}
      </Column>
    </View>
  );
}
