import { getGameSystem } from '../../gameSystems/index.ts';
import {
  findActiveCombatant,
  findCombatant,
  formatCombatantName,
  type Combat,
  type Combatant,
  type CombatRoll,
} from '../combat.ts';
import { listStatusTags } from '../rules/prompts.ts';

export interface LogEntry {
  kind: 'start' | 'round' | 'turn' | 'roll' | 'damage' | 'healing' | 'change';
  text: string;
}

/** Returns "Scimitar: 18 to hit, 5 slashing". */
export function describeRoll({ title, parts, outcome }: CombatRoll): string {
  const totals = parts.map(({ total, label }) => `${total} ${label}`).join(', ');
  return `${title}: ${[totals, outcome].filter(Boolean).join('. ')}`;
}

function listMissingItems(items: readonly string[], otherItems: readonly string[]): string[] {
  return items.filter((item) => !otherItems.includes(item));
}

function listStateLabels(combatant: Combatant): string[] {
  const summaries = getGameSystem(combatant.stats.system).summarizeStats(combatant.stats);
  return [
    ...summaries.map(({ accessibilityLabel }) => accessibilityLabel),
    ...listStatusTags(combatant).map(({ label }) => label),
  ];
}

function describeVisibility({ revealed, isRevealedOnTurn, alias }: Combatant): string {
  const suffix = alias ? ` as “${alias.name}”` : '';
  if (revealed) return `is revealed${suffix}`;
  return isRevealedOnTurn ? `will be revealed on its turn${suffix}` : `is hidden${suffix}`;
}

function listPredicates(before: Combatant, after: Combatant): string[] {
  const previousNames = before.conditions.map(({ name }) => name);
  const names = after.conditions.map(({ name }) => name);
  const predicates = [
    ...listMissingItems(names, previousNames).map((name) => `is now ${name}`),
    ...listMissingItems(previousNames, names).map((name) => `is no longer ${name}`),
  ];
  const visibility = describeVisibility(after);
  if (visibility !== describeVisibility(before)) predicates.push(visibility);
  if (after.tempHp !== before.tempHp) predicates.push(`has ${after.tempHp} temporary HP`);
  if (after.initiative !== before.initiative) predicates.push(`has initiative ${after.initiative}`);
  if (after.side !== before.side) predicates.push('changes sides');
  return predicates;
}

function describeCombatant(before: Combatant | undefined, after: Combatant): LogEntry[] {
  if (before === after) return [];
  const name = formatCombatantName(after);
  if (!before) return [{ kind: 'change', text: `${name} joins the fight` }];

  const entries: LogEntry[] = [];
  const hpChange = `${Math.abs(after.hp - before.hp)} HP (${before.hp} → ${after.hp})`;
  if (after.hp < before.hp) entries.push({ kind: 'damage', text: `${name} loses ${hpChange}` });
  if (after.hp > before.hp) entries.push({ kind: 'healing', text: `${name} regains ${hpChange}` });
  for (const predicate of listPredicates(before, after)) {
    entries.push({ kind: 'change', text: `${name} ${predicate}` });
  }
  for (const label of listMissingItems(listStateLabels(after), listStateLabels(before))) {
    entries.push({ kind: 'change', text: `${name}: ${label}` });
  }
  return entries;
}

function describeTurn(before: Combat, after: Combat): LogEntry[] {
  const activeCombatant = findActiveCombatant(after);
  if (!activeCombatant) return [];
  const turn: LogEntry = { kind: 'turn', text: `${formatCombatantName(activeCombatant)}’s turn` };
  if (after.round !== before.round) return [{ kind: 'round', text: `Round ${after.round}` }, turn];
  return after.activeCombatantId === before.activeCombatantId ? [] : [turn];
}

/** Describes one action by comparing the states before and after it. */
export function describeAction(before: Combat, after: Combat): LogEntry[] {
  if (after.combatants.length === 0) return [{ kind: 'round', text: 'The fight ends' }];

  const removedRows = before.combatants.filter(({ id }) => !findCombatant(after, id));
  const isNewFight = removedRows.length === before.combatants.length;
  const entries: LogEntry[] = isNewFight
    ? [{ kind: 'start', text: after.name ?? 'A new fight' }]
    : removedRows.map((row) => ({ kind: 'change', text: `${formatCombatantName(row)} leaves` }));
  entries.push(...describeTurn(before, after));

  for (const combatant of after.combatants) {
    const name = formatCombatantName(combatant);
    for (const roll of after.rolls.filter(({ combatantId }) => combatantId === combatant.id)) {
      entries.push({ kind: 'roll', text: `${name} · ${describeRoll(roll)}` });
    }
    entries.push(...describeCombatant(findCombatant(before, combatant.id), combatant));
  }

  const isReordered = after.combatants.some(({ id }, index) => id !== before.combatants[index]?.id);
  if (entries.length === 0 && isReordered) return [{ kind: 'change', text: 'The order changes' }];
  return entries;
}
