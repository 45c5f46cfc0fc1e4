import { formatModifier, type RollRequest } from '../../dice/index.ts';
import {
  deriveQuickRolls,
  DND5E_ABILITIES,
  DND5E_FEATURE_SECTIONS,
  getAbilityModifier,
  type Dnd5eFeature,
  type Dnd5eStatblock,
} from '../../gameSystems/index.ts';
import {
  removeBrackets,
  splitRollRuns,
  type RichTextBlock,
  type Stat,
  type TextRun,
} from '../../richText/index.ts';
import { capitalizeText, formatCount } from '../../text/index.ts';
import {
  createCheckRoll,
  describeProperties,
  punctuateName,
  splitAtPattern,
} from './statblockParts.ts';

// Matches a sub-heading at the start of a line ("Fire Breath."), or a label in an attack.
const ITALIC_PATTERN =
  /(^[A-Z][a-z]+(?: (?:[A-Z][a-z]+|by|of|the|to)){0,3}\.(?= )|(?:Melee or Ranged|Melee|Ranged) (?:Weapon|Spell) Attack:|\b(?:Hit|Failure|Success):)/;
const RECHARGE_PATTERN = /(\(Recharge [1-6](?: ?[-–] ?6)?\))/i;
const SKILL_PATTERN = /([A-Za-z][A-Za-z ]{0,30} [-−+]\d{1,2}\b)/;
const WALKING_SPEED_PATTERN = /^(\d{1,4}) ?(?:ft\.?|feet)?/;

function createAttackRoll(feature: Dnd5eFeature, label: string): RollRequest | undefined {
  const { attackBonus, damage } = deriveQuickRolls(feature);
  if (attackBonus === null || !/\bHit:/.test(feature.text)) return undefined;
  return {
    ...createCheckRoll(label, attackBonus),
    caption: 'to hit',
    damage: damage
      .filter(({ role }) => role === 'base' || role === 'additional')
      .map(({ dice, type }) => ({ expression: dice, caption: type ?? 'damage' })),
  };
}

function describeFeature(feature: Dnd5eFeature): RichTextBlock[] {
  const label = feature.name.replace(/ \(.*/, '');
  const nameRuns = splitAtPattern(punctuateName(feature.name), RECHARGE_PATTERN, (text) => ({
    text,
    roll: { label, expression: '1d6', caption: `for ${removeBrackets(text)}` },
  })).map((run) => ({ ...run, isBold: true }));

  const [firstLine = [], ...otherLines] = feature.text
    .split(/\s*\n\s*/)
    .map((line) => splitAtPattern(line, ITALIC_PATTERN, (text) => ({ text, isItalic: true })))
    .map((runs) => runs.flatMap((run) => splitRollRuns(run, label)));

  const roll = createAttackRoll(feature, label);
  const attackBonusRun = firstLine.find((run) => run.roll?.caption === 'to hit');
  if (roll && attackBonusRun) attackBonusRun.roll = roll;

  return [
    { kind: 'paragraph', runs: [...nameRuns, { text: ' ' }, ...firstLine], roll },
    ...otherLines.map((runs) => ({ kind: 'paragraph' as const, runs })),
  ];
}

function describeFeatureSections(statblock: Dnd5eStatblock): RichTextBlock[] {
  const blocks: RichTextBlock[] = [];
  for (const { field, title } of DND5E_FEATURE_SECTIONS) {
    if (statblock[field].length === 0) continue;
    if (field !== 'traits' && field !== 'spellcasting') {
      blocks.push({ kind: 'heading', level: 2, runs: [{ text: title }] });
    }
    if (field === 'legendaryActions' && statblock.legendaryActionCount > 0) {
      const budget = formatCount(statblock.legendaryActionCount, 'legendary action');
      const text = `${budget} a round, one at a time, each after another creature’s turn. They return at the start of its own turn.`;
      blocks.push({ kind: 'paragraph', runs: [{ text, isItalic: true }] });
    }
    blocks.push(...statblock[field].flatMap(describeFeature));
  }
  return blocks;
}

/** Makes each bonus in "Perception +4, Stealth +3" a roll, labelled with its name and `suffix`. */
function describeBonuses(text: string, suffix: string): TextRun[] {
  return splitAtPattern(text, SKILL_PATTERN, (entry) => {
    const name = entry.slice(0, entry.lastIndexOf(' '));
    const bonus = entry.slice(name.length + 1);
    const roll = { label: `${name} ${suffix}`, expression: `1d20 ${bonus}` };
    return [{ text: `${name} ` }, { text: bonus, roll }];
  });
}

function formatSaves({ saves }: Dnd5eStatblock): string {
  return DND5E_ABILITIES.flatMap((ability) => {
    const bonus = saves[ability];
    return bonus === undefined ? [] : `${capitalizeText(ability)} ${formatModifier(bonus)}`;
  }).join(', ');
}

function formatSubtitle({ size, type, subtype, alignment }: Dnd5eStatblock): string {
  const kind = [size, type.toLowerCase(), subtype && `(${subtype})`].filter(Boolean).join(' ');
  return alignment === '' ? kind : `${kind}, ${alignment}`;
}

function listAbilityStats({ abilities }: Dnd5eStatblock): Stat[] {
  return DND5E_ABILITIES.map((ability) => {
    const modifier = getAbilityModifier(abilities[ability]);
    return {
      label: ability.toUpperCase(),
      value: formatModifier(modifier),
      note: String(abilities[ability]),
      roll: createCheckRoll(`${capitalizeText(ability)} check`, modifier),
    };
  });
}

export function describeDnd5eStatblock(statblock: Dnd5eStatblock): RichTextBlock[] {
  const { ac, acNote, hp, hitDice, speed, challenge, xp } = statblock;
  const [walkingSpeedText, walkingSpeed = '—'] = WALKING_SPEED_PATTERN.exec(speed) ?? [];
  const groupedXp = String(xp).replace(/\B(?=\d{3}$)/, ',');

  return [
    { kind: 'paragraph', runs: [{ text: formatSubtitle(statblock), isItalic: true }] },
    {
      kind: 'stats',
      stats: [
        { label: 'AC', value: String(ac) },
        { label: 'HP', value: String(hp) },
        { label: 'Speed', value: walkingSpeed },
        { label: 'CR', value: challenge },
      ],
    },
    { kind: 'stats', stats: listAbilityStats(statblock) },
    ...describeProperties([
      ['Armor Class', acNote && `${ac} (${acNote})`],
      ['Hit Points', hitDice && splitRollRuns({ text: `${hp} (${hitDice})` }, 'Hit points')],
      ['Speed', speed === walkingSpeedText ? '' : speed],
      ['Saving Throws', describeBonuses(formatSaves(statblock), 'save')],
      ['Skills', describeBonuses(statblock.skills, 'check')],
      ['Damage Vulnerabilities', statblock.vulnerabilities],
      ['Damage Resistances', statblock.resistances],
      ['Damage Immunities', statblock.immunities],
      ['Condition Immunities', statblock.conditionImmunities],
      ['Senses', statblock.senses],
      ['Languages', statblock.languages],
      ['Challenge', `${challenge} (${groupedXp} XP)`],
    ]),
    ...describeFeatureSections(statblock),
  ];
}
