import { createRandomArt } from '@tableside/core/art';
import {
  addCustomMonster,
  completeStatblock,
  MONSTER_ART_OPTIONS,
  updateCustomMonster,
  type CustomMonsterValues,
} from '@tableside/core/bestiary';
import { getGameSystem } from '@tableside/core/gameSystems';
import {
  createUpdatedStatblock,
  findExistingMonster,
  suggestMonsterArt,
  summarizeMonster,
  type MonsterDraft,
} from '@tableside/core/imports';
import { Confirmation } from '@tableside/ui/layout';
import { useState, type ReactNode } from 'react';
import { useAppCore, useServices } from '../../../hooks/index.ts';
import { blankFields } from '../../bestiary/form/blankFields.ts';
import { MonsterFormSheet } from '../../bestiary/form/MonsterFormSheet.tsx';
import { useMonsters } from '../../bestiary/useMonster.ts';
import type { BestiaryTarget } from '../importRequest.tsx';
import { DuplicateSheet, type DuplicateChoice } from './DuplicateSheet.tsx';
import type { ReviewProps } from './reviewProps.ts';
import { useExistingRecord } from './useExistingRecord.ts';

interface MonsterReviewProps extends ReviewProps {
  draft: MonsterDraft;
  bestiary: BestiaryTarget;
}

export function MonsterReview({
  draft,
  bestiary,
  onFinish,
  onCancel,
}: MonsterReviewProps): ReactNode {
  const { random } = useServices();
  const { runCommand } = useAppCore();
  const [randomArt] = useState(() => createRandomArt(random, MONSTER_ART_OPTIONS[draft.system]));
  const [isSystemAccepted, setIsSystemAccepted] = useState(draft.system === bestiary.systemId);
  const [choice, setChoice] = useState<DuplicateChoice | null>(null);
  const existing = useExistingRecord((core) => findExistingMonster(core, draft));
  const monsters = useMonsters(draft.system);
  if (existing === undefined || monsters === undefined) return null;

  if (!isSystemAccepted) {
    const systemName = getGameSystem(draft.system).name;
    return (
      <Confirmation
        title={`This is a ${systemName} monster`}
        message={`It can’t join a ${getGameSystem(bestiary.systemId).name} fight. Add it to the ${systemName} bestiary instead?`}
        confirmLabel="Add it there"
        onConfirm={() => setIsSystemAccepted(true)}
        onCancel={onCancel}
      />
    );
  }

  if (existing && choice === null) {
    return (
      <DuplicateSheet
        name={existing.name}
        subtitle={existing.isCustom ? 'Already in the bestiary' : 'Already built in'}
        art={existing.art}
        storedStatistics={summarizeMonster(existing.statblock).statistics}
        importedStatistics={summarizeMonster(draft).statistics}
        updateHint={existing.isCustom ? 'Keeps its art and its encounters' : null}
        onChoose={setChoice}
        onFinish={onFinish}
        onCancel={onCancel}
      />
    );
  }

  const target = choice === 'update' ? existing : null;
  const statblock = target
    ? createUpdatedStatblock(target.statblock, draft)
    : blankFields(completeStatblock(draft), draft.unreadFields);

  async function saveMonster(values: CustomMonsterValues): Promise<void> {
    if (target) {
      await runCommand(updateCustomMonster, { ...values, id: target.id });
      bestiary.onSaved?.({ ...target, ...values });
    } else {
      const monster = await runCommand(addCustomMonster, values);
      bestiary.onSaved?.(monster);
    }
    onFinish(target ? 'updated' : 'added', values.statblock.name);
  }

  return (
    <MonsterFormSheet
      title="Review monster"
      initialValues={{
        statblock,
        art: target?.art ?? suggestMonsterArt(draft, monsters, randomArt),
      }}
      unreadFields={draft.unreadFields}
      unreadText={draft.unreadText}
      onSubmit={saveMonster}
      onClose={onCancel}
    />
  );
}
