import {
  pirateBorgStatblockSchema,
  type PirateBorgStatblock,
} from '../../../../gameSystems/index.ts';
import { createDraft, type Draft, type Reading } from '../../draft.ts';
import { normalizeNameCase, TITLE_PATTERN } from '../../titles.ts';
import { scanStatistics, type ScannedStatistic } from './scanStatistics.ts';

export type PirateBorgMonsterDraft = Draft<PirateBorgStatblock>;

const partialStatblockSchema = pirateBorgStatblockSchema.partial();

const EXPECTED_FIELDS: readonly (keyof PirateBorgStatblock)[] = [
  'name',
  'type',
  'challenge',
  'hp',
  'armorTier',
  'morale',
  'actions',
];

const FIRST_STATISTIC_PATTERN = /\b(?:HP|Hit Points|Morale):?\s?\d|^\d{1,4} ?HP\b/im;
const STATISTIC_LABEL_PATTERN = /^(?:Attacks?|Armou?r|Morale):/i;
const RULE_PATTERN = new RegExp(
  `^(?:Special:? )?(?:(${TITLE_PATTERN.source})\\.|([A-Z][^.:]{0,40}):|(Special|SPECIAL)) (.+)$`,
);

/** Joins each line that continues a sentence or a labelled value to the line before it. */
function unwrapLines(text: string): string[] {
  return text.replace(/\n(?=[a-z\d(+-]|DR ?\d)/g, ' ').split('\n');
}

/** Reads statistics up to the first prose. After it, only lines with an explicit label hold any. */
function separateProse(lines: readonly string[]): {
  statistics: ScannedStatistic[];
  proseLines: string[];
} {
  const statistics: ScannedStatistic[] = [];
  const proseLines: string[] = [];
  for (const line of lines) {
    if (proseLines.length > 0 && !STATISTIC_LABEL_PATTERN.test(line)) {
      proseLines.push(line);
      continue;
    }
    const { statistics: lineStatistics, prose } = scanStatistics(line);
    statistics.push(...lineStatistics);
    if (prose === '') continue;

    const action = lineStatistics.at(-1)?.action;
    if (action && action.note === undefined && !RULE_PATTERN.test(prose)) action.note = prose;
    else proseLines.push(prose);
  }
  return { statistics, proseLines };
}

function joinSourceTexts(statistics: readonly ScannedStatistic[]): string {
  return statistics.map(({ sourceText }) => sourceText.trim()).join(' ');
}

function readStatistics(statistics: readonly ScannedStatistic[]): Reading<PirateBorgStatblock>[] {
  const shipStatistics = statistics.filter(({ ship }) => ship);
  // "Ram d6" is an attack for a creature and a statistic for a ship.
  const ram =
    shipStatistics.length > 0 ? statistics.find(({ action }) => action?.name === 'Ram') : undefined;
  if (ram) shipStatistics.push({ ...ram, ship: { ram: ram.action?.damage } });
  const ship = Object.fromEntries(
    shipStatistics.flatMap((entry) => Object.entries(entry.ship ?? {})),
  );
  const attacks = statistics.filter((statistic) => statistic.action && statistic !== ram);

  return [
    ...statistics
      .filter((statistic) => !statistic.ship && !statistic.action)
      .map(({ sourceText, creature }) => ({
        sourceText: sourceText.trim(),
        values: creature ?? null,
      })),
    { sourceText: joinSourceTexts(shipStatistics), values: { ship } },
    {
      sourceText: joinSourceTexts(attacks),
      values: attacks.length > 0 ? { actions: attacks.map(({ action }) => action) } : null,
    },
  ];
}

/** Reads named paragraphs as special rules, and the prose before them as the description. */
function readProse(
  introduction: readonly string[],
  lines: readonly string[],
): Reading<PirateBorgStatblock>[] {
  const descriptionLines = [...introduction];
  const rules: { name: string; lines: string[] }[] = [];
  for (const line of lines) {
    const [, title, label, keyword, text = ''] = RULE_PATTERN.exec(line) ?? [];
    const name = title ?? label ?? keyword;
    if (name === undefined) (rules.at(-1)?.lines ?? descriptionLines).push(line);
    else rules.push({ name: normalizeNameCase(name), lines: [text] });
  }
  const description = descriptionLines.join(' ');
  const specialRules = rules.map((rule) => ({ name: rule.name, text: rule.lines.join(' ') }));
  return [
    { sourceText: description, values: description === '' ? null : { description } },
    {
      sourceText: specialRules.map(({ name, text }) => `${name}: ${text}`).join('\n'),
      values: specialRules.length > 0 ? { specialRules } : null,
    },
  ];
}

/** Reads a Pirate Borg creature or ship. Returns null if `lines` hold neither. */
export function parsePirateBorgText(lines: readonly string[]): PirateBorgMonsterDraft | null {
  const text = lines.join('\n');
  const titleLength = text.search(FIRST_STATISTIC_PATTERN);
  if (titleLength === -1) return null;

  const [nameLine = '', ...introduction] = text.slice(0, titleLength).trim().split('\n');
  const name = normalizeNameCase(nameLine.replace(/ ?[:,–—-]$/, ''));
  const { statistics, proseLines } = separateProse(unwrapLines(text.slice(titleLength)));
  const draft = createDraft<PirateBorgStatblock>(
    'pirateborg',
    partialStatblockSchema,
    EXPECTED_FIELDS,
    [
      { sourceText: nameLine, values: { name } },
      ...readStatistics(statistics),
      ...readProse(introduction, proseLines),
    ],
  );
  const coreValues = [draft.hp, draft.morale, draft.armorTier];
  return coreValues.filter((value) => value !== undefined).length > 1 ? draft : null;
}
