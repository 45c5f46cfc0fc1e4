import { zodResolver } from '@hookform/resolvers/zod';
import { findMonster, type BestiaryMonster } from '@tableside/core/bestiary';
import {
  addCombatants,
  ANONYMOUS_ART,
  createMonsterTemplate,
  createNamedTemplate,
  type Side,
} from '@tableside/core/combat';
import type { Npc } from '@tableside/core/npcs';
import { maxHpSchema, nameSchema } from '@tableside/core/validation';
import { Portrait } from '@tableside/ui/art';
import { FormNumberField, FormTextField } from '@tableside/ui/forms';
import { Sheet } from '@tableside/ui/layout';
import { IconBadge, ListRow } from '@tableside/ui/primitives';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useAppCore, useErrorHandler, useWorkspace } from '../../../hooks/index.ts';
import { MonsterBrowser } from '../../bestiary/MonsterBrowser.tsx';
import { useCombatCommand } from '../useCombatCommand.ts';
import { SideField } from './SideField.tsx';

const DEFAULT_HP = 10;
const formSchema = z.object({ name: nameSchema, hp: maxHpSchema });

interface NamedCombatantSheetProps {
  /** Supplies the name and the portrait. */
  npc?: Npc;
  onAdd: () => void;
  onClose: () => void;
}

/** Adds a combatant by name and HP. It can borrow a monster's statblock. */
export function NamedCombatantSheet({ npc, onAdd, onClose }: NamedCombatantSheetProps): ReactNode {
  const core = useAppCore();
  const { system } = useWorkspace();
  const handleError = useErrorHandler();
  const runAdd = useCombatCommand(addCombatants);
  const [side, setSide] = useState<Side>('enemies');
  const [monster, setMonster] = useState<BestiaryMonster | null>(null);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: npc?.name ?? '', hp: DEFAULT_HP },
  });

  async function selectMonster(monsterId: string): Promise<void> {
    const selectedMonster = await findMonster(core, monsterId);
    if (selectedMonster) form.setValue('hp', selectedMonster.statblock.hp, { shouldDirty: true });
    setMonster(selectedMonster);
    setIsBrowsing(false);
  }

  function addCombatant({ name, hp }: z.infer<typeof formSchema>): void {
    const art = npc?.art ?? monster?.art ?? ANONYMOUS_ART;
    const template = monster
      ? createMonsterTemplate({
          id: monster.id,
          art,
          statblock: { ...monster.statblock, name, hp },
        })
      : createNamedTemplate(system, { name, hp, art });
    runAdd({ templates: [{ ...template, side }] }, onAdd);
  }

  return (
    <FormSheet
      title={npc?.name ?? 'Add by name'}
      form={form}
      submitLabel="Add to combat"
      onSubmit={addCombatant}
      onClose={onClose}
    >
      <FormTextField autoFocus={!npc} name="name" label="Name" placeholder="Town guard" />
      <FormNumberField name="hp" label="HP" />
      <ListRow
        title={monster ? `Fights as ${monster.name}` : 'Borrow a statblock'}
        subtitle={monster ? 'Tap to choose another' : 'Optional, for its defences and quick rolls'}
        leading={monster ? <Portrait art={monster.art} size={44} /> : <IconBadge icon={BookOpen} />}
        onPress={() => setIsBrowsing(true)}
      />
      <SideField side={side} onChange={setSide} />
      {isBrowsing && (
        <Sheet isFullHeight title="Borrow a statblock" onClose={() => setIsBrowsing(false)}>
          <MonsterBrowser onSelect={({ id }) => void selectMonster(id).catch(handleError)} />
        </Sheet>
      )}
    </FormSheet>
  );
}
