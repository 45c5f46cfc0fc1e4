import type { AssistantExchange } from '@tableside/core/assistant';
import type { ResultOfKind } from '@tableside/core/backendApi';
import {
  Card,
  Chip,
  commonStyles,
  MAX_HEADER_FONT_SCALE,
  Row,
  Text,
} from '@tableside/ui/primitives';
import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenReference } from '../../toolkit/toolkitContext.tsx';
import { EncounterCard } from './EncounterCard.tsx';
import { CharacterCard, MonsterCard } from './RecordCards.tsx';
import { LootActions } from './ResultActions.tsx';

const styles = StyleSheet.create({ citations: { rowGap: 0 } });

function RulesCard({ answer, citations }: ResultOfKind<'rules'>): ReactNode {
  const openReference = useOpenReference();
  return (
    <Card>
      <Text selectable>{answer}</Text>
      <View>
        <Text variant="overline" color="textMuted">
          AI can be wrong. Check the source
        </Text>
        <Row wraps gap={6} style={styles.citations}>
          {citations.map(({ entryId, name }) => (
            <Chip
              key={entryId}
              label={name}
              aria-label={`Open ${name}`}
              icon={BookOpen}
              onPress={() => openReference(entryId)}
            />
          ))}
        </Row>
      </View>
    </Card>
  );
}

function LootRows({ items }: ResultOfKind<'loot'>): ReactNode {
  return items.map(({ name, qty, value }, index) => (
    <Row key={index}>
      <Text variant="label" style={commonStyles.fill}>
        {qty > 1 ? `${qty} × ${name}` : name}
      </Text>
      <Text variant="controlSmall" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {value}
      </Text>
    </Row>
  ));
}

export const ResultCard = memo(function ResultCard({
  exchange,
}: {
  exchange: AssistantExchange;
}): ReactNode {
  const { result } = exchange;

  switch (result.kind) {
    case 'rules':
      return <RulesCard {...result} />;
    case 'encounter':
      return <EncounterCard encounterId={exchange.id} result={result} />;
    case 'monster':
    case 'monsterDraft':
      return <MonsterCard exchange={exchange} result={result} />;
    case 'character':
      return <CharacterCard exchange={exchange} result={result} />;
    case 'loot':
      return (
        <Card>
          <LootRows {...result} />
          <LootActions exchange={exchange} />
        </Card>
      );
  }
});
