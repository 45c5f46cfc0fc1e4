import { createRandomArt, type Art } from '@tableside/core/art';
import {
  addCustomMonster,
  completeStatblock,
  MONSTER_ART_OPTIONS,
  type BestiaryMonster,
  type CustomMonsterValues,
  type PartialStatblock,
} from '@tableside/core/bestiary';
import { useState, type ReactNode } from 'react';
import { useAppCore, useServices } from '../../hooks/index.ts';
import { blankFields } from './form/blankFields.ts';
import { MonsterFormSheet } from './form/MonsterFormSheet.tsx';
import type { UnreadParts } from './form/UnreadNotices.tsx';

export interface NewMonsterSheetProps {
  /** With `unreadFields`, the form is the review step of a scan, a paste or an import. */
  draft: PartialStatblock & UnreadParts;
  /** By default, the art is random. */
  art?: Art;
  /** Called before `onClose` once the monster is stored. */
  onSaved?: (monster: BestiaryMonster) => void;
  onClose: () => void;
}

export function NewMonsterSheet({ draft, art, onSaved, onClose }: NewMonsterSheetProps): ReactNode {
  const { random } = useServices();
  const { runCommand } = useAppCore();
  const draftValues = new Map(Object.entries(draft));
  const absentFields = draft.unreadFields?.filter((field) => draftValues.get(field) === undefined);
  const [initialValues] = useState(() => ({
    statblock: blankFields(completeStatblock(draft), absentFields ?? []),
    art: art ?? createRandomArt(random, MONSTER_ART_OPTIONS[draft.system]),
  }));

  async function saveMonster(values: CustomMonsterValues): Promise<void> {
    const monster = await runCommand(addCustomMonster, values);
    onSaved?.(monster);
    onClose();
  }

  return (
    <MonsterFormSheet
      title={draft.unreadFields ? 'Review monster' : 'New monster'}
      initialValues={initialValues}
      unreadFields={draft.unreadFields}
      unreadText={draft.unreadText}
      onSubmit={saveMonster}
      onClose={onClose}
    />
  );
}
