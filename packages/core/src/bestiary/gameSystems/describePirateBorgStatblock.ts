import { formatModifier } from '../../dice/index.ts';
import {
  formatArmorTier,
  getArmorDie,
  type PirateBorgAction,
  type PirateBorgShip,
  type PirateBorgStatblock,
} from '../../gameSystems/index.ts';
import {
  splitRollRuns,
  type RichTextBlock,
  type Stat,
  type TextRun,
} from '../../richText/index.ts';
import {
  createCheckRoll,
  describeProperties,
  punctuateName,
  splitAtPattern,
  type Property,
} from './statblockParts.ts';

const DIFFICULTY_PATTERN = /(\bDR ?\d{1,2}\b)/;

function describeRuleText(text: string, label: string): TextRun[] {
  return splitAtPattern(text, DIFFICULTY_PATTERN, (difficulty) => ({
    text: difficulty,
    roll: { label, expression: '1d20', caption: `+ ability vs ${difficulty}` },
  })).flatMap((run) => splitRollRuns(run, label));
}

function listMainStats({ hp, morale, armorTier, defenceDr, ship }: PirateBorgStatblock): Stat[] {
  const armorLabel = ship ? 'Hull' : 'Armor';
  const armorStat: Stat = { label: armorLabel, value: formatArmorTier(armorTier) };
  const armorDie = getArmorDie(armorTier);
  if (armorDie !== null) {
    armorStat.roll = { label: armorLabel, expression: `1d${armorDie}`, caption: 'less damage' };
  }
  const moraleStat: Stat = { label: 'Morale', value: String(morale ?? '—') };
  if (morale !== null) {
    moraleStat.roll = { label: 'Morale', expression: '2d6', caption: `breaks above ${morale}` };
  }

  const stats = [{ label: 'HP', value: String(hp) }, moraleStat, armorStat];
  if (defenceDr !== undefined) stats.push({ label: 'Defend', value: `DR${defenceDr}` });
  return stats;
}

function createModifierStat(label: string, modifier: number): Stat {
  return { label, value: formatModifier(modifier), roll: createCheckRoll(label, modifier) };
}

function listShipStats({ agility, speed, crewSkill, cargo }: PirateBorgShip): Stat[] {
  return [
    createModifierStat('Agility', agility),
    { label: 'Speed', value: String(speed) },
    createModifierStat('Skill', crewSkill),
    { label: 'Cargo', value: String(cargo) },
  ];
}

function createBatteryActions(
  name: string,
  battery: PirateBorgShip['broadsides'],
): PirateBorgAction[] {
  if (battery === null) return [];
  return [
    { name, damage: battery.damage, note: battery.count > 1 ? `${battery.count} attacks` : '' },
  ];
}

function listShipActions({ broadsides, smallArms, ram }: PirateBorgShip): PirateBorgAction[] {
  return [
    ...createBatteryActions('Broadsides', broadsides),
    ...createBatteryActions('Small arms', smallArms),
    { name: 'Ram', damage: ram },
  ];
}

function describeAction({ name, damage, note }: PirateBorgAction): Property {
  const damageRun = { text: damage, roll: { label: name, expression: damage, caption: 'damage' } };
  return [name, [damageRun, ...describeRuleText(note ? ` · ${note}` : '', name)]];
}

export function describePirateBorgStatblock(statblock: PirateBorgStatblock): RichTextBlock[] {
  const { type, challenge, armorLabel, actions, specialRules, description, ship } = statblock;
  const subtitle = type === '' ? challenge : `${type} · ${challenge.toLowerCase()}`;

  const blocks: RichTextBlock[] = [
    { kind: 'paragraph', runs: [{ text: subtitle, isItalic: true }] },
    { kind: 'stats', stats: listMainStats(statblock) },
  ];
  if (ship) blocks.push({ kind: 'stats', stats: listShipStats(ship) });
  blocks.push(
    ...describeProperties([
      [ship ? 'Hull' : 'Armor', armorLabel],
      ['Crew', ship ? `${ship.minCrew} to ${ship.maxCrew}` : ''],
    ]),
  );
  for (const action of [...(ship ? listShipActions(ship) : []), ...actions]) {
    blocks.push(...describeProperties([describeAction(action)]));
  }
  for (const { name, text } of specialRules) {
    const nameRun = { text: `${punctuateName(name)} `, isBold: true };
    blocks.push({ kind: 'paragraph', runs: [nameRun, ...describeRuleText(text, name)] });
  }
  if (description !== '') {
    blocks.push({ kind: 'paragraph', runs: [{ text: description, isItalic: true }] });
  }
  return blocks;
}
