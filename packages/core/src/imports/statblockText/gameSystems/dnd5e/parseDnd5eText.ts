import { createDnd5eMonsterDraft, type Dnd5eMonsterDraft } from '../../../drafts/monsterDraft.ts';
import { findBodyStart, readBody, restoreLineBreaks } from './readBody.ts';
import { readStatistics } from './readStatistics.ts';
import { readTitle } from './readTitle.ts';
import { isPageText, repairLine } from './repairLines.ts';

const FIRST_STATISTIC_PATTERN = /^Armou?r Class\b|\b(?:Armou?r\sClass|AC|Hit\sPoints|HP):?\s?\d/im;
/** Matches a statistic that no other game system prints. */
const DISTINCTIVE_STATISTIC_PATTERN = /\b(?:Armou?r\sClass|AC|Challenge|CR):?\s?\d|\bSTR\sDEX\b/i;

/** Reads a 2014 or 2024 statblock. Returns null if `lines` hold neither. */
export function parseDnd5eText(lines: readonly string[]): Dnd5eMonsterDraft | null {
  const text = lines
    .filter((line) => !isPageText(line))
    .map(repairLine)
    .join('\n');
  const titleLength = text.search(FIRST_STATISTIC_PATTERN);
  if (titleLength === -1) return null;

  const remainingLines = restoreLineBreaks(text.slice(titleLength)).split('\n');
  const bodyStart = findBodyStart(remainingLines);
  const statisticsText = remainingLines.slice(0, bodyStart).join('\n');
  if (!DISTINCTIVE_STATISTIC_PATTERN.test(statisticsText)) return null;

  const draft = createDnd5eMonsterDraft([
    ...readTitle(text.slice(0, titleLength).trim()),
    ...readStatistics(statisticsText),
    ...readBody(remainingLines.slice(bodyStart)),
    ...lines.filter(isPageText).map((sourceText) => ({ sourceText, values: null })),
  ]);
  // Prose can mention one of these values, as in "the door has AC 15".
  const coreValues = [draft.ac, draft.hp, draft.abilities, draft.challenge];
  return coreValues.filter((value) => value !== undefined).length > 1 ? draft : null;
}
