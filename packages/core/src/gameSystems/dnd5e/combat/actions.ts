import type { RollDie } from '../../../random/index.ts';
import type { ActionChip, Prompt } from '../../combatRules.ts';
import { resolveDie } from '../../rollParts.ts';
import { isConcentrating, resolveConcentration } from './concentration.ts';
import { addDeathSave, applyDeathSaveRoll, isDying, setDeathSaves } from './deathSaves.ts';
import { updateResource } from './resources.ts';
import { rollFeature, rollSave } from './rolls.ts';
import type { Dnd5eAction, Dnd5eChanges, Dnd5eCombatant } from './types.ts';

export const DEATH_SAVE_CHIPS: ActionChip<Dnd5eAction>[] = [
  { label: 'Success', action: { type: 'addDeathSave', isSuccess: true } },
  { label: 'Failure', action: { type: 'addDeathSave', isSuccess: false } },
  { label: 'Nat 20', action: { type: 'rollDeathSave', face: 20 } },
  { label: 'Nat 1', action: { type: 'rollDeathSave', face: 1 } },
  { label: 'Roll', action: { type: 'rollDeathSave' } },
];

const CONCENTRATION_CHIPS: ActionChip<Dnd5eAction>[] = [
  { label: 'Kept', action: { type: 'resolveConcentration', result: 'kept' } },
  { label: 'Lost', action: { type: 'resolveConcentration', result: 'lost' } },
  { label: 'Roll', detail: 'CON', action: { type: 'resolveConcentration', result: 'roll' } },
];

export function performAction(
  combatant: Dnd5eCombatant,
  action: Dnd5eAction,
  rollDie: RollDie,
): Dnd5eChanges {
  const { stats, hp } = combatant;
  switch (action.type) {
    case 'useFeature': {
      const { cost } = action;
      const rolls = [rollFeature(action, rollDie)];
      if (!cost) return { rolls };
      return {
        rolls,
        stats: updateResource(stats, cost.resourceName, (count) => count - cost.count),
      };
    }
    case 'rollSave':
      return { rolls: [rollSave(stats, action, rollDie)] };
    case 'rollDeathSave':
      if (!isDying(combatant)) return {};
      return applyDeathSaveRoll(stats, resolveDie(20, action.face, rollDie));
    case 'addDeathSave':
      return isDying(combatant) ? addDeathSave(stats, action.isSuccess) : {};
    case 'setDeathSaves':
      return hp === 0 ? setDeathSaves(stats, action.successCount, action.failureCount) : {};
    case 'resolveConcentration':
      return resolveConcentration(combatant, action.result, rollDie);
    case 'setResource':
      return { stats: updateResource(stats, action.name, () => action.remainingCount) };
  }
}

export function findPrompt(
  combatant: Dnd5eCombatant,
  isActive: boolean,
): Prompt<Dnd5eAction> | null {
  const { concentrationDcs, isDeathSaveDue } = combatant.stats;
  if (isActive && isDeathSaveDue) return { title: 'Death save', choices: DEATH_SAVE_CHIPS };
  const [dc] = concentrationDcs;
  if (dc === undefined || !isConcentrating(combatant)) return null;
  return { title: `Concentration save, DC ${dc}`, choices: CONCENTRATION_CHIPS };
}
