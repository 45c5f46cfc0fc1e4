import { linkSavedRecord, type AssistantExchange } from '@tableside/core/assistant';
import type { ResultOfKind } from '@tableside/core/backendApi';
import type { ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';
import { NewMonsterSheet, type NewMonsterSheetProps } from '../../bestiary/NewMonsterSheet.tsx';
import { LootReviewSheet } from '../../loot/LootReviewSheet.tsx';
import { AddCharacterSheet } from '../../party/AddCharacterSheet.tsx';
import { useCharacterArt, useMonsterArt } from './resultArt.ts';

interface RecordFormProps<Draft> {
  exchange: AssistantExchange;
  draft: Draft;
  onSaved: (record: { id: string }) => void;
  onClose: () => void;
}

function CharacterForm({
  exchange,
  draft,
  onSaved,
  onClose,
}: RecordFormProps<ResultOfKind<'character'>>): ReactNode {
  return (
    <AddCharacterSheet
      source="scan"
      partialSheet={draft}
      art={useCharacterArt(exchange, draft)}
      onAdded={onSaved}
      onClose={onClose}
    />
  );
}

function MonsterForm({
  exchange,
  ...sheetProps
}: RecordFormProps<NewMonsterSheetProps['draft']>): ReactNode {
  const art = useMonsterArt(exchange, sheetProps.draft);
  return art && <NewMonsterSheet art={art} {...sheetProps} />;
}

interface ReviewSheetProps {
  exchange: AssistantExchange;
  onClose: () => void;
  /** Handles the Back button of a loot review. By default, `onClose` is called. */
  onBack?: () => void;
}

/** The editable form that a monster, a character or loot passes through before it is saved. */
export function ReviewSheet({ exchange, onClose, onBack = onClose }: ReviewSheetProps): ReactNode {
  const { id: exchangeId, result } = exchange;
  const runLink = useCommand(linkSavedRecord);
  const linkRecord = ({ id }: { id: string }): void => runLink({ exchangeId, savedRecordId: id });
  const formProps = { exchange, onSaved: linkRecord, onClose };

  switch (result.kind) {
    case 'character':
      return <CharacterForm draft={result} {...formProps} />;
    case 'monster':
      return <MonsterForm draft={result.statblock} {...formProps} />;
    case 'monsterDraft':
      return <MonsterForm draft={result.draft} {...formProps} />;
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
