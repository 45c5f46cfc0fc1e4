import type { AssistantExchange } from '@tableside/core/assistant';
import { Button, commonStyles, Icon, Row, Text } from '@tableside/ui/primitives';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Swords from 'lucide-react-native/icons/swords';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../../hooks/index.ts';
import { useOpenTab } from '../../../navigation/routes.ts';
import { useMonsters } from '../../bestiary/useMonster.ts';
import { GuardedButton } from '../../campaigns/records/GuardedButton.tsx';
import { AddMonsterSheet } from '../../combat/adding/AddMonsterSheet.tsx';
import { useParty } from '../../party/useParty.ts';
import { ReviewSheet } from './ReviewSheet.tsx';

// As tall as the button that it replaces, so that saving does not move the chat.
const styles = StyleSheet.create({ saved: { flexGrow: 1, minHeight: 48 } });

interface ExchangeProps {
  exchange: AssistantExchange;
}

export function SavedLabel({ text }: { text: string }): ReactNode {
  return (
    <Row gap={6} style={[commonStyles.center, styles.saved]}>
      <Icon icon={Check} size={18} color="success" />
      <Text variant="control" color="success">
        {text}
      </Text>
    </Row>
  );
}

function ReviewButton({ exchange }: ExchangeProps): ReactNode {
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <>
      <GuardedButton
        label="Review and save"
        variant="primary"
        icon={ListChecks}
        onPress={() => setIsReviewing(true)}
      />
      {isReviewing && <ReviewSheet exchange={exchange} onClose={() => setIsReviewing(false)} />}
    </>
  );
}

export function CharacterActions({ exchange }: ExchangeProps): ReactNode {
  const isSaved = useParty()?.some(({ id }) => id === exchange.savedRecordId);
  return isSaved ? <SavedLabel text="In your party" /> : <ReviewButton exchange={exchange} />;
}

export function LootActions({ exchange }: ExchangeProps): ReactNode {
  const isSaved = exchange.savedRecordId !== null;
  return isSaved ? <SavedLabel text="Added to your loot" /> : <ReviewButton exchange={exchange} />;
}

export function MonsterActions({ exchange }: ExchangeProps): ReactNode {
  const monster = useMonsters(useWorkspace().system)?.find(
    ({ id }) => id === exchange.savedRecordId,
  );
  const openTab = useOpenTab();
  const [isAdding, setIsAdding] = useState(false);
  if (monster === undefined) return <ReviewButton exchange={exchange} />;

  return (
    <Row wraps>
      <SavedLabel text="In your Bestiary" />
      <Button
        isCompact
        label="Add to combat"
        variant="primary"
        icon={Swords}
        style={commonStyles.grow}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddMonsterSheet
          monsterId={monster.id}
          onAdd={() => openTab('Combat')}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Row>
  );
}
