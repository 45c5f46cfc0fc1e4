import type { AssistantExchange } from '@tableside/core/assistant';
import { MAX_PROMPT_LENGTH } from '@tableside/core/backendApi';
import { ChoiceField } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import {
  Button,
  commonStyles,
  Icon,
  IconBadge,
  ListRow,
  Section,
  TextField,
} from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useSlots } from '../../app/slots.ts';
import { useActiveCampaign } from '../../hooks/index.ts';
import { useGenerator } from '../toolkit/packHooks.ts';
import { FailureNotice } from './FailureNotice.tsx';
import { useAiAccess } from './useAiAccess.tsx';
import { useAiRequest } from './useAiRequest.ts';

interface AiLootSourceProps {
  onAnswer: (exchange: AssistantExchange) => void;
}

function AiLootSheet({
  onAnswer,
  onClose,
}: AiLootSourceProps & { onClose: () => void }): ReactNode {
  const { system } = useActiveCampaign();
  const { backendNotice } = useSlots();
  const tierNames = useGenerator('treasure')?.variants?.names ?? [];
  const access = useAiAccess('loot');
  const [tierIndex, setTierIndex] = useState(0);
  const [text, setText] = useState('');
  const { pendingRequest, failure, sendRequest } = useAiRequest(onAnswer);

  function generateLoot(): void {
    access.guardAction(() => sendRequest({ mode: 'loot', system, tierIndex, prompt: text.trim() }));
  }

  return (
    <>
      <Sheet
        title="AI loot"
        subtitle="Invented items, priced by the treasure tables"
        onClose={onClose}
        footer={
          <Button
            label={`Generate for ${access.costLabel}`}
            variant="primary"
            icon={Sparkles}
            disabled={access.isDisabled}
            isBusy={pendingRequest?.mode === 'loot'}
            style={commonStyles.fill}
            onPress={generateLoot}
          />
        }
      >
        {access.notice || (failure && <FailureNotice failure={failure} />)}
        <ChoiceField
          label="Tier"
          options={tierNames.map((label, value) => ({ label, value }))}
          value={tierIndex}
          onChange={setTierIndex}
        />
        <TextField
          label="Whose treasure is it?"
          hint="Optional"
          placeholder="A nervous smuggler"
          maxLength={MAX_PROMPT_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {backendNotice}
      </Sheet>
      {access.prompt}
    </>
  );
}

export function AiLootSource({ onAnswer }: AiLootSourceProps): ReactNode {
  const access = useAiAccess('loot');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Section title="From AI">
      {access.isDisabled ? (
        access.notice
      ) : (
        <ListRow
          title="Describe the treasure"
          subtitle={`Costs ${access.costLabel}`}
          leading={<IconBadge icon={Sparkles} color="condition" />}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={() => access.guardAction(() => setIsOpen(true))}
        />
      )}
      {access.prompt}
      {isOpen && <AiLootSheet onAnswer={onAnswer} onClose={() => setIsOpen(false)} />}
    </Section>
  );
}
