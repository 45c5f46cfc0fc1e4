import type { CombatantAction, CombatantTag, Prompt } from '../../gameSystems/index.ts';
import { capitalizeText } from '../../text/index.ts';
import { isDefeated, type Combat, type Combatant } from '../combat.ts';
import { getCombatRules } from './updateCombatants.ts';

export interface CombatPrompt extends Prompt<CombatantAction> {
  combatants: Combatant[];
}

/** Lists the questions that the rules have for the GM, in turn order. */
export function listPrompts(combat: Combat): CombatPrompt[] {
  const prompts: CombatPrompt[] = [];
  for (const combatant of combat.combatants) {
    if (isDefeated(combatant)) continue;
    const isActive = combatant.id === combat.activeCombatantId;
    const prompt = getCombatRules(combatant).findPrompt(combatant, isActive);
    if (!prompt) continue;

    const sharedPrompt = prompts.find((other) => other.isShared && other.title === prompt.title);
    if (sharedPrompt) sharedPrompt.combatants.push(combatant);
    else prompts.push({ ...prompt, combatants: [combatant] });
  }
  return prompts;
}

/** Lists the status of `combatant` and its system's counters, without its conditions. */
export function listStatusTags(combatant: Combatant): CombatantTag[] {
  const { status } = combatant;
  const systemTags = isDefeated(combatant) ? [] : getCombatRules(combatant).listTags(combatant);
  if (status === null) return systemTags;
  const color = status === 'dead' ? 'danger' : 'info';
  return [{ label: capitalizeText(status), color }, ...systemTags];
}
