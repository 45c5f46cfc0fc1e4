import type { Side } from '../../../combat/index.ts';
import type { CombatantTag, CombatRules } from '../../combatRules.ts';
import type { PirateBorgCharacter } from '../character.ts';
import type { PirateBorgStatblock } from '../statblock.ts';
import { findPrompt, performAction } from './actions.ts';
import {
  advanceRecovery,
  BROKEN_CONDITIONS,
  describeBrokenState,
  isBrokenRollDue,
} from './broken.ts';
import { listChips } from './chips.ts';
import { adjustDamage, DEFAULT_PIRATE_BORG_HIT, takeDamage } from './damage.ts';
import { triggerMorale } from './morale.ts';
import type {
  PirateBorgCombatAction,
  PirateBorgCombatant,
  PirateBorgHit,
  PirateBorgStats,
} from './types.ts';

const FIRST_SIDE_TEXTS = { enemies: 'enemies act first', party: 'the crew acts first' };

function getFirstSide(roll: number): Side {
  return roll <= 3 ? 'enemies' : 'party';
}

function listTags(combatant: PirateBorgCombatant): CombatantTag[] {
  const { broken, isLeader } = combatant.stats;
  if (isBrokenRollDue(combatant)) return [{ label: 'Broken', color: 'danger' }];
  if (broken) return [{ label: describeBrokenState(broken), color: 'danger' }];
  return isLeader ? [{ label: 'Leader', color: 'accent' }] : [];
}

export const PIRATE_BORG_COMBAT_RULES: CombatRules<
  PirateBorgCharacter,
  PirateBorgStatblock,
  PirateBorgStats,
  PirateBorgCombatAction,
  PirateBorgHit
> = {
  sideLabels: { party: 'Crew', enemies: 'Enemies' },
  initiativeLabel: 'd6 + Agility',
  sideInitiative: {
    dieSideCount: 6,
    getFirstSide,
    describeRoll: (roll) => `Rolled ${roll}: ${FIRST_SIDE_TEXTS[getFirstSide(roll)]}`,
  },
  hasLairActions: false,
  extraConditions: [],
  endInterruptedEffects: ({ conditions, stats }) => ({ conditions, stats }),
  isImmuneToCondition: () => false,
  rollsInitiativeEachRound: ({ isShip }) => isShip,
  getHitDice: () => null,

  defaultHit: DEFAULT_PIRATE_BORG_HIT,
  adjustDamage,
  takeDamage,
  reactToLosses: triggerMorale,
  clearZeroHpStats: (stats) => ({ ...stats, broken: null, moraleTrigger: null }),
  zeroHpConditions: BROKEN_CONDITIONS,

  startTurn: advanceRecovery,
  performAction,
  findPrompt,
  listTags,
  listChips,
  listOffTurnChips: () => [],

  listRewards: () => [],
  updateSheet: (sheet, { armorTier, luck }) => ({ ...sheet, armorTier, luck: luck ?? sheet.luck }),
};
