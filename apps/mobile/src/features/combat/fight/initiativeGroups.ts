import { formatCombatantName, listCombatantIds, type Combatant } from '@tableside/core/combat';

/** The combatants that share one field of the initiative sheet. */
export interface InitiativeGroup {
  label: string;
  firstCombatant: Combatant;
  combatantIds: string[];
}

/** Monsters with the same name form a group if all of them have the same initiative. */
function listGroupMembers(combatants: readonly Combatant[], combatant: Combatant): Combatant[] {
  const { refType, name, initiative } = combatant;
  const members = combatants.filter((row) => row.refType === refType && row.name === name);
  const isGroup = refType === 'monster' && members.every((row) => row.initiative === initiative);
  return isGroup ? members : [combatant];
}

/** Lists the party first. */
export function listInitiativeGroups(combatants: readonly Combatant[]): InitiativeGroup[] {
  const characters = combatants.filter(({ refType }) => refType === 'pc');
  const otherCombatants = combatants.filter(({ refType }) => refType !== 'pc');
  return [...characters, ...otherCombatants].flatMap((combatant) => {
    const members = listGroupMembers(combatants, combatant);
    if (members[0] !== combatant) return [];
    const label =
      members.length > 1 ? `${members.length} × ${combatant.name}` : formatCombatantName(combatant);
    return { label, firstCombatant: combatant, combatantIds: listCombatantIds(members) };
  });
}
