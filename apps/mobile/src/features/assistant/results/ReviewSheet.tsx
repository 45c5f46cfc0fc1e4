import { linkSavedRecord, type AssistantExchange } from '@tableside/core/assistant';
import type { ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';
import { NewMonsterSheet } from '../../bestiary/NewMonsterSheet.tsx';
import { LootReviewSheet } from '../../loot/LootReviewSheet.tsx';
import { AddCharacterSheet } from '../../party/AddCharacterSheet.tsx';

interface ReviewSheetProps {
  exchange: AssistantExchange;
  onClose: () => void;
  /** Handles the Back button of a loot review. By default, `onClose` is called. */
  onBack?: () => void;
}

/** The editable form that a monster, a character or loot passes through before it is saved. */
export function ReviewSheet({
  exchange: { id: exchangeId, result },
  onClose,
  onBack = onClose,
}: ReviewSheetProps): ReactNode {
  const runLink = useCommand(linkSavedRecord);
  const linkRecord = ({ id }: { id: string }): void => runLink({ exchangeId, savedRecordId: id });

  switch (result.kind) {
    case 'character':
      return (
        <AddCharacterSheet
          source="scan"
          partialSheet={result}
          onAdded={linkRecord}
          onClose={onClose}
        />
      );
    case 'monster':
      return <NewMonsterSheet draft={result.statblock} onSaved={linkRecord} onClose={onClose} />;
    case 'monsterDraft':
      return <NewMonsterSheet draft={result.draft} onSaved={linkRecord} onClose={onClose} />;
    case 'loot':
      return (
        <LootReviewSheet
          roll={{ source: 'ai', items: result.items }}
          onAdded={linkRecord}
          onBack={onBack}
          onClose={onClose}
        />
      );
    default:
      throw new TypeError(`A result of kind "${result.kind}" has no review form`);
  }
}
