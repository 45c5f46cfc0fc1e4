import { z } from 'zod';
import { readField } from '../../drafts/draft.ts';
import { createDnd5eMonsterDraft, type Dnd5eMonsterDraft } from '../../drafts/monsterDraft.ts';
import { readSection } from '../../statblockText/gameSystems/dnd5e/readBody.ts';
import { readStatistics } from '../../statblockText/gameSystems/dnd5e/readStatistics.ts';
import { readTypeText } from '../../statblockText/gameSystems/dnd5e/readTitle.ts';
import { ImportFileError } from '../importFileError.ts';
import { validateData } from '../json.ts';
import { groupFeatures, htmlSchema, parseParagraphs, type Paragraph } from './paragraphs.ts';

const pageSchema = z.object({ html: htmlSchema });

/** Matches the name of a statblock's part in the class names of the 2014 and 2024 layouts. */
const PART_PATTERN = /\bmon-(?:stat-block(?:-2024)?|details)__([a-z-]+)/;

interface Page {
  name?: string;
  typeLine: string;
  statisticLines: string[];
  sections: { title: string; paragraphs: Paragraph[] }[];
}

function splitPage(html: string): Page {
  const page: Page = { typeLine: '', statisticLines: [], sections: [] };
  for (const paragraph of parseParagraphs(html)) {
    const { text, className, boldPrefix } = paragraph;
    const part = PART_PATTERN.exec(className)?.[1];
    const section = page.sections.at(-1);

    if (part === 'name') page.name = text;
    else if (part === 'meta') page.typeLine = text;
    else if (part === 'description-block-heading')
      page.sections.push({ title: text, paragraphs: [] });
    else if (section) section.paragraphs.push(paragraph);
    // Older pages print the traits without a heading.
    else if (boldPrefix.endsWith('.'))
      page.sections.push({ title: 'Traits', paragraphs: [paragraph] });
    else page.statisticLines.push(text);
  }
  return page;
}

/** Reads the statblock element of a D&D Beyond monster page. */
export function readMonsterPage(data: unknown): Dnd5eMonsterDraft {
  const page = splitPage(validateData(pageSchema, data, 'D&D Beyond monster').html);
  if (page.name === undefined) throw new ImportFileError('Its page holds no D&D Beyond statblock.');

  return createDnd5eMonsterDraft([
    readField('Name', 'name', page.name),
    readTypeText(page.typeLine),
    ...readStatistics(page.statisticLines.join('\n')),
    ...page.sections.flatMap(({ title, paragraphs }) =>
      readSection(title, groupFeatures(paragraphs)),
    ),
  ]);
}
