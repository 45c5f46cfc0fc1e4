import type { Dnd5eStatblock } from '../../../../gameSystems/index.ts';
import type { Reading } from '../../../drafts/draft.ts';
import {
  readAbilities,
  readAc,
  readChallenge,
  readCombinedImmunities,
  readHp,
  readInitiative,
  readSaves,
  type StatisticValues,
} from './statisticValues.ts';

interface Statistic {
  /** A regular expression source without capturing groups. */
  label: string;
  readValues: (text: string) => StatisticValues;
  /** Set if the value cannot wrap, so that a following line is not part of it. */
  isSingleLine?: true;
}

interface Entry {
  statistic: Statistic;
  labelStart: number;
  valueStart: number;
}

function createTextStatistic(label: string, field: keyof Dnd5eStatblock): Statistic {
  return { label, readValues: (text) => ({ [field]: text.replace(/^(?:[-–—]+|none)$/i, '') }) };
}

// Later statistics override earlier ones: a printed initiative replaces the Dexterity modifier.
const STATISTICS: readonly Statistic[] = [
  { label: 'Armou?r\\sClass|AC', readValues: readAc },
  { label: 'Hit\\sPoints|HP', readValues: readHp, isSingleLine: true },
  { label: 'STR(?:ength)?(?!:? ?[+-])', readValues: (text) => readAbilities(`STR ${text}`) },
  { label: 'Initiative', readValues: readInitiative, isSingleLine: true },
  { label: 'Saving\\sThrows|Saves', readValues: readSaves },
  { label: 'Immunities', readValues: readCombinedImmunities },
  { label: 'Challenge(?:\\sRating)?|CR', readValues: readChallenge, isSingleLine: true },
  // The proficiency bonus follows from the challenge rating.
  { label: 'Proficiency\\sBonus', readValues: () => ({}), isSingleLine: true },
  { label: 'Gear', readValues: (text) => ({ traits: [{ name: 'Gear', text }] }) },
  createTextStatistic('Speed', 'speed'),
  createTextStatistic('Skills', 'skills'),
  createTextStatistic('(?:Damage\\s)?Vulnerabilities', 'vulnerabilities'),
  createTextStatistic('Damage\\sResistances?|Resistances', 'resistances'),
  createTextStatistic('Damage\\sImmunities', 'immunities'),
  createTextStatistic('Condition\\sImmunities', 'conditionImmunities'),
  createTextStatistic('Senses', 'senses'),
  createTextStatistic('Languages', 'languages'),
];

const LABELS = `\\b(?:${STATISTICS.map(({ label }) => `(${label})`).join('|')})(?![a-z])`;
const LABEL_PATTERN = new RegExp(`${LABELS}[:.]?`, 'gi');
const LABEL_LINE_PATTERN = new RegExp(`^${LABELS}[:.]`, 'i');
const SCORE_COLUMN_HEADINGS_PATTERN = /\b(?:Ability\s)?(?:Score\s)?Mod\sSave\b/gi;
const UNSPACED_LABEL_PATTERN =
  /(?:Throws|Skills|Vulnerabilities|Resistances|Immunities|Gear|Senses|Languages|Mod|Save)(?=[A-Z])/g;

export function startsWithStatisticLabel(line: string): boolean {
  return LABEL_LINE_PATTERN.test(line);
}

/** Finds the first label of each statistic. A repeat is part of a value: "any two languages". */
function findEntries(text: string): Entry[] {
  const entries: Entry[] = [];
  for (const match of text.matchAll(LABEL_PATTERN)) {
    const statistic = STATISTICS.find((_, index) => match[index + 1] !== undefined);
    if (statistic && !entries.some((entry) => entry.statistic === statistic)) {
      entries.push({
        statistic,
        labelStart: match.index,
        valueStart: match.index + match[0].length,
      });
    }
  }
  return entries;
}

function readEntry(text: string, entry: Entry, end: number | undefined): Reading<Dnd5eStatblock>[] {
  const { statistic, labelStart, valueStart } = entry;
  const lines = text
    .slice(valueStart, end)
    .replace(/\s?\([^()]{1,100}\)/g, (bracketedText) => bracketedText.replace(/\n/g, ' '))
    .trim()
    .split('\n');
  const valueLineCount = statistic.isSingleLine ? 1 : lines.length;
  const valueText = lines.slice(0, valueLineCount).join(' ').replace(/[,;]$/, '');
  return [
    {
      sourceText: `${text.slice(labelStart, valueStart)} ${valueText}`,
      values: statistic.readValues(valueText),
    },
    { sourceText: lines.slice(valueLineCount).join(' '), values: null },
  ];
}

/** Reads the labelled entries between the type line and the first feature. */
export function readStatistics(statisticsText: string): Reading<Dnd5eStatblock>[] {
  const text = statisticsText
    .replace(UNSPACED_LABEL_PATTERN, '$& ')
    .replace(SCORE_COLUMN_HEADINGS_PATTERN, '');
  const entries = findEntries(text);
  return STATISTICS.flatMap((statistic) => {
    const index = entries.findIndex((entry) => entry.statistic === statistic);
    const entry = entries[index];
    return entry ? readEntry(text, entry, entries[index + 1]?.labelStart) : [];
  });
}
