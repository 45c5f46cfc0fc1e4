import { DND5E_DAMAGE_TYPES, type Dnd5eDamageType } from '../quickRolls.ts';
import type { Dnd5eStatblock } from '../statblock.ts';
import type { Dnd5eDefense, Dnd5eDefenseLevel, Dnd5eHit } from './types.ts';

const PHYSICAL_TYPES: readonly Dnd5eDamageType[] = ['bludgeoning', 'piercing', 'slashing'];
const LIST_WORDS: readonly string[] = [...DND5E_DAMAGE_TYPES, 'and', 'or', 'damage'];

/** In "cold, piercing and slashing from nonmagical attacks", only the physical types are qualified. */
function parseClause(clause: string, level: Dnd5eDefenseLevel): Dnd5eDefense[] {
  const words: readonly string[] = clause.toLowerCase().match(/[a-z]+/g) ?? [];
  const types = DND5E_DAMAGE_TYPES.filter((type) => words.includes(type));
  if (words.every((word) => LIST_WORDS.includes(word))) return [{ level, types, scope: 'always' }];

  const scope = /\bnon[- ]?magic/i.test(clause) ? 'nonmagical' : 'special';
  const physicalTypes = types.filter((type) => PHYSICAL_TYPES.includes(type));
  if (physicalTypes.length === 0) return [{ level, types, scope }];
  return [
    { level, types: types.filter((type) => !physicalTypes.includes(type)), scope: 'always' },
    { level, types: physicalTypes, scope },
  ];
}

function parseLine(line: string, level: Dnd5eDefenseLevel): Dnd5eDefense[] {
  const defenses = line.split(';').flatMap((clause) => parseClause(clause, level));
  return defenses.filter(({ types }) => types.length > 0);
}

export function parseDefenses(
  statblock: Pick<Dnd5eStatblock, 'immunities' | 'resistances' | 'vulnerabilities'>,
): Dnd5eDefense[] {
  return [
    ...parseLine(statblock.immunities, 'immune'),
    ...parseLine(statblock.resistances, 'resistant'),
    ...parseLine(statblock.vulnerabilities, 'vulnerable'),
  ];
}

export function getDefenseLevel(
  defenses: readonly Dnd5eDefense[],
  type: Dnd5eDamageType | null,
  { isMagical, defenseOverrides }: Dnd5eHit,
): Dnd5eDefenseLevel {
  const overriddenLevel = defenseOverrides[type ?? 'untyped'];
  if (overriddenLevel) return overriddenLevel;
  if (type === null) return 'normal';
  const defense = defenses.find(
    ({ types, scope }) =>
      types.includes(type) && (scope === 'always' || (scope === 'nonmagical' && !isMagical)),
  );
  return defense?.level ?? 'normal';
}

const LEVEL_PREFIXES = {
  normal: 'Takes',
  resistant: 'Resists',
  immune: 'Immune to',
  vulnerable: 'Vulnerable to',
};
const SCOPE_PREFIXES = { always: '', nonmagical: 'nonmagical ', special: 'some ' };

/** Returns "Resists nonmagical piercing, slashing". */
export function describeDefense({ level, types, scope }: Dnd5eDefense): string {
  return `${LEVEL_PREFIXES[level]} ${SCOPE_PREFIXES[scope]}${types.join(', ')}`;
}
