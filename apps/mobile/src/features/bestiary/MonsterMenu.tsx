import {
  deleteCustomMonster,
  restoreCustomMonster,
  setMonsterPicture,
  updateCustomMonster,
  type BestiaryMonster,
  type CustomMonsterValues,
} from '@tableside/core/bestiary';
import { Portrait } from '@tableside/ui/art';
import { Sheet, useToast } from '@tableside/ui/layout';
import { Button, Column, IconBadge, IconButton, ListRow, Section } from '@tableside/ui/primitives';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { ImageImportButtons } from '../../components/ImageImportButtons.tsx';
import { useAppCore, useCommand, useUnlockGuard } from '../../hooks/index.ts';
import { MonsterFormSheet } from './form/MonsterFormSheet.tsx';
import { NewMonsterSheet } from './NewMonsterSheet.tsx';

function PictureSection({
  monster: { id: monsterId, art },
}: {
  monster: BestiaryMonster;
}): ReactNode {
  const setPicture = useCommand(setMonsterPicture);
  return (
    <Section title="Replace the art">
      <ImageImportButtons
        usage="art"
        onImport={({ imagePath }) => setPicture({ monsterId, imagePath })}
      />
      {art.imagePath !== null && (
        <Button
          label="Use the original art"
          icon={Undo2}
          onPress={() => setPicture({ monsterId, imagePath: null })}
        />
      )}
    </Section>
  );
}

export interface MonsterMenuEvents {
  onOpenCopy: (copy: BestiaryMonster) => void;
  onDeleted: () => void;
}

/** A button whose sheet edits, copies or deletes `monster`. */
export function MonsterMenu({
  monster,
  onOpenCopy,
  onDeleted,
}: MonsterMenuEvents & { monster: BestiaryMonster }): ReactNode {
  const { runCommand } = useAppCore();
  const runDelete = useCommand(deleteCustomMonster);
  const runRestore = useCommand(restoreCustomMonster);
  const guardEditor = useUnlockGuard();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'copy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function saveMonster(values: CustomMonsterValues): Promise<void> {
    await runCommand(updateCustomMonster, { ...values, id: monster.id });
    closeSheet();
  }

  function deleteWithUndo(): void {
    closeSheet();
    runDelete(monster.id, () => {
      onDeleted();
      showToast({
        message: `${monster.name} was deleted`,
        action: { label: 'Undo', onPress: () => runRestore(monster) },
      });
    });
  }

  return (
    <>
      <IconButton label="Monster options" icon={Pencil} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet
          title={monster.name}
          leading={<Portrait art={monster.art} size={44} />}
          onClose={closeSheet}
        >
          <Column gap={6}>
            {monster.isCustom && (
              <ListRow
                title="Edit monster"
                subtitle="Its statistics and picture"
                leading={<IconBadge icon={Pencil} />}
                onPress={() => guardEditor(() => setOpenSheet('edit'))}
              />
            )}
            <ListRow
              title="Copy and edit"
              subtitle="Start a new monster from this one"
              leading={<IconBadge icon={Copy} />}
              onPress={() => guardEditor(() => setOpenSheet('copy'))}
            />
            {monster.isCustom && (
              <ListRow
                title="Delete monster"
                subtitle="From every campaign"
                leading={<IconBadge icon={Trash} color="danger" />}
                onPress={deleteWithUndo}
              />
            )}
          </Column>
          {!monster.isCustom && <PictureSection monster={monster} />}
        </Sheet>
      )}
      {openSheet === 'edit' && (
        <MonsterFormSheet
          title="Edit monster"
          initialValues={monster}
          onSubmit={saveMonster}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'copy' && (
        <NewMonsterSheet
          draft={monster.statblock}
          art={monster.art}
          onSaved={onOpenCopy}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
