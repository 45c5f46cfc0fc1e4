import { rollInitiative, type Combatant } from '@tableside/core/combat';
import { createDieRoller } from '@tableside/core/random';
import { Portrait } from '@tableside/ui/art';
import { FormNumberField } from '@tableside/ui/forms';
import { IconButton } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import { useEffect, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/index.ts';

const styles = StyleSheet.create({
  field: { width: '48.5%' },
  rollButton: { backgroundColor: 'transparent' },
});

interface InitiativeFieldProps {
  label: string;
  combatant: Combatant;
  /** The index in the enclosing form's `initiatives`. */
  index: number;
  isLast: boolean;
}

export function InitiativeField({
  label,
  combatant,
  index,
  isLast,
}: InitiativeFieldProps): ReactNode {
  const { setValue, setFocus } = useFormContext<{ initiatives: number[] }>();
  const rollDie = createDieRoller(useServices().random);
  const name = `initiatives.${index}` as const;
  const { art, initiative } = combatant;
  const nextFieldProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: (): void => setFocus(`initiatives.${index + 1}`),
  } as const;

  // A player's phone can set the initiative while the sheet is open.
  useEffect(() => setValue(name, initiative), [setValue, name, initiative]);

  function enterRoll(): void {
    setValue(name, rollInitiative(combatant, rollDie), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View style={styles.field}>
      <FormNumberField
        isSigned
        name={name}
        label={label}
        leading={<Portrait art={art} size={30} />}
        trailing={
          <IconButton
            label={`Roll for ${label}`}
            icon={Dices}
            style={styles.rollButton}
            onPress={enterRoll}
          />
        }
        returnKeyType="done"
        {...(!isLast && nextFieldProps)}
      />
    </View>
  );
}
