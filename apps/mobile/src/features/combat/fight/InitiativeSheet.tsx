import { zodResolver } from '@hookform/resolvers/zod';
import {
  findCombatant,
  initiativeSchema,
  setTurnOrder,
  type Combat,
  type Combatant,
} from '@tableside/core/combat';
import { Row } from '@tableside/ui/primitives';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormSheet } from '../../../components/FormSheet.tsx';
import { useActiveCampaign, useAppCore, useGameSystem } from '../../../hooks/index.ts';
import { InitiativeRequestRow } from '../../session/InitiativeRequestRow.tsx';
import { InitiativeField } from './InitiativeField.tsx';
import { listInitiativeGroups } from './initiativeGroups.ts';
import { SideInitiativeFields } from './SideInitiativeFields.tsx';

const formSchema = z.object({
  sideRoll: z.int().nullable(),
  initiatives: z.array(initiativeSchema),
});

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end', justifyContent: 'space-between', columnGap: 0 },
});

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
  // A player's phone can reorder the fight while the sheet is open, so the fields keep this order.
  const [groups] = useState(() =>
    listInitiativeGroups(combatant ? [combatant] : combat.combatants),
  );
  const initialInitiatives = groups.map(({ firstCombatant }) => firstCombatant.initiative);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      sideRoll: combat.sideInitiative?.roll ?? null,
      initiatives: initialInitiatives,
    },
  });
  const sideRoll = useWatch({ control: form.control, name: 'sideRoll' });

  function changeSideRoll(roll: number | null): void {
    // The individual fields are about to be hidden, where an invalid one could not be corrected.
    if (roll !== null) form.setValue('initiatives', initialInitiatives);
    form.setValue('sideRoll', roll, { shouldDirty: true, shouldValidate: true });
  }

  async function saveOrder({
    sideRoll: roll,
    initiatives,
  }: z.infer<typeof formSchema>): Promise<void> {
    const entries = initiatives.flatMap((initiative, index) =>
      (groups[index]?.combatantIds ?? []).map((id) => [id, initiative] as const),
    );
    await runCommand(setTurnOrder, {
      campaignId,
      sideInitiative:
        sideRule && roll !== null ? { roll, firstSide: sideRule.getFirstSide(roll) } : null,
      initiatives: Object.fromEntries(entries),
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
      {sideRoll === null && !combatant && <InitiativeRequestRow />}
      {sideRoll === null && (
        <Row wraps gap={10} style={styles.fields}>
          {groups.map(({ label, firstCombatant }, index) => (
            <InitiativeField
              key={firstCombatant.id}
              label={label}
              combatant={findCombatant(combat, firstCombatant.id) ?? firstCombatant}
              index={index}
              isLast={index === groups.length - 1}
            />
          ))}
        </Row>
      )}
    </FormSheet>
  );
}
