import type { Dnd5eFeature } from '../../../../gameSystems/index.ts';
import { TITLE_PATTERN } from '../../titles.ts';

/** A long feature name can wrap over this many lines. */
const MAX_NAME_LINE_COUNT = 3;

/** A line of this length comes from text that was copied without hard wraps. */
const MIN_UNWRAPPED_LINE_LENGTH = 130;

const USAGE_LIMIT = /(?: \([^()]{1,80}\))?/.source;
/** The words that mark a short sentence, such as "It then dies." */
const SENTENCE_WORDS =
  "[Aa]n?|[Tt]h(?:at|e|eir|ese|ey|is)|[Ii]ts?|[Hh]e|[Ss]he|[Yy]ou|All|Any|Each|If|No|On|Otherwise|are|can|can['’]t|ends?|has|is|must|takes?";
const NAME_WORD = `(?!(?:${SENTENCE_WORDS})\\b)[A-Za-z'’-]{1,20}`;
const TITLE_CASE_NAME_PATTERN = new RegExp(
  `^(${TITLE_PATTERN.source}(?:!${USAGE_LIMIT})?)[.:](?: |$)`,
);
const ATTACK_NAME_PATTERN = new RegExp(
  `^([A-Z+][^.:()]{0,40}?${USAGE_LIMIT})[.:] (?:Melee|Ranged) .{0,30}(?:Attack|Roll):`,
);
const SENTENCE_CASE_NAME_PATTERN = new RegExp(
  `^(?=[A-Z])(${NAME_WORD}(?: (?=[a-z])${NAME_WORD}){1,2}${USAGE_LIMIT})\\. [A-Z]`,
);
/** Matches the labels inside a feature's text that look like feature names. */
const INNER_LABEL_PATTERN =
  /^(?:Melee|Ranged) .{0,30}(?:Attack|Roll)$|^(?:Hit|Miss|Hit or Miss|Trigger|Response|At Will|Legendary Action Uses)$|^Cantrips|(?:Saving Throw|Failures?|Success)$/i;
const SPELL_LIST_PATTERN = /^(?:Cantrips\b|At will:|\d ?\/ ?day(?: each)?:|\d\w\w[ -]level ?[(:])/i;

/** Matches the end of a sentence, of a page footer, or of an attack that lacks its full stop. */
const PARAGRAPH_END_PATTERN = /(?:[.:!?][)"”]?|(?<!DC \d?)\d|\bdamage)$/;
export const ATTACK_ACTION_PATTERN = /^[^.:]{1,100}[.:] (?:Melee|Ranged) /;
const LIMITED_FEATURE_PATTERN = /^[^.:(]{1,60}\((?:Recharge|Costs|\d\/Day)/;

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
  const match =
    TITLE_CASE_NAME_PATTERN.exec(text) ??
    ATTACK_NAME_PATTERN.exec(text) ??
    SENTENCE_CASE_NAME_PATTERN.exec(lines[index] ?? '');
  const name = match?.[1];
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

function startsParagraph(lines: readonly string[], index: number): boolean {
  const previousLine = lines[index - 1] ?? '';
  if (SPELL_LIST_PATTERN.test(lines[index] ?? '')) return true;
  if (!/[.:]$/.test(previousLine)) return false;
  return previousLine.length >= MIN_UNWRAPPED_LINE_LENGTH || findFeatureName(lines, index) !== null;
}

function joinFeatureLines({ name, lines }: FeatureLines): Dnd5eFeature {
  const text = lines
    .map((line, index) => `${startsParagraph(lines, index) ? '\n' : ' '}${line}`)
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
    const canStartFeature =
      isAtSentenceStart ||
      isInSpellList ||
      ATTACK_ACTION_PATTERN.test(line) ||
      LIMITED_FEATURE_PATTERN.test(line);
    const name = canStartFeature ? findFeatureName(lines, index) : null;
    if (name !== null && !isOptionOf(current, name)) {
      current = { name, lines: [] };
      features.push(current);
      isInSpellList = false;
    }
    current.lines.push(line);
    isInSpellList ||= SPELL_LIST_PATTERN.test(line);
    const hasText = line.slice(0, -1) !== current.name;
    isAtSentenceStart = current === introduction || (hasText && PARAGRAPH_END_PATTERN.test(line));
  }
  return { introduction: introduction.lines.join(' '), features: features.map(joinFeatureLines) };
}
