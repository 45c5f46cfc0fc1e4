import { moveCombatant, setSide, type Combat, type Combatant } from '@tableside/core/combat';
import { SwitchRow } from '@tableside/ui/forms';
import { IconButton, ListRow, Section } from '@tableside/ui/primitives';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { useGameSystem } from '../../../hooks/index.ts';
import { InitiativeSheet } from '../fight/InitiativeSheet.tsx';
import { useCombatCommand } from '../useCombatCommand.ts';

const MOVES = [
  { label: 'Move up', icon: ArrowUp, offset: -1 },
  { label: 'Move down', icon: ArrowDown, offset: 1 },
];

export function OrderSection({
  combat,
  combatant,
}: {
  combat: Combat;
  combatant: Combatant;
}): ReactNode {
  const { sideLabels } = useGameSystem().combat;
  const runMove = useCombatCommand(moveCombatant);
  const saveSide = useCombatCommand(setSide);
  const [isEditing, setIsEditing] = useState(false);
  const { combatants, sideInitiative } = combat;
  const { id: combatantId, refType, side, initiative } = combatant;
  const index = combatants.indexOf(combatant);

  function canMoveTo(targetIndex: number): boolean {
    const neighbor = combatants[targetIndex];
    return neighbor !== undefined && (sideInitiative === null || neighbor.side === side);
  }

  return (
    <Section title="Turn order">
      <ListRow
        title={sideInitiative ? sideLabels[side] : `Initiative ${initiative}`}
        subtitle={`Row ${index + 1} of ${combatants.length}. Hold a row to drag it.`}
        actions={MOVES.map(({ offset, ...buttonProps }) => (
          <IconButton
            key={offset}
            {...buttonProps}
            disabled={!canMoveTo(index + offset)}
            onPress={() => runMove({ combatantId, index: index + offset })}
          />
        ))}
        onPress={sideInitiative ? undefined : () => setIsEditing(true)}
      />
      {refType === 'monster' && (
        <SwitchRow
          title={`Fights for the ${sideLabels.party.toLowerCase()}`}
          isOn={side === 'party'}
          onChange={(isOn) => saveSide({ combatantId, side: isOn ? 'party' : 'enemies' })}
        />
      )}
      {isEditing && (
        <InitiativeSheet
          combat={combat}
          combatant={combatant}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
