import {
  addCombatants,
  createCharacterTemplate,
  isCharacterAlive,
  isCreature,
  listCombatantIds,
  setRevealed,
  type Combat,
  type Combatant,
} from '@tableside/core/combat';
import { Chip } from '@tableside/ui/primitives';
import Eye from 'lucide-react-native/icons/eye';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useParty } from '../../party/useParty.ts';
import { useCombatCommand } from '../useCombatCommand.ts';
import { usePartyName } from '../usePartyName.ts';

function AddPartyChip(): ReactNode {
  const party = useParty()?.filter(isCharacterAlive) ?? [];
  const partyName = usePartyName();
  const runAdd = useCombatCommand(addCombatants);
  if (party.length === 0) return null;

  return (
    <Chip
      label={`Add the ${partyName}`}
      icon={UserPlus}
      onPress={() => runAdd({ templates: party.map(createCharacterTemplate) })}
    />
  );
}

/** Offers the steps that set a fight up, for as long as each still applies. */
export function SetupChips({
  combat,
  onOpenInitiative,
}: {
  combat: Combat;
  onOpenInitiative: () => void;
}): ReactNode {
  const partyName = usePartyName();
  const saveRevealed = useCombatCommand(setRevealed);
  const hiddenCombatants = combat.combatants.filter((row) => isCreature(row) && !row.revealed);
  const hiddenCharacters = hiddenCombatants.filter(({ refType }) => refType === 'pc');

  function revealCombatants(combatants: Combatant[]): void {
    saveRevealed({ combatantIds: listCombatantIds(combatants), revealed: true });
  }

  return (
    <>
      {combat.round === 0 && combat.combatants.every(({ refType }) => refType !== 'pc') && (
        <AddPartyChip />
      )}
      {combat.round === 0 && (
        <Chip label="Initiative" icon={ListOrdered} onPress={onOpenInitiative} />
      )}
      {hiddenCharacters.length > 0 && (
        <Chip
          label={`Reveal ${partyName}`}
          icon={Users}
          onPress={() => revealCombatants(hiddenCharacters)}
        />
      )}
      {hiddenCombatants.length > 0 && (
        <Chip label="Reveal all" icon={Eye} onPress={() => revealCombatants(hiddenCombatants)} />
      )}
    </>
  );
}
