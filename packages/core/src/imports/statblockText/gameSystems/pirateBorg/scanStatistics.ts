import {
  PIRATE_BORG_THREAT_BANDS,
  type PirateBorgAction,
  type PirateBorgShip,
  type PirateBorgStatblock,
} from '../../../../gameSystems/index.ts';
import { capitalizeText } from '../../../../text/index.ts';
import { capitalizeWord, normalizeNameCase } from '../../titles.ts';

interface StatisticValues {
  creature?: Partial<Record<keyof PirateBorgStatblock, unknown>>;
  ship?: Partial<Record<keyof PirateBorgShip, unknown>>;
  action?: PirateBorgAction;
}

export interface ScannedStatistic extends StatisticValues {
  sourceText: string;
}

interface Statistic {
  pattern: RegExp;
  readValues: (...groups: (string | undefined)[]) => StatisticValues;
}

const DAMAGE = '(\\d{0,2}d\\d{1,3}(?: ?[+-] ?\\d{1,2}\\b)?)';
const MODIFIER = '([+-]?\\d{1,2})';
const ARMOR = 'Armou?r:? ';
// A name does not contain these words. They mark dice inside a sentence: "explodes for d6".
const NAME_WORD =
  "(?!(?:an?|deals?|every|for|in|rolls?|special|takes?|to)\\b)[a-z&][a-z'’/-]{0,20}";
const NAME = `(${NAME_WORD}(?: ${NAME_WORD}){0,5})`;

/** Defines an entry whose `source` ends at a word boundary, with any separator after it. */
function defineStatistic(source: string, readValues: Statistic['readValues']): Statistic {
  return { pattern: new RegExp(`(?:${source})(?!\\w)[ ,;.•·/]{0,3}`, 'iy'), readValues };
}

function defineBattery(label: string, field: 'broadsides' | 'smallArms'): Statistic {
  return defineStatistic(
    `${label}:? (?:(?:(\\d) ?[@x×] ?)?${DAMAGE}|none|[-–—])`,
    (count = '1', damage) => ({
      ship: { [field]: damage ? { count: Number(count), damage } : null },
    }),
  );
}

function defineShipNumber(label: string, field: keyof PirateBorgShip): Statistic {
  return defineStatistic(`${label}:? ${MODIFIER}(?:["”]| hexes)?`, (value) => ({
    ship: { [field]: Number(value) },
  }));
}

const STATISTICS: readonly Statistic[] = [
  defineStatistic('(?:HP|Hit Points):? ?(\\d{1,4})|(\\d{1,4}) ?HP', (suffixedHp, prefixedHp) => ({
    creature: { hp: Number(suffixedHp ?? prefixedHp) },
  })),
  defineStatistic('Morale:? ?(?:(\\d{1,2})|none|[-–—]{1,2})', (morale) => ({
    creature: { morale: morale === undefined ? null : Number(morale) },
  })),
  defineStatistic(`Threat:? (${PIRATE_BORG_THREAT_BANDS.join('|')})`, (band = '') => ({
    creature: { challenge: capitalizeWord(band) },
  })),
  defineStatistic('Defen[cs]e:? DR:? ?(\\d{1,2})', (dr) => ({
    creature: { defenceDr: Number(dr) },
  })),
  defineStatistic(`(?:${ARMOR})?No armou?r|(?:${ARMOR}|Hull:? )(?:none|[-–—](?! ?d\\d))`, () => ({
    creature: { armorTier: 0 },
  })),
  defineStatistic(`(?:${ARMOR}|Hull:? )Tier ([0-3])(?: \\(?-?d[246]\\)?)?`, (tier) => ({
    creature: { armorTier: Number(tier) },
  })),
  defineStatistic(
    `(?:${ARMOR}|Hull:? )?(?:${NAME},? )?\\(?-1?d([246])\\)?(?: \\(([^()]{1,60})\\))?`,
    (leadingLabel, sideCount, trailingLabel) => {
      const armorLabel = leadingLabel ?? trailingLabel;
      return { creature: { armorTier: Number(sideCount) / 2, ...(armorLabel && { armorLabel }) } };
    },
  ),
  defineStatistic(
    `(?:${ARMOR}|Hull:? )(?:${NAME} )?\\(?1?d([246])\\)?`,
    (armorLabel, sideCount) => ({
      creature: { armorTier: Number(sideCount) / 2, ...(armorLabel && { armorLabel }) },
    }),
  ),
  defineShipNumber('Agility', 'agility'),
  defineShipNumber('Speed', 'speed'),
  defineShipNumber('(?:Crew )?Skill', 'crewSkill'),
  defineShipNumber('Cargo', 'cargo'),
  defineBattery('Broadsides?', 'broadsides'),
  defineBattery('Small Arms', 'smallArms'),
  defineStatistic('Crew:? (\\d{1,3}) ?(?:[/-]|to) ?(\\d{1,3})', (minCrew, maxCrew) => ({
    ship: { minCrew: Number(minCrew), maxCrew: Number(maxCrew) },
  })),
  // A label whose value no entry above accepts, such as "Morale special".
  defineStatistic('(?:HP|Morale|Armou?r):? [^ ]{1,20}', () => ({})),
  defineStatistic(
    `(?:Attacks?: |or |and )?${NAME}:? \\(?${DAMAGE}(?: damage)?\\)?(?: \\(([^()]{1,500})\\))?(?! (?:HP|rounds?|turns?)\\b)`,
    (name = '', damage = '', note) => ({
      action: {
        name: capitalizeText(normalizeNameCase(name)),
        damage: damage.toLowerCase(),
        ...(note && { note }),
      },
    }),
  ),
];

function matchStatistic(line: string, offset: number): ScannedStatistic | null {
  for (const { pattern, readValues } of STATISTICS) {
    pattern.lastIndex = offset;
    const match = pattern.exec(line);
    if (match !== null) return { sourceText: match[0], ...readValues(...match.slice(1)) };
  }
  return null;
}

/** Reads the statistics and attacks with which `line` starts. `prose` is the rest of the line. */
export function scanStatistics(line: string): { statistics: ScannedStatistic[]; prose: string } {
  const statistics: ScannedStatistic[] = [];
  let offset = 0;
  let statistic = matchStatistic(line, offset);
  while (statistic !== null) {
    statistics.push(statistic);
    offset += statistic.sourceText.length;
    statistic = matchStatistic(line, offset);
  }
  // Dice that a lower-case noun follows are a quantity, not damage: "Summons d4 crabs".
  const lastStatistic = statistics.at(-1);
  if (lastStatistic?.action && /^\d (?!and |plus )[a-z]/.test(line.slice(offset - 2))) {
    statistics.pop();
    offset -= lastStatistic.sourceText.length;
  }
  return { statistics, prose: line.slice(offset) };
}
