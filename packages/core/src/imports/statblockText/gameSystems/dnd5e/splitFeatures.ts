import type { Dnd5eFeature } from '../../../../gameSystems/index.ts';
import { TITLE_PATTERN } from '../../titles.ts';

/** A long feature name can wrap over this many lines. */
const MAX_NAME_LINE_COUNT = 3;

const FEATURE_NAME_PATTERN = new RegExp(`^(${TITLE_PATTERN.source})[.:](?: |$)`);
/** Matches the labels inside a feature's text that look like feature names. */
const INNER_LABEL_PATTERN =
  /^(?:Melee|Ranged) .{0,30}(?:Attack|Roll)$|^(?:Hit|Miss|Hit or Miss|Trigger|Response|At Will|Legendary Action Uses)$|^Cantrips|(?:Saving Throw|Failures?|Success)$/i;
const SPELL_LIST_PATTERN = /^(?:Cantrips\b|At will:|\d ?\/ ?day(?: each)?:|\d\w\w[ -]level ?[(:])/i;

/** Matches the end of a sentence, of a page footer, or of an attack that lacks its full stop. */
const PARAGRAPH_END_PATTERN = /(?:[.:!?][)"”]?|\d|\bdamage)$/;
const ATTACK_ACTION_PATTERN = /^[^.:]{1,100}[.:] (?:Melee|Ranged) /;

/** Features whose text consists of named options, as "Fire Breath" is one in "Breath Weapons". */
const FEATURES_WITH_OPTIONS = [
  { namePattern: /^Breath Weapons\b/, optionPattern: / Breath$/ },
  { namePattern: /^Roar\b/, optionPattern: / Roar$/ },
  { namePattern: /^Vampire Weakness/, optionPattern: /Forbiddance|Running Water|Stake|Sunlight/ },
];

interface FeatureLines {
  name: string;
  /** The first line starts with the name. */
  lines: string[];
}

/** Tells whether `label`, such as "Hit" or "1/Day Each", belongs inside a feature's text. */
export function isInnerLabel(label: string): boolean {
  return INNER_LABEL_PATTERN.test(label) || SPELL_LIST_PATTERN.test(`${label}:`);
}

/** Returns the name of the feature that starts at `lines[index]`, or null if none does. */
export function findFeatureName(lines: readonly string[], index: number): string | null {
  const text = lines.slice(index, index + MAX_NAME_LINE_COUNT).join(' ');
  const name = FEATURE_NAME_PATTERN.exec(text)?.[1];
  if (name === undefined || isInnerLabel(name)) return null;
  // Only the part in brackets may wrap. Otherwise a stray heading would join the next name.
  const [unbracketedName = ''] = name.split(' (');
  return lines[index]?.startsWith(unbracketedName) ? name : null;
}

function isOptionOf(parent: FeatureLines, name: string): boolean {
  return FEATURES_WITH_OPTIONS.some(
    ({ namePattern, optionPattern }) => namePattern.test(parent.name) && optionPattern.test(name),
  );
}

function joinFeatureLines({ name, lines }: FeatureLines): Dnd5eFeature {
  const text = lines
    .map((line, index) => {
      const isOption =
        index > 0 && lines[index - 1]?.endsWith('.') && findFeatureName(lines, index);
      return `${isOption || SPELL_LIST_PATTERN.test(line) ? '\n' : ' '}${line}`;
    })
    .join('')
    .trim();
  return { name, text: text.slice(name.length + 1).trim() };
}

/** Splits the lines of one section into its features and the text that precedes them. */
export function splitFeatures(lines: readonly string[]): {
  introduction: string;
  features: Dnd5eFeature[];
} {
  const introduction: FeatureLines = { name: '', lines: [] };
  const features: FeatureLines[] = [];
  let current = introduction;
  let isAtSentenceStart = true;
  // Spell lists end without a full stop.
  let isInSpellList = false;

  for (const [index, line] of lines.entries()) {
    const canStartFeature = isAtSentenceStart || isInSpellList || ATTACK_ACTION_PATTERN.test(line);
    const name = canStartFeature ? findFeatureName(lines, index) : null;
    if (name !== null && !isOptionOf(current, name)) {
      current = { name, lines: [] };
      features.push(current);
      isInSpellList = false;
    }
    current.lines.push(line);
    isInSpellList ||= SPELL_LIST_PATTERN.test(line);
    isAtSentenceStart = current === introduction || PARAGRAPH_END_PATTERN.test(line);
  }
  return { introduction: introduction.lines.join(' '), features: features.map(joinFeatureLines) };
}
