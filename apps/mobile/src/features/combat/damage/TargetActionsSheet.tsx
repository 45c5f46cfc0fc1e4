import {
  listCombatantIds,
  removeCombatants,
  type Combat,
  type Combatant,
} from '@tableside/core/combat';
import { Sheet } from '@tableside/ui/layout';
import { Button } from '@tableside/ui/primitives';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConditionSheet } from '../conditions/ConditionSheet.tsx';
import { VisibilityChips } from '../fight/VisibilityChips.tsx';
import { useCombatCommand } from '../useCombatCommand.ts';
import { formatTargets } from './formatTargets.ts';

interface TargetActionsSheetProps {
  combat: Combat;
  targets: readonly Combatant[];
  /** Called after any of the actions. */
  onChange: () => void;
  onClose: () => void;
}

/** What can be done to several combatants at once, besides changing their HP. */
export function TargetActionsSheet({
  combat,
  targets,
  onChange,
  onClose,
}: TargetActionsSheetProps): ReactNode {
  const runRemove = useCombatCommand(removeCombatants);
  const [isAddingCondition, setIsAddingCondition] = useState(false);
  if (isAddingCondition)
    return <ConditionSheet combat={combat} targets={targets} onAdd={onChange} onClose={onClose} />;

  return (
    <Sheet title={formatTargets(targets)} onClose={onClose}>
      <VisibilityChips title="On the display" combatants={targets} onChange={onChange} />
      <Button label="Add condition" icon={Plus} onPress={() => setIsAddingCondition(true)} />
      <Button
        label="Remove from fight"
        variant="secondaryDanger"
        icon={Trash}
        onPress={() => runRemove({ combatantIds: listCombatantIds(targets) }, onChange)}
      />
    </Sheet>
  );
}
