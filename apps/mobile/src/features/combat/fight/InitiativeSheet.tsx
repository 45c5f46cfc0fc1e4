import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatCombatantName,
  initiativeSchema,
  rollInitiative,
  setTurnOrder,
  type Combat,
  type Combatant,
} from '@tableside/core/combat';
import { createDieRoller } from '@tableside/core/random';
import { Portrait } from '@tableside/ui/art';
import { FormNumberField } from '@tableside/ui/forms';
import { IconButton, Row } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useActiveCampaign, useAppCore, useGameSystem, useServices } from '../../../hooks/index.ts';
import { SideInitiativeFields } from './SideInitiativeFields.tsx';

const formSchema = z.object({
  sideRoll: z.int().nullable(),
  initiatives: z.array(initiativeSchema),
});
const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexBasis: '45%', flexGrow: 1, flexShrink: 1 },
  rollButton: { backgroundColor: 'transparent' },
});

function listPartyFirst({ combatants }: Combat): Combatant[] {
  const isCharacter = ({ refType }: Combatant): boolean => refType === 'pc';
  return [...combatants.filter(isCharacter), ...combatants.filter((row) => !isCharacter(row))];
}

interface InitiativeSheetProps {
  combat: Combat;
  /** Limits the sheet to this combatant. By default it lists everyone, the party first. */
  combatant?: Combatant;
  onClose: () => void;
}

export function InitiativeSheet({ combat, combatant, onClose }: InitiativeSheetProps): ReactNode {
  const campaignId = useActiveCampaign().id;
  const { runCommand } = useAppCore();
  const { sideInitiative: sideRule, initiativeLabel } = useGameSystem().combat;
  const rollDie = createDieRoller(useServices().random);
  // A player's phone can reorder the fight while the sheet is open, so the fields keep these rows.
  const [rows] = useState(() => (combatant ? [combatant] : listPartyFirst(combat)));
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      sideRoll: combat.sideInitiative?.roll ?? null,
      initiatives: rows.map(({ initiative }) => initiative),
    },
  });
  const sideRoll = useWatch({ control: form.control, name: 'sideRoll' });

  function changeSideRoll(roll: number | null): void {
    // The individual fields are about to be hidden, where an invalid one could not be corrected.
    if (roll !== null)
      form.setValue(
        'initiatives',
        rows.map(({ initiative }) => initiative),
      );
    form.setValue('sideRoll', roll, CHANGE_OPTIONS);
  }

  async function saveOrder({
    sideRoll: roll,
    initiatives,
  }: z.infer<typeof formSchema>): Promise<void> {
    const changedEntries = rows.flatMap(({ id, initiative }, index): [string, number][] => {
      const typedInitiative = initiatives[index] ?? initiative;
      return typedInitiative === initiative ? [] : [[id, typedInitiative]];
    });
    await runCommand(setTurnOrder, {
      campaignId,
      sideInitiative:
        sideRule && roll !== null ? { roll, firstSide: sideRule.getFirstSide(roll) } : null,
      initiatives: Object.fromEntries(changedEntries),
    });
    onClose();
  }

  return (
    <FormSheet
      title="Initiative"
      subtitle={
        sideRoll === null ? `Type each total, or keep the rolled ${initiativeLabel}` : undefined
      }
      form={form}
      submitLabel="Set order"
      onSubmit={saveOrder}
      onClose={onClose}
    >
      {sideRule && !combatant && (
        <SideInitiativeFields rule={sideRule} sideRoll={sideRoll} onChange={changeSideRoll} />
      )}
      {sideRoll === null && (
        <Row wraps gap={10} style={styles.fields}>
          {rows.map((row, index) => {
            const name = formatCombatantName(row);
            const isLast = index === rows.length - 1;
            return (
              <View key={row.id} style={styles.field}>
                <FormNumberField
                  isSigned
                  name={`initiatives.${index}`}
                  label={name}
                  leading={<Portrait art={row.art} size={30} />}
                  trailing={
                    <IconButton
                      label={`Roll for ${name}`}
                      icon={Dices}
                      style={styles.rollButton}
                      onPress={() =>
                        form.setValue(
                          `initiatives.${index}`,
                          rollInitiative(row, rollDie),
                          CHANGE_OPTIONS,
                        )
                      }
                    />
                  }
                  returnKeyType={isLast ? 'done' : 'next'}
                  submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                  onSubmitEditing={() => form.setFocus(`initiatives.${index + 1}`)}
                />
              </View>
            );
          })}
        </Row>
      )}
    </FormSheet>
  );
}
