import type { PirateBorgStatblock } from '../../../../gameSystems/index.ts';
import { readField, type Reading } from '../../../drafts/draft.ts';
import {
  createPirateBorgMonsterDraft,
  type PirateBorgMonsterDraft,
} from '../../../drafts/monsterDraft.ts';
import { normalizeNameCase, TITLE_PATTERN } from '../../titles.ts';
import { scanStatistics, type ScannedStatistic } from './scanStatistics.ts';

type SpecialRule = PirateBorgStatblock['specialRules'][number];

/** The values of the statistics that a small vessel leaves out. */
const OMITTED_SHIP_VALUES = { broadsides: null, smallArms: null, crewSkill: 0, cargo: 0 };

const FIRST_STATISTIC_PATTERN = /\b(?:HP|Hit Points|Morale):?\s?\d|^\d{1,4} ?HP\b/im;
const STATISTIC_LABEL_PATTERN = /^(?:Attacks?|Armou?r|Morale):/i;
const RULE_PATTERN = new RegExp(
  `^(?:Special:? )?(?:(${TITLE_PATTERN.source})\\.|([A-Z][^.:]{0,40}):|(Special|SPECIAL)) (.+)$`,
);

/** Joins each line that continues a sentence or a labelled value to the line before it. */
function unwrapLines(text: string): string[] {
  return text
    .replace(/^(Armou?r|Hull|Morale|Attacks?):?\n/gim, '$1: ')
    .replace(/\n(?=[a-z\d(+-]|DR ?\d)/g, ' ')
    .split('\n');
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
    {
      sourceText: joinSourceTexts(shipStatistics),
      values: { type: 'Ship', ship: { ...OMITTED_SHIP_VALUES, ...ship } },
    },
    {
      sourceText: joinSourceTexts(attacks),
      values: attacks.length > 0 ? { actions: attacks.map(({ action }) => action) } : null,
    },
  ];
}

/** Splits `lines` into named paragraphs and the prose before the first of them. */
export function splitRules(lines: readonly string[]): {
  introduction: string;
  rules: SpecialRule[];
} {
  const introduction = { text: '' };
  const rules: SpecialRule[] = [];
  for (const line of lines) {
    const [, title, label, keyword, text = ''] = RULE_PATTERN.exec(line) ?? [];
    const name = title ?? label ?? keyword;
    if (name === undefined) (rules.at(-1) ?? introduction).text += ` ${line}`;
    else rules.push({ name: normalizeNameCase(name), text });
  }
  return { introduction: introduction.text.trim(), rules };
}

export function readRule(rule: SpecialRule): Reading<PirateBorgStatblock> {
  return { sourceText: `${rule.name}: ${rule.text}`, values: { specialRules: [rule] } };
}

/** Reads a Pirate Borg creature or ship. Returns null if `lines` hold neither. */
export function parsePirateBorgText(lines: readonly string[]): PirateBorgMonsterDraft | null {
  const text = lines.join('\n');
  const titleLength = text.search(FIRST_STATISTIC_PATTERN);
  if (titleLength === -1) return null;

  const [nameLine = '', ...subtitleLines] = text.slice(0, titleLength).trim().split('\n');
  const name = normalizeNameCase(nameLine.replace(/ ?[:,–—-]$/, ''));
  const { statistics, proseLines } = separateProse(unwrapLines(text.slice(titleLength)));
  const { introduction, rules } = splitRules(proseLines);
  const draft = createPirateBorgMonsterDraft([
    { sourceText: nameLine, values: { name } },
    ...readStatistics(statistics),
    readField('Description', 'description', [...subtitleLines, introduction].join(' ').trim()),
    ...rules.map(readRule),
  ]);
  const coreValues = [draft.hp, draft.morale, draft.armorTier];
  return coreValues.filter((value) => value !== undefined).length > 1 ? draft : null;
}
