import { zodResolver } from '@hookform/resolvers/zod';
import {
  aliasSchema,
  ANONYMOUS_ART,
  formatCombatantName,
  setAlias,
  type Combatant,
} from '@tableside/core/combat';
import { FormTextField } from '@tableside/ui/forms';
import { Button } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { PortraitPicker } from '../../../components/PortraitPicker.tsx';
import { useGameSystem } from '../../../hooks/index.ts';
import { useCombatCommand } from '../useCombatCommand.ts';

export function AliasSheet({
  combatant,
  onClose,
}: {
  combatant: Combatant;
  onClose: () => void;
}): ReactNode {
  const { figures } = useGameSystem().characterArtOptions;
  const saveAlias = useCombatCommand(setAlias);
  const combatantId = combatant.id;
  const form = useForm({
    resolver: zodResolver(aliasSchema),
    defaultValues: combatant.alias ?? { name: '', art: ANONYMOUS_ART },
  });
  const { field: artField } = useController({ control: form.control, name: 'art' });

  return (
    <FormSheet
      title="Alias"
      subtitle={`Players see this name and portrait in place of ${formatCombatantName(combatant)}`}
      form={form}
      submitLabel="Save"
      secondaryAction={
        combatant.alias && (
          <Button
            label="Remove alias"
            onPress={() => saveAlias({ combatantId, alias: null }, onClose)}
          />
        )
      }
      onSubmit={(alias) => saveAlias({ combatantId, alias }, onClose)}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        name="name"
        label="Name that players see"
        placeholder="Hooded stranger"
      />
      <PortraitPicker art={artField.value} figures={figures} onChange={artField.onChange} />
    </FormSheet>
  );
}
