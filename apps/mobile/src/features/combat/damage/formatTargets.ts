import { formatCombatantName, type Combatant } from '@tableside/core/combat';

export function formatTargets(targets: readonly Combatant[]): string {
  if (!targets[0]) return 'Select targets';
  return targets.length === 1 ? formatCombatantName(targets[0]) : `${targets.length} targets`;
}
