import type { RollDie } from '../../../random/index.ts';
import type { ActionChip, Prompt } from '../../combatRules.ts';
import { resolveDie } from '../../rollParts.ts';
import { armorTierSchema } from '../armor.ts';
import { pirateBorgCharacterSchema } from '../character.ts';
import { applyBrokenRoll, isBrokenRollDue } from './broken.ts';
import { MORALE_PROMPT_TITLES, rollMorale } from './morale.ts';
import {
  describeDefence,
  repairShip,
  rollDamage,
  rollDefence,
  rollReaction,
  rollShot,
} from './rolls.ts';
import type { PirateBorgChanges, PirateBorgCombatAction, PirateBorgCombatant } from './types.ts';

/** The GM enters the face that the player rolled, or the app rolls the d6. */
export const BROKEN_CHIPS: ActionChip<PirateBorgCombatAction>[] = [
  ...[1, 2, 3, 4, 5, 6].map((face) => ({
    label: String(face),
    action: { type: 'rollBroken' as const, face },
  })),
  { label: 'Roll for them', detail: 'd6', action: { type: 'rollBroken' } },
];

const MORALE_CHIPS: ActionChip<PirateBorgCombatAction>[] = [
  { label: 'Test morale', detail: '2d6', action: { type: 'rollMorale' } },
  { label: 'They fight on', action: { type: 'skipMorale' } },
];

export function performAction(
  combatant: PirateBorgCombatant,
  action: PirateBorgCombatAction,
  rollDie: RollDie,
): PirateBorgChanges {
  const { stats } = combatant;
  switch (action.type) {
    case 'rollDamage':
      return {
        rolls: [{ ...rollDamage(action.name, action.dice, rollDie), outcome: action.note }],
      };
    case 'fireBattery': {
      const { name, count } = action;
      const rolls = Array.from({ length: count }, (_, index) =>
        rollShot(count > 1 ? `${name} ${index + 1}` : name, action, rollDie),
      );
      return { rolls };
    }
    case 'repairShip':
      return repairShip(combatant, action.crewSkill, rollDie);
    case 'showDefence':
      return { rolls: [describeDefence(action.dr)] };
    case 'rollDefence':
      return { rolls: [rollDefence(stats, rollDie)] };
    case 'rollMorale':
      return rollMorale(combatant, rollDie);
    case 'skipMorale':
      return { stats: { ...stats, moraleTrigger: null } };
    case 'rejoinFight':
      return { status: null };
    case 'rollReaction':
      return { rolls: [rollReaction(rollDie)] };
    case 'rollBroken':
      if (!isBrokenRollDue(combatant)) return {};
      return applyBrokenRoll(combatant, resolveDie(6, action.face, rollDie), rollDie);
    case 'setLuck':
      return { stats: { ...stats, luck: pirateBorgCharacterSchema.shape.luck.parse(action.luck) } };
    case 'setArmorTier':
      return { stats: { ...stats, armorTier: armorTierSchema.parse(action.armorTier) } };
    case 'setLeader':
      return { stats: { ...stats, isLeader: action.isLeader } };
  }
}

export function findPrompt(combatant: PirateBorgCombatant): Prompt<PirateBorgCombatAction> | null {
  if (isBrokenRollDue(combatant)) return { title: 'Broken: roll a d6', choices: BROKEN_CHIPS };
  const { moraleTrigger } = combatant.stats;
  if (moraleTrigger === null) return null;
  return { title: MORALE_PROMPT_TITLES[moraleTrigger], choices: MORALE_CHIPS, isShared: true };
}
