import {
  isCreature,
  listCombatantIds,
  setRevealed,
  type Combat,
  type Combatant,
} from '@tableside/core/combat';
import { Chip } from '@tableside/ui/primitives';
import Eye from 'lucide-react-native/icons/eye';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ChipRow } from '../rolls/ChipRow.tsx';
import { useCombatCommand } from '../useCombatCommand.ts';

/** Offers the steps that set a fight up, for as long as each still applies. */
export function SetupChips({
  combat,
  onOpenInitiative,
}: {
  combat: Combat;
  onOpenInitiative: () => void;
}): ReactNode {
  const saveRevealed = useCombatCommand(setRevealed);
  const hiddenCombatants = combat.combatants.filter((row) => isCreature(row) && !row.revealed);
  const hiddenCharacters = hiddenCombatants.filter(({ refType }) => refType === 'pc');

  function revealCombatants(combatants: Combatant[]): void {
    saveRevealed({ combatantIds: listCombatantIds(combatants), revealed: true });
  }

  return (
    <ChipRow>
      {combat.round === 0 && (
        <Chip label="Initiative" icon={ListOrdered} onPress={onOpenInitiative} />
      )}
      {hiddenCharacters.length > 0 && (
        <Chip
          label="Reveal party"
          icon={Users}
          onPress={() => revealCombatants(hiddenCharacters)}
        />
      )}
      {hiddenCombatants.length > 0 && (
        <Chip label="Reveal all" icon={Eye} onPress={() => revealCombatants(hiddenCombatants)} />
      )}
    </ChipRow>
  );
}
