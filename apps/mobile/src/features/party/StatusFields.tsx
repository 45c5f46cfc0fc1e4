import type { CharacterDraft } from '@tableside/core/party';
import { FormNumberField } from '@tableside/ui/forms';
import { Chip, FormField, Text } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from '../campaigns/records/ChipGroup.tsx';
import { useConditions } from '../toolkit/packHooks.ts';

/** The current HP and the conditions of the `CharacterDraft` in the enclosing `FormProvider`. */
export function StatusFields(): ReactNode {
  const { field } = useController<CharacterDraft, 'conditions'>({ name: 'conditions' });
  const activeNames = field.value ?? [];
  const systemNames = useConditions()?.map(({ name }) => name) ?? [];

  function toggleCondition(name: string): void {
    const otherNames = activeNames.filter((activeName) => activeName !== name);
    field.onChange(activeNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  return (
    <>
      <Text role="heading" variant="overline" color="accent">
        Right now
      </Text>
      <FormNumberField name="hp" label="Current HP" placeholder="Full" />
      <FormField label="Conditions">
        <ChipGroup>
          {[...new Set([...systemNames, ...activeNames])].map((name) => (
            <Chip
              key={name}
              role="checkbox"
              aria-checked={activeNames.includes(name)}
              label={name}
              isSelected={activeNames.includes(name)}
              onPress={() => toggleCondition(name)}
            />
          ))}
        </ChipGroup>
      </FormField>
    </>
  );
}
