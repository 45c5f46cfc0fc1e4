import {
  ATTACK_BONUS_PATTERN,
  formatDiceExpression,
  parseDiceExpression,
  PROSE_DICE_PATTERN,
  tryParseDiceExpression,
} from '../../dice/index.ts';
import { DND5E_ABILITIES, type Dnd5eAbility } from './abilities.ts';
import type { Dnd5eFeature } from './statblock.ts';

export const DND5E_DAMAGE_TYPES = [
  'acid',
  'bludgeoning',
  'cold',
  'fire',
  'force',
  'lightning',
  'necrotic',
  'piercing',
  'poison',
  'psychic',
  'radiant',
  'slashing',
  'thunder',
] as const;
export type Dnd5eDamageType = (typeof DND5E_DAMAGE_TYPES)[number];

/**
 * `additional` damage is dealt together with `base` damage, `alternative` damage replaces it, and
 * `conditional` damage depends on something else, such as a failed save or a later turn.
 */
export type Dnd5eDamageRole = 'base' | 'additional' | 'alternative' | 'conditional';

export interface Dnd5eDamageRoll {
  /** A dice expression, which is a plain number for fixed damage. */
  dice: string;
  type: Dnd5eDamageType | null;
  role: Dnd5eDamageRole;
}

export interface Dnd5eSavingThrow {
  ability: Dnd5eAbility;
  dc: number;
}

export interface Dnd5eQuickRolls {
  attackBonus: number | null;
  damage: Dnd5eDamageRoll[];
  savingThrows: Dnd5eSavingThrow[];
  isHalfDamageOnSave: boolean;
  /** The lowest d6 face that recharges the feature, or "rest". */
  recharge: number | 'rest' | null;
  usesPerDay: number | null;
  /** The number of legendary actions that the feature costs, if it is a legendary action. */
  legendaryCost: number;
}

// Matches "7 (2d6) fire damage", "2d6 fire damage" and "1 fire damage".
const DAMAGE_PATTERN = new RegExp(
  `(?:(?:\\b\\d{1,4} ?)?\\(([^()]{1,40})\\)|(${PROSE_DICE_PATTERN.source})|\\b(\\d{1,4}))` +
    ` ?(?:(${DND5E_DAMAGE_TYPES.join('|')}) )?damage\\b`,
  'gi',
);
// The 2014 wording (groups 1 to 3), then the 2024 wording (groups 4 and 5).
const SAVING_THROW_PATTERN =
  /\bDC ?(\d{1,2}) ([a-z]{3,12})(?: or ([a-z]{3,12}))? sav(?:e|ing)\b|\b([a-z]{3,12}) saving throw: ?DC ?(\d{1,2})\b/gi;
const HIT_LABEL_PATTERN = /\bHit: ?/i;

function findInteger(text: string, pattern: RegExp): number | null {
  const digits = pattern.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}

function findAttackBonus(text: string): number | null {
  const match = ATTACK_BONUS_PATTERN.exec(text);
  const bonus = match?.[1] ?? match?.[2];
  return bonus === undefined ? null : parseDiceExpression(bonus).modifier;
}

function getFirstDamageRole(precedingText: string): Dnd5eDamageRole {
  const hitEffect = precedingText.split(HIT_LABEL_PATTERN)[1] ?? '';
  return /\.|\bsav(e|ing)\b/i.test(hitEffect) ? 'conditional' : 'base';
}

/** `connector` is the text between the previous damage and this one. */
function getLaterDamageRole(connector: string, hasCondition: boolean): Dnd5eDamageRole {
  if (connector.includes('.')) return 'conditional';
  if (/(\bor|,) $/.test(connector)) return 'alternative';
  return /(\bplus|\band|\+) $/.test(connector) && !hasCondition ? 'additional' : 'conditional';
}

function getDamageRole(
  previousRole: Dnd5eDamageRole | undefined,
  precedingText: string,
  hasCondition: boolean,
): Dnd5eDamageRole {
  if (previousRole === undefined) return getFirstDamageRole(precedingText);
  if (previousRole === 'conditional') return 'conditional';
  return getLaterDamageRole(precedingText, hasCondition);
}

function findDamageRolls(text: string): Dnd5eDamageRoll[] {
  const rolls: Dnd5eDamageRoll[] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(DAMAGE_PATTERN)) {
    const [matchText, bracketedDice, plainDice, fixedAmount, typeText] = match;
    const type = DND5E_DAMAGE_TYPES.find((name) => name === typeText?.toLowerCase()) ?? null;
    const expression = tryParseDiceExpression(bracketedDice ?? plainDice ?? fixedAmount ?? '');
    // A fixed amount without a type is a threshold: "takes 10 damage or more".
    if (expression === null || (fixedAmount !== undefined && type === null)) continue;

    const end = match.index + matchText.length;
    const precedingText = text.slice(previousEnd, match.index);
    const role = getDamageRole(rolls.at(-1)?.role, precedingText, text.startsWith(' if ', end));
    rolls.push({ dice: formatDiceExpression(expression), type, role });
    previousEnd = end;
  }
  return rolls;
}

function findSavingThrows(text: string): Dnd5eSavingThrow[] {
  const savingThrows = new Map<string, Dnd5eSavingThrow>();
  for (const match of text.matchAll(SAVING_THROW_PATTERN)) {
    const dc = Number(match[1] ?? match[5]);
    for (const abilityName of [match[2], match[3], match[4]]) {
      const ability = DND5E_ABILITIES.find((prefix) =>
        abilityName?.toLowerCase().startsWith(prefix),
      );
      if (ability !== undefined) savingThrows.set(`${ability} ${dc}`, { ability, dc });
    }
  }
  return [...savingThrows.values()];
}

/** Reads the rolls and usage limits of `feature` from its wording, in 2014 or 2024 style. */
export function deriveQuickRolls(feature: Dnd5eFeature): Dnd5eQuickRolls {
  const { name } = feature;
  const text = feature.text.replace(/\s+/g, ' ');
  return {
    attackBonus: findAttackBonus(text),
    damage: findDamageRolls(text),
    savingThrows: findSavingThrows(text),
    isHalfDamageOnSave: /\bhalf (as much |the (\w{1,11} )?)?damage\b/i.test(text),
    recharge: /\brecharges after\b/i.test(name) ? 'rest' : findInteger(name, /\brecharge ([1-6])/i),
    usesPerDay: findInteger(name, /\b(\d{1,2}) ?\/ ?day\b/i),
    legendaryCost: findInteger(name, /\b(\d) actions\b/i) ?? 1,
  };
}
