import { INITIATIVE_RANGE } from '@tableside/core/playerView';
import type { SessionClient } from '@tableside/core/sessionClient';
import Clock from 'lucide-react-native/icons/clock';
import Diff from 'lucide-react-native/icons/diff';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  commonStyles,
  FormField,
  IconButton,
  Notice,
  Row,
  Text,
  TextBox,
} from '../primitives/index.ts';
import { PromptCard } from './PromptCard.tsx';

const { min, max } = INITIATIVE_RANGE;

function parseInitiative(text: string): number | null {
  const initiative = /^[+-]?\d+$/.test(text.trim()) ? Number(text) : NaN;
  return initiative >= min && initiative <= max ? initiative : null;
}

interface InitiativePromptProps {
  client: SessionClient;
  requestId: string;
}

export function InitiativePrompt({ client, requestId }: InitiativePromptProps): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const isSending = useStore(client.outboxStore, (entries) =>
    entries.some(({ request }) => request.t === 'initiative' && request.requestId === requestId),
  );

  function submitInitiative(): void {
    const initiative = parseInitiative(text);
    if (initiative === null) setError(`Enter a whole number from ${min} to ${max}`);
    else client.sendInitiative(requestId, initiative);
  }

  if (isSending) return <Notice icon={Clock} message="Sending your initiative…" />;
  return (
    <PromptCard>
      <Text role="heading" variant="heading" color="accent">
        Roll initiative
      </Text>
      <FormField label="Your total, with modifiers" error={error}>
        <Row>
          {/* The number pad of iOS has no minus key. */}
          <IconButton
            label="Change sign"
            icon={Diff}
            variant="secondary"
            size={48}
            onPress={() => setText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
          />
          <View style={commonStyles.fill}>
            <TextBox
              aria-label="Your initiative"
              keyboardType="number-pad"
              isInvalid={error !== undefined}
              value={text}
              onChangeText={setText}
              onSubmitEditing={submitInitiative}
            />
          </View>
          <Button
            label="Send"
            aria-label="Send initiative"
            variant="primary"
            onPress={submitInitiative}
          />
        </Row>
      </FormField>
    </PromptCard>
  );
}
