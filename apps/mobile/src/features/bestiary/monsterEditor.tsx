import {
  updateCustomMonster,
  type BestiaryMonster,
  type CustomMonsterValues,
} from '@tableside/core/bestiary';
import { useState, type ReactNode } from 'react';
import { createRequiredContext, useAppCore } from '../../hooks/index.ts';
import { MonsterFormSheet } from './form/MonsterFormSheet.tsx';
import { NewMonsterSheet, type NewMonsterSheetProps } from './NewMonsterSheet.tsx';

type EditorRequest =
  | { kind: 'edit'; monster: BestiaryMonster }
  | ({ kind: 'create' } & Omit<NewMonsterSheetProps, 'onClose'>);

const [MonsterEditorContext, useOpenMonsterEditor] =
  createRequiredContext<(request: EditorRequest) => void>('MonsterEditorContext');

export { useOpenMonsterEditor };

interface EditMonsterSheetProps {
  monster: BestiaryMonster;
  onClose: () => void;
}

function EditMonsterSheet({ monster, onClose }: EditMonsterSheetProps): ReactNode {
  const { runCommand } = useAppCore();

  async function saveMonster(values: CustomMonsterValues): Promise<void> {
    await runCommand(updateCustomMonster, { ...values, id: monster.id });
    onClose();
  }

  return (
    <MonsterFormSheet
      title="Edit monster"
      initialValues={monster}
      onSubmit={saveMonster}
      onClose={onClose}
    />
  );
}

/** Mounts the monster form outside `children`, whose layout a tablet replaces when it rotates. */
export function MonsterEditorProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<EditorRequest | null>(null);
  const closeEditor = (): void => setRequest(null);

  return (
    <MonsterEditorContext value={setRequest}>
      {children}
      {request?.kind === 'create' && <NewMonsterSheet {...request} onClose={closeEditor} />}
      {request?.kind === 'edit' && <EditMonsterSheet {...request} onClose={closeEditor} />}
    </MonsterEditorContext>
  );
}
