import {
  DND5E_FEATURE_SECTIONS,
  isSpellcastingTrait,
  type Dnd5eFeature,
  type Dnd5eFeatureField,
  type Dnd5eStatblock,
} from '../../../../gameSystems/index.ts';
import type { Reading } from '../../../drafts/draft.ts';
import { normalizeNameCase, TITLE_PATTERN } from '../../titles.ts';
import { startsWithStatisticLabel } from './readStatistics.ts';
import { ATTACK_ACTION_PATTERN, findFeatureName, splitFeatures } from './splitFeatures.ts';

/** Sections that accompany a statblock and have no field of their own in it. */
const EXTRA_TITLES = ['Lair Actions', 'Mythic Actions', 'Regional Effects', 'Description'];
const SECTION_TITLES = [...DND5E_FEATURE_SECTIONS.map(({ title }) => title), ...EXTRA_TITLES]
  .flatMap((title) => [title, title.toUpperCase()])
  .join('|');

const HEADING_PATTERN = new RegExp(`^(${SECTION_TITLES}):?$`, 'i');
const STATISTICS_END = /XP\)|PB \+\d\)|Proficiency Bonus \+\d/.source;
const INLINE_HEADING_PATTERN = new RegExp(
  `(^|[a-z).] |\\+\\d )(${SECTION_TITLES}) (?=${TITLE_PATTERN.source}[.:] |The )`,
  'gm',
);
const INLINE_FEATURE_PATTERN = new RegExp(
  `([a-z)]\\.|${STATISTICS_END}) (?=${TITLE_PATTERN.source}\\.\\s)`,
  'g',
);
const LEGENDARY_COUNT_PATTERN = /\b(\d) legendary actions?\b|\bLegendary Action Uses: ?(\d)/i;
const ABILITY_LINE_PATTERN = /^(?:dex|con|int|wis|cha)[a-z]{0,9}: ?\d/i;

interface Section {
  title: string;
  lines: string[];
}

/** Starts a new line at each heading and feature name that runs on from the preceding text. */
export function restoreLineBreaks(text: string): string {
  return text
    .replace(INLINE_HEADING_PATTERN, '$1\n$2\n')
    .replace(INLINE_FEATURE_PATTERN, '$1\n')
    .replace(/ ?\n+/g, '\n');
}

/** Returns the index of the first heading or feature, or `lines.length` if there is none. */
export function findBodyStart(lines: readonly string[]): number {
  const bodyStart = lines.findIndex((line, index) => {
    if (HEADING_PATTERN.test(line)) return true;
    const isStatistic = startsWithStatisticLabel(line) || ABILITY_LINE_PATTERN.test(line);
    return !isStatistic && findFeatureName(lines, index) !== null;
  });
  return bodyStart === -1 ? lines.length : bodyStart;
}

/** Inserts the "Actions" heading before the first attack, if `lines` lack that heading. */
function restoreActionsHeading(lines: readonly string[]): readonly string[] {
  const index = lines.findIndex(
    (line) => line.startsWith('Multiattack') || ATTACK_ACTION_PATTERN.test(line),
  );
  if (index === -1 || lines.some((line) => /^Actions:?$/i.test(line))) return lines;
  return [...lines.slice(0, index), 'Actions', ...lines.slice(index)];
}

/** Groups `lines` by heading. A heading that repeats, as after a page break, resumes its section. */
function splitSections(lines: readonly string[]): Section[] {
  let current: Section = { title: 'Traits', lines: [] };
  const sectionsByTitle = new Map([['traits', current]]);
  for (const line of lines) {
    const title = HEADING_PATTERN.exec(line)?.[1];
    if (title === undefined) {
      current.lines.push(line);
    } else {
      current = sectionsByTitle.get(title.toLowerCase()) ?? { title, lines: [] };
      sectionsByTitle.set(title.toLowerCase(), current);
    }
  }
  return [...sectionsByTitle.values()];
}

function formatFeature({ name, text }: Dnd5eFeature): string {
  return name === '' ? text : `${name}. ${text}`;
}

/** An invalid feature, such as one without a name, becomes unread text. The others are kept. */
function readFeatures(
  field: Dnd5eFeatureField,
  features: Dnd5eFeature[],
): Reading<Dnd5eStatblock>[] {
  return features
    .filter(({ name, text }) => name !== '' || text !== '')
    .map((feature) => ({ sourceText: formatFeature(feature), values: { [field]: [feature] } }));
}

function readIntroduction(sourceText: string): Reading<Dnd5eStatblock> {
  const match = LEGENDARY_COUNT_PATTERN.exec(sourceText);
  return { sourceText, values: match && { legendaryActionCount: Number(match[1] ?? match[2]) } };
}

/** Mythic actions spend legendary actions. Other rules, such as lair actions, become one trait. */
function readExtraSection(
  title: string,
  introduction: string,
  features: Dnd5eFeature[],
): Reading<Dnd5eStatblock>[] {
  const readTrait = (text: string): Reading<Dnd5eStatblock>[] =>
    text === '' ? [] : readFeatures('traits', [{ name: title, text }]);

  if (/^Mythic Actions$/i.test(title)) {
    const actions = features.map(({ name, text }) => ({ name: name && `Mythic: ${name}`, text }));
    return [...readTrait(introduction), ...readFeatures('legendaryActions', actions)];
  }
  const text = [introduction, ...features.map(formatFeature)].join('\n').trim();
  return /^Description$/i.test(title)
    ? [{ sourceText: text && `${title}: ${text}`, values: null }]
    : readTrait(text);
}

/** Reads the features under the heading `title`. */
export function readSection(
  title: string,
  { introduction = '', features }: { introduction?: string; features: Dnd5eFeature[] },
): Reading<Dnd5eStatblock>[] {
  const field = DND5E_FEATURE_SECTIONS.find(
    (section) => section.title.toLowerCase() === title.toLowerCase(),
  )?.field;
  if (field === undefined)
    return readExtraSection(normalizeNameCase(title), introduction, features);
  if (field !== 'traits') return [readIntroduction(introduction), ...readFeatures(field, features)];

  const otherTraits = features.filter((trait) => !isSpellcastingTrait(trait));
  return [
    readIntroduction(introduction),
    ...readFeatures('traits', otherTraits),
    ...readFeatures('spellcasting', features.filter(isSpellcastingTrait)),
  ];
}

/** Reads the traits and the action sections. */
export function readBody(lines: readonly string[]): Reading<Dnd5eStatblock>[] {
  return splitSections(restoreActionsHeading(lines)).flatMap((section) =>
    readSection(section.title, splitFeatures(section.lines)),
  );
}
