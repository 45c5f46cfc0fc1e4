import type { AssistantExchange } from '@tableside/core/assistant';
import type { ResultOfKind } from '@tableside/core/backendApi';
import { Sheet } from '@tableside/ui/layout';
import {
  Button,
  Card,
  Chip,
  commonStyles,
  IconBadge,
  Row,
  Tag,
  Text,
  type IconComponent,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScanText from 'lucide-react-native/icons/scan-text';
import Skull from 'lucide-react-native/icons/skull';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useGameSystem } from '../../../hooks/index.ts';
import { MonsterStatblock } from '../../bestiary/MonsterStatblock.tsx';
import { useOpenReference } from '../../toolkit/referenceSheet.tsx';
import { EncounterCard } from './EncounterCard.tsx';
import { CharacterActions, LootActions, MonsterActions } from './ResultActions.tsx';

const useStyles = createStyleHook(({ borderRadius }) => ({
  statblock: { flexGrow: 0, borderRadius: borderRadius / 2, overflow: 'hidden' },
  citations: { rowGap: 0 },
}));

function RulesCard({ answer, citations }: ResultOfKind<'rules'>): ReactNode {
  const styles = useStyles();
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

interface SummaryProps {
  icon: IconComponent;
  name: string | undefined;
  caption: string;
  children?: ReactNode;
}

function Summary({ icon, name, caption, children }: SummaryProps): ReactNode {
  return (
    <Row gap={10}>
      <IconBadge icon={icon} color="accent" />
      <View style={commonStyles.fill}>
        <Text variant="heading">{name ?? 'Name not read'}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      {children}
    </Row>
  );
}

function MonsterSummary({ statblock }: ResultOfKind<'monster'>): ReactNode {
  const styles = useStyles();
  const { formatChallenge } = useGameSystem();
  const [isStatblockOpen, setIsStatblockOpen] = useState(false);
  const { name, type, challenge, hp, actions } = statblock;

  return (
    <>
      <Summary
        icon={Skull}
        name={name}
        caption={`${type} · ${formatChallenge(challenge)} · ${hp} HP`}
      >
        <Button
          isCompact
          label="View"
          aria-label={`View ${name}`}
          onPress={() => setIsStatblockOpen(true)}
        />
      </Summary>
      <Row wraps gap={6}>
        {actions.map((action, index) => (
          <Tag key={index} label={action.name} color="accent" />
        ))}
      </Row>
      {isStatblockOpen && (
        <Sheet title="Statblock" onClose={() => setIsStatblockOpen(false)}>
          <MonsterStatblock statblock={statblock} style={styles.statblock} />
        </Sheet>
      )}
    </>
  );
}

function LootRows({ items }: ResultOfKind<'loot'>): ReactNode {
  return items.map(({ name, qty, value }, index) => (
    <Row key={index}>
      <Text variant="label" style={commonStyles.fill}>
        {qty > 1 ? `${qty} × ${name}` : name}
      </Text>
      <Text variant="controlSmall" color="accent">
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
      return (
        <Card>
          <MonsterSummary {...result} />
          <MonsterActions exchange={exchange} />
        </Card>
      );
    case 'monsterDraft':
      return (
        <Card>
          <Summary icon={ScanText} name={result.draft.name} caption="Scanned statblock" />
          <MonsterActions exchange={exchange} />
        </Card>
      );
    case 'character':
      return (
        <Card>
          <Summary icon={ScanText} name={result.name} caption="Scanned character sheet" />
          <CharacterActions exchange={exchange} />
        </Card>
      );
    case 'loot':
      return (
        <Card>
          <LootRows {...result} />
          <LootActions exchange={exchange} />
        </Card>
      );
  }
});
