import {
  deleteCustomMonster,
  restoreCustomMonster,
  setMonsterPicture,
  type BestiaryMonster,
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
import { useCommand, useUnlockGuard } from '../../hooks/index.ts';
import { useOpenMonsterEditor } from './monsterEditor.tsx';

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
  const openEditor = useOpenMonsterEditor();
  const runDelete = useCommand(deleteCustomMonster);
  const runRestore = useCommand(restoreCustomMonster);
  const guardEditor = useUnlockGuard();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function editMonster(): void {
    closeSheet();
    openEditor({ kind: 'edit', monster });
  }

  function copyMonster(): void {
    closeSheet();
    openEditor({ kind: 'create', draft: monster.statblock, art: monster.art, onSaved: onOpenCopy });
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
      <IconButton label="Monster options" icon={Pencil} onPress={() => setIsOpen(true)} />
      {isOpen && (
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
                onPress={() => guardEditor(editMonster)}
              />
            )}
            <ListRow
              title="Copy and edit"
              subtitle="Start a new monster from this one"
              leading={<IconBadge icon={Copy} />}
              onPress={() => guardEditor(copyMonster)}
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
    </>
  );
}
